import { StyleSheet, View } from 'react-native'

import AppText from '@/components/AppText'
import Icon from '@/components/Icon'
import type { IconName } from '@/components/Icon'
import type { Tone } from '@/config/theme'
import { useColors } from '@/hooks/useTheme'

interface PillProps {
  label: string
  tone?: Tone
  icon?: IconName
}

const Pill = ({ label, tone = 'neutral', icon }: PillProps) => {
  const colors = useColors()

  return (
    <View style={[styles.pill, { backgroundColor: colors.tones[tone].fill }]}>
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <AppText variant="pill" tone={tone} maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 999,
  },
  label: { flexShrink: 1 },
})

export default Pill
