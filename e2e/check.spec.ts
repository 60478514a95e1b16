import type { Page } from '@playwright/test'

import { getField, openTab, pressButton, selectChoice, setApiReachable } from './support/actions'
import { buildItems, createCheck, openCheck } from './support/checks'
import { expect, test } from './support/fixtures'
import { fetchDocument, readPdf, waitForPdf } from './support/pdf'
import { createPhoto, pickFiles } from './support/sampleFiles'

const DISCLAIMER = 'Handschlag bietet keine Rechtsberatung'

const startCheck = async (page: Page) => {
  await pressButton(page, /^New used-car check/)
  await pressButton(page, 'Got it')
  await getField(page, 'Make').fill('Škoda')
  await getField(page, 'Model').fill('Octavia')
  await getField(page, 'Asking price').fill('14.900')
  await pressButton(page, 'Continue')
  await pressButton(page, 'Start check')
}

const addTwoPhotos = async (page: Page) => {
  await pickFiles(page, [
    await createPhoto(page, { seed: 1 }),
    await createPhoto(page, { seed: 2 }),
  ])
  await page.getByText('2 of 5', { exact: true }).waitFor()
}

const finishWithUncheckedItems = async (page: Page) => {
  await pressButton(page, 'Overview')
  await pressButton(page, 'Finish')
  await pressButton(page, 'Finish anyway')
  await page.getByRole('button', { name: 'Open report' }).waitFor({ timeout: 60_000 })
}

const fetchItemByKey = async (api) => {
  const [check] = (await (await api.get('/checks')).json()).items
  return Object.fromEntries((check?.items ?? []).map((item) => [item.key, item]))
}

test('acceptance check 9: the report is in Documents and shows the defect with its photos', async ({
  openPhone,
}) => {
  const { page, api } = await openPhone({ tier: 'premium' })
  await openTab(page, 'Tools')
  await startCheck(page)
  await pressButton(page, 'Overview')
  await pressButton(page, /^Body/)
  await pressButton(page, /^Rust at arches and sills/)
  await selectChoice(page, 'Defect')
  await getField(page, 'Note').fill('Rear left, Müller & Söhne <GmbH>')
  await addTwoPhotos(page)

  await finishWithUncheckedItems(page)

  await pressButton(page, 'Back')
  await openTab(page, 'Documents')
  await pressButton(page, /^Prüfbericht Škoda Octavia/)
  await waitForPdf(page)
  const pdf = await readPdf((await fetchDocument(api, 'checkReport')).bytes)
  expect(pdf.pageTexts[0]).toMatch(
    /1 Mangel.*14\.900 €.*Rost an Radläufen und Schwellern ?: Rear left/,
  )
  expect(pdf.text).toContain('frei von Rost? Mangel Rear left, Müller & Söhne <GmbH>')
  expect(pdf.imageCount).toBe(2)
  expect(pdf.pageTexts.filter((text) => !text.includes(DISCLAIMER))).toEqual([])
})

test('a check made offline across two restarts arrives whole', async ({ openPhone }) => {
  const { page, api } = await openPhone({ tier: 'premium' })
  await setApiReachable(page, false)
  await openTab(page, 'Tools')
  await startCheck(page)
  await selectChoice(page, 'OK')
  await selectChoice(page, 'Defect')
  await addTwoPhotos(page)
  await getField(page, 'Note').pressSequentially('Held by the bank')
  await page.reload()
  await openCheck(page, 'Škoda Octavia')
  await expect(getField(page, 'Note')).toHaveValue('Held by the bank')
  await finishWithUncheckedItems(page)

  await setApiReachable(page, true)
  await page.reload()

  const report = await fetchDocument(api, 'checkReport')
  await expect
    .poll(async () => (await (await api.get('/checks')).json()).items)
    .toMatchObject([
      {
        status: 'finished',
        askingPriceCents: 1_490_000,
        reportDocumentId: report.id,
        items: [
          { key: 'registrationPart1', status: 'ok' },
          {
            key: 'registrationPart2',
            status: 'defect',
            note: 'Held by the bank',
            attachmentIds: [expect.any(String), expect.any(String)],
          },
        ],
      },
    ])
  expect((await readPdf(report.bytes)).imageCount).toBe(2)
})

test("an offline rating keeps another phone's edits", async ({ openPhone }) => {
  const { page, api } = await openPhone({ tier: 'premium' })
  const check = await createCheck(api)
  await openCheck(page, 'VW Golf')
  await setApiReachable(page, false)
  await selectChoice(page, 'Notice')
  const itemsPath = `/checks/${check.id}/items`
  await api.patch(`${itemsPath}/registrationPart1`, { data: { category: 'papers', note: 'Torn' } })
  await api.patch(`${itemsPath}/glass`, { data: { category: 'body', status: 'defect' } })

  await setApiReachable(page, true)

  await expect
    .poll(() => fetchItemByKey(api))
    .toMatchObject({
      registrationPart1: { status: 'notice', note: 'Torn' },
      glass: { status: 'defect' },
    })
})

test('removing a photo offline keeps the other one', async ({ openPhone }) => {
  const { page, api } = await openPhone({ tier: 'premium' })
  await createCheck(api)
  await openCheck(page, 'VW Golf')
  await setApiReachable(page, false)
  await selectChoice(page, 'Defect')
  await addTwoPhotos(page)
  await pressButton(page, 'Remove Photo 1')
  await pressButton(page, 'Remove')

  await setApiReachable(page, true)
  await page.reload()

  await expect
    .poll(() => fetchItemByKey(api))
    .toMatchObject({ registrationPart1: { attachmentIds: [expect.any(String)] } })
})

test('the report prints a long note in full', async ({ openPhone }) => {
  const { page, api } = await openPhone({ tier: 'premium' })
  const note = `Şeyma Yıldız, Олена Приклад\n${'Lack wirft Blasen am Radlauf.\n'.repeat(66)}ENDE`
  await createCheck(api, {
    status: 'finished',
    items: buildItems({ glass: { status: 'defect', note } }),
  })
  await openCheck(page, 'VW Golf')

  await pressButton(page, 'Create report')

  const { pageTexts } = await readPdf((await fetchDocument(api, 'checkReport')).bytes)
  const itemText = pageTexts.slice(1).join(' ')
  expect(itemText.match(/Lack wirft Blasen am Radlauf/g)).toHaveLength(66)
  expect(itemText).toMatch(/Şeyma Yıldız, Олена Приклад.*ENDE/)
})
