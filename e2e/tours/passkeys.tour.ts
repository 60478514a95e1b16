import { pressButton } from '../support/actions'
import { addVirtualAuthenticator, openPasskeys, signOutFromPasskeys } from '../support/passkeys'
import { defineTour } from '../support/tour'

defineTour('passkeys', async ({ openPhone, capture, texts }) => {
  const { passkeys } = texts
  const { page } = await openPhone({ tier: 'free' })
  await addVirtualAuthenticator(page)
  await page.route('**/passkeys*', (route) => route.abort())
  await openPasskeys(page, texts)
  await page.getByRole('button', { name: texts.common.retry }).waitFor()
  await capture(page, 'error')

  await page.unrouteAll()
  await pressButton(page, texts.common.retry)
  await page.getByRole('heading', { name: passkeys.emptyTitle }).waitFor()
  await capture(page, 'empty')

  await pressButton(page, passkeys.add)
  await page.getByText(passkeys.neverUsed).waitFor()
  await capture(page, 'list')

  await pressButton(page, passkeys.removeLabel.replace('{{name}}', 'Browser'))
  await capture(page, 'remove')

  await pressButton(page, passkeys.remove)
  await page.getByText(passkeys.removed).waitFor()
  await signOutFromPasskeys(page, texts)
  await capture(page, 'welcome')

  await Promise.all([page.waitForResponse('**/auth/passkey'), pressButton(page, passkeys.signIn)])
  await capture(page, 'refused')

  const { page: unsupportedPage } = await openPhone({ tier: 'free' })
  await unsupportedPage.evaluate(() => Reflect.deleteProperty(window, 'PublicKeyCredential'))
  await openPasskeys(unsupportedPage, texts)
  await unsupportedPage.getByText(passkeys.unsupported).waitFor()
  await capture(unsupportedPage, 'unsupported')
})
