import { screen, userEvent, waitFor } from '@testing-library/react-native'

import { findHeading, pressButton, selectChoice } from '@/__tests__/support/actions'
import { createCheck, createItem } from '@/__tests__/support/checks'
import { createErrorReply } from '@/__tests__/support/mockApi'
import { openCheckScreen } from '@/__tests__/support/openCheck'
import { getDevice } from '@/device/registry'
import { useQueuedWrites } from '@/stores/writeQueue'

const FIRST_QUESTION = 'Is the original registration certificate part I here?'
const SECOND_QUESTION = 'Is the original registration certificate part II here?'
const FIRST_ITEM_ROUTE = 'PATCH /checks/check-1/items/registrationPart1'

describe('setup', () => {
  const openSetup = async () => {
    await openCheckScreen('Tabs', { checks: [], params: { screen: 'Tools' } })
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

  test('asks before discarding what was typed', async () => {
    await openSetup()
    await userEvent.paste(await screen.findByLabelText('Make'), 'Renault')

    await pressButton('Back')

    expect(await findHeading('Discard changes?')).toBeOnTheScreen()
  })

  test('an edit renames the check', async () => {
    await openCheckScreen('CheckOverview')
    await pressButton(/Car details/)
    await userEvent.paste(await screen.findByLabelText('Model'), 'Superb')

    await pressButton('Save')

    expect(await findHeading('Škoda Superb, 2019')).toBeOnTheScreen()
  })
})

describe('preparation', () => {
  const openPreparation = () =>
    openCheckScreen('CheckPreparation', { params: { isNewCheck: true } })

  test('asks for a cold engine in a diesel car', async () => {
    await openPreparation()

    expect(await screen.findByText('Can the engine stay cold?')).toBeOnTheScreen()
  })

  test('leads to the first item', async () => {
    await openPreparation()

    await pressButton('Start check')

    expect(await findHeading(FIRST_QUESTION)).toBeOnTheScreen()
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

  test('the previous item keeps its rating', async () => {
    await openCheckScreen('CheckStep')
    await selectChoice('OK')

    await pressButton('Back to the previous item')

    expect(screen.getByRole('radio', { name: 'OK' })).toBeChecked()
  })

  test('a rating can be cleared', async () => {
    await openCheckScreen('CheckStep')
    await selectChoice('Defect')

    await pressButton('Clear rating')

    expect(screen.getByRole('radio', { name: 'Defect' })).not.toBeChecked()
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
