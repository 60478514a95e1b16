import type { Page } from '@playwright/test'

import { API_URL } from './environment'

// A phone prints without a connection, so the route that stands in for its printer stays reachable.
const API_PATTERN = new RegExp(`^${API_URL}/(?!dev/print)`)

export const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click()

export const openTab = (page: Page, name: string | RegExp) =>
  page.getByRole('tab', { name }).click()

export const selectChoice = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name, exact: true }).click()

export const getField = (page: Page, label: string | RegExp) =>
  page.getByRole('textbox', { name: label, exact: true })

/** `value` is `YYYY-MM-DD`, or `YYYY-MM-DDTHH:mm` for a field with a time. */
export const pickDate = async (page: Page, label: string, value: string) => {
  await page.getByRole('button', { name: label }).first().click()
  const dialog = page.getByRole('dialog')
  await dialog.locator('input').fill(value)
  await dialog.getByRole('button').last().click()
}

/** Fails every API request while the app itself can still be reloaded, as after a restart. */
export const setApiReachable = async (page: Page, isReachable: boolean) => {
  if (isReachable) {
    await page.context().unroute(API_PATTERN)
  } else {
    await page.context().route(API_PATTERN, (route) => route.abort('internetdisconnected'))
  }
}
