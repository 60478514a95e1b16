import { render, screen } from '@testing-library/react-native'
import { PixelRatio } from 'react-native'

import AppText from '@/components/AppText'

const setFontScale = (fontScale) =>
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale)

test.each([
  ['Zulassungsbescheinigung Teil I', 'Zulassungs\u00adbescheinigung Teil I'],
  ['Gebrauchtwagen-Check', 'Gebraucht\u00adwagen-Check'],
  ['Verstanden', 'Verstanden'],
])('large text marks the compound boundaries of "%s"', async (text, expectedText) => {
  setFontScale(2)

  await render(<AppText>{text}</AppText>)

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test('text of regular size has no soft hyphens', async () => {
  setFontScale(1)

  await render(<AppText>Gebrauchtwagen</AppText>)

  expect(screen.getByText('Gebrauchtwagen')).toBeOnTheScreen()
})

test('selectable text has no soft hyphens', async () => {
  setFontScale(2)

  await render(<AppText selectable>Gebrauchtwagen</AppText>)

  expect(screen.getByText('Gebrauchtwagen')).toBeOnTheScreen()
})
