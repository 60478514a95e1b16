/** The signed-in user's files on the phone, each named `<record ID>.<extension>`. */

import { getDevice } from '@/device/registry'
import i18n from '@/lang/i18n'
import { ApiError } from '@/services/ApiError'
import { addSessionEndListener, useSession } from '@/stores/session'
import { useQueuedWrites } from '@/stores/writeQueue'

export const MEGABYTE = 1024 * 1024

const USERS_DIRECTORY_PATH = 'users'

const downloadByPath = new Map<string, Promise<string>>()

/** A refusal that the phone can give without asking the server. */
export const createFileError = (message: string): ApiError =>
  new ApiError(422, { errorCode: 'invalidFile', message })

const getDirectoryPath = (userId: string): string => `${USERS_DIRECTORY_PATH}/${userId}`

const getPath = (fileName: string): string => {
  const { user } = useSession.getState()
  if (!user) {
    throw new Error(`Cannot resolve the path of ${fileName}: no user is signed in`)
  }
  return `${getDirectoryPath(user.id)}/${fileName}`
}

/** A contract holds another person's address, and a backup would outlive a sign-out. */
export const excludeUserFilesFromBackup = (): Promise<void> =>
  getDevice().files.excludeFromBackup(USERS_DIRECTORY_PATH)

export const checkFileSize = (sizeBytes: number, maxMegabytes: number): void => {
  if (sizeBytes > maxMegabytes * MEGABYTE) {
    throw createFileError(i18n.t('files.errors.tooLarge', { maxMegabytes }))
  }
}

export const storeUserFile = async (uri: string, fileName: string): Promise<void> => {
  await getDevice()
    .files.storeFile(uri, getPath(fileName))
    .catch(() => Promise.reject(createFileError(i18n.t('files.errors.storage'))))
}

/** Rejects if the file is not on the phone. */
export const getUserFileUri = async (fileName: string): Promise<string> => {
  const uri = await getDevice().files.findUri(getPath(fileName))
  if (uri === null) {
    throw createFileError(i18n.t('files.errors.missing'))
  }
  return uri
}

/** Resolves to the file's URI. If it is not on the phone, `download` runs once and is kept. */
export const loadUserFile = async (
  fileName: string,
  download: () => Promise<string>,
): Promise<string> => {
  const { files } = getDevice()
  const path = getPath(fileName)
  const downloadAndStore = async (): Promise<string> => {
    const temporaryUri = await download()
    await storeUserFile(temporaryUri, fileName)
    await files.deleteTemporaryFile(temporaryUri)
    return getUserFileUri(fileName)
  }

  const uri = await files.findUri(path)
  if (uri !== null) {
    return uri
  }
  const pendingDownload =
    downloadByPath.get(path) ?? downloadAndStore().finally(() => downloadByPath.delete(path))
  downloadByPath.set(path, pendingDownload)
  return pendingDownload
}

export const deleteUserFile = (fileName: string): Promise<void> =>
  getDevice().files.deleteFile(getPath(fileName))

export const listQueuedRecordIds = (): string[] =>
  useQueuedWrites.getState().map(({ recordId }) => recordId)

/** Deletes all temporary files, and the user's files except those of `retainedIds` or newer ones. */
export const pruneUserFiles = async (
  userId: string,
  retainedIds: string[],
  modifiedBeforeMs = Infinity,
): Promise<void> => {
  const { files } = getDevice()
  const directoryPath = getDirectoryPath(userId)
  const retainedStems = new Set(retainedIds.map((id) => `${directoryPath}/${id}`))
  await files.clearTemporaryFiles()
  for (const { path, modifiedAtMs } of await files.listFiles(directoryPath)) {
    if (modifiedAtMs < modifiedBeforeMs && !retainedStems.has(path.replace(/\.\w+$/, ''))) {
      await files.deleteFile(path)
    }
  }
}

addSessionEndListener((reason, userId) =>
  pruneUserFiles(userId, reason === 'expiry' ? listQueuedRecordIds() : []),
)
