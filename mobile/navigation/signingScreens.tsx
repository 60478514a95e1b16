import type { Schemas } from '@/services/apiTypes'

type StageParams = { contractId: string; stage: Schemas['ContractStage'] }

export type SigningParamList = {
  ContractReview: StageParams
  SignaturePad: StageParams & { role: Schemas['ContractRole']; contentHash: string }
  ContractPreview:
    (StageParams & { version?: number }) | { contractId: string; notice: Schemas['SaleNoticeKind'] }
  ContractSummary: { contractId: string }
  SigningRecord: { contractId: string }
}

export const signingScreens = <></>
