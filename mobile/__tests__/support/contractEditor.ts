import { act, screen } from '@testing-library/react-native'

import { pressButton } from '@/__tests__/support/actions'
import { CONTRACT_ID, createContract, mockContractApi } from '@/__tests__/support/contracts'
import { socketServer } from '@/__tests__/support/fakeSocket'
import { openScreen, renderApp } from '@/__tests__/support/renderApp'
import { signIn } from '@/__tests__/support/session'

export const openSection = (title) => pressButton(new RegExp(`^${title}`))
export const broadcastEvent = (event, body) => act(async () => socketServer.broadcast(event, body))

export const openAsPremiumUser = async (screenName, params, routes = {}) => {
  const api = mockContractApi(createContract(), routes)
  await signIn({ isPremium: true })
  await renderApp()
  await openScreen(screenName, params)
  return api
}

export const openEditor = async (overrides, fieldKey) => {
  const contract = createContract(overrides)
  const api = mockContractApi(contract)
  await signIn()
  await renderApp()
  await openScreen('ContractEditor', { contractId: CONTRACT_ID, fieldKey })
  await screen.findByText('Price and payment')
  return { contract, ...api }
}
