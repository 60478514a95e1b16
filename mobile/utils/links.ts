/** Links that carry a code: a contract invite, a history transfer, or a request for a history. */

export const CODE_LENGTH_BY_KIND = { join: 6, transfer: 8, request: 8 }

export type LinkKind = keyof typeof CODE_LENGTH_BY_KIND

export interface CodeLink {
  kind: LinkKind
  code: string
}

const LINK_PATTERN = /handschlag:\/\/(join|transfer|request)\/([a-z0-9]+)/i

export const buildLink = ({ kind, code }: CodeLink): string => `handschlag://${kind}/${code}`

export const normalizeCode = (text: string): string => text.replace(/[^a-z0-9]/gi, '').toUpperCase()

/** Returns the first link in `text`, which can be a whole shared message, or null. */
export const parseLink = (text: string): CodeLink | null => {
  const match = LINK_PATTERN.exec(text)
  if (!match?.[1] || !match[2]) {
    return null
  }
  const kind = match[1].toLowerCase() as LinkKind
  const code = normalizeCode(match[2])
  return code.length === CODE_LENGTH_BY_KIND[kind] ? { kind, code } : null
}

/** Splits `code` into two halves for reading aloud: "ABC DEF". */
export const formatCode = (code: string): string =>
  `${code.slice(0, code.length / 2)} ${code.slice(code.length / 2)}`
