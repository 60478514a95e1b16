import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/AppText'
import FilePlaceholder from '@/components/FilePlaceholder'
import { objectColors } from '@/config/theme'
import { getDevice } from '@/device/registry'
import type { FileState } from '@/hooks/useFileUri'

interface PdfPreviewProps {
  file: FileState
  loadingLabel?: string
}

/** Fills its parent with a PDF's pages, or with the file's loading or error state. */
const PdfPreview = ({ file, loadingLabel }: PdfPreviewProps) => {
  const { t } = useTranslation()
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
      {position.uri === uri && position.pageCount > 1 && (
        <View style={styles.pageIndicator}>
          <AppText variant="pill" style={styles.pageText}>
            {t('files.page', { pageNumber: position.pageNumber, pageCount: position.pageCount })}
          </AppText>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // Lies on white pages in both colour schemes.
  pageIndicator: {
    position: 'absolute',
    bottom: 12,
    alignSelf: 'center',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 999,
    backgroundColor: objectColors.black,
    pointerEvents: 'none',
  },
  pageText: { color: objectColors.paper },
})

export default PdfPreview
