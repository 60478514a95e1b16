/** Markup that is safe to print. Only `html` creates it, so user text cannot pass as markup. */
class SafeHtml {
  constructor(private readonly markup: string) {}

  toString(): string {
    return this.markup
  }
}

export type Html = SafeHtml

type HtmlValue = Html | string | number | boolean | null | undefined | readonly HtmlValue[]

const escapeText = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`)

const renderValue = (value: HtmlValue): string => {
  if (value instanceof SafeHtml) {
    return value.toString()
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('')
  }
  return typeof value === 'string' || typeof value === 'number' ? escapeText(String(value)) : ''
}

/**
 * Escapes every value except nested `html`. Arrays are concatenated; booleans, null and undefined
 * print nothing. Attribute values must be quoted.
 */
export const html = (parts: TemplateStringsArray, ...values: HtmlValue[]): Html =>
  new SafeHtml(parts.map((part, index) => part + renderValue(values[index])).join(''))

/** Keeps line breaks. `white-space: pre-wrap` would also print the template's indentation. */
export const renderMultiline = (text: string): Html =>
  html`${text.split(/\r\n|\r|\n/).map((line, index) => [index > 0 && html`<br />`, line])}`
