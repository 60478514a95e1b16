import { act, cleanup, screen, userEvent, waitFor } from '@testing-library/react-native'

import { pressButton } from '@/__tests__/support/actions'
import { createCheck } from '@/__tests__/support/checks'
import { createTemporaryFile } from '@/__tests__/support/fakes/files'
import { createPage, mockApi } from '@/__tests__/support/mockApi'
import { openScreen, renderApp } from '@/__tests__/support/renderApp'
import { createEntry, GOLF } from '@/__tests__/support/serviceBook'
import { signIn } from '@/__tests__/support/session'
import { getDevice } from '@/device/registry'
import { getCheck, refreshChecks } from '@/stores/checks'
import { hasPendingPick } from '@/stores/pendingPick'
import { refreshServiceBook, serviceEntries } from '@/stores/serviceEntries'
import { useQueuedWrites } from '@/stores/writeQueue'

const ENTRY = createEntry()

const openCamera = async () => {
  await pressButton('Add photo')
  await pressButton(/Take a photo/)
}

/** The camera's promise never settles, and the app starts again. */
const restartBehindCamera = async ({ photoCount }) => {
  const { imagePicker } = getDevice()
  imagePicker.takePhoto.mockClear().mockReturnValue(new Promise(() => {}))
  imagePicker.listUndeliveredPhotos.mockResolvedValue(
    Array.from({ length: photoCount }, () => ({ uri: createTemporaryFile() })),
  )
  await openCamera()
  await waitFor(() => expect(imagePicker.takePhoto).toHaveBeenCalled())
  await cleanup()
  await renderApp()
}

beforeEach(async () => {
  mockApi({
    'GET /checks': createPage([createCheck()]),
    'GET /service-entries': createPage([ENTRY]),
    'GET /vehicles': createPage([GOLF]),
  })
  await signIn({ isPremium: true })
  await Promise.all([refreshChecks(), refreshServiceBook()])
  await renderApp()
})

describe('a new service entry', () => {
  beforeEach(async () => {
    await openScreen('ServiceEntryForm', { vehicleId: GOLF.id })
    await userEvent.paste(screen.getByLabelText('Work done'), 'Tyres')
  })

  test('reopens with its typed values', async () => {
    await restartBehindCamera({ photoCount: 0 })

    expect(await screen.findByLabelText('Work done')).toHaveDisplayValue('Tyres')
  })

  test('reopens with the photo that was taken', async () => {
    await restartBehindCamera({ photoCount: 1 })

    expect(await screen.findByRole('button', { name: /^Photo 1/ })).toBeOnTheScreen()
  })

  test('keeps the waiting upload of an earlier photo', async () => {
    await openCamera()
    await screen.findByRole('button', { name: /^Photo 1/ })

    await restartBehindCamera({ photoCount: 1 })

    await screen.findByRole('button', { name: /^Photo 2/ })
    expect(useQueuedWrites.getState()).toHaveLength(2)
  })

  test('asks before the restored values are discarded', async () => {
    await restartBehindCamera({ photoCount: 0 })
    await screen.findByLabelText('Work done')

    await pressButton('Back')

    expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen()
  })

  test('leaves nothing to restore once the photo has arrived', async () => {
    await openCamera()

    await screen.findByRole('button', { name: /^Photo 1/ })

    await waitFor(() => expect(hasPendingPick()).toBe(false))
  })
})

test('a restored correction is saved in its entry', async () => {
  await openScreen('ServiceEntryForm', { vehicleId: GOLF.id, entryId: ENTRY.id })
  await userEvent.paste(screen.getByLabelText('Work done'), 'Brakes')
  await restartBehindCamera({ photoCount: 1 })

  await pressButton('Save')

  await waitFor(() =>
    expect(serviceEntries.getRecords()).toMatchObject([
      { id: ENTRY.id, description: 'Brakes', attachments: [{ kind: 'photo' }] },
    ]),
  )
})

test("a restored correction keeps another phone's change", async () => {
  await openScreen('ServiceEntryForm', { vehicleId: GOLF.id, entryId: ENTRY.id })
  await userEvent.paste(screen.getByLabelText('Work done'), 'Brakes')
  mockApi({ 'GET /service-entries': createPage([{ ...ENTRY, workshop: 'Huber' }]) })
  await act(serviceEntries.refresh)
  await restartBehindCamera({ photoCount: 0 })

  await pressButton('Save')

  await waitFor(() =>
    expect(serviceEntries.getRecords()).toMatchObject([
      { description: 'Brakes', workshop: 'Huber' },
    ]),
  )
})

test('a check reopens with the photo saved in its step', async () => {
  await openScreen('CheckStep', { checkId: 'check-1' })
  await pressButton('Note or photo')

  await restartBehindCamera({ photoCount: 1 })

  await screen.findByRole('button', { name: /^Photo 1/ })
  expect(getCheck('check-1').items).toMatchObject([
    { key: 'registrationPart1', attachmentIds: [expect.any(String)] },
  ])
})
