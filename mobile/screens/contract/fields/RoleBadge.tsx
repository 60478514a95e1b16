import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import Pill from '@/components/Pill'
import type { CatalogueField } from '@/services/contractTypes'

const FULL_BADGE_MIN_WIDTH = 375
const WIDE_FIELD_TYPES = ['multiline', 'email', 'iban', 'datetime']

interface RoleBadgeProps {
  field: CatalogueField
  hasValue: boolean
}

/** Shrinks to the role's initial where the whole word would hide part of the value. */
const RoleBadge = ({ field, hasValue }: RoleBadgeProps) => {
  const { t } = useTranslation()
  const { width, fontScale } = useWindowDimensions()
  const label = t(`contract.roles.${field.role}`)
  const isCompact =
    width / fontScale < FULL_BADGE_MIN_WIDTH || (hasValue && WIDE_FIELD_TYPES.includes(field.type))

  return (
    <View accessible role="img" aria-label={label}>
      <Pill tone={field.role} label={isCompact ? label.charAt(0) : label} />
    </View>
  )
}

export default RoleBadge
