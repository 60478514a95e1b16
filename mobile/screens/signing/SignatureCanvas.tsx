import type { Dispatch, SetStateAction } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Svg from 'react-native-svg'

import AppText from '@/components/AppText'
import Icon from '@/components/Icon'
import { layout } from '@/config/theme'
import { createThemedStyles, useColors } from '@/hooks/useTheme'
import SignaturePath from '@/screens/signing/SignaturePath'
import { MAX_POINT_COUNT } from '@/utils/signature'
import type { Point, Stroke } from '@/utils/signature'

interface SignatureCanvasProps {
  /** Says what is being signed. */
  subject: string
  signerName: string
  strokes: Stroke[]
  onChange: Dispatch<SetStateAction<Stroke[]>>
}

// The guide is anchored at the top like the strokes, so that a notice does not move them apart.
const GUIDE_OFFSET_RATIO = 0.24
const GUIDE_HEIGHT = 104
// The texts lie under the strokes, so they must leave room for them.
const MAX_FONT_SCALE = 1.2

const roundCoordinate = (value: number): number => Math.round(value * 10) / 10

const SignatureCanvas = ({ subject, signerName, strokes, onChange }: SignatureCanvasProps) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const colors = useColors()
  const guideOffset = useWindowDimensions().height * GUIDE_OFFSET_RATIO

  const addPoint = ({ x, y }: { x: number; y: number }, startsStroke: boolean): void => {
    const point: Point = [roundCoordinate(x), roundCoordinate(y)]
    onChange((current) => {
      if (current.flat().length >= MAX_POINT_COUNT) {
        return current
      }
      return startsStroke
        ? [...current, [point]]
        : [...current.slice(0, -1), [...(current.at(-1) ?? []), point]]
    })
  }

  const gesture = usePanGesture({
    testID: 'signature',
    runOnJS: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: (event) => addPoint(event, true),
    onUpdate: (event) => addPoint(event, false),
  })

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={`${t('signing.pad.canvas')}: ${signerName}, ${subject}`}
        accessibilityHint={t('signing.pad.screenReaderHint')}
        style={[styles.canvas, { minHeight: guideOffset + GUIDE_HEIGHT }]}
      >
        <AppText
          variant="caption"
          isSecondary
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.subject}
        >
          {subject}
        </AppText>
        <View style={[styles.guide, { marginTop: guideOffset }]}>
          <View style={styles.line}>
            <Icon name="draw-pen" />
            {/* It keeps its height when hidden, so that the line does not move. */}
            <AppText
              isSecondary
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={[styles.hint, strokes.length > 0 && styles.hidden]}
            >
              {t('signing.pad.hint')}
            </AppText>
          </View>
          <AppText variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {signerName}
          </AppText>
        </View>
        <Svg width="100%" height="100%" pointerEvents="none" style={StyleSheet.absoluteFill}>
          <SignaturePath strokes={strokes} color={colors.text} />
        </Svg>
      </View>
    </GestureDetector>
  )
}

const useStyles = createThemedStyles((colors) => ({
  canvas: {
    flex: 1,
    // Keeps strokes out of the screen edges, where Android's back gesture starts.
    marginHorizontal: 24,
    marginVertical: 16,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: layout.radius,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  subject: { position: 'absolute', top: 12, left: 16, right: 16, pointerEvents: 'none' },
  guide: { gap: 8, marginHorizontal: 16, pointerEvents: 'none' },
  line: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 8,
    paddingBottom: 6,
    borderBottomWidth: 1,
    borderColor: colors.inputBorder,
  },
  hint: { flex: 1 },
  hidden: { opacity: 0 },
}))

export default SignatureCanvas
