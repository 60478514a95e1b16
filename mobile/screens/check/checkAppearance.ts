import type { IconName } from '@/components/Icon'
import type { Tone } from '@/config/theme'
import type { CheckCategory, CheckItemStatus } from '@/services/checkService'
import type { Verdict } from '@/utils/checks'

interface Appearance {
  icon: IconName
  tone: Tone
}

export const STATUS_APPEARANCE: Record<CheckItemStatus, Appearance> = {
  ok: { icon: 'check', tone: 'ok' },
  notice: { icon: 'alert-outline', tone: 'notice' },
  defect: { icon: 'close-circle-outline', tone: 'defect' },
  notApplicable: { icon: 'minus', tone: 'neutral' },
  unchecked: { icon: 'circle-outline', tone: 'neutral' },
}

export const VERDICT_APPEARANCE: Record<Verdict['kind'], Appearance> = {
  critical: { icon: 'alert-octagon', tone: 'defect' },
  defects: { icon: 'close-circle-outline', tone: 'defect' },
  incomplete: { icon: 'progress-question', tone: 'neutral' },
  clear: { icon: 'check-circle-outline', tone: 'ok' },
}

export const CATEGORY_ICONS: Record<CheckCategory, IconName> = {
  papers: 'file-document-outline',
  body: 'car-door',
  underbody: 'car-lifted-pickup',
  engineBay: 'engine-outline',
  interior: 'car-seat',
  testDrive: 'steering',
}
