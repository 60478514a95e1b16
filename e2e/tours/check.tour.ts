import { getField, openTab, pressButton, selectChoice, setApiReachable } from '../support/actions'
import { fetchDocument, savePdfPages, waitForPdf } from '../support/pdf'
import { createPhoto, pickFiles } from '../support/sampleFiles'
import { defineTour, scrollToTop } from '../support/tour'

const startsWith = (text: string) => new RegExp(`^${text}`)

defineTour('check', async ({ openPhone, capture, texts, outputDirectory }) => {
  const { checks, common, files } = texts
  const { page, api } = await openPhone({ tier: 'premium', deniedPermissions: ['camera'] })
  await openTab(page, common.tabs.Tools)
  await pressButton(page, startsWith(checks.tools.newCheck))
  await capture(page, 'disclaimer')

  await pressButton(page, common.disclaimer.accept)
  await capture(page, 'setup')
  await getField(page, checks.fields.make).fill('Škoda')
  await getField(page, checks.fields.model).fill('Octavia')
  await getField(page, startsWith(checks.fields.location)).fill('Augsburg')
  await getField(page, checks.fields.askingPrice).fill('14.900')
  await getField(page, checks.fields.mileage).fill('96.400')
  await getField(page, checks.fields.vin).fill('TMBJJ7NE5K0123456')
  await getField(page, checks.fields.sellerContact).fill('Jonas Weber, 0171 3920045')
  await getField(page, checks.fields.firstRegistration).fill('2019')
  await pressButton(page, common.continue)
  await capture(page, 'setup-invalid')

  await pressButton(page, common.back)
  await capture(page, 'setup-discard')
  await pressButton(page, common.discard.cancel)

  await getField(page, checks.fields.firstRegistration).fill('05/2019')
  await pressButton(page, common.continue)
  await capture(page, 'preparation')
  await scrollToTop(page.getByText(checks.preparation.ask))
  await capture(page, 'preparation-end')

  await pressButton(page, checks.preparation.start)
  await capture(page, 'step')
  await pressButton(page, checks.overview.title)
  await capture(page, 'overview-unchecked')
  await selectChoice(page, checks.overview.filters.findings)
  await capture(page, 'overview-no-findings')
  await page.getByRole('button', { name: common.back }).first().click()
  for (let index = 0; index < 8; index++) {
    await selectChoice(page, checks.statuses.ok)
  }
  await selectChoice(page, checks.statuses.notice)
  await getField(page, checks.step.note).fill('Kein Eintrag zwischen 2021 und 2024.')
  await pressButton(page, common.continue)
  await pressButton(page, checks.statuses.notApplicable)
  await selectChoice(page, checks.statuses.defect)
  await getField(page, checks.step.note).fill('HU-Bericht nennt 11.000 km mehr als der Tacho.')
  await pressButton(page, files.add.photo)
  await pressButton(page, files.sources.camera)
  await page.getByText(files.denied.camera).scrollIntoViewIfNeeded()
  await capture(page, 'step-camera-denied')

  await pressButton(page, checks.overview.title)
  await capture(page, 'overview')
  await pressButton(page, startsWith(checks.categories.body))
  await pressButton(page, startsWith(checks.items.bodyRust.title))
  await selectChoice(page, checks.statuses.defect)
  await getField(page, checks.step.note).fill('Hinten links, etwa 3 cm, Lack wirft Blasen')
  const photos = [
    await createPhoto(page),
    await createPhoto(page, { seed: 2, width: 1200, height: 1600 }),
  ]
  await pickFiles(page, photos, files.add.photo, files.sources.gallery)
  await page.getByRole('button', { name: `${files.kinds.photo} 2`, exact: true }).waitFor()
  await capture(page, 'step-defect')

  await setApiReachable(page, false)
  await selectChoice(page, checks.statuses.defect)
  await page.getByText(common.sync.paused).last().waitFor()
  await capture(page, 'step-offline')
  await setApiReachable(page, true)

  await pressButton(page, checks.overview.title)
  await selectChoice(page, checks.overview.filters.findings)
  await capture(page, 'overview-findings')
  await pressButton(page, checks.finish.action)
  await capture(page, 'finish-warning')

  await pressButton(page, checks.finish.confirm)
  await page.getByRole('button', { name: checks.result.openReport }).waitFor({ timeout: 60_000 })
  await capture(page, 'result')
  await scrollToTop(page.getByText(checks.result.otherDefects))
  await capture(page, 'result-findings')
  await scrollToTop(page.getByText(checks.result.byCategory))
  await capture(page, 'result-categories')
  await pressButton(page, checks.result.reopen)
  await capture(page, 'reopen')
  await pressButton(page, common.cancel)
  await page.getByRole('button', { name: checks.deletion.action }).scrollIntoViewIfNeeded()
  await capture(page, 'result-details')
  await pressButton(page, checks.deletion.action)
  await capture(page, 'delete')
  await pressButton(page, common.cancel)

  await pressButton(page, checks.result.compare)
  await capture(page, 'comparison-empty')
  await pressButton(page, common.back)

  await pressButton(page, checks.result.openReport)
  await waitForPdf(page)
  await capture(page, 'report')
  const { bytes } = await fetchDocument(api, 'checkReport')
  await savePdfPages(page, bytes, `${outputDirectory}/check-report-page`)
})
