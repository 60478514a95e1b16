import { screen, userEvent } from '@testing-library/react-native'

import { findHeading, pressButton } from '@/__tests__/support/actions'
import { createCheck, createItem } from '@/__tests__/support/checks'
import { openCheckScreen } from '@/__tests__/support/openCheck'

const createFinishedChecks = (checkCount) =>
  Array.from({ length: checkCount }, (_, index) =>
    createCheck({ id: `check-${index + 1}`, title: `Car ${index + 1}`, status: 'finished' }),
  )

describe('result', () => {
  test('leads with the critical defects', async () => {
    const items = [createItem('vinMatch', 'defect', { note: 'One digit differs' })]

    await openCheckScreen('CheckResult', { checks: [createCheck({ status: 'finished', items })] })

    expect(await findHeading('1 critical defect')).toBeOnTheScreen()
    expect(screen.getByText('One digit differs')).toBeOnTheScreen()
  })

  test('offers a lapsed user Premium for the report', async () => {
    await openCheckScreen('CheckResult', { checks: createFinishedChecks(1), isPremium: false })

    await pressButton('Create report')

    expect(await findHeading('Handschlag Premium')).toBeOnTheScreen()
  })

  test('reopening detaches the report', async () => {
    const checks = [createCheck({ status: 'finished', reportDocumentId: 'document-1' })]
    const requests = await openCheckScreen('CheckResult', { checks })
    await pressButton('Edit check')

    await pressButton('Reopen')

    expect(requests.find(({ route }) => route === 'PATCH /checks/check-1').body).toEqual({
      status: 'inProgress',
      reportDocumentId: null,
    })
  })
})

describe('comparison', () => {
  test('needs two finished checks', async () => {
    await openCheckScreen('CheckSelection', { checks: createFinishedChecks(1) })

    expect(await findHeading('Nothing to compare yet')).toBeOnTheScreen()
  })

  test('takes at most five checks', async () => {
    await openCheckScreen('CheckSelection', { checks: createFinishedChecks(6) })

    for (const checkbox of await screen.findAllByRole('checkbox', { checked: false })) {
      await userEvent.press(checkbox)
    }

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(5)
  })

  test("shows each car's counts per category", async () => {
    const checks = createFinishedChecks(2)
    checks[1].items = [createItem('brakeLines', 'defect'), createItem('exhaust', 'ok')]
    await openCheckScreen('CheckSelection', { checks })

    await pressButton('Compare')

    expect(await screen.findByLabelText('Car 1 · 9 unchecked')).toBeOnTheScreen()
    expect(screen.getByLabelText('Car 2 · 1 OK · 1 defect · 7 unchecked')).toBeOnTheScreen()
  })
})
