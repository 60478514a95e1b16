import { createVehicle } from '@/__tests__/support/garage'

export const GOLF = createVehicle({ mileageKm: 50_000 })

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
