import { pressButton } from '../support/actions'
import { buildItems, createCheck, openCheck } from '../support/checks'
import { defineTour } from '../support/tour'

const DEFECT = { status: 'defect' }
const NOTICE = { status: 'notice' }
const UNCHECKED = { status: 'unchecked' }
const LONG_DEFECT = {
  status: 'defect',
  note: 'Heller Schleim am Deckel und am Peilstab. Laut Verkäufer nur Kurzstrecke, aber das Kühlmittel steht unter Minimum.\nWerkstatt soll die Zylinderkopfdichtung prüfen.',
}
const COMPARED_CARS = [
  ['Ford', 'Focus', 9_750, 188_000, { mileageHistory: DEFECT, clutch: DEFECT, glass: NOTICE }],
  ['Toyota', 'Corolla', 19_400, 61_200, { rims: NOTICE, roof: { status: 'notApplicable' } }],
  ['Seat', 'Leon', 12_990, 104_800, { glass: DEFECT, underseal: UNCHECKED, exhaust: UNCHECKED }],
  ['Mercedes-Benz', 'C 220 d T-Modell Avantgarde', 124_500, 142_900, { oilCap: LONG_DEFECT }],
  ['VW', 'Golf', null, null, { seats: NOTICE, odor: NOTICE, keys: UNCHECKED }],
] as const

defineTour('checkComparison', async ({ openPhone, capture, texts: { checks, common } }) => {
  const { page, api } = await openPhone({ tier: 'premium' })
  for (const [make, model, priceEuros, mileageKm, answerByKey] of COMPARED_CARS) {
    await createCheck(api, {
      title: `${make} ${model}, 2019`,
      make,
      model,
      status: 'finished',
      location: 'Dachau',
      askingPriceCents: priceEuros && priceEuros * 100,
      mileageKm,
      firstRegistrationMonth: '2019-05',
      items: buildItems(answerByKey),
    })
  }
  await createCheck(api, { title: 'Opel Astra', items: buildItems({ dents: NOTICE }).slice(0, 41) })
  await openCheck(page, 'Toyota Corolla', common.tabs.Tools)
  await capture(page, 'result-without-report')
  await pressButton(page, common.back)
  await capture(page, 'tools')

  await pressButton(page, new RegExp(`^${checks.tools.compare}`))
  await capture(page, 'selection')
  await pressButton(page, checks.result.compare)
  await capture(page, 'five-cars')
  await page
    .getByText(checks.categories.engineBay)
    .evaluate((label) => label.scrollIntoView({ block: 'center' }))
  await capture(page, 'five-cars-categories')
  await page.getByRole('button', { name: 'VW Golf' }).scrollIntoViewIfNeeded()
  await capture(page, 'five-cars-summaries')
  await page.getByRole('button', { name: 'Mercedes' }).click()
  await capture(page, 'result-long-content')
  await pressButton(page, common.back)

  await pressButton(page, common.back)
  for (const name of ['Seat', 'Mercedes', 'VW']) {
    await page.getByRole('checkbox', { name }).click()
  }
  await pressButton(page, checks.result.compare)
  await capture(page, 'two-cars')
})
