import type { Schemas } from '@/services/apiTypes'

export type Contract = Schemas['ContractResponse']
export type ContractSummary = Schemas['ContractSummary']
export type ContractCatalogue = Schemas['ContractCatalogue']
export type CatalogueField = Schemas['CatalogueField']
export type ContractContent = Schemas['ContractContent']
export type ContractFieldKey = Schemas['ContractFieldKey']
export type ContractRole = Schemas['ContractRole']
export type ContractSection = Schemas['ContractSection']
export type ContractStage = Schemas['ContractStage']
export type FieldValues = Partial<Record<ContractFieldKey, string>>
export type SaleNoticeKind = 'registrationOffice' | 'insurer'
