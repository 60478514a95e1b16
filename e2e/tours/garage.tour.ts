import { getField, openTab, pickDate, pressButton, setApiReachable } from '../support/actions'
import type { Phone } from '../support/fixtures'
import { getDateInDays, postAppointment, postVehicle } from '../support/garage'
import { defineTour } from '../support/tour'

const CARS = [
  {
    vehicle: {
      nickname: 'Familiengolf',
      color: 'grey',
      vin: 'WVWZZZAUZKP512345',
      hsn: '0603',
      tsn: 'BJM',
      firstRegistration: '2019-03-14',
    },
    appointment: { type: 'inspection', dueDate: getDateInDays(12) },
  },
  {
    vehicle: {
      nickname: 'Stadtflitzer',
      make: 'Renault',
      model: 'Zoe',
      color: 'teal',
      plate: 'M ZE 88E',
      mileageKm: 31_050,
    },
    appointment: { type: 'service', dueDate: getDateInDays(124) },
  },
  {
    vehicle: {
      make: 'Opel',
      model: 'Corsa',
      color: 'burgundy',
      plate: 'TÖL-K 512',
      mileageKm: 142_900,
    },
    appointment: { type: 'insurance', dueDate: getDateInDays(-3) },
  },
]

// The seeded accounts would not do: an account's language overrides the variant's.
const fillGarage = async (phone: Phone) => {
  for (const { vehicle, appointment } of CARS) {
    await postAppointment(phone, await postVehicle(phone, vehicle), appointment)
  }
  await phone.page.reload()
  return phone.page
}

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
  await capture(filledPage, 'form-colour')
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

defineTour('calendar', async ({ openPhone, capture, texts }) => {
  const { common, calendar } = texts
  const filledPage = await fillGarage(await openPhone({ tier: 'free' }))
  await openTab(filledPage, common.tabs.Calendar)
  await pressButton(filledPage, new RegExp(calendar.permission.allow))
  await capture(filledPage, 'month')
  await filledPage.getByRole('checkbox').nth(14).click()
  await capture(filledPage, 'selected-day')
  await pressButton(filledPage, calendar.addAppointment)
  await capture(filledPage, 'form')
  await pressButton(filledPage, new RegExp(`^${calendar.fields.vehicle}:`))
  await capture(filledPage, 'vehicle-picker')

  const phone = await openPhone({ tier: 'free', deniedPermissions: ['notifications'] })
  const { page } = phone
  await openTab(page, common.tabs.Calendar)
  await page.getByText(calendar.empty.withoutVehicle).waitFor()
  await capture(page, 'no-vehicle')
  const vehicleId = await postVehicle(phone, { color: 'white' })
  await page.reload()
  await openTab(page, common.tabs.Calendar)
  await page.getByText(calendar.empty.message).waitFor()
  await capture(page, 'empty-denied')

  await pressButton(page, calendar.addAppointment)
  await pressButton(page, calendar.form.tyreChangeTemplate)
  await pickDate(page, calendar.fields.dueDate, getDateInDays(20))
  await page.getByRole('radio', { name: calendar.form.customValue }).first().click()
  await getField(page, calendar.reminder.customLabel).fill('90')
  await pressButton(page, common.save)
  await page.getByRole('alert').scrollIntoViewIfNeeded()
  await capture(page, 'form-invalid')
  await getField(page, calendar.reminder.customLabel).fill('3')
  await postAppointment(phone, vehicleId, { type: 'insurance', dueDate: getDateInDays(-2) })
  await pressButton(page, common.save)
  await page.getByText(calendar.form.saved).waitFor()
  await pressButton(page, new RegExp(`^${calendar.tyreChange}.*VW Golf`))
  await capture(page, 'detail')
  await pressButton(page, calendar.detail.markDone)
  await capture(page, 'done')
})
