import { getField, openTab, pickDate, pressButton, setApiReachable } from '../support/actions'
import { getDateInDays, postAppointment, postVehicle } from '../support/garage'
import { fillGarage } from '../support/sampleGarage'
import { defineTour } from '../support/tour'

const LONG_NOTE = `Steinschlag in der Windschutzscheibe über die Teilkaskoversicherung reparieren lassen\n${'Schadennummer und Fahrzeugschein mitbringen. '.repeat(6)}`

defineTour('calendar', async ({ openPhone, capture, texts }) => {
  const { common, calendar } = texts
  const filledPage = await fillGarage(await openPhone({ tier: 'free' }))
  await openTab(filledPage, common.tabs.Calendar)
  await filledPage.getByText(calendar.permission.undetermined).waitFor()
  await capture(filledPage, 'permission')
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
  await pressButton(page, common.save)
  await capture(page, 'date-required')
  await pressButton(page, calendar.form.tyreChangeTemplate)
  await pickDate(page, calendar.fields.dueDate, getDateInDays(20))
  await page.getByRole('radio', { name: calendar.form.customValue }).first().click()
  await getField(page, calendar.reminder.customLabel).fill('90')
  await pressButton(page, common.save)
  await page.getByRole('alert').scrollIntoViewIfNeeded()
  await capture(page, 'form-invalid')
  await getField(page, calendar.reminder.customLabel).fill('3')
  await page.getByText(calendar.form.otherNoteHint).scrollIntoViewIfNeeded()
  await capture(page, 'form-end')
  await postAppointment(phone, vehicleId, { type: 'other', note: LONG_NOTE })
  await pressButton(page, common.save)
  await page.getByText(calendar.form.saved).waitFor()
  await pressButton(page, new RegExp(`^${calendar.tyreChange}.*VW Golf`))
  await capture(page, 'detail')
  await setApiReachable(page, false)
  await pressButton(page, calendar.detail.markDone)
  await capture(page, 'done')
  await pressButton(page, common.close)
  await page.getByRole('heading', { name: calendar.sections.upcoming }).hover()
  await page.mouse.wheel(0, 2000)
  await capture(page, 'list-pending')
  await pressButton(page, /^Steinschlag/)
  await capture(page, 'detail-long')
  await pressButton(page, calendar.deletion.action)
  await capture(page, 'delete')
})
