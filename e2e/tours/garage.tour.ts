import { getField, openTab, pressButton, setApiReachable } from '../support/actions'
import { API_URL } from '../support/environment'
import { postVehicle } from '../support/garage'
import { fillGarage } from '../support/sampleGarage'
import { postServiceEntry } from '../support/serviceBook'
import { defineTour } from '../support/tour'

const RECORD_TABS = ['Garage', 'Calendar', 'Documents'] as const

defineTour('garage', async ({ openPhone, capture, texts }) => {
  const { common, garage } = texts
  const filledPage = await fillGarage(await openPhone({ tier: 'free' }))
  await filledPage.getByText('Familiengolf').waitFor()
  await capture(filledPage, 'list')
  await pressButton(filledPage, /^Familiengolf/)
  await capture(filledPage, 'detail')
  await filledPage.getByText(garage.fields.firstRegistration).scrollIntoViewIfNeeded()
  await capture(filledPage, 'detail-data')
  await pressButton(filledPage, common.edit)
  await filledPage.getByText(garage.deletion.action).scrollIntoViewIfNeeded()
  await capture(filledPage, 'form-color')
  await pressButton(filledPage, garage.deletion.action)
  await capture(filledPage, 'delete')

  const { page } = await openPhone({ tier: 'free' })
  await page.getByText(garage.empty.title).waitFor()
  await capture(page, 'empty')
  await pressButton(page, garage.empty.action)
  await capture(page, 'form')
  await pressButton(page, garage.certificate.title)
  await capture(page, 'certificate')
  await pressButton(page, common.close)
  await getField(page, garage.fields.make).fill('Mercedes-Benz')
  await getField(page, garage.fields.model).fill('E 300 de 4MATIC T-Modell Avantgarde Advanced')
  await getField(page, garage.fields.mileageKm).fill('1.204.500')
  await getField(page, garage.fields.plate).fill('WÜM-WM 8888H')
  await getField(page, garage.fields.vin).fill('WDB2132O61A123456')
  await page.getByRole('radio', { name: garage.colors.black }).click()
  await pressButton(page, common.save)
  await capture(page, 'invalid-vin')
  await getField(page, garage.fields.vin).fill('')
  await setApiReachable(page, false)
  await pressButton(page, common.save)
  await capture(page, 'inspection-offer')
  await pressButton(page, garage.inspectionOffer.cancel)
  await capture(page, 'pending')
  await pressButton(page, /^Mercedes-Benz/)
  await capture(page, 'detail-sparse')
})

defineTour('garageStates', async ({ openPhone, capture, texts: { auth, common, garage } }) => {
  const guest = await openPhone()
  await pressButton(guest.page, auth.continueAsGuest)
  for (const tab of RECORD_TABS) {
    await openTab(guest.page, common.tabs[tab])
    await capture(guest.page, `guest-${tab.toLowerCase()}`)
  }

  const phone = await openPhone({ tier: 'premium' })
  const { page, api } = phone
  await page.getByText(garage.empty.title).waitFor()
  await setApiReachable(page, false)
  // Ends the refreshes in flight, which would mark their caches as loaded again.
  await page.reload()
  await page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.includes('loadedCaches'))
      .forEach((key) => localStorage.removeItem(key)),
  )
  await page.reload()
  for (const tab of RECORD_TABS) {
    await openTab(page, common.tabs[tab])
    await page.getByRole('button', { name: common.retry }).waitFor()
    await capture(page, `error-${tab.toLowerCase()}`)
  }
  // A route handler that never answers keeps the request pending.
  await page.route(`${API_URL}/**`, () => {})
  await page.reload()
  await page.getByRole('progressbar').waitFor()
  await capture(page, 'loading')
  await page.unrouteAll()
  await setApiReachable(page, true)

  const vehicleId = await postVehicle(phone)
  await postServiceEntry(phone, vehicleId, { mileageKm: 90_000 })
  await page.reload()
  await pressButton(page, /VW Golf.*90/)
  await pressButton(page, common.edit)
  await getField(page, garage.fields.model).fill('Golf Variant')
  await capture(page, 'higher-mileage')
  await pressButton(page, common.back)
  await capture(page, 'discard')
  await pressButton(page, common.discard.cancel)
  await api.delete(`/vehicles/${vehicleId}`)
  await pressButton(page, common.save)
  await page.getByText(common.sync.notSaved).last().waitFor()
  await capture(page, 'refused')
})
