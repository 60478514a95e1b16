import type { ServiceEntry } from '@/services/serviceEntryService'
import { compareReadings } from '@/utils/mileage'
import { matchesQuery } from '@/utils/search'
import { getShortTitle } from '@/utils/titles'

const MAX_WORKSHOP_SUGGESTIONS = 3

export const ATTACHMENT_KINDS = ['receipt', 'photo'] as const

export interface HistoryCounts {
  entryCount: number
  receiptCount: number
  photoCount: number
}

export const getEntryTitle = ({ description }: Pick<ServiceEntry, 'description'>): string =>
  getShortTitle(description)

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
