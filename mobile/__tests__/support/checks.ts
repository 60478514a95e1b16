import { CHECKLIST } from '@/config/checklist'

export const createItem = (key, status, overrides = {}) => ({
  key,
  category: CHECKLIST.find((entry) => entry.key === key).category,
  status,
  note: null,
  attachmentIds: [],
  ...overrides,
})

export const createCheck = (overrides = {}) => ({
  id: 'check-1',
  title: 'Škoda Octavia, 2019',
  date: '2027-01-10',
  location: 'Augsburg',
  status: 'inProgress',
  make: 'Škoda',
  model: 'Octavia',
  drivetrain: 'diesel',
  gearbox: 'manual',
  askingPriceCents: 1_490_000,
  mileageKm: 96_400,
  firstRegistrationMonth: '2019-05',
  vin: null,
  sellerContact: null,
  reportDocumentId: null,
  items: [],
  createdAt: '2027-01-10T10:00:00Z',
  ...overrides,
})
