/** Makes "Prüfung", "Pruefung" and "prufung" equal. */
const normalizeText = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/([aou])e/g, '$1')

/** Whether `text` contains every word of `query`. */
export const matchesQuery = (text: string, query: string): boolean => {
  const normalizedText = normalizeText(text)
  return normalizeText(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word))
}
