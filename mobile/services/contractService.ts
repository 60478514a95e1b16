import { apiClient, fetchAllPages } from '@/services/apiClient'
import type { Schemas } from '@/services/apiTypes'
import type {
  Contract,
  ContractCatalogue,
  ContractContent,
  ContractStage,
  ContractSummary,
  SaleNoticeKind,
} from '@/services/contractTypes'

export const fetchCatalogue = async (): Promise<ContractCatalogue> =>
  (await apiClient.get('/contracts/catalogue')).data

export const fetchContracts = (): Promise<ContractSummary[]> => fetchAllPages('/contracts')

export const createContract = async (body: Schemas['CreateContractRequest']): Promise<Contract> =>
  (await apiClient.post('/contracts', body)).data

export const joinContract = async (inviteCode: string): Promise<Contract> =>
  (await apiClient.post('/contracts/join', { inviteCode })).data

export const fetchContract = async (id: string): Promise<Contract> =>
  (await apiClient.get(`/contracts/${id}`)).data

export const deleteContract = async (id: string): Promise<void> => {
  await apiClient.delete(`/contracts/${id}`)
}

export const createInvite = async (id: string): Promise<Schemas['InviteResponse']> =>
  (await apiClient.post(`/contracts/${id}/invite`)).data

export const removeGuest = async (id: string): Promise<Contract> =>
  (await apiClient.delete(`/contracts/${id}/guest`)).data

export const switchToLive = async (id: string): Promise<Contract> =>
  (await apiClient.post(`/contracts/${id}/live`)).data

export const cancelContract = async (id: string): Promise<Contract> =>
  (await apiClient.post(`/contracts/${id}/cancel`)).data

/** Without `version`, a locked stage returns its latest signed version and an open one its draft. */
export const fetchContractContent = async (
  id: string,
  stage: ContractStage,
  version?: number,
): Promise<ContractContent> =>
  (await apiClient.get(`/contracts/${id}/content`, { params: { stage, version } })).data

export const signContract = async (
  id: string,
  body: Schemas['SignatureRequest'],
): Promise<Contract> => (await apiClient.post(`/contracts/${id}/signatures`, body)).data

export const startAmendment = async (id: string): Promise<Contract> =>
  (await apiClient.post(`/contracts/${id}/amendment`)).data

export const discardAmendment = async (id: string): Promise<Contract> =>
  (await apiClient.delete(`/contracts/${id}/amendment`)).data

export const fetchSigningRecord = async (id: string): Promise<Schemas['SigningRecord']> =>
  (await apiClient.get(`/contracts/${id}/record`)).data

export const updateNextStep = async (
  id: string,
  key: Schemas['NextStepKey'],
  isDone: boolean,
): Promise<Contract> => (await apiClient.put(`/contracts/${id}/next-steps/${key}`, { isDone })).data

export const fetchSaleNotice = async (id: string, kind: SaleNoticeKind): Promise<ContractContent> =>
  (await apiClient.get(`/contracts/${id}/notices/${kind}`)).data
