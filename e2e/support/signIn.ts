import { getField, pressButton } from './actions'
import type { Phone } from './fixtures'

/** Signs in on the English welcome screen with the code from the dev mailbox. */
export const signInByEmail = async ({ page, api, email }: Phone) => {
  await getField(page, 'Email address').fill(email)
  await pressButton(page, 'Send code')
  await getField(page, 'Sign-in code').waitFor()
  const mailbox = await api.get('/dev/mailbox', { params: { email } })
  await getField(page, 'Sign-in code').fill((await mailbox.json()).verificationCode)
}
