import { useTranslation } from 'react-i18next'

import Banner from '@/components/Banner'
import Button from '@/components/Button'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import type { Contract, ContractFieldKey, ContractRole } from '@/services/contractTypes'
import {
  findMissingOwnField,
  findNextSignerRole,
  findSignerRole,
  getOppositeRole,
} from '@/utils/contracts'

interface ReviewNoticeProps {
  contract: Contract
  changeCount: number
  onShowChanges: () => void
}

/** Shows only the most urgent notice, so that the footer leaves room for the text. */
const ReviewNotice = ({ contract, changeCount, onShowChanges }: ReviewNoticeProps) => {
  const { t } = useTranslation()
  const missingCount = contract.missingFieldKeys.length
  const signerRole = findSignerRole(contract)

  if (missingCount > 0) {
    const role = getOppositeRole(contract.ownRole)
    const message = t(`contract.section.missingFrom.${role}`, { count: missingCount })
    return <Banner tone={role} icon="timer-sand" message={message} />
  }
  if (changeCount > 0) {
    const message = t('signing.review.changeCount', { count: changeCount })
    return <Banner icon="pencil-outline" message={message} onPress={onShowChanges} />
  }
  if (signerRole) {
    const message = t(`signing.review.signedBy.${signerRole}`)
    return <Banner tone="ok" icon="check-circle-outline" message={message} />
  }
  return null
}

interface ReviewFooterProps extends ReviewNoticeProps {
  onCompleteField: (fieldKey: ContractFieldKey) => void
  onSign: (role: ContractRole) => void
}

const ReviewFooter = ({ onCompleteField, onSign, ...noticeProps }: ReviewFooterProps) => {
  const { t } = useTranslation()
  const isNarrow = useIsNarrow()
  const missingFieldKey = findMissingOwnField(noticeProps.contract)
  const role = findNextSignerRole(noticeProps.contract)

  if (missingFieldKey) {
    return (
      <Button
        label={t('signing.review.completeFields')}
        onPress={() => onCompleteField(missingFieldKey)}
      />
    )
  }
  if (!role) {
    return <Banner tone="ok" icon="check-circle-outline" message={t('signing.review.waiting')} />
  }
  return (
    <>
      <ReviewNotice {...noticeProps} />
      <Button
        icon={isNarrow ? undefined : 'draw-pen'}
        label={t(`signing.review.signAs.${role}`)}
        onPress={() => onSign(role)}
      />
    </>
  )
}

export default ReviewFooter
