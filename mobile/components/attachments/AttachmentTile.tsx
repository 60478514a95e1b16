import { Image } from 'expo-image'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'

import AppText from '@/components/AppText'
import Icon from '@/components/Icon'
import ProgressBar from '@/components/ProgressBar'
import { layout } from '@/config/theme'
import { useAttachmentFile } from '@/hooks/useAttachmentFile'
import { createThemedStyles, useColors } from '@/hooks/useTheme'
import { isPdfAttachment, useActiveUpload } from '@/stores/attachments'
import type { AttachmentReference } from '@/stores/attachments'
import { useQueuedWrites } from '@/stores/writeQueue'
import { joinDetails } from '@/utils/format'

export const TILE_SIZE = { width: 76, height: 76, borderRadius: layout.radius }

const Thumbnail = ({ attachment }: { attachment: AttachmentReference }) => {
  const { uri, errorMessage } = useAttachmentFile(attachment)

  if (!uri) {
    return <Icon name={errorMessage ? 'image-off-outline' : 'image-outline'} />
  }
  // A disk cache would keep the photo after sign-out.
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  )
}

interface AttachmentTileProps {
  attachment: AttachmentReference
  label: string
  onPress: () => void
  onRemove?: () => void
}

const AttachmentTile = ({ attachment, label, onPress, onRemove }: AttachmentTileProps) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const colors = useColors()
  const write = useQueuedWrites((writes) =>
    writes.find(({ recordId }) => recordId === attachment.id),
  )
  const progress = useActiveUpload((upload) =>
    upload?.id === attachment.id ? upload.progress : undefined,
  )
  const isUnnamedPdf = isPdfAttachment(attachment) && !attachment.fileName
  const statusText = write && t(write.refusal ? 'common.sync.notSaved' : 'common.sync.pending')
  const statusTone = write?.refusal ? 'defect' : 'notice'

  return (
    <View>
      <Pressable
        role="button"
        aria-label={joinDetails(label, isUnnamedPdf && 'PDF', statusText)}
        onPress={() => onPress()}
        style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
      >
        {isPdfAttachment(attachment) ? (
          <>
            <Icon name="file-pdf-box" tone="accent" size={30} />
            <AppText variant="pill" numberOfLines={1} maxFontSizeMultiplier={1.3} isSecondary>
              {attachment.fileName ?? 'PDF'}
            </AppText>
          </>
        ) : (
          <Thumbnail attachment={attachment} />
        )}
        {write && progress === undefined && (
          <View
            style={[
              styles.badge,
              styles.status,
              { backgroundColor: colors.tones[statusTone].fill },
            ]}
          >
            <Icon
              name={write.refusal ? 'alert-circle-outline' : 'cloud-clock-outline'}
              tone={statusTone}
              size={15}
            />
          </View>
        )}
      </Pressable>
      {progress !== undefined && (
        <View style={styles.progress}>
          <ProgressBar progress={progress} label={t('files.uploading', { name: label })} />
        </View>
      )}
      {onRemove && (
        <Pressable
          role="button"
          aria-label={t('files.remove', { name: label })}
          onPress={() => onRemove()}
          style={({ pressed }) => [styles.removeButton, pressed && styles.pressed]}
        >
          <View style={[styles.badge, styles.removeBadge]}>
            <Icon name="close" size={15} color={colors.surface} />
          </View>
        </Pressable>
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    ...TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    overflow: 'hidden',
    backgroundColor: colors.tones.neutral.fill,
  },
  badge: {
    width: 22,
    height: 22,
    borderRadius: 11,
    alignItems: 'center',
    justifyContent: 'center',
  },
  status: { position: 'absolute', left: 4, top: 4 },
  progress: { position: 'absolute', left: 6, right: 6, bottom: 6, pointerEvents: 'none' },
  // The target is shifted outwards, so that the centre of the tile still opens it.
  removeButton: {
    position: 'absolute',
    top: -12,
    right: -8,
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'flex-end',
    paddingTop: 8,
    paddingRight: 4,
  },
  removeBadge: { backgroundColor: colors.text, borderWidth: 2, borderColor: colors.surface },
  pressed: { opacity: 0.6 },
}))

export default AttachmentTile
