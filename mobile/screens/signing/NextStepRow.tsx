import { useTranslation } from 'react-i18next'
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native'

import Icon from '@/components/Icon'
import ListRow from '@/components/ListRow'
import { useAction } from '@/hooks/useAction'
import { useColors } from '@/hooks/useTheme'

interface NextStepRowProps {
  title: string
  subtitle: string
  isDone: boolean
  onToggle: () => Promise<void>
  onPerform: () => Promise<void> | void
}

const NextStepRow = ({ title, subtitle, isDone, onToggle, onPerform }: NextStepRowProps) => {
  const { t } = useTranslation()
  const colors = useColors()
  const action = useAction(async (perform: () => Promise<void> | void) => perform())

  return (
    <View style={styles.row}>
      <Pressable
        role="checkbox"
        aria-checked={isDone}
        aria-label={t('signing.nextSteps.markDone', { step: title })}
        onPress={() => action.run(onToggle)}
        style={({ pressed }) => [styles.checkbox, pressed && styles.pressed]}
      >
        {action.isPending ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <Icon
            name={isDone ? 'check-circle' : 'circle-outline'}
            tone={isDone ? 'ok' : 'neutral'}
            size={26}
          />
        )}
      </Pressable>
      <View style={styles.step}>
        <ListRow title={title} subtitle={subtitle} onPress={() => action.run(onPerform)} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkbox: { width: 44, paddingLeft: 16, justifyContent: 'center' },
  pressed: { opacity: 0.5 },
  step: { flex: 1 },
})

export default NextStepRow
