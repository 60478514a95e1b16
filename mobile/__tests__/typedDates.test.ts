import { expandShortYear, formatTypedDate, maskTypedDate, parseTypedDate } from '@/utils/typedDates'

test.each([
  ['12', '12'],
  ['120', '12.0'],
  ['12.031', '12.03.1'],
  ['12031985', '12.03.1985'],
  ['12.03.19855', '12.03.1985'],
  ['1/3/1985', '1.3.1985'],
  ['1985-03-12', '12.03.1985'],
  ['1.03.1985', '1.03.1985'],
  ['12..1985', '12..1985'],
])('the typed date %s is shown as %s', (text, expectedText) => {
  expect(maskTypedDate(text, 'date', '.')).toBe(expectedText)
})

test.each([
  ['12.03.1985', 'date', '1985-03-12'],
  ['1.3.1985', 'date', '1985-03-01'],
  ['3/2028', 'month', '2028-03'],
  ['12.03.19', 'date', '12.03.19'],
  ['12..1985', 'date', '12..1985'],
  ['', 'month', ''],
])('%s as a %s is stored as "%s"', (text, kind, expectedValue) => {
  expect(parseTypedDate(text, kind)).toBe(expectedValue)
})

test('a stored month is shown month first', () => {
  expect(formatTypedDate('2028-03', 'month', '/')).toBe('03/2028')
})

test.each([
  ['03/28', '03/2028'],
  ['03/98', '03/1998'],
  ['03/2', '03/2'],
  ['03', '03'],
])('the month %s expands to %s', (text, expectedText) => {
  expect(expandShortYear(text, 'month', 2032)).toBe(expectedText)
})
