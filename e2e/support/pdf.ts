import { readFile } from 'node:fs/promises'
import path from 'node:path'

import type { APIRequestContext, Page } from '@playwright/test'
import { extractText, getDocumentProxy, getResolvedPDFJS } from 'unpdf'

import { listItems } from './api'
import { APP_URL } from './environment'
import { expect } from './fixtures'

const PDFJS_DIRECTORY = path.dirname(require.resolve('unpdf/pdfjs'))

/** `text` and `pageTexts` have every run of whitespace reduced to one space. */
export const readPdf = async (bytes: Uint8Array) => {
  // pdf.js detaches the buffer that it is given.
  const pdf = await getDocumentProxy(new Uint8Array(bytes))
  const { OPS } = await getResolvedPDFJS()
  const pageTexts = (await extractText(pdf)).text.map((text) => text.replace(/\s+/g, ' '))
  let imageCount = 0
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const { fnArray } = await (await pdf.getPage(pageNumber)).getOperatorList()
    imageCount += fnArray.filter((operator) => operator === OPS.paintImageXObject).length
  }
  return { text: pageTexts.join(' '), pageTexts, pageCount: pdf.numPages, imageCount }
}

/** Waits until the user has a document of `kind` on the server, and returns the newest. */
export const fetchDocument = async (api: APIRequestContext, kind: string) => {
  const findDocument = async () =>
    (await listItems(api, '/documents')).findLast((item) => item.kind === kind)
  await expect.poll(findDocument, { timeout: 60_000 }).toBeDefined()
  const document = await findDocument()
  const bytes = await (await api.get(`/documents/${document.id}/file`)).body()
  return { ...document, bytes }
}

/** Runs `share`, which presses a share button, and returns the file that the app hands over. */
export const captureSharedFile = async (page: Page, share: () => Promise<unknown>) => {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 60_000 }),
    share(),
  ])
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) }
}

/** Waits until the viewer has drawn its first page. */
export const waitForPdf = (page: Page) =>
  page.locator('canvas[data-is-drawn]:visible').first().waitFor({ timeout: 60_000 })

/** Renders each page to `<pathPrefix>-<page number>.png`, in a new tab beside `page`. */
export const savePdfPages = async (page: Page, bytes: Uint8Array, pathPrefix: string) => {
  const tab = await page.context().newPage()
  await tab.route(`${APP_URL}/pdfjs/*.mjs`, (route) =>
    route.fulfill({ path: path.join(PDFJS_DIRECTORY, path.basename(route.request().url())) }),
  )
  await tab.route(`${APP_URL}/pdfjs/file.pdf`, (route) =>
    route.fulfill({ body: Buffer.from(bytes) }),
  )
  await tab.route(`${APP_URL}/pdfjs/`, (route) =>
    route.fulfill({
      contentType: 'text/html',
      body: `<body><script type="module">
        import { getDocument } from './pdfjs.mjs'
        const data = await (await fetch('file.pdf')).arrayBuffer()
        const pdf = await getDocument({ data, useSystemFonts: true }).promise
        for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
          const pdfPage = await pdf.getPage(pageNumber)
          const viewport = pdfPage.getViewport({ scale: 1.5 })
          const canvas = document.body.appendChild(document.createElement('canvas'))
          Object.assign(canvas, { width: viewport.width, height: viewport.height })
          await pdfPage.render({ canvas, viewport }).promise
        }
        document.body.dataset.isDrawn = 'true'
      </script></body>`,
    }),
  )
  await tab.setViewportSize({ width: 1000, height: 1400 })
  await tab.goto(`${APP_URL}/pdfjs/`)
  await tab.locator('body[data-is-drawn]').waitFor({ timeout: 60_000 })
  for (const [index, canvas] of (await tab.locator('canvas').all()).entries()) {
    await canvas.screenshot({ path: `${pathPrefix}-${index + 1}.png` })
  }
  await tab.close()
}
