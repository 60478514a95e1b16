import { screen, userEvent } from '@testing-library/react-native'

export const pressButton = async (name) =>
  userEvent.press(await screen.findByRole('button', { name }))

export const selectChoice = (name) => userEvent.press(screen.getByRole('radio', { name }))

export const findHeading = (name) => screen.findByRole('heading', { name })
