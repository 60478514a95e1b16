import { apiClient, getApiConfiguration } from '@/services/apiClient'

/** Every fake keeps its temporary files here, by URI. */
const temporaryFiles = new Map()
let nextFileNumber = 1

export const createTemporaryFile = (bytes = new Uint8Array(1000)) => {
  const uri = `temporary://${nextFileNumber++}`
  temporaryFiles.set(uri, bytes)
  return uri
}

/** Sends a transfer to the routes of `mockApi`. An upload's body is its form fields. */
const sendToMockApi = (method, { url }, data) =>
  apiClient.defaults
    .adapter({ method, url: url.slice(getApiConfiguration().apiUrl.length), data })
    .catch((error) => error.response ?? Promise.reject(error))

export const createFakeFiles = () => {
  const storedFiles = new Map()
  const readBytes = async (uri) =>
    temporaryFiles.get(uri) ?? storedFiles.get(uri.replace('stored://', '')).bytes

  return {
    storedFiles,
    findUri: async (path) => (storedFiles.has(path) ? `stored://${path}` : null),
    storeFile: async (uri, path) => {
      storedFiles.set(path, { path, bytes: await readBytes(uri), modifiedAtMs: Date.now() })
    },
    listFiles: async (directoryPath) =>
      [...storedFiles.values()].filter(({ path }) => path.startsWith(`${directoryPath}/`)),
    deleteFile: async (path) => void storedFiles.delete(path),
    excludeFromBackup: jest.fn(async () => {}),
    getSizeBytes: async (uri) => (await readBytes(uri)).length,
    readBytes,
    readBase64: async (uri) => Buffer.from(await readBytes(uri)).toString('base64'),
    writeTemporaryPdf: async (bytes) => createTemporaryFile(bytes),
    // Temporary files stay, so that a test can pick the same one twice.
    deleteTemporaryFile: jest.fn(async () => {}),
    clearTemporaryFiles: jest.fn(async () => {}),
    upload: jest.fn(async (_uri, fields, request) => {
      const { status, data } = await sendToMockApi('post', request, fields)
      return { status, body: JSON.stringify(data ?? fields) }
    }),
    download: jest.fn(async (request) => {
      const { status, data } = await sendToMockApi('get', request)
      return { status, uri: status === 200 ? createTemporaryFile(data) : null }
    }),
  }
}
