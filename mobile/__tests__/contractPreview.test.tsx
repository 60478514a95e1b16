import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { pressButton } from '@/__tests__/support/actions'
import { openEditor } from '@/__tests__/support/contractEditor'
import { CONTRACT_ID, CONTRACT_ROUTE, createContract } from '@/__tests__/support/contracts'
import { socketServer } from '@/__tests__/support/fakeSocket'
import { openScreen } from '@/__tests__/support/renderApp'
import { CONTENT, CONTENT_ROUTE, openSigningScreen } from '@/__tests__/support/signing'
import { getDevice } from '@/device/registry'

test('the preview prints names as text', async () => {
  await openSigningScreen('ContractPreview')

  await screen.findByRole('button', { name: 'Share' })

  expect(getDevice().pdfPrinter.printHtml.mock.lastCall[0]).toContain('Erika &#60;Brandt&#62;')
})

test('a draft cannot be saved', async () => {
  await openSigningScreen('ContractPreview')

  await screen.findByRole('button', { name: 'Share' })

  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull()
})

test("a draft is fetched only after the user's last edit is acknowledged", async () => {
  const { routes } = await openEditor()
  routes[CONTENT_ROUTE] = jest.fn(() => CONTENT)
  const acknowledge = socketServer.handlers['field:update']
  let sendAcknowledgement
  socketServer.handlers['field:update'] = (body) =>
    new Promise((resolve) => (sendAcknowledgement = () => resolve(acknowledge(body))))
  await fireEvent.changeText(screen.getByLabelText('First name'), 'Erika')

  await pressButton('Preview')
  expect(routes[CONTENT_ROUTE]).not.toHaveBeenCalled()
  await act(async () => sendAcknowledgement())

  expect(await screen.findByRole('button', { name: 'Share' })).toBeOnTheScreen()
})

test('sharing a sale notice completes its step', async () => {
  const updateStep = jest.fn(() => createContract())
  await openSigningScreen(
    'Tabs',
    {},
    {
      [`${CONTRACT_ROUTE}/notices/insurer`]: CONTENT,
      [`PUT /contracts/${CONTRACT_ID}/next-steps/notifyInsurer`]: updateStep,
    },
  )
  await openScreen('ContractPreview', { contractId: CONTRACT_ID, notice: 'insurer' })

  await pressButton('Share')

  await waitFor(() => expect(updateStep).toHaveBeenCalledWith({ isDone: true }))
})
