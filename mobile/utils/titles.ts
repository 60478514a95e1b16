/** The first line of a note or description serves as its title. */
import { truncateText } from '@/utils/text'

const MAX_TITLE_LENGTH = 60

export const splitTitle = (text: string): { title: string; details: string } => {
  const [firstLine = ''] = text.split(/[\r\n]/, 1)
  return { title: firstLine.trim(), details: text.slice(firstLine.length).trim() }
}

/** The title, shortened to whole words for lists, dialogs and notifications. */
export const getShortTitle = (text: string): string => {
  const { title } = splitTitle(text)
  const truncatedTitle = truncateText(title, MAX_TITLE_LENGTH)
  return truncatedTitle === title ? title : `${truncatedTitle.replace(/\s+\S*$/, '')}…`
}
