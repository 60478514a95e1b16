/** Dates and months that are typed on a number pad, day first in both languages. */

export type TypedDateKind = 'date' | 'month'

const SEGMENT_LENGTHS = { date: [2, 2, 4], month: [2, 4] }
const ISO_PATTERNS = { date: /^\d{4}-\d{2}-\d{2}$/, month: /^\d{4}-\d{2}$/ }

/** Returns the text for a stored value. A half-typed value is stored as its text. */
export const formatTypedDate = (value: string, kind: TypedDateKind, separator: string): string =>
  ISO_PATTERNS[kind].test(value) ? value.split('-').reverse().join(separator) : value

/** Inserts separators while digits are appended: "120" becomes "12.0". */
export const maskTypedDate = (text: string, kind: TypedDateKind, separator: string): string => {
  const lengths = SEGMENT_LENGTHS[kind]
  const segments = formatTypedDate(text.trim(), kind, separator).split(/\D/)
  lengths.forEach((length, index) => {
    const segment = segments[index] ?? ''
    if (segment.length > length && index === segments.length - 1) {
      segments.splice(index, 1, segment.slice(0, length), segment.slice(length))
    }
  })
  return segments.slice(0, lengths.length).join(separator)
}

/** Returns the ISO form of a complete `text`, and `text` itself otherwise. The server validates. */
export const parseTypedDate = (text: string, kind: TypedDateKind): string => {
  const segments = text.split(/\D/)
  const isoValue = segments
    .map((segment) => segment && segment.padStart(2, '0'))
    .reverse()
    .join('-')
  return ISO_PATTERNS[kind].test(isoValue) ? isoValue : text
}

/** Expands the two-digit year of an otherwise complete `text` to the latest one up to `maxYear`. */
export const expandShortYear = (text: string, kind: TypedDateKind, maxYear: number): string => {
  const segments = text.split(/\D/)
  const shortYear = segments.at(-1) ?? ''
  if (segments.length !== SEGMENT_LENGTHS[kind].length || shortYear.length !== 2) {
    return text
  }
  return `${text.slice(0, -2)}${maxYear - ((maxYear - Number(shortYear)) % 100)}`
}
