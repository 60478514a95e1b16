import { useTranslation } from 'react-i18next'

import AccordionHeader from '@/components/AccordionHeader'
import AppText from '@/components/AppText'
import Icon from '@/components/Icon'
import { useEditor } from '@/screens/contract/editor/editorContext'
import ProgressPie from '@/screens/contract/editor/ProgressPie'
import { useMissingFields } from '@/screens/contract/editor/useMissingFields'
import type { Contract, ContractFieldKey, ContractSection } from '@/services/contractTypes'
import { useContractSelector } from '@/stores/contracts'
import { isHandoverOutstanding } from '@/utils/contracts'
import { formatShortAmount } from '@/utils/format'

const TITLE_KEYS_BY_SECTION: Partial<Record<ContractSection, ContractFieldKey[]>> = {
  seller: ['seller.firstName', 'seller.lastName'],
  buyer: ['buyer.firstName', 'buyer.lastName'],
  vehicle: ['vehicle.make', 'vehicle.model'],
}

/** Returns what a complete section shows while collapsed, or an empty string. */
const summarizeSection = ({ fields, priceCents }: Contract, section: ContractSection): string => {
  if (section === 'payment' && priceCents !== null) {
    return formatShortAmount(priceCents)
  }
  return (TITLE_KEYS_BY_SECTION[section] ?? []).map((key) => fields[key]?.value.trim()).join(' ')
}

interface SectionHeaderProps {
  section: ContractSection
  isOpen: boolean
  onPress: () => void
}

const SectionHeader = ({ section, isOpen, onPress }: SectionHeaderProps) => {
  const { t } = useTranslation()
  const missingFields = useMissingFields().filter((field) => field.section === section)
  const state = useContractSelector(useEditor().contractId, (contract) => ({
    ...contract.sectionProgress.find((progress) => progress.section === section),
    summary: summarizeSection(contract, section),
    editableRoles: contract.editableRoles,
    hasActiveStage: contract.activeStage !== null,
    isDeferred:
      section === 'handover' &&
      contract.activeStage === 'purchase' &&
      isHandoverOutstanding(contract),
  }))
  if (!state) {
    return null
  }

  const { requiredCount = 0, completedCount = 0, isDeferred } = state
  // The missing fields cover only the stage that is signed next.
  const missingCount =
    state.hasActiveStage && !isDeferred ? missingFields.length : requiredCount - completedCount
  const missingRoles = [...new Set(missingFields.map(({ role }) => role))]
  const soleRole = missingRoles.length === 1 ? missingRoles[0] : undefined

  const getStatus = (): string => {
    if (missingCount === 0) {
      return state.summary || t('contract.section.complete')
    }
    if (!state.hasActiveStage) {
      return t('contract.section.incomplete')
    }
    if (isDeferred) {
      return t('contract.section.deferred')
    }
    return soleRole && !state.editableRoles.includes(soleRole)
      ? t(`contract.section.missingFrom.${soleRole}`, { count: missingCount })
      : t('contract.section.missing', { count: missingCount })
  }

  const renderProgress = () => {
    if (missingCount === 0) {
      return <Icon name="check-circle" tone="ok" size={26} />
    }
    if (isDeferred) {
      return <Icon name="clock-outline" size={26} />
    }
    return (
      <ProgressPie
        progress={1 - missingCount / Math.max(requiredCount, missingCount)}
        tone={soleRole ?? 'neutral'}
      />
    )
  }

  return (
    <AccordionHeader leading={renderProgress()} isExpanded={isOpen} onPress={onPress}>
      <AppText variant="bodyStrong">{t(`contractFields.sections.${section}`)}</AppText>
      <AppText variant="caption" isSecondary numberOfLines={2}>
        {getStatus()}
      </AppText>
    </AccordionHeader>
  )
}

export default SectionHeader
