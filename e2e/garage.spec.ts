import type { Page } from '@playwright/test'

import { getField, openTab, pickDate, pressButton, setApiReachable } from './support/actions'
import { listItems } from './support/api'
import { expect, test } from './support/fixtures'
import {
  getDateInDays,
  listNotificationTimes,
  postAppointment,
  postVehicle,
} from './support/garage'

const fillVehicleForm = async (page: Page, vin: string) => {
  await pressButton(page, 'Add vehicle')
  await getField(page, 'Make').fill('VW')
  await getField(page, 'Model').fill('Golf')
  await getField(page, 'Mileage').fill('80.000')
  await getField(page, 'Number plate').fill('TÖL-K 512')
  await getField(page, 'VIN').fill(vin)
  await getField(page, 'HSN').fill('0603')
  await getField(page, 'TSN').fill('aaa')
}

const openInspection = async (page: Page) => {
  await openTab(page, 'Calendar')
  await pressButton(page, /^Inspection \(HU\)/)
}

test('acceptance check 2: an invalid VIN shows an error and saves nothing', async ({
  openPhone,
}) => {
  const phone = await openPhone({ tier: 'free' })
  await fillVehicleForm(phone.page, 'ABC')

  await pressButton(phone.page, 'Save')

  await expect(phone.page.getByRole('alert')).toContainText('A VIN has 17 characters')
  await phone.page.reload()
  await expect(phone.page.getByText('Add your first vehicle')).toBeVisible()
  expect(await listItems(phone.api, '/vehicles')).toEqual([])
})

test('acceptance check 3: a valid vehicle appears and survives a restart', async ({
  openPhone,
}) => {
  const phone = await openPhone({ tier: 'free' })
  const card = phone.page.getByRole('button', { name: /VW Golf.*80,000.*TÖL-K 512/ })
  await fillVehicleForm(phone.page, ' wvwzzz1kz aw123456 ')

  await pressButton(phone.page, 'Save')
  await pressButton(phone.page, 'Later')

  await expect(card).toBeVisible()
  await phone.page.reload()
  await expect(card).toBeVisible()
  await expect
    .poll(() => listItems(phone.api, '/vehicles'))
    .toMatchObject([{ vin: 'WVWZZZ1KZAW123456', hsn: '0603', tsn: 'AAA', mileageKm: 80_000 }])
})

test('acceptance check 4: a 7-day reminder is scheduled in 3 days at 09:00', async ({
  openPhone,
}) => {
  const phone = await openPhone({ tier: 'free' })
  const { page } = phone
  await postVehicle(phone)
  await openTab(page, 'Calendar')

  await pressButton(page, 'Appointment')
  await page.getByRole('radio', { name: 'Inspection' }).click()
  await pickDate(page, 'Due on', getDateInDays(10))
  await page.getByRole('radio', { name: '7 days' }).click()
  await pressButton(page, 'Save')

  await expect.poll(() => listNotificationTimes(page)).toEqual([`${getDateInDays(3)} 09:00:00`])
})

test('a vehicle and its appointment created offline survive a restart and arrive once', async ({
  openPhone,
}) => {
  const phone = await openPhone({ tier: 'free' })
  const { page } = phone
  await page.getByText('Add your first vehicle').waitFor()
  await setApiReachable(page, false)
  await fillVehicleForm(page, 'WVWZZZ1KZAW123456')
  await pressButton(page, 'Save')
  await pressButton(page, 'Add inspection date')
  await pickDate(page, 'Due on', getDateInDays(10))
  await pressButton(page, 'Save')
  await page.getByText('Appointment saved').waitFor()
  await page.reload()
  await page.getByRole('button', { name: /VW Golf.*Inspection/ }).waitFor()

  await setApiReachable(page, true)
  await page.reload()

  await expect.poll(() => listItems(phone.api, '/appointments')).toHaveLength(1)
  expect(await listItems(phone.api, '/vehicles')).toHaveLength(1)
})

test('a second phone in another time zone reminds at its own 09:00', async ({ openPhone }) => {
  const phone = await openPhone({ tier: 'free' })
  await postAppointment(phone, await postVehicle(phone))
  const { page } = await openPhone({ email: phone.email, timezoneId: 'America/Los_Angeles' })

  await openTab(page, 'Calendar')
  await pressButton(page, /Allow notifications/)

  await expect.poll(() => listNotificationTimes(page)).toEqual([`${getDateInDays(3)} 09:00:00`])
})

test('a date entered after midnight in Berlin is the same date in Los Angeles', async ({
  openPhone,
}) => {
  const phone = await openPhone({ tier: 'free' })
  await postVehicle(phone)
  await phone.page.clock.setSystemTime('2027-01-10T23:30:00Z')
  await openTab(phone.page, 'Calendar')
  await pressButton(phone.page, 'Appointment')
  await pressButton(phone.page, /^Due on/)
  await pressButton(phone.page, 'Done')
  await pressButton(phone.page, 'Save')
  await expect.poll(() => listItems(phone.api, '/appointments')).toHaveLength(1)

  const { page } = await openPhone({ email: phone.email, timezoneId: 'America/Los_Angeles' })
  await openInspection(page)

  await expect(page.getByText('Monday, 11 January 2027')).toBeVisible()
})

test('two phones that complete the same appointment create one next occurrence', async ({
  openPhone,
}) => {
  const phone = await openPhone({ tier: 'free' })
  await postAppointment(phone, await postVehicle(phone), { repeatIntervalMonths: 24 })
  const offlinePhone = await openPhone({ email: phone.email })
  await openInspection(phone.page)
  await openInspection(offlinePhone.page)
  await setApiReachable(offlinePhone.page, false)
  await pressButton(offlinePhone.page, 'Mark as done')
  await pressButton(phone.page, 'Mark as done')
  await expect.poll(() => listItems(phone.api, '/appointments')).toHaveLength(2)

  await setApiReachable(offlinePhone.page, true)
  const lastWrite = offlinePhone.page.waitForResponse((r) => r.request().method() === 'PATCH')
  await offlinePhone.page.reload()
  await lastWrite

  expect(await listItems(phone.api, '/appointments')).toMatchObject([
    { done: true },
    { done: false },
  ])
})

test('a notification that launches the app opens its appointment', async ({ openPhone }) => {
  const phone = await openPhone({ tier: 'free' })
  const appointmentId = await postAppointment(phone, await postVehicle(phone), { note: 'Ramp 2' })
  await phone.page.getByRole('heading', { name: 'Garage' }).waitFor()
  await phone.page.evaluate(
    (id) => localStorage.setItem('dev/tappedNotificationId', id),
    appointmentId,
  )

  await phone.page.reload()

  await expect(phone.page.getByText('Ramp 2')).toBeVisible()
})

test('a refused edit withdraws its "saved" toast', async ({ openPhone }) => {
  const phone = await openPhone({ tier: 'free' })
  const { page } = phone
  const vehicleId = await postVehicle(phone)
  await page.reload()
  await pressButton(page, /VW Golf/)
  await pressButton(page, 'Edit')
  await getField(page, 'Model').fill('Golf Variant')
  await phone.api.delete(`/vehicles/${vehicleId}`)

  await pressButton(page, 'Save')

  await page.getByText('Not saved').last().waitFor()
  await expect(page.getByText('Vehicle saved')).not.toBeInViewport({ timeout: 1500 })
})
