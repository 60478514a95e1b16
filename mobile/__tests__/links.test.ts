import { buildLink, parseLink } from '@/utils/links'

test.each([
  { kind: 'join', code: 'AB3DEF' },
  { kind: 'transfer', code: 'AB3DEFGH' },
  { kind: 'request', code: 'AB3DEFGH' },
])('a $kind link parses to what built it', (link) => {
  expect(parseLink(buildLink(link))).toEqual(link)
})

test('a link is found in a shared message, in any case', () => {
  expect(parseLink('Hallo!\nHandschlag://JOIN/ab3def.')).toEqual({ kind: 'join', code: 'AB3DEF' })
})

test.each(['AB3DEF', 'handschlag://join/AB3', 'handschlag://pay/AB3DEF', 'https://example.org'])(
  '%s is not a link',
  (text) => {
    expect(parseLink(text)).toBeNull()
  },
)
