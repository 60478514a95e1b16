import * as Clipboard from 'expo-clipboard'
import { openSettings } from 'expo-linking'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet } from 'react-native'

import Banner from '@/components/Banner'
import ButtonRow from '@/components/ButtonRow'
import QrScanSheet from '@/components/QrScanSheet'
import TextField from '@/components/TextField'
import { fonts } from '@/config/theme'
import { getDevice } from '@/device/registry'
import { useAction } from '@/hooks/useAction'
import { playHaptic } from '@/utils/haptics'
import { CODE_LENGTH_BY_KIND, normalizeCode, parseLink } from '@/utils/links'
import type { LinkKind } from '@/utils/links'

interface CodeEntryProps {
  kind: LinkKind
  label: string
  /** Upper case, without spaces. */
  code: string
  onChange: (code: string) => void
  /** Called when typing, pasting or scanning has produced a code of full length. */
  onComplete?: (code: string) => void
  error?: string
}

/** Takes a typed code, a pasted link or message, or a scanned QR code. It stands in a `Card`. */
const CodeEntry = ({ kind, label, code, onChange, onComplete, error }: CodeEntryProps) => {
  const { t } = useTranslation()
  const [scanner, setScanner] = useState<'closed' | 'open' | 'denied' | 'failed'>('closed')
  const [isWrongKind, setIsWrongKind] = useState(false)
  const codeLength = CODE_LENGTH_BY_KIND[kind]
  const wrongKindError = isWrongKind ? t('contract.code.wrongKind') : undefined

  const acceptCode = (nextCode: string): void => {
    setIsWrongKind(false)
    onChange(nextCode)
    if (nextCode.length === codeLength) {
      onComplete?.(nextCode)
    }
  }

  const changeText = (text: string): void => {
    const link = parseLink(text)
    const nextCode = link?.code ?? normalizeCode(text)
    if (link && link.kind !== kind) {
      setIsWrongKind(true)
    } else if (nextCode.length > codeLength) {
      // One surplus character is a keystroke; more is pasted text that holds no code.
      setIsWrongKind(nextCode.length > code.length + 1)
    } else if (nextCode !== code) {
      acceptCode(nextCode)
    }
  }

  const handleScan = (text: string): void => {
    const link = parseLink(text)
    if (link?.kind !== kind) {
      setIsWrongKind(true)
      return
    }
    playHaptic('success')
    setScanner('closed')
    acceptCode(link.code)
  }

  const pasteCode = useAction(async () => changeText((await Clipboard.getStringAsync()) || code))

  const openScanner = useAction(async () => {
    Keyboard.dismiss()
    setIsWrongKind(false)
    setScanner((await getDevice().qrScanner.requestPermission()) ? 'open' : 'denied')
  })

  return (
    <>
      <TextField
        label={label}
        value={code}
        error={(scanner === 'open' ? undefined : wrongKindError) ?? error}
        hint={t('contract.code.lengthHint', { codeLength })}
        onChangeText={changeText}
        autoCapitalize="characters"
        autoComplete="off"
        returnKeyType="done"
        maxFontSizeMultiplier={1.2}
        style={styles.code}
      />
      {scanner === 'denied' && (
        <Banner
          icon="camera-off-outline"
          message={t('contract.code.cameraDenied')}
          actionLabel={t('common.openSettings')}
          onPress={openSettings}
        />
      )}
      {scanner === 'failed' && (
        <Banner icon="camera-off-outline" message={t('contract.code.cameraFailed')} />
      )}
      <ButtonRow
        secondary={{ label: t('contract.code.paste'), onPress: pasteCode.run }}
        primary={{
          label: t('contract.code.scan'),
          variant: 'outline',
          icon: 'qrcode-scan',
          onPress: openScanner.run,
        }}
      />
      {scanner === 'open' && (
        <QrScanSheet
          error={wrongKindError}
          onScan={handleScan}
          onError={() => setScanner('failed')}
          onDismiss={() => setScanner('closed')}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.semibold, fontSize: 26, letterSpacing: 4, textAlign: 'center' },
})

export default CodeEntry
