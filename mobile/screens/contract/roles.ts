import type { ContractRole } from '@/services/contractTypes'

export const getOppositeRole = (role: ContractRole): ContractRole =>
  role === 'seller' ? 'buyer' : 'seller'
