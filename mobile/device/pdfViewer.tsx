import type { ComponentType } from 'react'
import { StyleSheet } from 'react-native'
import Pdf from 'react-native-pdf'

export interface PdfPagesProps {
  uri: string
  /** Called after loading and while scrolling. `pageNumber` starts at 1. */
  onPageChange: (pageNumber: number, pageCount: number) => void
  onError: () => void
}

export interface PdfViewer {
  /** Fills its parent with the scrollable pages. */
  PdfPages: ComponentType<PdfPagesProps>
}

const FIT_WIDTH = 0

const PdfPages = ({ uri, onPageChange, onError }: PdfPagesProps) => (
  <Pdf
    source={{ uri }}
    fitPolicy={FIT_WIDTH}
    maxScale={5}
    spacing={12}
    trustAllCerts={false}
    onLoadComplete={(pageCount) => onPageChange(1, pageCount)}
    onPageChanged={onPageChange}
    onError={onError}
    style={styles.pages}
  />
)

const styles = StyleSheet.create({
  pages: { flex: 1, backgroundColor: 'transparent' },
})

export const nativePdfViewer: PdfViewer = { PdfPages }
