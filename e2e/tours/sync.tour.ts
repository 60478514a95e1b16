import { getField, pressButton, selectChoice, setApiReachable } from '../support/actions'
import { createCheck, openCheck } from '../support/checks'
import { defineTour } from '../support/tour'

const LONG_TITLE = 'Mercedes-Benz C 220 d T-Modell Avantgarde, 2019'

defineTour('sync', async ({ openPhone, capture, texts: { checks, common } }) => {
  const { page, api } = await openPhone({ tier: 'premium' })
  await createCheck(api, { title: LONG_TITLE })
  await openCheck(page, LONG_TITLE, common.tabs.Tools)

  await page.route(
    '**/checks/*/items/registrationPart1',
    (route) =>
      route.continue({ postData: JSON.stringify({ category: 'papers', status: 'unknown' }) }),
    { times: 1 },
  )
  await selectChoice(page, checks.statuses.defect)
  await page.getByText(common.sync.notSaved).scrollIntoViewIfNeeded()
  await capture(page, 'refused')

  await pressButton(page, common.continue)
  await setApiReachable(page, false)
  await selectChoice(page, checks.statuses.ok)
  await selectChoice(page, checks.statuses.notice)
  await getField(page, checks.step.note).fill('Vollmacht nur als Foto')
  await page.getByRole('button', { name: common.sync.paused }).waitFor()
  await capture(page, 'refused-and-waiting')

  await page.getByRole('button', { name: common.sync.paused }).click()
  await capture(page, 'pending-changes')
  await pressButton(page, common.discard.confirm)
  await capture(page, 'discard')

  await page.getByRole('alertdialog').getByRole('button', { name: common.discard.confirm }).click()
  await setApiReachable(page, true)
  await page.getByText(common.sync.emptyTitle).waitFor({ timeout: 40_000 })
  await capture(page, 'all-saved')
})
