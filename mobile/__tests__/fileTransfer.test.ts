import { getDevice } from '@/device/registry'
import { uploadFile } from '@/services/fileTransfer'

const startStalledUpload = () => {
  jest.useFakeTimers()
  const { upload } = getDevice().files
  upload.mockImplementation(() => new Promise(() => {}))
  void uploadFile('/attachments', 'uri', {})
  return upload.mock.lastCall[2]
}

test('an upload aborts after 15 s without progress', () => {
  const { signal } = startStalledUpload()

  jest.advanceTimersByTime(15_000)

  expect(signal.aborted).toBe(true)
})

test('an upload continues beyond 15 s while it makes progress', () => {
  const { signal, onProgress } = startStalledUpload()

  jest.advanceTimersByTime(14_000)
  onProgress(0.5)
  jest.advanceTimersByTime(14_000)

  expect(signal.aborted).toBe(false)
})

test('an upload waits beyond 15 s for the socket to send the last bytes', () => {
  const { signal, onProgress } = startStalledUpload()

  onProgress(1)
  jest.advanceTimersByTime(59_000)

  expect(signal.aborted).toBe(false)
})

test('an upload aborts if no response arrives within 60 s of the last byte', () => {
  const { signal, onProgress } = startStalledUpload()

  onProgress(1)
  jest.advanceTimersByTime(60_000)

  expect(signal.aborted).toBe(true)
})

test('an upload treats a web page with status 200 as a lost connection', async () => {
  getDevice().files.upload.mockResolvedValue({ status: 200, body: '<h1>Hotel WLAN</h1>' })

  await expect(uploadFile('/attachments', 'uri', {})).rejects.toMatchObject({ isTransient: true })
})
