import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import AppText from '@/components/AppText'
import Icon from '@/components/Icon'
import { createThemedStyles } from '@/hooks/useTheme'
import { useEditor } from '@/screens/contract/editor/editorContext'
import ProgressPie from '@/screens/contract/editor/ProgressPie'
import { useMissingFields } from '@/screens/contract/editor/useMissingFields'
import type { Contract, ContractFieldKey, ContractSection } from '@/services/contractTypes'
import { useContractSelector } from '@/stores/contracts'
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
  const styles = useStyles()
  const missingFields = useMissingFields().filter((field) => field.section === section)
  const state = useContractSelector(useEditor().contractId, (contract) => ({
    ...contract.sectionProgress.find((progress) => progress.section === section),
    summary: summarizeSection(contract, section),
    editableRoles: contract.editableRoles,
    hasActiveStage: contract.activeStage !== null,
    isDeferred:
      section === 'handover' &&
      contract.activeStage === 'purchase' &&
      contract.fields['agreements.handoverTiming']?.value === 'later',
  }))
  if (!state) {
    return null
  }

  const { requiredCount = 0, completedCount = 0, isDeferred } = state
  // The missing fields cover only the stage that is signed next.
  const count =
    state.hasActiveStage && !isDeferred ? missingFields.length : requiredCount - completedCount
  const missingRoles = [...new Set(missingFields.map(({ role }) => role))]
  const soleRole = missingRoles.length === 1 ? missingRoles[0] : undefined

  const getStatus = (): string => {
    if (count === 0) {
      return state.summary || t('contract.section.complete')
    }
    if (isDeferred) {
      return t('contract.section.deferred')
    }
    return soleRole && !state.editableRoles.includes(soleRole)
      ? t(`contract.section.missingFrom.${soleRole}`, { count })
      : t('contract.section.missing', { count })
  }

  return (
    <Pressable
      role="button"
      aria-expanded={isOpen}
      onPress={onPress}
      style={({ pressed }) => [styles.header, pressed && styles.pressed]}
    >
      {count === 0 && <Icon name="check-circle" tone="ok" size={26} />}
      {count > 0 && isDeferred && <Icon name="clock-outline" size={26} />}
      {count > 0 && !isDeferred && (
        <ProgressPie
          progress={1 - count / Math.max(requiredCount, count)}
          tone={soleRole ?? 'neutral'}
        />
      )}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{t(`contractFields.sections.${section}`)}</AppText>
        <AppText variant="caption" isSecondary numberOfLines={2}>
          {getStatus()}
        </AppText>
      </View>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
    </Pressable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  pressed: { backgroundColor: colors.pressed },
  texts: { flex: 1 },
}))

export default SectionHeader
