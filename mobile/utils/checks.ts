/** Which checklist items apply to a car, and what their answers add up to. */
import { CHECK_CATEGORIES, CHECKLIST } from '@/config/checklist'
import type { ChecklistEntry, Equipment } from '@/config/checklist'
import germanChecklist from '@/lang/de/checklist'
import type { Check, CheckCategory, CheckItem, CheckItemStatus } from '@/services/checkService'

/** A checklist entry with its answer. */
export type CheckStep = ChecklistEntry & Pick<CheckItem, 'status' | 'note' | 'attachmentIds'>
export type StatusCounts = Record<CheckItemStatus, number>
type Powertrain = Pick<Check, 'drivetrain' | 'gearbox'>

export interface Verdict {
  kind: 'critical' | 'defects' | 'incomplete' | 'clear'
  /** The number of items that decide `kind`. */
  count: number
}

export const MAX_ITEM_PHOTO_COUNT = 5
export const MIN_COMPARED_COUNT = 2
export const MAX_COMPARED_COUNT = 5

export const ITEM_STATUSES: CheckItemStatus[] = [
  'ok',
  'notice',
  'defect',
  'notApplicable',
  'unchecked',
]

export const UNANSWERED: Pick<CheckItem, 'status' | 'note' | 'attachmentIds'> = {
  status: 'unchecked',
  note: null,
  attachmentIds: [],
}

export const getEquipment = ({ drivetrain, gearbox }: Powertrain): Record<Equipment, boolean> => ({
  combustionEngine: drivetrain !== 'electric',
  manualGearbox: drivetrain !== 'electric' && gearbox === 'manual',
  chargingPort: drivetrain === 'electric' || drivetrain === 'plugInHybrid',
})

export const listApplicableEntries = (powertrain: Powertrain): ChecklistEntry[] => {
  const equipment = getEquipment(powertrain)
  return CHECKLIST.filter(({ requires }) => !requires || equipment[requires])
}

/** Answers to items that no longer apply stay stored, and return if the setup changes back. */
export const listSteps = (check: Check): CheckStep[] => {
  const itemByKey = new Map(check.items.map((item) => [item.key, item]))
  return listApplicableEntries(check).map((entry) => ({
    ...(itemByKey.get(entry.key) ?? UNANSWERED),
    ...entry,
  }))
}

export const filterByCategory = (steps: CheckStep[], category: CheckCategory): CheckStep[] =>
  steps.filter((step) => step.category === category)

export const groupByCategory = (steps: CheckStep[]): [CheckCategory, CheckStep[]][] =>
  CHECK_CATEGORIES.map((category) => [category, filterByCategory(steps, category)])

export const countStatuses = (steps: CheckStep[]): StatusCounts => {
  const counts = { ok: 0, notice: 0, defect: 0, notApplicable: 0, unchecked: 0 }
  steps.forEach(({ status }) => (counts[status] += 1))
  return counts
}

export const countAnswered = (steps: CheckStep[]): number =>
  steps.length - countStatuses(steps).unchecked

export const isFinding = ({ status }: CheckStep): boolean =>
  status === 'notice' || status === 'defect'

export const groupFindings = (steps: CheckStep[]) => ({
  criticalDefects: steps.filter(({ status, isCritical }) => status === 'defect' && isCritical),
  otherDefects: steps.filter(({ status, isCritical }) => status === 'defect' && !isCritical),
  notices: steps.filter(({ status }) => status === 'notice'),
})

export const getVerdict = (steps: CheckStep[]): Verdict => {
  const { criticalDefects, otherDefects } = groupFindings(steps)
  if (criticalDefects.length > 0) {
    return { kind: 'critical', count: criticalDefects.length }
  }
  if (otherDefects.length > 0) {
    return { kind: 'defects', count: otherDefects.length }
  }
  const { unchecked } = countStatuses(steps)
  return { kind: unchecked > 0 ? 'incomplete' : 'clear', count: unchecked }
}

/** One "title: note" line per defect, critical ones first. Notes stay as typed. */
export const listDefectsInGerman = (check: Check): string[] => {
  const { criticalDefects, otherDefects } = groupFindings(listSteps(check))
  return [...criticalDefects, ...otherDefects].map(({ key, note }) =>
    [germanChecklist[key].title, note?.trim()].filter(Boolean).join(': '),
  )
}

/** Without a `currentKey` that applies, resumes after the last answered step. */
export const findCurrentIndex = (steps: CheckStep[], currentKey: string | undefined): number => {
  const currentIndex = steps.findIndex(({ key }) => key === currentKey)
  if (currentIndex >= 0) {
    return currentIndex
  }
  const lastAnsweredIndex = steps.map(({ status }) => status !== 'unchecked').lastIndexOf(true)
  return Math.min(lastAnsweredIndex + 1, steps.length - 1)
}
