import { screen } from '@testing-library/react-native'

import { pressButton } from '@/__tests__/support/actions'
import { openAsPremiumUser } from '@/__tests__/support/contractEditor'
import { CONTRACT_ID, createContract } from '@/__tests__/support/contracts'
import { createErrorReply, createPage } from '@/__tests__/support/mockApi'
import { navigationRef } from '@/navigation/stack'

const COMPLETED = { status: 'completed', activeStage: null }

const openTools = (contractsReply) =>
  openAsPremiumUser(
    'Tabs',
    { screen: 'Tools' },
    { 'GET /contracts': contractsReply, 'GET /checks': createPage([]) },
  )

test('without contracts and checks, the tab says what will appear', async () => {
  await openTools(createPage([]))

  expect(await screen.findByText(/contracts and checks/)).toBeOnTheScreen()
})

test('a list that failed to load can be retried', async () => {
  const { routes } = await openTools(createErrorReply(403, 'Refused.'))
  await screen.findByText('Refused.')
  routes['GET /contracts'] = createPage([createContract({ vehicleTitle: 'VW Golf' })])

  await pressButton('Try again')

  expect(await screen.findByText('VW Golf')).toBeOnTheScreen()
})

test('a contract in progress precedes a newer finished one', async () => {
  const finished = createContract({
    ...COMPLETED,
    id: 'contract-2',
    vehicleTitle: 'VW Polo',
    createdAt: '2027-01-05T10:00:00Z',
  })

  await openTools(createPage([finished, createContract({ vehicleTitle: 'VW Golf' })]))

  const [firstTitle] = await screen.findAllByText(/^VW/)
  expect(firstTitle).toHaveTextContent('VW Golf')
})

test.each([
  ['in progress', {}, 'ContractEditor'],
  ['that is completed', COMPLETED, 'ContractSummary'],
])('a contract %s opens its screen', async (_description, overrides, name) => {
  await openTools(createPage([createContract({ vehicleTitle: 'VW Golf', ...overrides })]))

  await pressButton(/VW Golf/)

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name,
    params: { contractId: CONTRACT_ID },
  })
})
