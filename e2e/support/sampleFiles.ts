import { randomUUID } from 'node:crypto'

import { PDFDocument } from '@cantoo/pdf-lib'
import type { APIRequestContext, Page } from '@playwright/test'

import { pressButton } from './actions'

export interface SampleFile {
  name: string
  mimeType: string
  buffer: Buffer
}

/** Draws a wheel arch with grain, which compresses like a photo. Each `seed` gives another. */
export const createPhoto = async (
  page: Page,
  { seed = 1, width = 1600, height = 1200 } = {},
): Promise<SampleFile> => {
  const dataUrl = await page.evaluate(
    ({ seed, width, height }) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height })
      const context = canvas.getContext('2d')!
      const paint = context.createLinearGradient(0, 0, width / 3, height)
      paint.addColorStop(0, `hsl(${150 + seed * 67} 35% 70%)`)
      paint.addColorStop(1, `hsl(${150 + seed * 67} 45% 22%)`)
      context.fillStyle = paint
      context.fillRect(0, 0, width, height)
      const rings = { '#0c0a09': 0.56, '#292524': 0.48, '#d6d3d1': 0.31, '#57534e': 0.08 }
      for (const [color, radius] of Object.entries(rings)) {
        context.fillStyle = color
        context.beginPath()
        context.arc(width / 2, height * 0.85, Math.min(width, height) * radius, 0, 2 * Math.PI)
        context.fill()
      }
      const image = context.getImageData(0, 0, width, height)
      let state = seed
      for (let offset = 0; offset < image.data.length; offset += 4) {
        state = (state * 48271) % 2147483647
        for (let channel = 0; channel < 3; channel++) {
          image.data[offset + channel] += (state % 41) - 20
        }
      }
      context.putImageData(image, 0, 0)
      return canvas.toDataURL('image/jpeg', 0.92)
    },
    { seed, width, height },
  )
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64')
  return { name: `IMG_${seed}.jpg`, mimeType: 'image/jpeg', buffer }
}

/** Inserts an EXIF segment whose only tag is the orientation. */
export const addExifOrientation = (photo: SampleFile, orientation: number): SampleFile => {
  const segment = Buffer.from(
    `ffe100224578696600004d4d002a000000080001011200030000000100${orientation.toString(16).padStart(2, '0')}000000000000`,
    'hex',
  )
  const { buffer } = photo
  return { ...photo, buffer: Buffer.concat([buffer.subarray(0, 2), segment, buffer.subarray(2)]) }
}

/** One page for each of `pageTexts`. With `password`, the file is encrypted. */
export const createPdfFile = async (
  pageTexts: string[],
  { name = 'Rechnung.pdf', password = '' } = {},
): Promise<SampleFile> => {
  const pdf = await PDFDocument.create()
  pageTexts.forEach((text) => pdf.addPage().drawText(text, { x: 60, y: 760, size: 18 }))
  if (password) {
    pdf.encrypt({ userPassword: password, ownerPassword: password })
  }
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(await pdf.save()) }
}

/** Presses an attachment picker's add tile and a source, and answers the file dialog. */
export const pickFiles = async (
  page: Page,
  files: SampleFile[],
  addLabel = 'Add photo',
  sourceLabel = 'Choose from gallery',
) => {
  await pressButton(page, addLabel)
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, sourceLabel),
  ])
  await chooser.setFiles(files)
}

/** Uploads through the API and returns the attachment. */
export const uploadAttachment = async (api: APIRequestContext, file: SampleFile, kind = 'photo') =>
  (await api.post('/attachments', { multipart: { id: randomUUID(), kind, file } })).json()

export const uploadDocument = async (
  api: APIRequestContext,
  file: SampleFile,
  title: string,
  kind = 'checkReport',
  sourceId: string = randomUUID(),
) => {
  const multipart = { id: randomUUID(), kind, sourceId, title, file }
  return (await api.post('/documents', { multipart })).json()
}
