/** Counts code points, so that no emoji is cut in half. */
export const truncateText = (text: string, maxLength: number): string =>
  [...text].slice(0, maxLength).join('')

/** Appends an ellipsis if `text` exceeds `maxLength`. */
export const ellipsizeText = (text: string, maxLength: number): string => {
  const truncatedText = truncateText(text, maxLength)
  return truncatedText === text ? text : `${truncatedText.trimEnd()}…`
}
