import { NavigationContainer } from '@react-navigation/native'
import { render, screen } from '@testing-library/react-native'
import { openSettings } from 'expo-linking'
import { useState } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import { pressButton } from '@/__tests__/support/actions'
import { createTemporaryFile } from '@/__tests__/support/fakes/files'
import { mockApi } from '@/__tests__/support/mockApi'
import { signIn } from '@/__tests__/support/session'
import AttachmentPicker from '@/components/attachments/AttachmentPicker'
import DialogHost from '@/components/DialogHost'
import ThemeProvider from '@/components/ThemeProvider'
import ToastHost from '@/components/ToastHost'
import { getDevice } from '@/device/registry'
import { useQueuedWrites } from '@/stores/writeQueue'

jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => {}) }))

const PickerHost = ({ kind, ...pickerProps }) => {
  const [attachments, setAttachments] = useState([])
  return (
    <GestureHandlerRootView>
      <NavigationContainer>
        <ThemeProvider>
          <AttachmentPicker
            label="Files"
            kind={kind}
            attachments={attachments}
            maxCount={2}
            getOrigin={() => ({ screen: 'CheckStep', checkId: 'check-1', itemKey: 'tyres' })}
            onChange={setAttachments}
            {...pickerProps}
          />
          <DialogHost />
        </ThemeProvider>
      </NavigationContainer>
      <ToastHost />
    </GestureHandlerRootView>
  )
}

const pickFromGallery = async (imageCount) => {
  const images = Array.from({ length: imageCount }, () => ({ uri: createTemporaryFile() }))
  getDevice().imagePicker.pickImages.mockResolvedValue(images)
  await render(<PickerHost kind="photo" />)
  await pressButton('Add photo')
  await pressButton(/Choose from gallery/)
}

beforeEach(async () => {
  mockApi({})
  await signIn()
})

test('a selection beyond the limit is truncated with a message', async () => {
  await pickFromGallery(3)

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen()
  expect(screen.getByText('There was only room for the first 2 files.')).toBeOnTheScreen()
})

test('the add tile disappears at the limit', async () => {
  await pickFromGallery(2)

  await screen.findByText('2 of 2')

  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull()
})

test.each([
  [17, 'Room for 3 more'],
  [20, 'Limit reached'],
])(
  'a limit of 20 that is shared with %i attachments shows "%s"',
  async (siblingCount, expectedText) => {
    await render(<PickerHost kind="photo" maxCount={20} siblingCount={siblingCount} />)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  },
)

test('an unreadable image is reported and the others are added', async () => {
  getDevice().imageCompressor.encodeJpeg.mockRejectedValueOnce(new Error('Decoding failed'))

  await pickFromGallery(2)

  expect(await screen.findByText('1 of 2')).toBeOnTheScreen()
  expect(screen.getByText(/not a readable image/)).toBeOnTheScreen()
})

test('a denied camera links to the settings', async () => {
  getDevice().imagePicker.takePhoto.mockResolvedValue('denied')
  await render(<PickerHost kind="photo" />)
  await pressButton('Add photo')
  await pressButton(/Take a photo/)

  await pressButton(/may not use the camera/)

  expect(openSettings).toHaveBeenCalled()
})

test('removing a photo cancels its upload', async () => {
  await pickFromGallery(1)

  await pressButton('Remove Photo 1')
  await pressButton('Remove')

  expect(await screen.findByText('0 of 2')).toBeOnTheScreen()
  expect(useQueuedWrites.getState()).toEqual([])
})

test('the viewer opens at the pressed photo and moves to the next', async () => {
  await pickFromGallery(2)

  await pressButton(/^Photo 2/)
  await pressButton('Next')

  expect(screen.getByText('1 of 2')).toBeOnTheScreen()
})

test('a PDF receipt is listed by its name and opens as a PDF', async () => {
  await render(<PickerHost kind="receipt" />)
  await pressButton('Add receipt')
  await pressButton(/PDF or image file/)

  await pressButton(/^Rechnung\.pdf/)

  expect(await screen.findByRole('img', { name: 'PDF' })).toBeOnTheScreen()
})
