import { StyleSheet, View } from 'react-native'

import Icon from '@/components/Icon'
import type { IconName } from '@/components/Icon'
import { layout } from '@/config/theme'
import type { Tone } from '@/config/theme'
import { useColors } from '@/hooks/useTheme'

interface IconTileProps {
  icon: IconName
  tone?: Tone
}

const IconTile = ({ icon, tone = 'accent' }: IconTileProps) => {
  const colors = useColors()

  return (
    <View style={[styles.tile, { backgroundColor: colors.tones[tone].fill }]}>
      <Icon name={icon} tone={tone} size={24} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    borderRadius: layout.radius,
    alignItems: 'center',
    justifyContent: 'center',
  },
})

export default IconTile
