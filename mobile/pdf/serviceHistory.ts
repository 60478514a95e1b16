/** The service history as a German document. */
import type { PdfAppendix } from '@/pdf/appendix'
import type { PdfContent } from '@/pdf/createPdf'
import { html, renderMultiline } from '@/pdf/html'
import type { Html } from '@/pdf/html'
import { PDF_COLORS } from '@/pdf/page'
import { renderMileageChart } from '@/pdf/serviceHistoryChart'
import type { Attachment } from '@/services/attachmentService'
import type { ServiceEntry } from '@/services/serviceEntryService'
import type { Vehicle } from '@/services/vehicleService'
import type { CalendarDate } from '@/utils/dates'
import { formatAmount, formatDate, formatDistance, joinDetails } from '@/utils/format'
import { getDisplayedMileage } from '@/utils/mileage'
import { sumCosts } from '@/utils/serviceEntries'
import { splitTitle } from '@/utils/titles'
import { getMakeAndModel } from '@/utils/vehicles'

interface PrintedImage {
  dataUri: string
  width: number
  height: number
}

/** A photo has `image` and a receipt has `appendix`, unless the file was unreadable. */
export interface HistoryFile {
  entry: ServiceEntry
  attachment: Attachment
  /** Set for receipts, which the appendix holds in this order. */
  receiptNumber?: number
  image?: PrintedImage
  appendix?: PdfAppendix
}

export interface ServiceHistory {
  vehicle: Vehicle
  /** Oldest first. */
  entries: ServiceEntry[]
  files: HistoryFile[]
  includeCosts: boolean
  exportDate: CalendarDate
}

// Width and height are both percentages of the container's width.
const PHOTO_BOX = { width: 48, height: 42 }

// A longer entry may break across pages; a shorter one moves to the next page whole.
const MAX_UNBROKEN_LENGTH = 600
const MAX_UNBROKEN_FILE_COUNT = 4

const STYLES = `
  h1 { color: ${PDF_COLORS.accent}; }
  .vehicle-name { margin-bottom: 10pt; font-size: 13pt; font-weight: bold; }
  .facts { display: flex; flex-wrap: wrap; padding: 8pt 10pt 2pt; border-radius: 5pt; background: ${PDF_COLORS.background}; }
  .fact { width: 33.3%; margin-bottom: 6pt; }
  .fact span { display: block; font-size: 8pt; }
  .notice { margin-top: 8pt; font-size: 9pt; }
  .entries { table-layout: fixed; }
  .entries th { padding-bottom: 4pt; color: ${PDF_COLORS.textSecondary}; font-size: 8pt; font-weight: normal; }
  .entries td { padding: 7pt 0; border-top: 0.5pt solid ${PDF_COLORS.border}; }
  .entries .reading { width: 19%; }
  .entries .cost { width: 17%; text-align: right; }
  .entries p { margin: 2pt 0 0; font-size: 9pt; }
  .entries img { margin: 5pt 1.5% 0 0; border-radius: 3pt; vertical-align: top; }
  .warning { color: ${PDF_COLORS.tones.notice.text}; }
`

const formatDay = (date: CalendarDate): string => formatDate(date, 'numeric', 'de')

export const isUnreadable = ({ image, appendix }: HistoryFile): boolean => !image && !appendix

/** Holds no text of the user's, because the font of an appendix lacks most alphabets. */
export const getReceiptHeading = (receiptNumber: number, entry: ServiceEntry): string =>
  joinDetails(
    `Beleg ${receiptNumber}`,
    `Eintrag vom ${formatDay(entry.date)}`,
    formatDistance(entry.mileageKm, 'de'),
  )

const renderPhoto = (image: PrintedImage): Html => {
  const widthPercent = Math.min(PHOTO_BOX.width, (PHOTO_BOX.height * image.width) / image.height)
  return html`<img src="${image.dataUri}" style="width: ${widthPercent}%" />`
}

const renderWarning = (text: string): Html => html`<p class="warning">${text}</p>`

const renderFacts = ({ vehicle, entries, includeCosts }: ServiceHistory): Html => {
  const totalCents = includeCosts ? sumCosts(entries) : null
  const facts = {
    Kennzeichen: vehicle.plate,
    'Fahrzeug-Identifizierungsnummer': vehicle.vin,
    'HSN / TSN': (vehicle.hsn || vehicle.tsn) && `${vehicle.hsn ?? '–'} / ${vehicle.tsn ?? '–'}`,
    Erstzulassung: vehicle.firstRegistration && formatDay(vehicle.firstRegistration),
    Kilometerstand: formatDistance(getDisplayedMileage(vehicle.mileageKm, entries), 'de'),
    'Erfasste Kosten': totalCents !== null && formatAmount(totalCents, 'de'),
  }
  const cells = Object.entries(facts).map(
    ([label, value]) =>
      value && html`<div class="fact"><span class="secondary">${label}</span>${value}</div>`,
  )
  return html`<div class="facts">${cells}</div>`
}

/** A photo is printed with its entry; a receipt is referred to. */
const renderFile = (file: HistoryFile): Html => {
  const { attachment, receiptNumber, image } = file
  const label = receiptNumber ? `Beleg ${receiptNumber}` : 'Ein Foto'
  const name = attachment.fileName ? `${label} (${attachment.fileName})` : label
  if (isUnreadable(file)) {
    return renderWarning(`${name} fehlt: verschlüsselt, beschädigt oder nicht abrufbar.`)
  }
  return image ? renderPhoto(image) : html`<p class="secondary">${name} im Anhang</p>`
}

const renderEntry = (history: ServiceHistory, entry: ServiceEntry, index: number): Html => {
  const files = history.files.filter((file) => file.entry.id === entry.id)
  const isBelowPrevious = entry.mileageKm < (history.entries[index - 1]?.mileageKm ?? 0)
  const isShort =
    entry.description.length <= MAX_UNBROKEN_LENGTH && files.length <= MAX_UNBROKEN_FILE_COUNT
  const origin = entry.isEditedAfterTransfer
    ? 'Vom Vorbesitzer, nach der Übernahme geändert'
    : 'Vom Vorbesitzer'
  const details = joinDetails(entry.workshop, entry.isFromPreviousOwner && origin)
  const description = splitTitle(entry.description)
  const cost = entry.costCents !== null && formatAmount(entry.costCents, 'de')

  return html`<tr class="${isShort && 'keep-together'}">
    <td><b>${formatDay(entry.date)}</b><br />${formatDistance(entry.mileageKm, 'de')}</td>
    <td>
      <b>${description.title}</b>
      <div>${renderMultiline(description.details)}</div>
      ${details && html`<p class="secondary">${details}</p>`}
      ${isBelowPrevious && renderWarning('Der Kilometerstand liegt unter dem vorigen.')}
      ${files.map(renderFile)}
    </td>
    ${history.includeCosts && html`<td class="cost">${cost}</td>`}
  </tr>`
}

export const renderServiceHistory = (history: ServiceHistory): PdfContent => {
  const { vehicle, entries, files, includeCosts, exportDate } = history
  const body = html`<h1>Servicehistorie</h1>
    <p class="vehicle-name">${getMakeAndModel(vehicle)}</p>
    ${renderFacts(history)}
    <p class="notice secondary">
      Stand: ${formatDay(exportDate)}. Alle Einträge hat der jeweilige Besitzer selbst erfasst.<br />
      Weder eine Werkstatt noch Handschlag hat sie geprüft.
      ${!includeCosts && 'Kosten und Belege sind in dieser Fassung nicht enthalten.'}
    </p>
    ${renderMileageChart(entries)}
    <h2>Einträge (${entries.length})</h2>
    <table class="entries">
      <thead>
        <tr>
          <th class="reading">Datum</th>
          <th>Arbeiten</th>
          ${includeCosts && html`<th class="cost">Kosten</th>`}
        </tr>
      </thead>
      ${entries.map((entry, index) => renderEntry(history, entry, index))}
    </table>`

  return {
    title: joinDetails(`Servicehistorie ${getMakeAndModel(vehicle)}`, vehicle.plate),
    body,
    styles: STYLES,
    appendices: files.flatMap(({ appendix }) => appendix ?? []),
  }
}
