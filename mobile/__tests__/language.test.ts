import de from '@/lang/de'
import en from '@/lang/en'

const listPlaceholdersByKey = (translations, prefix = '') =>
  Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [`${prefix}${key}: ${[...new Set(value.match(/{{\w+}}/g))].sort()}`]
      : listPlaceholdersByKey(value, `${prefix}${key}.`),
  )

test('German and English have the same keys and placeholders', () => {
  expect(listPlaceholdersByKey(en).sort()).toEqual(listPlaceholdersByKey(de).sort())
})
