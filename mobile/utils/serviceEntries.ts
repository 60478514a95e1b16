import type { ServiceEntry } from '@/services/serviceEntryService'
import { compareReadings } from '@/utils/mileage'
import { matchesQuery } from '@/utils/search'
import { ellipsizeText } from '@/utils/text'

const MAX_TITLE_LENGTH = 60
const MAX_WORKSHOP_SUGGESTIONS = 3

export const ATTACHMENT_KINDS = ['receipt', 'photo'] as const

export interface HistoryCounts {
  entryCount: number
  receiptCount: number
  photoCount: number
}

/** `title` is the first line, and `details` the other lines. */
export const splitDescription = (description: string): { title: string; details: string } => {
  const [title = ''] = description.split(/[\r\n]/, 1)
  return { title, details: description.slice(title.length).trim() }
}

/** The first line of the description, shortened for lists and dialogs. */
export const getEntryTitle = ({ description }: Pick<ServiceEntry, 'description'>): string =>
  ellipsizeText(splitDescription(description).title, MAX_TITLE_LENGTH)

export const sortNewestFirst = (entries: ServiceEntry[]): ServiceEntry[] =>
  [...entries].sort((a, b) => compareReadings(b, a))

/** Returns null if no entry has a cost. */
export const sumCosts = (entries: ServiceEntry[]): number | null =>
  entries.some(({ costCents }) => costCents !== null)
    ? entries.reduce((totalCents, { costCents }) => totalCents + (costCents ?? 0), 0)
    : null

export const countHistory = (entries: ServiceEntry[]): HistoryCounts => {
  const attachments = entries.flatMap((entry) => entry.attachments)
  const receiptCount = attachments.filter(({ kind }) => kind === 'receipt').length
  return { entryCount: entries.length, receiptCount, photoCount: attachments.length - receiptCount }
}

/** The most recently visited workshops that match `typedText`. */
export const suggestWorkshops = (entries: ServiceEntry[], typedText: string): string[] => {
  const workshops = new Set(sortNewestFirst(entries).flatMap(({ workshop }) => workshop || []))
  return [...workshops]
    .filter((workshop) => workshop !== typedText.trim() && matchesQuery(workshop, typedText))
    .slice(0, MAX_WORKSHOP_SUGGESTIONS)
}
