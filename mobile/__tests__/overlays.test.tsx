import { act, screen, userEvent } from '@testing-library/react-native'
import { Keyboard } from 'react-native'

import { mockApi } from '@/__tests__/support/mockApi'
import { openScreen, renderApp } from '@/__tests__/support/renderApp'
import { signIn } from '@/__tests__/support/session'
import i18n from '@/lang/i18n'
import { navigationRef } from '@/navigation/stack'
import { requestConfirmation } from '@/stores/dialog'
import { endSession } from '@/stores/session'

const SHEET_TITLE = i18n.t('garage.certificate.title')
const CONFIRMATION = { title: 'Delete VW Golf?', message: 'This is final.', confirmLabel: 'Delete' }

const querySheetHeading = () => screen.queryByRole('heading', { name: SHEET_TITLE })
const openDialog = () => act(() => void requestConfirmation(CONFIRMATION))

beforeEach(async () => {
  mockApi({})
  await signIn()
  await renderApp()
  await openScreen('VehicleForm')
  await userEvent.press(await screen.findByRole('button', { name: SHEET_TITLE }))
  await screen.findByRole('heading', { name: SHEET_TITLE })
})

test('a sheet hides its screen from screen readers', () => {
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull()
})

test('closing a sheet returns its screen to screen readers', async () => {
  await userEvent.press(screen.getByRole('button', { name: 'Close' }))

  expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen()
})

test('a dialog hides the sheet below it from screen readers', async () => {
  await openDialog()

  expect(await screen.findByRole('heading', { name: CONFIRMATION.title })).toBeOnTheScreen()
  expect(querySheetHeading()).toBeNull()
})

test('an overlay closes the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss')

  await openDialog()

  expect(dismissKeyboard).toHaveBeenCalled()
})

test('a sheet does not cover a screen that a link or a notification opens', async () => {
  await openScreen('JoinContract')

  expect(querySheetHeading()).toBeNull()
})

test('a sheet returns with its screen', async () => {
  await openScreen('JoinContract')

  await act(() => navigationRef.goBack())

  expect(await screen.findByRole('heading', { name: SHEET_TITLE })).toBeOnTheScreen()
})

test('a dialog closes when the session ends', async () => {
  await openDialog()

  await act(() => endSession('expiry'))

  expect(screen.queryByText(CONFIRMATION.title)).toBeNull()
})
