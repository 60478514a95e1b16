import entriesByCategory from '@/config/checklistEntries.json'
import type texts from '@/lang/de/checklist'
import type { CheckCategory } from '@/services/checkService'

export type ChecklistKey = keyof typeof texts
export type Equipment = 'combustionEngine' | 'manualGearbox' | 'chargingPort'

export interface ChecklistEntry {
  /** Stored with each answer, so a released key is never renamed. */
  key: ChecklistKey
  category: CheckCategory
  /** A defect here can end the purchase. */
  isCritical?: boolean
  /** The item applies only to a car with this equipment. */
  requires?: Equipment
}

/** In walking order: the papers can end a viewing, and the engine stays cold until the drive. */
export const CHECK_CATEGORIES = Object.keys(entriesByCategory) as CheckCategory[]

// The entries are JSON because the dev seed reads them too.
export const CHECKLIST = CHECK_CATEGORIES.flatMap((category) =>
  entriesByCategory[category].map((entry) => ({ ...entry, category }) as ChecklistEntry),
)
