/** Reads amounts and mileages as people type them, with the same result in both languages. */

// A separator before exactly three digits groups thousands; all groups use the same separator.
const INTEGER = String.raw`(\d+|[1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)`
const AMOUNT_PATTERN = new RegExp(String.raw`^${INTEGER}(?:([.,])(\d{1,2}|[-–—]{1,2}))?$`)
const INTEGER_PATTERN = new RegExp(`^${INTEGER}$`)

const removeUnit = (text: string, unitPattern: RegExp): string =>
  text.replace(/\s+/g, ' ').trim().replace(unitPattern, '').trim()

const readDigits = (text = ''): number => Number(text.replace(/\D/g, ''))

/** Returns cents, or null if `text` is not an amount. */
export const parseAmount = (text: string): number | null => {
  const match = AMOUNT_PATTERN.exec(removeUnit(text, /^(€|euro?)|(€|euro?)$/i))
  if (!match) {
    return null
  }
  const [, euros, groupSeparator, decimalSeparator, decimals = ''] = match
  if (decimalSeparator && decimalSeparator === groupSeparator) {
    return null
  }
  return readDigits(euros) * 100 + readDigits(decimals.padEnd(2, '0'))
}

/** Returns kilometres, or null if `text` is not a whole number. */
export const parseMileage = (text: string): number | null => {
  const digits = removeUnit(text, /km$/i)
  return INTEGER_PATTERN.test(digits) ? readDigits(digits) : null
}
