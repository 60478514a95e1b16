import { pressButton } from './support/actions'
import { expect, test } from './support/fixtures'
import { postVehicle } from './support/garage'
import { addExifOrientation, createPhoto, pickFiles } from './support/sampleFiles'

const openEntryForm = async (openPhone) => {
  const phone = await openPhone({ tier: 'premium' })
  await postVehicle(phone)
  await phone.page.reload()
  await pressButton(phone.page, /VW Golf/)
  await pressButton(phone.page, /Add the first entry/)
  return phone
}

const uploadPhoto = async (page, photo) => {
  const [response] = await Promise.all([
    page.waitForResponse(
      (r) => r.request().method() === 'POST' && r.url().endsWith('/attachments'),
    ),
    pickFiles(page, [photo]),
  ])
  return response
}

const openViewer = async (page) => {
  await pressButton(page, /^Photo 1/)
  return page.getByRole('dialog').getByRole('img', { name: 'Photo' })
}

test('a 400 × 300 JPEG with EXIF orientation 6 becomes 300 × 400', async ({ openPhone }) => {
  const { page } = await openEntryForm(openPhone)
  const photo = addExifOrientation(await createPhoto(page, { width: 400, height: 300 }), 6)

  await uploadPhoto(page, photo)

  const image = await openViewer(page)
  await expect(image).toHaveJSProperty('naturalWidth', 300)
  await expect(image).toHaveJSProperty('naturalHeight', 400)
})

test('a photo above 4 MB arrives as a JPEG of at most 2 MB', async ({ openPhone }) => {
  const { page } = await openEntryForm(openPhone)
  const photo = await createPhoto(page, { width: 4000, height: 3000 })

  const attachment = await (await uploadPhoto(page, photo)).json()

  expect(photo.buffer.length).toBeGreaterThan(4_000_000)
  expect(attachment.mime).toBe('image/jpeg')
  expect(attachment.sizeBytes).toBeLessThanOrEqual(2 * 1024 * 1024)
})

test('a form survives a restart while the picker is open', async ({ openPhone }) => {
  const { page } = await openEntryForm(openPhone)
  await page.getByLabel('Work done').fill('Tyres')
  await pressButton(page, 'Add photo')
  await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Take a photo')])

  await page.reload()

  await expect(page.getByLabel('Work done')).toHaveValue('Tyres')
})

test('a double tap zooms the photo', async ({ openPhone }) => {
  const { page } = await openEntryForm(openPhone)
  await uploadPhoto(page, await createPhoto(page))
  const image = await openViewer(page)

  await image.dblclick({ delay: 30 })

  await expect.poll(async () => (await image.boundingBox()).width).toBe(390 * 2.5)
})

test('a swipe shows the next photo', async ({ openPhone }) => {
  const { page } = await openEntryForm(openPhone)
  await pickFiles(page, [await createPhoto(page), await createPhoto(page, { seed: 2 })])
  await (await openViewer(page)).hover()

  await page.mouse.down()
  await page.mouse.move(20, 400, { steps: 10 })
  await page.mouse.up()

  await expect(page.getByRole('dialog').getByText('2 of 2')).toBeVisible()
})
