import { useTranslation } from 'react-i18next'

import BottomSheet from '@/components/BottomSheet'
import Card from '@/components/Card'
import ListRow from '@/components/ListRow'
import type { AttachmentSource } from '@/hooks/useAttachmentImport'
import type { Attachment } from '@/services/attachmentService'

const SOURCES_BY_KIND = {
  photo: ['camera', 'gallery'],
  receipt: ['camera', 'gallery', 'file'],
} as const
const ICON_BY_SOURCE = {
  camera: 'camera-outline',
  gallery: 'image-multiple-outline',
  file: 'file-document-outline',
} as const

interface AttachmentSourceSheetProps {
  kind: Attachment['kind']
  onSelect: (source: AttachmentSource) => void
  onDismiss: () => void
}

const AttachmentSourceSheet = ({ kind, onSelect, onDismiss }: AttachmentSourceSheetProps) => {
  const { t } = useTranslation()

  return (
    <BottomSheet title={t(`files.add.${kind}`)} onDismiss={onDismiss}>
      <Card isDivided>
        {SOURCES_BY_KIND[kind].map((source) => (
          <ListRow
            key={source}
            icon={ICON_BY_SOURCE[source]}
            title={t(`files.sources.${source}`)}
            onPress={() => onSelect(source)}
          />
        ))}
      </Card>
    </BottomSheet>
  )
}

export default AttachmentSourceSheet
