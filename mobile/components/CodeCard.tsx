import * as Clipboard from 'expo-clipboard'
import { useTranslation } from 'react-i18next'
import { Share, StyleSheet, View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'

import AppText from '@/components/AppText'
import ButtonRow from '@/components/ButtonRow'
import Card from '@/components/Card'
import { layout, objectColors } from '@/config/theme'
import { useAction } from '@/hooks/useAction'
import { formatDate } from '@/utils/format'
import { buildLink, formatCode } from '@/utils/links'
import type { CodeLink } from '@/utils/links'
import { showToast } from '@/utils/toast'

const QR_SIZE = 168

interface CodeCardProps extends CodeLink {
  /** The first sentence of the shared text; the code and the link follow it. */
  shareMessage: string
  /** ISO timestamp. */
  expiresAt?: string | null
}

/** A code to show, scan, copy or share. */
const CodeCard = ({ kind, code, shareMessage, expiresAt }: CodeCardProps) => {
  const { t } = useTranslation()
  const link = buildLink({ kind, code })

  const copyCode = useAction(async () => {
    await Clipboard.setStringAsync(code)
    showToast(t('common.copied'))
  })
  const shareCode = useAction(() =>
    Share.share({ message: t('contract.code.shareText', { message: shareMessage, code, link }) }),
  )

  return (
    <Card>
      <View accessible role="img" aria-label={t('contract.code.qrCode')} style={styles.qrCode}>
        <QRCode
          value={link}
          size={QR_SIZE}
          color={objectColors.black}
          backgroundColor={objectColors.paper}
        />
      </View>
      <View>
        <AppText
          selectable
          variant="display"
          maxFontSizeMultiplier={1.2}
          accessibilityLabel={[...code].join(' ')}
          style={styles.code}
        >
          {formatCode(code)}
        </AppText>
        {expiresAt ? (
          <AppText variant="caption" isSecondary style={styles.expiry}>
            {t('contract.code.validUntil', { time: formatDate(expiresAt, 'dateTime') })}
          </AppText>
        ) : null}
      </View>
      <ButtonRow
        secondary={{ label: t('common.copy'), icon: 'content-copy', onPress: copyCode.run }}
        primary={{
          label: t('common.share'),
          icon: 'share-variant-outline',
          onPress: shareCode.run,
        }}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  // Scanners need a light margin around the code, in the dark theme too.
  qrCode: {
    alignSelf: 'center',
    padding: 16,
    borderRadius: layout.radius,
    backgroundColor: objectColors.paper,
  },
  code: { textAlign: 'center', letterSpacing: 2 },
  expiry: { textAlign: 'center' },
})

export default CodeCard
