import { useTranslation } from 'react-i18next'

import Card from '@/components/Card'
import EmptyState from '@/components/EmptyState'
import ListRow from '@/components/ListRow'
import SectionHeading from '@/components/SectionHeading'
import type { HistoryFile } from '@/pdf/serviceHistory'
import { formatDate, joinDetails } from '@/utils/format'
import { getEntryTitle } from '@/utils/serviceEntries'

interface IncompleteExportProps {
  unreadableFiles: HistoryFile[]
}

/** Names the files that the finished PDF lacks. */
const IncompleteExport = ({ unreadableFiles }: IncompleteExportProps) => {
  const { t } = useTranslation()

  return (
    <>
      <EmptyState
        icon="file-alert-outline"
        tone="notice"
        title={t('serviceBook.export.unreadableTitle')}
        message={t('serviceBook.export.unreadableMessage')}
      />
      <SectionHeading title={t('serviceBook.export.unreadableFiles')} />
      <Card isDivided>
        {unreadableFiles.map(({ entry, attachment }) => (
          <ListRow
            key={attachment.id}
            icon={attachment.kind === 'photo' ? 'image-outline' : 'receipt-text-outline'}
            tone="notice"
            title={attachment.fileName ?? t(`files.kinds.${attachment.kind}`)}
            subtitle={joinDetails(formatDate(entry.date), getEntryTitle(entry))}
          />
        ))}
      </Card>
    </>
  )
}

export default IncompleteExport
