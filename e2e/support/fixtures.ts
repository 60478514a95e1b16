import { randomUUID } from 'node:crypto'

import { test as baseTest, expect } from '@playwright/test'
import type { APIRequestContext, Page } from '@playwright/test'

import { API_URL, APP_URL } from './environment'

export interface PhoneOptions {
  /** Signs in a new user of this tier. Without `tier` and `email`, the app is freshly installed. */
  tier?: 'free' | 'premium' | 'lapsed'
  /** Signs in this user: a seeded one, or the user of another phone. */
  email?: string
  locale?: 'de' | 'en'
  colorScheme?: 'light' | 'dark'
  width?: number
  timezoneId?: string
  deniedPermissions?: ('notifications' | 'camera' | 'gallery')[]
}

export interface Phone {
  page: Page
  email: string
  /** Calls the API as this phone's user. */
  api: APIRequestContext
}

export const test = baseTest.extend<{ openPhone: (options?: PhoneOptions) => Promise<Phone> }>({
  openPhone: async ({ browser, playwright, request }, use) => {
    const cleanups: (() => Promise<void>)[] = []
    const pageErrors: Error[] = []

    await use(async (options = {}) => {
      const { tier, locale = 'en', width = 390, deniedPermissions = [] } = options
      const email = options.email ?? `${randomUUID().slice(0, 8)}@example.org`
      const headers: Record<string, string> = { 'Accept-Language': locale }
      const storage: Record<string, string> = { 'dev/apiUrl': API_URL, 'dev/isPanelHidden': 'true' }
      deniedPermissions.forEach((permission) => (storage[`dev/denied/${permission}`] = 'true'))

      if (tier || options.email) {
        const response = await request.post(`${API_URL}/dev/sign-in`, {
          data: { email, tier },
          headers,
        })
        const { token, user } = await response.json()
        headers.Authorization = `Bearer ${token}`
        storage['secure/sessionToken'] = token
        storage['session/user'] = JSON.stringify(user)
      }

      const localStorage = Object.entries(storage).map(([name, value]) => ({ name, value }))
      const context = await browser.newContext({
        locale: locale === 'de' ? 'de-DE' : 'en-GB',
        timezoneId: options.timezoneId ?? 'Europe/Berlin',
        colorScheme: options.colorScheme,
        reducedMotion: 'reduce',
        viewport: { width, height: width < 390 ? 640 : 844 },
        storageState: { cookies: [], origins: [{ origin: APP_URL, localStorage }] },
      })
      const api = await playwright.request.newContext({
        baseURL: API_URL,
        extraHTTPHeaders: headers,
      })
      cleanups.push(
        () => context.close(),
        () => api.dispose(),
      )

      const page = await context.newPage()
      page.on('pageerror', (error) => pageErrors.push(error))
      await page.goto(APP_URL)
      return { page, email, api }
    })

    await Promise.all(cleanups.map((cleanup) => cleanup()))
    expect(pageErrors).toEqual([])
  },
})

export { expect }
