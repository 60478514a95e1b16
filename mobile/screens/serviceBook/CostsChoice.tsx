import { useTranslation } from 'react-i18next'

import ChoiceGroup from '@/components/ChoiceGroup'

interface CostsChoiceProps {
  value: boolean | null
  onSelect: (includeCostsAndReceipts: boolean) => void
  error?: string
  isReadOnly?: boolean
}

const CostsChoice = (choiceProps: CostsChoiceProps) => {
  const { t } = useTranslation()

  return (
    <ChoiceGroup
      label={t('serviceBook.contents.costsAndReceipts')}
      hint={t('serviceBook.contents.addressHint')}
      choices={[
        { value: true, label: t('serviceBook.contents.include') },
        { value: false, label: t('serviceBook.contents.exclude') },
      ]}
      {...choiceProps}
    />
  )
}

export default CostsChoice
