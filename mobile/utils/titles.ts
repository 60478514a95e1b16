/** The first line of a note or description serves as its title. */
import { ellipsizeText } from '@/utils/text'

const MAX_TITLE_LENGTH = 60

export const splitTitle = (text: string): { title: string; details: string } => {
  const [firstLine = ''] = text.split(/[\r\n]/, 1)
  return { title: firstLine.trim(), details: text.slice(firstLine.length).trim() }
}

/** The title, shortened for lists, dialogs and notifications. */
export const getShortTitle = (text: string): string =>
  ellipsizeText(splitTitle(text).title, MAX_TITLE_LENGTH)
