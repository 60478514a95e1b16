import type { Page } from '@playwright/test'

import { pressButton } from './actions'
import { postRecord } from './api'
import type { Phone } from './fixtures'
import { uploadAttachment } from './sampleFiles'
import type { SampleFile } from './sampleFiles'

interface EntryOverrides extends Record<string, unknown> {
  receipts?: SampleFile[]
  photos?: SampleFile[]
}

/** Creates an entry through the API, after uploading its files. */
export const postServiceEntry = async (
  phone: Phone,
  vehicleId: string,
  { receipts = [], photos = [], ...overrides }: EntryOverrides = {},
) => {
  const attachments = await Promise.all([
    ...receipts.map((file) => uploadAttachment(phone.api, file, 'receipt')),
    ...photos.map((file) => uploadAttachment(phone.api, file)),
  ])
  const entry = await postRecord(phone.api, '/service-entries', {
    vehicleId,
    date: '2026-03-01',
    mileageKm: 80_000,
    description: 'Inspektion mit Ölwechsel',
    workshop: 'Kfz-Meister Huber',
    costCents: 32_900,
    attachmentIds: attachments.map(({ id }) => id),
    ...overrides,
  })
  return entry.id as string
}

/** Restarts the app and opens the book of the garage's VW Golf. */
export const openServiceBook = async (page: Page, openBookLabel = 'Open service book') => {
  await page.reload()
  await pressButton(page, /VW Golf/)
  await pressButton(page, new RegExp(openBookLabel))
}

/** Runs `createCode`, which presses a button, and returns the code of the response. */
export const captureTransferCode = async (page: Page, createCode: () => Promise<unknown>) => {
  const [response] = await Promise.all([
    page.waitForResponse((r) => r.request().method() === 'POST' && r.url().includes('/transfers')),
    createCode(),
  ])
  return (await response.json()).transferCode as string
}
