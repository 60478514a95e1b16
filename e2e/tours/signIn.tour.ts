import { randomUUID } from 'node:crypto'

import { getField, openTab, pressButton, setApiReachable } from '../support/actions'
import { defineTour } from '../support/tour'

defineTour('signIn', async ({ openPhone, capture, texts }) => {
  const { page, api } = await openPhone()
  const email = `annemarie.schmidt-hohenberg.${randomUUID().slice(0, 4)}@autohaus.example.org`
  await getField(page, texts.auth.email).waitFor()
  await capture(page, 'welcome')

  await pressButton(page, texts.auth.continueAsGuest)
  await openTab(page, texts.common.tabs.Garage)
  await capture(page, 'guest-prompt')
  await openTab(page, texts.common.tabs.Tools)
  await capture(page, 'guest-tools')

  await pressButton(page, texts.auth.signIn)
  await pressButton(page, texts.auth.sendCode)
  await capture(page, 'invalid-email')

  await getField(page, texts.auth.email).fill(email)
  await setApiReachable(page, false)
  await pressButton(page, texts.auth.sendCode)
  await page.getByText(texts.common.errors.network).waitFor()
  await capture(page, 'offline')

  await setApiReachable(page, true)
  await pressButton(page, texts.auth.sendCode)
  await getField(page, texts.auth.code).waitFor()
  await capture(page, 'code')
  await getField(page, texts.auth.code).fill('000000')
  await page.getByRole('alert').waitFor()
  await capture(page, 'wrong-code')

  const mailbox = await api.get('/dev/mailbox', { params: { email } })
  await getField(page, texts.auth.code).fill((await mailbox.json()).verificationCode)
  await page.getByText(texts.tools.emptyTitle).waitFor()
  await pressButton(page, texts.common.settings)
  await capture(page, 'new-account')

  await page.evaluate(() => localStorage.setItem('secure/sessionToken', 'expired'))
  await page.reload()
  await page.getByText(texts.auth.sessionExpired).waitFor()
  await capture(page, 'session-expired')
})
