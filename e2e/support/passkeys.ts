import type { Page } from '@playwright/test'

import en from '../../mobile/lang/en'
import { pressButton } from './actions'

/** Gives `page` Chromium's virtual platform authenticator, which verifies the user at once. */
export const addVirtualAuthenticator = async (page: Page) => {
  const session = await page.context().newCDPSession(page)
  await session.send('WebAuthn.enable')
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  })
}

export const openPasskeys = async (page: Page, texts = en) => {
  await pressButton(page, texts.common.settings)
  await page.getByRole('button', { name: texts.passkeys.title }).click()
}

export const signOutFromPasskeys = async (page: Page, texts = en) => {
  const name = texts.settings.signOut.action
  await pressButton(page, texts.common.back)
  await pressButton(page, name)
  await page.getByRole('alertdialog').getByRole('button', { name }).click()
}
