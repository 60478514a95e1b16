import type { Schemas } from '@/services/apiTypes'
import { createUserStore } from '@/stores/userStore'

type Blocks = Schemas['ContentBlock'][]

const reviewedContent = createUserStore<Blocks>('reviewedContent')

/** Returns what the user saw in their last review of that stage, on this phone. */
export const getReviewedBlocks = (
  contractId: string,
  stage: Schemas['ContractStage'],
): Blocks | undefined => reviewedContent.getEntries()[`${contractId}/${stage}`]

export const storeReviewedBlocks = (
  contractId: string,
  stage: Schemas['ContractStage'],
  blocks: Blocks,
): Promise<void> => reviewedContent.putEntries({ [`${contractId}/${stage}`]: blocks })
