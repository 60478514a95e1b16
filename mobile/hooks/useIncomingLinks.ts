import AsyncStorage from '@react-native-async-storage/async-storage'
import { addEventListener, getInitialURL } from 'expo-linking'
import { useEffect, useState } from 'react'

import i18n from '@/lang/i18n'
import { navigationRef } from '@/navigation/stack'
import { requestConfirmation } from '@/stores/dialog'
import { useIsSignedIn, useSession } from '@/stores/session'
import { buildLink, parseLink } from '@/utils/links'
import type { CodeLink } from '@/utils/links'

// The system can end the app while the user reads the sign-in code in their mail app.
const PENDING_LINK_KEY = 'links/pending'

/** The screen shows the code and waits for a tap, so a link alone never shares any data. */
const openLink = ({ kind, code }: CodeLink): void => {
  switch (kind) {
    case 'join':
      return navigationRef.navigate('JoinContract', { inviteCode: code })
    case 'transfer':
      return navigationRef.navigate('RedeemTransfer', { transferCode: code })
    case 'request':
      return navigationRef.navigate('SendHistory', { transferCode: code })
  }
}

/** Resolves to whether the user agreed to sign in for `link`. */
const requestSignIn = async (link: CodeLink): Promise<boolean> => {
  const isConfirmed = await requestConfirmation({
    title: i18n.t('contract.links.signInTitle'),
    message: i18n.t(`contract.links.${link.kind}`),
    confirmLabel: i18n.t('auth.signIn'),
  })
  if (isConfirmed) {
    await AsyncStorage.setItem(PENDING_LINK_KEY, buildLink(link))
    if (useSession.getState().status === 'guest') {
      navigationRef.navigate('SignIn')
    }
  }
  return isConfirmed
}

/** Opens the screen of a `handschlag://` link, after sign-in if necessary. */
export const useIncomingLinks = (): void => {
  const isSignedIn = useIsSignedIn()
  const [pendingLink, setPendingLink] = useState<CodeLink | null>(null)

  useEffect(() => {
    const receiveUrl = async (url: string | null): Promise<void> => {
      const link = parseLink(url ?? '')
      if (link && (useSession.getState().status === 'signedIn' || (await requestSignIn(link)))) {
        setPendingLink(link)
      }
    }
    const restoreLink = async (): Promise<void> => {
      setPendingLink(parseLink((await AsyncStorage.getItem(PENDING_LINK_KEY)) ?? ''))
      await receiveUrl(await getInitialURL())
    }
    void restoreLink()
    const subscription = addEventListener('url', ({ url }) => void receiveUrl(url))
    return () => subscription.remove()
  }, [])

  useEffect(() => {
    if (!pendingLink || !isSignedIn) {
      return
    }
    // The navigator applies the screens of a new session in a render of its own.
    const timer = setTimeout(() => {
      openLink(pendingLink)
      setPendingLink(null)
      void AsyncStorage.removeItem(PENDING_LINK_KEY)
    })
    return () => clearTimeout(timer)
  }, [pendingLink, isSignedIn])
}
