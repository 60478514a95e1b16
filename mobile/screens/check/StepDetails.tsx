import { useTranslation } from 'react-i18next'

import AttachmentPicker from '@/components/attachments/AttachmentPicker'
import TextField from '@/components/TextField'
import { MAX_MULTI_LINE_LENGTH } from '@/models/fields'
import type { ItemChanges } from '@/stores/checks'
import { MAX_ITEM_PHOTO_COUNT } from '@/utils/checks'
import type { CheckStep } from '@/utils/checks'

interface StepDetailsProps {
  checkId: string
  step: CheckStep
  onChange: (changes: ItemChanges) => void
}

/** Every keystroke is saved, so that a note survives the app being killed. */
const StepDetails = ({
  checkId,
  step: { key, note, attachmentIds },
  onChange,
}: StepDetailsProps) => {
  const { t } = useTranslation()

  const changePhotos = (photos: { id: string }[]): void => {
    const photoIds = photos.map(({ id }) => id)
    onChange({
      addedAttachmentIds: photoIds.filter((id) => !attachmentIds.includes(id)),
      removedAttachmentIds: attachmentIds.filter((id) => !photoIds.includes(id)),
    })
  }

  return (
    <>
      <TextField
        multiline
        label={t('checks.step.note')}
        placeholder={t('checks.step.notePlaceholder')}
        maxLength={MAX_MULTI_LINE_LENGTH}
        value={note ?? ''}
        onChangeText={(text) => onChange({ note: text || null })}
      />
      <AttachmentPicker
        kind="photo"
        label={t('checks.step.photos')}
        attachments={attachmentIds.map((id) => ({ id }))}
        maxCount={MAX_ITEM_PHOTO_COUNT}
        getOrigin={() => ({ screen: 'CheckStep', checkId, itemKey: key })}
        onChange={changePhotos}
      />
    </>
  )
}

export default StepDetails
