import { truncateText } from '@/utils/text'

// 55 characters of up to 4 bytes, the date and the extension stay below the usual 255 bytes.
const MAX_TITLE_LENGTH = 55
// Control characters, direction overrides, and what a file system or a URI reserves.
const UNSAFE_CHARACTERS = /[\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069/\\:*?"<>|#%[\]^]/g

/** Returns a name that iOS, Android and Windows accept, whatever `title` contains. */
export const buildPdfFileName = (title: string, dateText: string): string => {
  const safeTitle = title
    .normalize('NFC')
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/[\s·]+/g, ' ')
    .replace(/^[. ]+/, '')
  return `${truncateText(safeTitle, MAX_TITLE_LENGTH).trim() || 'Dokument'} ${dateText}.pdf`
}
