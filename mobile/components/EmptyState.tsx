import { StyleSheet, View } from 'react-native'

import AppText from '@/components/AppText'
import Button from '@/components/Button'
import type { ButtonProps } from '@/components/Button'
import Icon from '@/components/Icon'
import type { IconName } from '@/components/Icon'
import type { Tone } from '@/config/theme'
import { useColors } from '@/hooks/useTheme'

export interface EmptyStateProps {
  icon: IconName
  title: string
  message: string
  tone?: Tone
  action?: ButtonProps
}

const EmptyState = ({ icon, title, message, tone = 'accent', action }: EmptyStateProps) => {
  const colors = useColors()

  return (
    <View style={styles.container}>
      <View style={[styles.picture, { backgroundColor: colors.tones[tone].fill }]}>
        <Icon name={icon} tone={tone} size={56} />
      </View>
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText isSecondary style={styles.text}>
        {message}
      </AppText>
      {action && <Button style={styles.action} {...action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 32,
  },
  picture: {
    width: 112,
    height: 112,
    marginBottom: 12,
    borderRadius: 56,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { textAlign: 'center' },
  action: { marginTop: 12, paddingHorizontal: 24 },
})

export default EmptyState
