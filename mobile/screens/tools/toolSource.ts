import type { ReactElement } from 'react'

import type { ListRowProps } from '@/components/ListRow'

export interface ToolItem {
  id: string
  isFinished: boolean
  /** ISO timestamp; the newest item comes first. */
  createdAt: string
  card: ReactElement
}

/** What contracts and checks each contribute to the Tools tab. */
export interface ToolSource {
  actions: ListRowProps[]
  items: ToolItem[]
  hasLoaded: boolean
  /** Must be a stable function. */
  refresh: () => Promise<void>
}
