import { randomUUID } from 'expo-crypto'
import { Directory, File, Paths, UploadType } from 'expo-file-system'
import { Platform } from 'react-native'
import ReactNativeBlobUtil from 'react-native-blob-util'

export interface TransferRequest {
  url: string
  headers: Record<string, string>
  signal: AbortSignal
  /** `progress` is from 0 to 1. */
  onProgress: (progress: number) => void
}

/**
 * A `path` is relative to the app's persistent storage, because iOS moves that directory on an
 * update. A `uri` is valid for this launch only and is never stored.
 */
export interface Files {
  /** Resolves to null if no file has `path`. */
  findUri: (path: string) => Promise<string | null>
  /** Copies `uri` to `path`. An interrupted copy leaves nothing at `path`. */
  storeFile: (uri: string, path: string) => Promise<void>
  listFiles: (directoryPath: string) => Promise<{ path: string; modifiedAtMs: number }[]>
  deleteFile: (path: string) => Promise<void>
  /** Keeps the directory, with its present and future files, out of the phone's backups. */
  excludeFromBackup: (directoryPath: string) => Promise<void>
  getSizeBytes: (uri: string) => Promise<number>
  readBytes: (uri: string) => Promise<Uint8Array>
  readBase64: (uri: string) => Promise<string>
  writeTemporaryPdf: (bytes: Uint8Array) => Promise<string>
  deleteTemporaryFile: (uri: string) => Promise<void>
  /** Includes the files that the pickers, the image compressor and the printer have written. */
  clearTemporaryFiles: () => Promise<void>
  /** Posts `fields` and the part "file". Rejects only if no response arrives. */
  upload: (
    uri: string,
    fields: Record<string, string>,
    request: TransferRequest,
  ) => Promise<{ status: number; body: string }>
  /** `uri` is a temporary file, or null after an error status. Rejects if no response arrives. */
  download: (request: TransferRequest) => Promise<{ status: number; uri: string | null }>
}

// expo-file-system reports a download's HTTP status only in the error message.
const DOWNLOAD_STATUS_PATTERN = /status:? (\d{3})/

const TEMPORARY_DIRECTORY_NAME = 'temporary'
// The Expo modules write into these cache directories and never empty them.
const MODULE_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print']

const createParentDirectory = (file: File): File => {
  file.parentDirectory.create({ intermediates: true, idempotent: true })
  return file
}

const deleteIfPresent = (entry: File | Directory): void => {
  if (entry.exists) {
    entry.delete()
  }
}

/** Returns a file that does not exist yet, in a directory of its own. */
export const reserveTemporaryFile = (name: string): File =>
  createParentDirectory(new File(Paths.cache, TEMPORARY_DIRECTORY_NAME, randomUUID(), name))

export const nativeFiles: Files = {
  findUri: async (path) => {
    const file = new File(Paths.document, path)
    return file.exists ? file.uri : null
  },
  storeFile: async (uri, path) => {
    const copy = reserveTemporaryFile('copy')
    await new File(uri).copy(copy)
    await copy.move(createParentDirectory(new File(Paths.document, path)), { overwrite: true })
  },
  listFiles: async (directoryPath) => {
    const directory = new Directory(Paths.document, directoryPath)
    return (directory.exists ? directory.list() : [])
      .filter((entry) => entry instanceof File)
      .map((file) => ({
        path: `${directoryPath}/${file.name}`,
        modifiedAtMs: file.lastModified ?? Date.now(),
      }))
  },
  deleteFile: async (path) => deleteIfPresent(new File(Paths.document, path)),
  excludeFromBackup: async (directoryPath) => {
    // On Android, app.config.js switches backups off.
    if (Platform.OS === 'ios') {
      const directory = new Directory(Paths.document, directoryPath)
      directory.create({ intermediates: true, idempotent: true })
      // The library prepends the scheme itself.
      await ReactNativeBlobUtil.ios.excludeFromBackupKey(directory.uri.replace('file://', ''))
    }
  },
  getSizeBytes: async (uri) => new File(uri).size,
  readBytes: (uri) => new File(uri).bytes(),
  readBase64: (uri) => new File(uri).base64(),
  writeTemporaryPdf: async (bytes) => {
    const file = reserveTemporaryFile('document.pdf')
    await file.write(bytes)
    return file.uri
  },
  deleteTemporaryFile: async (uri) => {
    // A picker can return the URI of the user's original, which must stay.
    if (uri.startsWith(Paths.cache.uri)) {
      deleteIfPresent(new File(uri))
    }
  },
  clearTemporaryFiles: async () => {
    for (const name of [TEMPORARY_DIRECTORY_NAME, ...MODULE_DIRECTORY_NAMES]) {
      deleteIfPresent(new Directory(Paths.cache, name))
    }
  },
  upload: (uri, fields, { url, headers, signal, onProgress }) =>
    new File(uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: fields,
      // An iOS background session waits silently for a connection; the write queue retries itself.
      sessionType: 'foreground',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),
  download: async ({ url, headers, signal, onProgress }) => {
    try {
      const file = await File.downloadFileAsync(url, reserveTemporaryFile('download'), {
        headers,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten / totalBytes),
      })
      return { status: 200, uri: file.uri }
    } catch (error) {
      const status = DOWNLOAD_STATUS_PATTERN.exec(String(error))?.[1]
      if (status === undefined) {
        throw error
      }
      return { status: Number(status), uri: null }
    }
  },
}
