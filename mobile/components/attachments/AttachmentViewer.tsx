import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import AppText from '@/components/AppText'
import ZoomableImage from '@/components/attachments/ZoomableImage'
import FilePlaceholder from '@/components/FilePlaceholder'
import IconButton from '@/components/IconButton'
import Overlay from '@/components/Overlay'
import PdfPreview from '@/components/PdfPreview'
import { objectColors } from '@/config/theme'
import { useAttachmentFile } from '@/hooks/useAttachmentFile'
import { createThemedStyles } from '@/hooks/useTheme'
import { isPdfAttachment } from '@/stores/attachments'
import type { AttachmentReference } from '@/stores/attachments'

interface AttachmentContentProps {
  attachment: AttachmentReference
  label: string
  onSwipe: (step: number) => void
}

const AttachmentContent = ({ attachment, label, onSwipe }: AttachmentContentProps) => {
  const styles = useStyles()
  const file = useAttachmentFile(attachment)
  const isPdf = isPdfAttachment(attachment)

  if (file.uri && !isPdf) {
    return <ZoomableImage uri={file.uri} label={label} onSwipe={onSwipe} />
  }
  return (
    <View style={styles.page}>
      {isPdf ? <PdfPreview file={file} /> : <FilePlaceholder file={file} />}
    </View>
  )
}

interface AttachmentViewerProps {
  attachments: AttachmentReference[]
  initialIndex: number
  onDismiss: () => void
}

/** Shows photos and PDF receipts on the full screen. Open while mounted. */
const AttachmentViewer = ({ attachments, initialIndex, onDismiss }: AttachmentViewerProps) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const [index, setIndex] = useState(initialIndex)
  const attachment = attachments[index]

  if (!attachment) {
    return null
  }
  const title = attachment.fileName ?? t(`files.kinds.${attachment.kind ?? 'photo'}`)
  const moveBy = (step: number): void =>
    setIndex((index + step + attachments.length) % attachments.length)

  return (
    <Overlay
      title={title}
      onDismiss={onDismiss}
      overlayAccessibilityLabel={t('common.back')}
      style={styles.wrapper}
      contentContainerStyle={styles.surface}
    >
      <View
        role="dialog"
        aria-label={title}
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <View style={styles.bar}>
          <IconButton
            icon="close"
            label={t('common.close')}
            color={objectColors.paper}
            onPress={onDismiss}
          />
          <AppText
            role="heading"
            variant="subtitle"
            numberOfLines={1}
            style={[styles.fill, styles.text]}
          >
            {title}
          </AppText>
        </View>
        <AttachmentContent
          key={attachment.id}
          attachment={attachment}
          label={title}
          onSwipe={moveBy}
        />
        {attachments.length > 1 && (
          <View style={[styles.bar, styles.pager]}>
            <IconButton
              icon="chevron-left"
              label={t('files.previous')}
              color={objectColors.paper}
              onPress={() => moveBy(-1)}
            />
            <AppText variant="bodyStrong" aria-live="polite" style={styles.text}>
              {t('files.count', { current: index + 1, total: attachments.length })}
            </AppText>
            <IconButton
              icon="chevron-right"
              label={t('files.next')}
              color={objectColors.paper}
              onPress={() => moveBy(1)}
            />
          </View>
        )}
      </View>
    </Overlay>
  )
}

const useStyles = createThemedStyles((colors) => ({
  wrapper: { marginTop: 0, marginBottom: 0 },
  surface: { height: '100%' },
  fill: { flex: 1 },
  viewer: { flex: 1, backgroundColor: objectColors.black },
  page: { flex: 1, backgroundColor: colors.background },
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 6 },
  pager: { justifyContent: 'center', gap: 24 },
  text: { color: objectColors.paper },
}))

export default AttachmentViewer
