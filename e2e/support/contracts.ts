import type { Page } from '@playwright/test'

import type { Schemas } from '../../mobile/services/apiTypes'
import type {
  Contract,
  ContractRole,
  ContractStage,
  FieldValues,
} from '../../mobile/services/contractTypes'
import { getField, openTab } from './actions'
import { postRecord, readJson } from './api'
import type { Phone, PhoneOptions } from './fixtures'

type ContractOptions = Partial<Schemas['CreateContractRequest']>

const SAMPLE_STROKES = [
  Array.from({ length: 60 }, (_, index) => [20 + index * 5, 60 + 30 * Math.sin(index / 3)]),
]

/** Values for the seller's fields that overflow a line. */
export const LONG_FIELDS: FieldValues = {
  'seller.firstName': 'Maximiliane Friederike',
  'seller.lastName': 'Schwarzenberg-Oberhuber',
  'seller.street': 'Bürgermeister-Stollreither-Promenade 128a',
  'vehicle.make': 'Mercedes-Benz',
  'vehicle.model': 'E 300 de 4MATIC T-Modell Avantgarde Edition',
  'payment.price': '127.777,77',
  'agreements.additionalTerms': 'Der Verkäufer sendet das zweite Bordbuch per Post nach.\n'.repeat(
    30,
  ),
}

export const fetchContract = ({ api }: Phone, contractId: string): Promise<Contract> =>
  readJson(api.get(`/contracts/${contractId}`))

/** By default a two-phone contract whose host sells. `host` needs premium. */
export const createContract = (host: Phone, options: ContractOptions = {}): Promise<Contract> =>
  postRecord(host.api, '/contracts', { hostRole: 'seller', mode: 'live', ...options })

export const createInviteCode = async (host: Phone, contractId: string): Promise<string> =>
  (await readJson(host.api.post(`/contracts/${contractId}/invite`))).inviteCode

/** Returns the ID of a new contract that `guest` has joined. */
export const createJoinedContract = async (
  host: Phone,
  guest: Phone,
  options: ContractOptions = {},
): Promise<string> => {
  const { id } = await createContract(host, options)
  const inviteCode = await createInviteCode(host, id)
  await readJson(guest.api.post('/contracts/join', { data: { inviteCode } }))
  return id
}

/** Sets sample values in the empty required fields of both roles. */
export const fillContract = ({ api }: Phone, contractId: string): Promise<Contract> =>
  readJson(api.post(`/dev/contracts/${contractId}/fill`))

export const signContract = async (
  { api }: Phone,
  contractId: string,
  role: ContractRole,
  stage: ContractStage = 'purchase',
): Promise<Contract> => {
  const path = `/contracts/${contractId}`
  const { contentHash } = await readJson(api.get(`${path}/content`, { params: { stage } }))
  const data = { stage, role, contentHash, strokes: SAMPLE_STROKES }
  return readJson(api.post(`${path}/signatures`, { data }))
}

/** Opens the user's only contract on the Tools tab: its summary if completed, and else the editor. */
export const openContract = async (page: Page) => {
  await openTab(page, /Tools|Werkzeuge/)
  await page
    .getByRole('button')
    .filter({ has: page.getByText(/^(Sale|Purchase|Verkauf|Kauf)( |$)/) })
    .first()
    .click()
}

/** Returns a selling host and a buying guest who both have the editor open. */
export const openLiveContract = async (openPhone: (options: PhoneOptions) => Promise<Phone>) => {
  const host = await openPhone({ tier: 'premium' })
  const guest = await openPhone({ tier: 'free' })
  const contractId = await createJoinedContract(host, guest)
  await openContract(host.page)
  await openContract(guest.page)
  await host.page.getByText('is online').waitFor()
  return { host, guest, contractId }
}

/** Expands the editor's section with this title, and returns the group of its fields. */
export const openSection = async (page: Page, title: string) => {
  const header = page
    .locator('[aria-expanded]')
    .filter({ has: page.getByText(title, { exact: true }) })
  if ((await header.getAttribute('aria-expanded')) === 'false') {
    await header.click()
  }
  return page.getByRole('group', { name: title, exact: true })
}

export const openField = async (page: Page, sectionTitle: string, label: string) =>
  (await openSection(page, sectionTitle)).locator(getField(page, label))
