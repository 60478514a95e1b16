import {
  CONTRACT_ID,
  CONTRACT_ROUTE,
  createContract,
  mockContractApi,
} from '@/__tests__/support/contracts'
import { createPage } from '@/__tests__/support/mockApi'
import { openScreen, renderApp } from '@/__tests__/support/renderApp'
import { signIn } from '@/__tests__/support/session'
import { storeContract } from '@/stores/contracts'

export const CONTENT_ROUTE = `${CONTRACT_ROUTE}/content`

export const CONTENT = {
  title: 'Kaufvertrag',
  subtitle: 'über ein gebrauchtes Kraftfahrzeug',
  reference: 'Vertrag 1',
  documentTitle: 'Kaufvertrag VW Golf',
  soloNote: null,
  parties: [{ role: 'seller', heading: 'Verkäufer', name: 'Erika <Brandt>', blocks: [] }],
  sections: [
    {
      key: 'sale',
      number: 1,
      heading: 'Fahrzeug',
      blocks: [
        { key: 'clause.sale', kind: 'clause', label: null, text: 'Der Verkäufer verkauft.' },
      ],
    },
  ],
  signatures: [],
  summaries: { 'clause.sale': 'The seller sells.' },
  warnings: [],
  contentHash: 'reviewed-hash',
  isDraft: true,
  sourceId: null,
}

/** Opens a screen on a contract whose fields are complete. */
export const openSigningScreen = async (name, contractOverrides = {}, routes = {}) => {
  const contract = createContract({ missingFieldKeys: [], ...contractOverrides })
  const api = mockContractApi(contract, {
    [CONTENT_ROUTE]: CONTENT,
    'GET /vehicles': createPage([]),
    ...routes,
  })
  await signIn({ isPremium: true })
  await storeContract(contract)
  await renderApp()
  await openScreen(name, { contractId: CONTRACT_ID, stage: 'purchase' })
  return api
}
