import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native'

import { pressButton, selectChoice } from '@/__tests__/support/actions'
import { openEditor, openSection } from '@/__tests__/support/contractEditor'
import { createStoredField, listSentEdits } from '@/__tests__/support/contracts'
import { socketServer } from '@/__tests__/support/fakeSocket'
import { waitForEmptyQueue } from '@/__tests__/support/writeQueue'

const listSentValues = () => listSentEdits().map(({ fieldKey, value }) => [fieldKey, value])

describe('typing', () => {
  test("the other role's field is read-only", async () => {
    await openEditor()

    await openSection('Buyer')

    expect(screen.getByLabelText('Last name')).toBeDisabled()
  })

  test("the other role's long value is shown as wrapping text", async () => {
    const lastName = createStoredField('Schwarzenberg-Oberhuber')

    await openEditor({ fields: { 'buyer.lastName': lastName } }, 'buyer.lastName')

    expect(screen.getByLabelText(/^Last name/)).toHaveTextContent('Schwarzenberg-Oberhuber')
  })

  test('a late acknowledgement does not replace newer text', async () => {
    await openEditor()
    const acknowledge = socketServer.handlers['field:update']
    const pendingAcknowledgements = []
    socketServer.handlers['field:update'] = (body) =>
      new Promise((resolve) => pendingAcknowledgements.push(() => resolve(acknowledge(body))))
    await fireEvent.changeText(screen.getByLabelText('First name'), 'E')
    await fireEvent.changeText(screen.getByLabelText('First name'), 'Erika')

    await act(async () => pendingAcknowledgements[0]())
    await waitFor(() => expect(pendingAcknowledgements).toHaveLength(2))

    expect(screen.getByLabelText('First name')).toHaveDisplayValue('Erika')
    await act(async () => pendingAcknowledgements[1]())
  })

  test('an error appears only after the user leaves the field', async () => {
    await openEditor({ fieldErrors: { 'seller.firstName': 'Too short.' } })
    await userEvent.type(screen.getByLabelText('First name'), 'E', { skipBlur: true })
    await waitForEmptyQueue()
    expect(screen.queryByText('Too short.')).not.toBeOnTheScreen()

    await fireEvent(screen.getByLabelText('First name'), 'blur')

    expect(screen.getByRole('alert')).toHaveTextContent('Too short.')
  })

  test("an amount shows the server's reading", async () => {
    const price = createStoredField('12,500', { displayValue: '€12,500.00' })

    await openEditor({ fields: { 'payment.price': price } }, 'payment.price')

    expect(screen.getByText('€12,500.00')).toBeOnTheScreen()
  })

  test('a date of birth typed as six digits is stored as an ISO date', async () => {
    await openEditor()

    await userEvent.type(screen.getByLabelText('Date of birth'), '120385')
    await waitForEmptyQueue()

    expect(listSentValues().at(-1)).toEqual(['seller.dateOfBirth', '1985-03-12'])
  })

  test('a refused edit stays at its field until it is corrected', async () => {
    await openEditor()
    socketServer.handlers['field:update'] = jest
      .fn(socketServer.handlers['field:update'])
      .mockReturnValueOnce({ ok: false, errorCode: 'valueInvalid', message: 'Not allowed.' })
    await fireEvent.changeText(screen.getByLabelText('First name'), 'Eri\u0000')
    expect(await screen.findByRole('alert')).toHaveTextContent('Not saved: Not allowed.')

    await fireEvent.changeText(screen.getByLabelText('First name'), 'Erika')
    await waitForEmptyQueue()

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen()
  })

  test('discarding a refused edit restores the stored value', async () => {
    await openEditor({ fields: { 'seller.firstName': createStoredField('Erika') } })
    socketServer.handlers['field:update'] = () => ({ ok: false, errorCode: 'x', message: 'No.' })
    await fireEvent.changeText(screen.getByLabelText('First name'), 'Eva')

    await pressButton('Discard')

    expect(screen.getByLabelText('First name')).toHaveDisplayValue('Erika')
  })
})

describe('offline', () => {
  test('an answer reveals its follow-up field and keeps it missing', async () => {
    await openEditor({ missingFieldKeys: ['condition.hasKnownDefects'] })
    await act(async () => socketServer.setReachable(false))

    await selectChoice('Yes')

    expect(screen.getByLabelText('Known defects')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Next entry' })).toBeOnTheScreen()
  })

  test('a queued value counts towards the progress', async () => {
    await openEditor({ missingFieldKeys: ['seller.firstName'] })
    await act(async () => socketServer.setReachable(false))

    await fireEvent.changeText(screen.getByLabelText('First name'), 'Erika')

    expect(screen.getByRole('button', { name: 'Review and sign' })).toBeOnTheScreen()
  })
})

describe('suggestions', () => {
  const suggestions = {
    'vehicle.make': { value: 'Škoda' },
    'condition.hasKnownDefects': { value: 'yes' },
    'condition.knownDefectsDescription': { value: 'Rust' },
  }

  test('a suggestion is no value until the seller accepts it', async () => {
    await openEditor({ suggestions }, 'vehicle.make')
    expect(screen.getByLabelText('Make')).toHaveDisplayValue('')

    await pressButton(/Škoda/)
    await waitForEmptyQueue()

    expect(listSentValues()).toEqual([['vehicle.make', 'Škoda']])
  })

  test("Accept all skips what the seller's own answers rule out", async () => {
    const fields = { 'condition.hasKnownDefects': createStoredField('no') }
    await openEditor({ suggestions, fields })

    await pressButton(/1 suggestion from/)
    await pressButton('Accept all')
    await waitForEmptyQueue()

    expect(listSentValues()).toEqual([['vehicle.make', 'Škoda']])
  })
})
