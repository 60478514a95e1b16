import { createTemporaryFile } from '@/__tests__/support/fakes/files'
import { createPage, mockApi } from '@/__tests__/support/mockApi'
import { createEntry, GOLF } from '@/__tests__/support/serviceBook'
import { signIn } from '@/__tests__/support/session'
import i18n from '@/lang/i18n'
import { buildServiceEntryInput, serviceEntrySchema } from '@/models/serviceEntryForm'
import { addAttachment } from '@/stores/attachments'
import { refreshServiceBook, serviceEntries } from '@/stores/serviceEntries'
import { vehicles } from '@/stores/vehicles'
import { useQueuedWrites } from '@/stores/writeQueue'
import { getEntryTitle, suggestWorkshops } from '@/utils/serviceEntries'

test.each(['de', 'en'])('123,450 cents survive an unchanged form in %s', async (locale) => {
  await i18n.changeLanguage(locale)

  const input = buildServiceEntryInput(createEntry({ costCents: 123_450 }))

  expect(serviceEntrySchema.parse(input)).toMatchObject({ costCents: 123_450, mileageKm: 80_000 })
})

test.each([
  ['Brakes\nDiscs and pads', 'Brakes'],
  [`${'x'.repeat(55)} windscreen`, `${'x'.repeat(55)}…`],
  ['x'.repeat(61), `${'x'.repeat(60)}…`],
])('the description %j has the title %j', (description, expectedTitle) => {
  expect(getEntryTitle({ description })).toBe(expectedTitle)
})

test('workshop suggestions match the typed text, most recent first and once each', () => {
  const entries = ['Auto Müller', 'Huber', 'Müller & Söhne', 'Auto Müller'].map((workshop, index) =>
    createEntry({ workshop, date: `202${index}-01-01` }),
  )

  expect(suggestWorkshops(entries, 'muell')).toEqual(['Auto Müller', 'Müller & Söhne'])
})

test('deleting a vehicle offline drops its entries, their writes and their uploads', async () => {
  mockApi({
    'GET /vehicles': createPage([GOLF]),
    'GET /service-entries': createPage([createEntry()]),
  })
  await signIn({ isPremium: true })
  await refreshServiceBook()
  const uri = createTemporaryFile(Buffer.from('%PDF-1.7'))
  const receipt = await addAttachment({ uri, pdfName: 'a.pdf' }, 'receipt')
  await serviceEntries.createRecord(createEntry({ id: 'entry-2', attachments: [receipt] }))

  await vehicles.deleteRecord(GOLF.id)

  expect(serviceEntries.getRecords()).toEqual([])
  expect(useQueuedWrites.getState().map(({ recordId }) => recordId)).toEqual([GOLF.id])
})
