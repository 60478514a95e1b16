import type { Files, TransferRequest } from '@/device/files'

/** Stored files live in IndexedDB and survive a reload. A URI is an object URL. */
interface StoredFile {
  path: string
  blob: Blob
  modifiedAtMs: number
}

const uriByPath = new Map<string, string>()

const awaitRequest = <T>(request: IDBRequest<T>): Promise<T> =>
  new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result)
    request.onerror = () => reject(request.error)
  })

const openRequest = indexedDB.open('files')
openRequest.onupgradeneeded = () =>
  openRequest.result.createObjectStore('files', { keyPath: 'path' })
const database = awaitRequest(openRequest)

const query = async <T>(createRequest: (store: IDBObjectStore) => IDBRequest<T>): Promise<T> =>
  awaitRequest(
    createRequest((await database).transaction('files', 'readwrite').objectStore('files')),
  )

export const readBlob = async (uri: string): Promise<Blob> => (await fetch(uri)).blob()

const sendRequest = (
  method: string,
  { url, headers, signal, onProgress }: TransferRequest,
  body?: FormData,
): Promise<{ status: number; blob: Blob }> =>
  new Promise((resolve, reject) => {
    const request = new XMLHttpRequest()
    request.open(method, url)
    request.responseType = 'blob'
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value))
    const progressSource = body ? request.upload : request
    progressSource.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0)
    request.onload = () => resolve({ status: request.status, blob: request.response })
    request.onerror = request.onabort = () => reject(new Error(`${method} ${url} failed`))
    signal.addEventListener('abort', () => request.abort())
    request.send(body)
  })

export const filesStandIn: Files = {
  findUri: async (path) => {
    const file = await query<StoredFile | undefined>((store) => store.get(path))
    if (!file) {
      return null
    }
    const uri = uriByPath.get(path) ?? URL.createObjectURL(file.blob)
    uriByPath.set(path, uri)
    return uri
  },
  storeFile: async (uri, path) => {
    const file: StoredFile = { path, blob: await readBlob(uri), modifiedAtMs: Date.now() }
    await query((store) => store.put(file))
  },
  listFiles: async (directoryPath) =>
    (await query<StoredFile[]>((store) => store.getAll())).filter(({ path }) =>
      path.startsWith(`${directoryPath}/`),
    ),
  deleteFile: async (path) => {
    uriByPath.delete(path)
    await query((store) => store.delete(path))
  },
  // A browser makes no backups.
  excludeFromBackup: async () => {},
  getSizeBytes: async (uri) => (await readBlob(uri)).size,
  readBytes: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
  readBase64: async (uri) => {
    const reader = new FileReader()
    reader.readAsDataURL(await readBlob(uri))
    await new Promise((resolve) => (reader.onloadend = resolve))
    return String(reader.result).replace(/^.*,/, '')
  },
  writeTemporaryPdf: async (bytes) =>
    URL.createObjectURL(new Blob([bytes.slice()], { type: 'application/pdf' })),
  deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
  // Object URLs end with the page.
  clearTemporaryFiles: async () => {},
  upload: async (uri, fields, request) => {
    const form = new FormData()
    Object.entries(fields).forEach(([name, value]) => form.append(name, value))
    form.append('file', await readBlob(uri))
    const { status, blob } = await sendRequest('POST', request, form)
    return { status, body: await blob.text() }
  },
  download: async (request) => {
    const { status, blob } = await sendRequest('GET', request)
    return { status, uri: status === 200 ? URL.createObjectURL(blob) : null }
  },
}
