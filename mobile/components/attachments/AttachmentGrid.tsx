import { useState } from 'react'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AttachmentTile from '@/components/attachments/AttachmentTile'
import AttachmentViewer from '@/components/attachments/AttachmentViewer'
import type { AttachmentReference } from '@/stores/attachments'

interface AttachmentGridProps<T> {
  attachments: T[]
  onRemove?: (attachment: T) => void
  /** Follows the last thumbnail. */
  children?: ReactNode
}

/** Thumbnails that open the full-screen viewer. */
const AttachmentGrid = <T extends AttachmentReference>({
  attachments,
  onRemove,
  children,
}: AttachmentGridProps<T>) => {
  const { t } = useTranslation()
  const [openIndex, setOpenIndex] = useState<number | null>(null)

  return (
    <View style={styles.grid}>
      {attachments.map((attachment, index) => (
        <AttachmentTile
          key={attachment.id}
          attachment={attachment}
          label={
            attachment.fileName ?? `${t(`files.kinds.${attachment.kind ?? 'photo'}`)} ${index + 1}`
          }
          onPress={() => setOpenIndex(index)}
          onRemove={onRemove && (() => onRemove(attachment))}
        />
      ))}
      {children}
      {openIndex !== null && (
        <AttachmentViewer
          attachments={attachments}
          initialIndex={openIndex}
          onDismiss={() => setOpenIndex(null)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: 12 },
})

export default AttachmentGrid
