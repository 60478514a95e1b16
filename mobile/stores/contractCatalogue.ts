/** The server's definition of the contract's sections and fields. */
import { fetchCatalogue } from '@/services/contractService'
import type { ContractCatalogue } from '@/services/contractTypes'
import { createUserStore } from '@/stores/userStore'

const catalogueStore = createUserStore<ContractCatalogue>('contractCatalogue')

export const useCatalogue = (): ContractCatalogue | undefined =>
  catalogueStore.useEntries((entries) => entries.current)

export const refreshCatalogue = async (): Promise<void> => {
  const catalogue = await fetchCatalogue()
  // A new object would re-render every field of an open editor.
  if (JSON.stringify(catalogue) !== JSON.stringify(catalogueStore.getEntries().current)) {
    await catalogueStore.putEntries({ current: catalogue })
  }
}
