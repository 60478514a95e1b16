import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import Pill from '@/components/Pill'
import type { ServiceEntry } from '@/services/serviceEntryService'

interface PreviousOwnerPillProps {
  entry: ServiceEntry
}

const PreviousOwnerPill = ({ entry }: PreviousOwnerPillProps) => {
  const { t } = useTranslation()

  if (!entry.isFromPreviousOwner) {
    return null
  }
  const labelKey = entry.isEditedAfterTransfer ? 'previousOwnerEdited' : 'previousOwner'
  return (
    <View style={styles.container}>
      <Pill tone="seller" label={t(`serviceBook.${labelKey}`)} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: 2 },
})

export default PreviousOwnerPill
