import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import AppText from '@/components/AppText'
import FilePlaceholder from '@/components/FilePlaceholder'
import { getDevice } from '@/device/registry'
import type { FileState } from '@/hooks/useFileUri'
import { createThemedStyles } from '@/hooks/useTheme'

interface PdfPreviewProps {
  file: FileState
  loadingLabel?: string
}

/** Fills its parent with a PDF's pages, or with the file's loading or error state. */
const PdfPreview = ({ file, loadingLabel }: PdfPreviewProps) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const [position, setPosition] = useState({ uri: '', pageNumber: 1, pageCount: 1 })
  const [unreadableUri, setUnreadableUri] = useState<string>()
  const { PdfPages } = getDevice().pdfViewer
  const { uri } = file

  if (uri === undefined) {
    return <FilePlaceholder file={file} loadingLabel={loadingLabel} />
  }
  if (uri === unreadableUri) {
    const retry = (): void => {
      setUnreadableUri(undefined)
      file.retry()
    }
    return <FilePlaceholder file={{ errorMessage: t('files.errors.unreadablePdf'), retry }} />
  }
  return (
    <View style={styles.container}>
      <PdfPages
        key={uri}
        uri={uri}
        onPageChange={(pageNumber, pageCount) => setPosition({ uri, pageNumber, pageCount })}
        onError={() => setUnreadableUri(uri)}
      />
      {position.uri === uri && (
        <View style={styles.pageIndicator}>
          <AppText variant="pill" style={styles.pageText}>
            {t('files.page', { pageNumber: position.pageNumber, pageCount: position.pageCount })}
          </AppText>
        </View>
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1 },
  pageIndicator: {
    position: 'absolute',
    bottom: 12,
    alignSelf: 'center',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 999,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  pageText: { color: colors.surface },
}))

export default PdfPreview
