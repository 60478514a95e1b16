import { Stack } from '@/navigation/stack'
import ContractPreviewScreen from '@/screens/signing/ContractPreviewScreen'
import ContractReviewScreen from '@/screens/signing/ContractReviewScreen'
import ContractSummaryScreen from '@/screens/signing/ContractSummaryScreen'
import SignaturePadScreen from '@/screens/signing/SignaturePadScreen'
import SigningRecordScreen from '@/screens/signing/SigningRecordScreen'
import type { ContractRole, ContractStage, SaleNoticeKind } from '@/services/contractTypes'

type StageParams = { contractId: string; stage: ContractStage }

export type SigningParamList = {
  ContractReview: StageParams
  SignaturePad: StageParams & { role: ContractRole; contentHash: string }
  ContractPreview:
    (StageParams & { version?: number }) | { contractId: string; notice: SaleNoticeKind }
  ContractSummary: { contractId: string }
  SigningRecord: { contractId: string }
}

export const signingScreens = (
  <>
    <Stack.Screen name="ContractReview" component={ContractReviewScreen} />
    {/* The back gesture would take over a stroke that starts near the edge. */}
    <Stack.Screen
      name="SignaturePad"
      component={SignaturePadScreen}
      options={{ gestureEnabled: false }}
    />
    <Stack.Screen name="ContractPreview" component={ContractPreviewScreen} />
    <Stack.Screen name="ContractSummary" component={ContractSummaryScreen} />
    <Stack.Screen name="SigningRecord" component={SigningRecordScreen} />
  </>
)
