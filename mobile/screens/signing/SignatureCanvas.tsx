import type { Dispatch, SetStateAction } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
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
  signerName: string
  strokes: Stroke[]
  onChange: Dispatch<SetStateAction<Stroke[]>>
}

const roundCoordinate = (value: number): number => Math.round(value * 10) / 10

const SignatureCanvas = ({ signerName, strokes, onChange }: SignatureCanvasProps) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const colors = useColors()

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
      <View accessible role="img" aria-label={t('signing.pad.canvas')} style={styles.canvas}>
        <View style={styles.guide}>
          <View style={styles.line}>
            <Icon name="draw-pen" />
            {strokes.length === 0 && (
              <AppText isSecondary style={styles.hint}>
                {t('signing.pad.hint')}
              </AppText>
            )}
          </View>
          <AppText variant="bodyStrong">{signerName}</AppText>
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
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: layout.radius,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  guide: { gap: 8, marginHorizontal: 16, marginTop: 96, pointerEvents: 'none' },
  line: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 8,
    paddingBottom: 6,
    borderBottomWidth: 1,
    borderColor: colors.inputBorder,
  },
  hint: { flex: 1 },
}))

export default SignatureCanvas
