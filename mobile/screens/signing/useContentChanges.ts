import { useEffect, useState } from 'react'

import type { ContractContent, ContractStage } from '@/services/contractTypes'
import { getReviewedBlocks, storeReviewedBlocks } from '@/stores/reviewedContent'
import { compareBlocks, listBlocks } from '@/utils/contentChanges'
import type { ContentChanges } from '@/utils/contentChanges'

/**
 * Compares `content` with the user's previous review, or on a first review with the content that
 * the screen opened with. `markAsReviewed` makes the current content the new baseline.
 */
export const useContentChanges = (
  contractId: string,
  stage: ContractStage,
  content: ContractContent | undefined,
): { changes: ContentChanges; markAsReviewed: () => void } => {
  const [baseline, setBaseline] = useState(() => getReviewedBlocks(contractId, stage))
  const blocks = content && listBlocks(content)
  if (blocks && !baseline) {
    setBaseline(blocks)
  }

  // What this visit showed is the baseline of the next one.
  useEffect(() => {
    if (content) {
      void storeReviewedBlocks(contractId, stage, listBlocks(content))
    }
  }, [contractId, stage, content])

  return {
    changes: blocks && baseline ? compareBlocks(baseline, blocks) : compareBlocks([], []),
    markAsReviewed: () => setBaseline(blocks),
  }
}
