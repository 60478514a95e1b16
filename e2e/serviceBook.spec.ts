import { getField, pickDate, pressButton, setApiReachable } from './support/actions'
import { listItems } from './support/api'
import { expect, test } from './support/fixtures'
import { postVehicle } from './support/garage'
import { createPdfFile, pickFiles } from './support/sampleFiles'
import { openServiceBook, postServiceEntry } from './support/serviceBook'

const listEntries = (api) => listItems(api, '/service-entries')

const fillNewEntry = async (page, mileage, description) => {
  await pressButton(page, 'Entry')
  await getField(page, 'Mileage').fill(mileage)
  await getField(page, 'Work done').fill(description)
}

const addReceipt = async (page, name) => {
  await pressButton(page, /Inspektion mit Ölwechsel/)
  await pressButton(page, 'Edit')
  const receipt = await createPdfFile(['Rechnung'], { name })
  await pickFiles(page, [receipt], 'Add receipt', 'PDF or image file')
  await page.getByText(name).waitFor()
  await pressButton(page, 'Save')
  await page.getByText('Entry saved').waitFor()
}

test('acceptance check 12: a lower mileage warns, and confirming saves the entry', async ({
  openPhone,
}) => {
  const phone = await openPhone({ tier: 'premium' })
  const { page, api } = phone
  await postServiceEntry(phone, await postVehicle(phone), { mileageKm: 80_000 })
  await openServiceBook(page)

  await fillNewEntry(page, '70,000', 'New tyres')
  await pressButton(page, 'Save')

  await expect(page.getByText(/“Inspektion mit Ölwechsel” of 1\sMar\s2026 at 80,000/)).toBeVisible()
  await pressButton(page, 'Save anyway')
  await expect(page.getByRole('button', { name: /New tyres.*70,000/ })).toBeVisible()
  await expect.poll(() => listEntries(api)).toMatchObject([{}, { mileageKm: 70_000 }])
})

test('a corrected mileage appears nowhere', async ({ openPhone }) => {
  const phone = await openPhone({ tier: 'premium' })
  const { page } = phone
  await postServiceEntry(phone, await postVehicle(phone, { mileageKm: 1 }), { mileageKm: 810_000 })
  await openServiceBook(page)

  await pressButton(page, /Inspektion mit Ölwechsel/)
  await pressButton(page, 'Edit')
  await getField(page, 'Mileage').fill('81000')
  await pressButton(page, 'Save')

  // The garage, the vehicle and the book are still mounted below this screen.
  await expect(page.getByText(/810,000/)).toHaveCount(0)
  await page.reload()
  await expect(page.getByRole('button', { name: /81,000/ })).toBeVisible()
})

test('an entry keeps its calendar date in another time zone', async ({ openPhone }) => {
  const berlin = await openPhone({ tier: 'premium' })
  await postServiceEntry(berlin, await postVehicle(berlin))
  await berlin.page.clock.setFixedTime('2027-01-10T23:30:00Z')
  await openServiceBook(berlin.page)

  await fillNewEntry(berlin.page, '85000', 'New tyres')
  await pressButton(berlin.page, 'Save')
  await expect.poll(() => listEntries(berlin.api)).toMatchObject([{}, { date: '2027-01-11' }])

  const { page } = await openPhone({ email: berlin.email, timezoneId: 'America/Los_Angeles' })
  await openServiceBook(page)
  await expect(page.getByRole('button', { name: /New tyres.*11 Jan/ })).toBeVisible()
})

test('an entry with a receipt that is saved offline arrives after a restart', async ({
  openPhone,
}) => {
  const phone = await openPhone({ tier: 'premium' })
  const { page, api } = phone
  await postServiceEntry(phone, await postVehicle(phone))
  await openServiceBook(page)
  await setApiReachable(page, false)

  await fillNewEntry(page, '70000', 'New tyres')
  await pickDate(page, 'Date', '2025-09-01')
  await pickFiles(
    page,
    [await createPdfFile(['Rechnung 4711'])],
    'Add receipt',
    'PDF or image file',
  )
  await page.getByRole('button', { name: /^Rechnung.pdf/ }).waitFor()
  await pressButton(page, 'Save')
  await expect(page.getByRole('button', { name: /New tyres.*Waiting/ })).toBeVisible()
  await openServiceBook(page)
  await setApiReachable(page, true)

  await expect
    .poll(() => listEntries(api), { timeout: 45_000 })
    .toMatchObject([{}, { date: '2025-09-01', attachments: [{ fileName: 'Rechnung.pdf' }] }])
})

test('an offline edit keeps the receipt that another phone added meanwhile', async ({
  openPhone,
}) => {
  const phone = await openPhone({ tier: 'premium' })
  await postServiceEntry(phone, await postVehicle(phone))
  const offlinePhone = await openPhone({ email: phone.email })
  await openServiceBook(offlinePhone.page)
  await setApiReachable(offlinePhone.page, false)
  await addReceipt(offlinePhone.page, 'Offline.pdf')
  await openServiceBook(phone.page)
  await addReceipt(phone.page, 'Online.pdf')
  await expect.poll(() => listEntries(phone.api)).toMatchObject([{ attachments: [{}] }])

  await setApiReachable(offlinePhone.page, true)
  await offlinePhone.page.reload()

  await expect
    .poll(() => listEntries(phone.api))
    .toMatchObject([{ attachments: [{ fileName: 'Online.pdf' }, { fileName: 'Offline.pdf' }] }])
})
