export const GOLF = {
  id: 'vehicle-1',
  make: 'VW',
  model: 'Golf',
  nickname: null,
  color: null,
  plate: 'M AB 1234',
  vin: 'WVWZZZ1KZAW123456',
  hsn: null,
  tsn: null,
  firstRegistration: null,
  mileageKm: 50_000,
  createdAt: '2027-01-01T10:00:00Z',
  updatedAt: '2027-01-01T10:00:00Z',
}

export const SUMMARY = {
  vehicle: GOLF,
  includeCostsAndReceipts: true,
  entryCount: 2,
  receiptCount: 0,
  photoCount: 0,
}

export const TRANSFER = {
  id: 'transfer-1',
  transferCode: 'ABCD2345',
  direction: 'outgoing',
  status: 'open',
  isAddressed: false,
  expiresAt: '2099-01-01T10:00:00Z',
  vehicleId: GOLF.id,
  contractId: null,
  summary: SUMMARY,
}

export const createEntry = (overrides = {}) => ({
  id: 'entry-1',
  vehicleId: GOLF.id,
  date: '2026-03-01',
  mileageKm: 80_000,
  workshop: null,
  description: 'Inspection',
  costCents: 32_900,
  isFromPreviousOwner: false,
  isEditedAfterTransfer: false,
  createdAt: '2027-01-01T10:00:00Z',
  attachments: [],
  ...overrides,
})
