import { useEffect, useEffectEvent, useRef } from 'react'
import type { UIEvent } from 'react'

import type { PdfPagesProps, PdfViewer } from '@/device/pdfViewer'

const RENDER_SCALE = 1.5
const CONTAINER_STYLE = { position: 'absolute', inset: 0, overflowY: 'auto', padding: 12 } as const
const PAGE_STYLE = 'display: block; width: 100%; margin-bottom: 12px; box-shadow: 0 1px 4px #0004'

/** Adds one canvas per page, and draws it when it scrolls into view. */
const showPages = async (uri: string, container: HTMLElement): Promise<number> => {
  const { getDocument } = await import('unpdf/pdfjs')
  const data = await (await fetch(uri)).arrayBuffer()
  const pdf = await getDocument({ data, useSystemFonts: true }).promise
  const canvases: HTMLCanvasElement[] = []
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber)
    const viewport = page.getViewport({ scale: RENDER_SCALE })
    const canvas = document.createElement('canvas')
    Object.assign(canvas, { width: viewport.width, height: viewport.height, role: 'img' })
    canvas.ariaLabel = `PDF ${pageNumber}`
    canvas.style.cssText = PAGE_STYLE
    const observer = new IntersectionObserver((entries) => {
      if (entries.some(({ isIntersecting }) => isIntersecting)) {
        observer.disconnect()
        void page.render({ canvas, viewport }).promise.then(() => (canvas.dataset.isDrawn = 'true'))
      }
    })
    observer.observe(canvas)
    canvases.push(canvas)
  }
  container.replaceChildren(...canvases)
  return pdf.numPages
}

const PdfPages = ({ uri, onPageChange, onError }: PdfPagesProps) => {
  const containerRef = useRef<HTMLDivElement>(null)
  const reportLoad = useEffectEvent((pageCount: number) => onPageChange(1, pageCount))
  const reportError = useEffectEvent(onError)

  useEffect(() => {
    showPages(uri, containerRef.current as HTMLDivElement).then(
      (pageCount) => reportLoad(pageCount),
      () => reportError(),
    )
  }, [uri])

  const reportScroll = ({ currentTarget }: UIEvent<HTMLDivElement>): void => {
    const { scrollTop, scrollHeight, clientHeight, childElementCount } = currentTarget
    const scrollRatio = scrollTop / (scrollHeight - clientHeight)
    onPageChange(1 + Math.round(scrollRatio * (childElementCount - 1)), childElementCount)
  }

  return <div ref={containerRef} onScroll={reportScroll} style={CONTAINER_STYLE} />
}

export const pdfViewerStandIn: PdfViewer = { PdfPages }
