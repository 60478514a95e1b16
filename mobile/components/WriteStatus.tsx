import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/AppText'
import Icon from '@/components/Icon'
import { useIsRetrying, useQueuedWrites } from '@/stores/writeQueue'

interface WriteStatusProps {
  recordId: string
}

/** Says that a record's change is waiting for a connection, or why the server refused it. */
const WriteStatus = ({ recordId }: WriteStatusProps) => {
  const { t } = useTranslation()
  const isRetrying = useIsRetrying()
  const write = useQueuedWrites((writes) => writes.find((queued) => queued.recordId === recordId))

  if (!write || (!write.refusal && !isRetrying)) {
    return null
  }
  const tone = write.refusal ? 'defect' : 'notice'
  return (
    <View style={styles.row}>
      <Icon
        name={write.refusal ? 'alert-circle-outline' : 'cloud-clock-outline'}
        tone={tone}
        size={16}
      />
      <AppText variant="caption" tone={tone} style={styles.message}>
        {write.refusal
          ? `${t('common.sync.notSaved')}: ${write.refusal.message}`
          : t('common.sync.pending')}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flex: 1 },
})

export default WriteStatus
