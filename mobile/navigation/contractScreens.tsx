import { Stack } from '@/navigation/stack'
import ContractEditorScreen from '@/screens/contract/ContractEditorScreen'
import JoinContractScreen from '@/screens/contract/JoinContractScreen'
import NewContractScreen from '@/screens/contract/NewContractScreen'
import type { ContractFieldKey, ContractRole, FieldValues } from '@/services/contractTypes'

export interface ContractPreset {
  hostRole?: ContractRole
  /** Values for the host's own fields. */
  initialFields?: FieldValues
  sourceVehicleId?: string
  /** A buying host's values for the seller's fields, which the seller has to accept. */
  suggestions?: FieldValues
}

export type ContractParamList = {
  NewContract: ContractPreset | undefined
  JoinContract: { inviteCode?: string } | undefined
  /** `fieldKey` opens the editor at that field. */
  ContractEditor: { contractId: string; fieldKey?: ContractFieldKey }
}

export const contractScreens = (
  <>
    <Stack.Screen name="NewContract" component={NewContractScreen} />
    <Stack.Screen name="JoinContract" component={JoinContractScreen} />
    <Stack.Screen name="ContractEditor" component={ContractEditorScreen} />
  </>
)
