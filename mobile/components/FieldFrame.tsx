import type { ReactNode } from 'react'
import { View } from 'react-native'

import AppText from '@/components/AppText'
import FieldMessage from '@/components/FieldMessage'
import { fonts, layout } from '@/config/theme'
import type { Tone } from '@/config/theme'
import { createThemedStyles, useColors } from '@/hooks/useTheme'

export interface FieldFrameProps {
  label: string
  error?: string
  hint?: string
  /** Colours the outline, for focus or for the other party's presence. */
  highlight?: Tone
  isReadOnly?: boolean
  trailing?: ReactNode
}

/** The outline with the label in its border. It must stand on the surface colour, as in a card. */
const FieldFrame = ({
  label,
  error,
  hint,
  highlight,
  isReadOnly,
  trailing,
  children,
}: FieldFrameProps & { children: ReactNode }) => {
  const styles = useStyles()
  const colors = useColors()
  const tone = error ? 'defect' : highlight

  return (
    <View style={styles.field}>
      <View>
        <AppText aria-hidden variant="pill" tone={tone} isSecondary style={styles.label}>
          {label}
        </AppText>
        <View style={styles.content}>
          <View
            style={[
              styles.outline,
              isReadOnly && styles.readOnly,
              tone && { borderColor: colors.tones[tone].text, borderWidth: 2 },
            ]}
          />
          {children}
          {trailing && <View style={styles.trailing}>{trailing}</View>}
        </View>
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  label: {
    zIndex: 1,
    alignSelf: 'flex-start',
    marginHorizontal: 10,
    marginBottom: -8,
    paddingHorizontal: 4,
    borderRadius: 4,
    fontFamily: fonts.medium,
    backgroundColor: colors.surface,
  },
  content: { minHeight: layout.controlHeight, flexDirection: 'row', alignItems: 'center' },
  // Drawn behind the content, so that a wider border moves nothing.
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderRadius: layout.radius,
    borderColor: colors.inputBorder,
  },
  readOnly: { borderColor: colors.border, backgroundColor: colors.surfaceMuted },
  trailing: { paddingRight: 10 },
}))

export default FieldFrame
