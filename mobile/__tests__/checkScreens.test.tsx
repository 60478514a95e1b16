import { screen, userEvent, waitFor } from '@testing-library/react-native'

import { pressButton, selectChoice } from '@/__tests__/support/actions'
import { createCheck, createItem } from '@/__tests__/support/checks'
import { createErrorReply, createPage, mockApi } from '@/__tests__/support/mockApi'
import { openScreen, renderApp } from '@/__tests__/support/renderApp'
import { signIn } from '@/__tests__/support/session'
import { getDevice } from '@/device/registry'
import { refreshChecks } from '@/stores/checks'
import { useQueuedWrites } from '@/stores/writeQueue'

const FIRST_QUESTION = 'Is the original registration certificate part I here?'
const SECOND_QUESTION = 'Is the original registration certificate part II here?'
const FIRST_ITEM_ROUTE = 'PATCH /checks/check-1/items/registrationPart1'

const findHeading = (name) => screen.findByRole('heading', { name })

/** Every write stays queued unless `routes` answers it. */
const openCheckScreen = async (
  screenName,
  { checks = [createCheck()], routes = {}, isPremium = true } = {},
) => {
  const requests = mockApi({ 'GET /checks': createPage(checks), ...routes })
  await signIn({ isPremium })
  await refreshChecks()
  await renderApp()
  await openScreen(screenName, screenName === 'Tabs' ? { screen: 'Tools' } : { checkId: 'check-1' })
  return requests
}

const createFinishedChecks = (checkCount) =>
  Array.from({ length: checkCount }, (_, index) =>
    createCheck({ id: `check-${index + 1}`, title: `Car ${index + 1}`, status: 'finished' }),
  )

describe('setup', () => {
  const openSetup = async () => {
    await openCheckScreen('Tabs', { checks: [] })
    await pressButton(/New used-car check/)
    await pressButton('Got it')
  }

  test('requires make and model', async () => {
    await openSetup()

    await pressButton('Continue')

    expect(await screen.findAllByRole('alert')).toHaveLength(2)
  })

  test('an electric car leads to its preparation tips', async () => {
    await openSetup()
    await userEvent.paste(await screen.findByLabelText('Make'), 'Renault')
    await userEvent.paste(screen.getByLabelText('Model'), 'Zoe')
    await selectChoice('Electric')

    await pressButton('Continue')

    expect(await screen.findByText('Is there a battery certificate?')).toBeOnTheScreen()
  })
})

describe('stepper', () => {
  test('OK advances at once', async () => {
    await openCheckScreen('CheckStep')

    await selectChoice('OK')

    expect(await findHeading(SECOND_QUESTION)).toBeOnTheScreen()
  })

  test('Defect stays on the item and opens the note', async () => {
    await openCheckScreen('CheckStep')

    await selectChoice('Defect')

    expect(await findHeading(FIRST_QUESTION)).toBeOnTheScreen()
    expect(screen.getByLabelText('Note')).toBeOnTheScreen()
  })

  test('a rating sends only that value of that item', async () => {
    const requests = await openCheckScreen('CheckStep')

    await pressButton('Not applicable')

    expect(requests.find(({ route }) => route === FIRST_ITEM_ROUTE).body).toEqual({
      category: 'papers',
      status: 'notApplicable',
    })
  })

  test("a queued note absorbs the item's queued rating", async () => {
    await openCheckScreen('CheckStep')
    await selectChoice('Notice')

    await userEvent.type(screen.getByLabelText('Note'), 'Copy')

    expect(useQueuedWrites.getState().at(-1).payload.update).toMatchObject({
      status: 'notice',
      note: 'Copy',
    })
  })

  test("a refused edit shows the server's message", async () => {
    const routes = { [FIRST_ITEM_ROUTE]: createErrorReply(422, 'Remove one photo.') }
    await openCheckScreen('CheckStep', { routes })

    await selectChoice('Defect')

    expect(await screen.findByText(/Remove one photo/)).toBeOnTheScreen()
  })

  test('a deleted check says so', async () => {
    await openCheckScreen('CheckStep', { checks: [] })

    expect(await findHeading('Check not found')).toBeOnTheScreen()
  })
})

describe('overview', () => {
  test('jumps to a finding', async () => {
    const checks = [createCheck({ items: [createItem('braking', 'defect')] })]
    await openCheckScreen('CheckOverview', { checks })
    await selectChoice('Findings')

    await pressButton(/Even braking/)

    expect(await findHeading('Does the car brake firmly and straight?')).toBeOnTheScreen()
  })

  test('Finish warns about unchecked items', async () => {
    await openCheckScreen('CheckOverview')

    await pressButton('Finish')

    expect(await screen.findByText('78 items are unchecked')).toBeOnTheScreen()
  })

  test('finishing offline creates the report', async () => {
    await openCheckScreen('CheckOverview')
    await pressButton('Finish')

    await pressButton('Finish anyway')

    expect(await screen.findByRole('button', { name: 'Open report' })).toBeOnTheScreen()
  })

  test('a printing failure leaves the check finished and offers another attempt', async () => {
    getDevice().pdfPrinter.printHtml.mockRejectedValueOnce(new Error('Printing failed'))
    await openCheckScreen('CheckOverview')
    await pressButton('Finish')
    await pressButton('Finish anyway')
    await screen.findByText(/Something went wrong/)

    await pressButton('Create report')

    expect(await screen.findByRole('button', { name: 'Open report' })).toBeOnTheScreen()
  })

  test('a lapsed user finishes without a report', async () => {
    await openCheckScreen('CheckOverview', { isPremium: false })
    await pressButton('Finish')

    await pressButton('Finish anyway')

    expect(await screen.findByRole('button', { name: 'Create report' })).toBeEnabled()
    expect(getDevice().pdfPrinter.printHtml).not.toHaveBeenCalled()
  })

  test('deleting a check drops its queued item edits', async () => {
    await openCheckScreen('CheckStep')
    await selectChoice('OK')
    await pressButton('Overview')
    await pressButton('Delete check')

    await pressButton('Delete')

    await waitFor(() =>
      expect(useQueuedWrites.getState().map(({ payload }) => payload.operation)).toEqual([
        'delete',
      ]),
    )
  })
})

describe('result', () => {
  test('leads with the critical defects', async () => {
    const items = [createItem('vinMatch', 'defect', { note: 'One digit differs' })]

    await openCheckScreen('CheckResult', { checks: [createCheck({ status: 'finished', items })] })

    expect(await findHeading('1 critical defect')).toBeOnTheScreen()
    expect(screen.getByText('One digit differs')).toBeOnTheScreen()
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
