import { socketServer } from '@/__tests__/support/fakeSocket'
import { createPage, mockApi } from '@/__tests__/support/mockApi'

export const CONTRACT_ID = 'contract-1'
export const CONTRACT_ROUTE = `GET /contracts/${CONTRACT_ID}`

const defineField = (key, type, overrides = {}) => ({
  key,
  type,
  section: key.split('.')[0],
  role: key.startsWith('buyer.') ? 'buyer' : 'seller',
  isRequired: true,
  maxLength: 200,
  choices: [],
  visibleWhen: null,
  ...overrides,
})

const FIELDS = [
  defineField('seller.firstName', 'name'),
  defineField('seller.dateOfBirth', 'date'),
  defineField('buyer.lastName', 'name'),
  defineField('vehicle.make', 'name'),
  defineField('vehicle.vin', 'vin'),
  defineField('payment.price', 'amount'),
  defineField('condition.hasKnownDefects', 'choice', { choices: ['yes', 'no'] }),
  defineField('condition.knownDefectsDescription', 'multiline', {
    visibleWhen: { fieldKey: 'condition.hasKnownDefects', value: 'yes' },
  }),
  defineField('handover.receivedAmount', 'amount'),
]

/** An excerpt of the server's catalogue. */
const CATALOGUE = {
  sections: [...new Set(FIELDS.map(({ section }) => section))],
  fields: FIELDS,
}

const listKeys = (isIncluded) => FIELDS.filter(isIncluded).map(({ key }) => key)

export const createStoredField = (value, overrides = {}) => ({
  value,
  role: 'seller',
  updatedBy: 'user-1',
  updatedAt: '2027-01-01T10:00:00Z',
  displayValue: null,
  ...overrides,
})

/** An empty two-phone contract, as its selling host sees it after the buyer has joined. */
export const createContract = (overrides = {}) => ({
  id: CONTRACT_ID,
  revision: 1,
  serverTime: new Date().toISOString(),
  status: 'shared',
  mode: 'live',
  hostRole: 'seller',
  ownRole: 'seller',
  isHost: true,
  hasGuest: true,
  hostId: 'user-1',
  guestId: 'user-2',
  isAmending: false,
  hasDeletedParty: false,
  activeStage: 'purchase',
  vehicleTitle: null,
  counterpartyName: null,
  counterpartyEmail: 'jonas@example.org',
  allowedActions: ['removeGuest', 'cancel'],
  inviteCode: null,
  inviteExpiresAt: null,
  sourceVehicleId: null,
  fields: {},
  suggestions: {},
  editableRoles: ['seller'],
  editableFieldKeys: listKeys(({ role }) => role === 'seller'),
  visibleFieldKeys: listKeys(({ visibleWhen }) => !visibleWhen),
  missingFieldKeys: listKeys(({ visibleWhen }) => !visibleWhen),
  lockedStages: [],
  lockedFieldKeys: [],
  fieldErrors: {},
  fieldWarnings: {},
  progress: { requiredCount: 8, completedCount: 0 },
  sectionProgress: [],
  priceCents: null,
  depositCents: null,
  balanceCents: null,
  signatures: [],
  signedVersions: [],
  nextSteps: [],
  soldVehicle: null,
  signedAt: null,
  createdAt: '2027-01-01T10:00:00Z',
  updatedAt: '2027-01-01T10:00:00Z',
  ...overrides,
})

/** A `field:updated` event or an acknowledgement. `contract` supplies the derived values. */
export const createFieldEvent = (contract, fieldKey, value, overrides = {}) => ({
  ...contract,
  ...createStoredField(value),
  contractId: contract.id,
  revision: contract.revision + 1,
  fieldKey,
  fieldError: null,
  ...overrides,
})

/** Serves `contract` over HTTP, and acknowledges each edit with the derived values unchanged. */
export const mockContractApi = (contract, additionalRoutes = {}) => {
  const routes = {
    'GET /contracts': createPage([contract]),
    'GET /contracts/catalogue': CATALOGUE,
    [CONTRACT_ROUTE]: contract,
    ...additionalRoutes,
  }
  socketServer.handlers['field:update'] = ({ fieldKey, value, updatedAt }) => ({
    ok: true,
    ...structuredClone(createFieldEvent(contract, fieldKey, value, { updatedAt })),
  })
  return { routes, requests: mockApi(routes) }
}

export const listBodies = (requests, expectedRoute) =>
  requests.filter(({ route }) => route === expectedRoute).map(({ body }) => body)

export const listSentEdits = () =>
  socketServer.requests.filter(({ event }) => event === 'field:update').map(({ body }) => body)
