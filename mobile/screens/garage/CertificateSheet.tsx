import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { G, Path, Rect, Text as SvgText } from 'react-native-svg'

import AppText from '@/components/AppText'
import BottomSheet from '@/components/BottomSheet'
import Pill from '@/components/Pill'
import { colorsByScheme, fonts, objectColors } from '@/config/theme'
import { CERTIFICATE_CODES } from '@/screens/garage/certificateFields'
import type { CertificateField } from '@/screens/garage/certificateFields'

const MARKER_HEIGHT = 18
const MARKER_COLORS = colorsByScheme.light.tones.accent
const MARKERS: { field: CertificateField; x: number; y: number; width: number; text: string }[] = [
  { field: 'plate', x: 8, y: 66, width: 104, text: 'M AB 1234' },
  { field: 'firstRegistration', x: 126, y: 10, width: 78, text: '14.03.2019' },
  { field: 'hsn', x: 207, y: 10, width: 54, text: '0603' },
  { field: 'tsn', x: 264, y: 10, width: 50, text: 'BJM' },
  { field: 'vin', x: 126, y: 50, width: 188, text: 'WVWZZZAUZKP512345' },
  { field: 'make', x: 126, y: 72, width: 188, text: 'VOLKSWAGEN' },
  { field: 'model', x: 126, y: 132, width: 188, text: 'GOLF' },
]
const OTHER_FIELDS =
  'M128 39H200M212 39H312M128 100H250M128 111H280M128 122H230M128 161H270M10 100H90M10 111H104M10 122H76M10 150H60M10 161H96'

interface CertificateSheetProps {
  onDismiss: () => void
}

/** A simplified drawing of the certificate's first two pages, with the form's fields marked. */
const CertificateSheet = ({ onDismiss }: CertificateSheetProps) => {
  const { t } = useTranslation()
  const { certificatePaper, certificatePrint, black } = objectColors

  return (
    <BottomSheet title={t('garage.certificate.title')} onDismiss={onDismiss}>
      <View aria-hidden style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox="0 0 320 172">
          <Rect width={320} height={172} rx={6} fill={certificatePaper} />
          <Path d="M119 0V172" stroke={certificatePrint} strokeDasharray="3 3" />
          <Path d={OTHER_FIELDS} stroke={certificatePrint} strokeWidth={3} strokeLinecap="round" />
          <G fill={black}>
            <SvgText x={8} y={21} fontSize={8} fontFamily={fonts.bold}>
              Zulassungsbescheinigung
            </SvgText>
            <SvgText x={8} y={32} fontSize={8} fontFamily={fonts.bold}>
              Teil I
            </SvgText>
          </G>
          {MARKERS.map(({ field, x, y, width, text }) => (
            <G key={field} transform={`translate(${x} ${y})`}>
              <Rect
                width={width}
                height={MARKER_HEIGHT}
                rx={3}
                fill={MARKER_COLORS.fill}
                stroke={MARKER_COLORS.solid}
              />
              <SvgText
                x={4}
                y={12.5}
                fontSize={10}
                fontFamily={fonts.bold}
                fill={MARKER_COLORS.text}
              >
                {CERTIFICATE_CODES[field]}
              </SvgText>
              <SvgText
                x={width - 4}
                y={12.5}
                textAnchor="end"
                fontSize={9}
                fontFamily={fonts.medium}
                fill={black}
              >
                {text}
              </SvgText>
            </G>
          ))}
        </Svg>
      </View>
      <AppText variant="caption" isSecondary>
        {t('garage.certificate.explanation')}
      </AppText>
      {MARKERS.map(({ field }) => (
        <View accessible key={field} style={styles.legendRow}>
          <AppText style={styles.legendLabel}>{t(`garage.fields.${field}`)}</AppText>
          <Pill
            tone="accent"
            label={t('garage.certificate.field', { code: CERTIFICATE_CODES[field] })}
          />
        </View>
      ))}
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  drawing: { aspectRatio: 320 / 172 },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  legendLabel: { flex: 1 },
})

export default CertificateSheet
