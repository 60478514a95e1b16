import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AttachmentGrid from '@/components/attachments/AttachmentGrid'
import ListRow from '@/components/ListRow'
import Pill from '@/components/Pill'
import { STATUS_APPEARANCE } from '@/screens/check/checkAppearance'
import { abridgeNote } from '@/utils/checkDetails'
import type { CheckStep } from '@/utils/checks'
import { joinDetails } from '@/utils/format'
import { insertSoftHyphens } from '@/utils/hyphenation'

const MAX_NOTE_PREVIEW_LENGTH = 80

interface StepRowProps {
  step: CheckStep
  /** A pressable row abridges the note and counts the photos; any other shows them. */
  onPress?: (step: CheckStep) => void
}

const StepRow = ({ step, onPress }: StepRowProps) => {
  const { t } = useTranslation()
  const { key, status, note, attachmentIds, isCritical } = step
  const photoCount = attachmentIds.length
  const preview = joinDetails(
    isCritical && t('checks.step.criticalItem'),
    abridgeNote(note, MAX_NOTE_PREVIEW_LENGTH),
    photoCount > 0 && t('checks.photoCount', { count: photoCount }),
  )

  return (
    <View>
      <ListRow
        title={insertSoftHyphens(t(`checks.items.${key}.title`))}
        subtitle={onPress ? preview : (note ?? undefined)}
        trailing={
          <Pill label={t(`checks.statuses.${status}`)} tone={STATUS_APPEARANCE[status].tone} />
        }
        onPress={onPress && (() => onPress(step))}
      />
      {!onPress && photoCount > 0 && (
        <View style={styles.photos}>
          <AttachmentGrid attachments={attachmentIds.map((id) => ({ id }))} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  photos: { paddingHorizontal: 16, paddingBottom: 16 },
})

export default StepRow
