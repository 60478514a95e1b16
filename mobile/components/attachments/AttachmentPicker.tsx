import { openSettings } from 'expo-linking'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import AppText from '@/components/AppText'
import AttachmentGrid from '@/components/attachments/AttachmentGrid'
import AttachmentSourceSheet from '@/components/attachments/AttachmentSourceSheet'
import { TILE_SIZE } from '@/components/attachments/AttachmentTile'
import ImportProgress from '@/components/attachments/ImportProgress'
import Banner from '@/components/Banner'
import Icon from '@/components/Icon'
import { useAction } from '@/hooks/useAction'
import { useAttachmentImport } from '@/hooks/useAttachmentImport'
import { createThemedStyles } from '@/hooks/useTheme'
import type { Attachment } from '@/services/attachmentService'
import { discardAttachments } from '@/stores/attachments'
import type { AttachmentReference } from '@/stores/attachments'
import { requestConfirmation } from '@/stores/dialog'
import type { PickOrigin } from '@/stores/pendingPick'

// A shared limit has no fixed total per picker, so it shows only when it is near.
const LOW_FREE_COUNT = 3

interface AttachmentPickerProps<T> {
  label: string
  /** A receipt can also be a PDF. */
  kind: Attachment['kind']
  attachments: T[]
  maxCount: number
  /** The number of attachments in other pickers, if they count towards `maxCount` too. */
  siblingCount?: number
  /** Returns what the next launch restores if the app is killed while a picker is open. */
  getOrigin: () => PickOrigin
  /** Receives the complete list. The uploads of new attachments are already queued. */
  onChange: (attachments: (T | Attachment)[]) => void
}

const AttachmentPicker = <T extends AttachmentReference>({
  label,
  kind,
  attachments,
  maxCount,
  siblingCount,
  getOrigin,
  onChange,
}: AttachmentPickerProps<T>) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const freeCount = maxCount - attachments.length - (siblingCount ?? 0)
  const { importFrom, progress, deniedSource } = useAttachmentImport({
    kind,
    maxCount: freeCount,
    getOrigin,
    onAdd: (addedAttachments) => onChange([...attachments, ...addedAttachments]),
  })
  const settings = useAction(openSettings)

  const removal = useAction(async (attachment: T) => {
    const isConfirmed = await requestConfirmation({
      title: t(`files.removeTitle.${kind}`),
      message: t('files.removeMessage'),
      confirmLabel: t('files.removeConfirm'),
      isDestructive: true,
    })
    if (isConfirmed) {
      onChange(attachments.filter(({ id }) => id !== attachment.id))
      await discardAttachments([attachment])
    }
  })

  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        <AppText variant="captionStrong" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="caption" isSecondary>
          {siblingCount === undefined
            ? t('files.count', { current: attachments.length, total: maxCount })
            : freeCount <= LOW_FREE_COUNT && t('files.freeCount', { count: freeCount })}
        </AppText>
      </View>
      <AttachmentGrid attachments={attachments} onRemove={removal.run}>
        {freeCount > 0 && (
          <Pressable
            role="button"
            aria-label={t(`files.add.${kind}`)}
            onPress={() => setIsSheetOpen(true)}
            style={({ pressed }) => [styles.addTile, pressed && styles.pressed]}
          >
            <Icon
              name={kind === 'photo' ? 'camera-plus-outline' : 'receipt-text-plus-outline'}
              tone="accent"
              size={28}
            />
          </Pressable>
        )}
      </AttachmentGrid>
      {deniedSource && (
        <Banner
          icon={deniedSource === 'camera' ? 'camera-off-outline' : 'image-off-outline'}
          message={t(`files.denied.${deniedSource}`)}
          actionLabel={t('common.openSettings')}
          onPress={settings.run}
        />
      )}
      {isSheetOpen && (
        <AttachmentSourceSheet
          kind={kind}
          onDismiss={() => setIsSheetOpen(false)}
          onSelect={(source) => {
            setIsSheetOpen(false)
            void importFrom(source)
          }}
        />
      )}
      {progress !== null && <ImportProgress progress={progress} />}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: 12 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
  addTile: {
    ...TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
  pressed: { backgroundColor: colors.pressed },
}))

export default AttachmentPicker
