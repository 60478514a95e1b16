import { useTranslation } from 'react-i18next'

import Banner from '@/components/Banner'
import ButtonRow from '@/components/ButtonRow'
import Card from '@/components/Card'
import ListRow from '@/components/ListRow'
import MissingRecordScreen from '@/components/MissingRecordScreen'
import Screen from '@/components/Screen'
import SectionHeading from '@/components/SectionHeading'
import type { ScreenProps } from '@/navigation/types'
import { useCheck } from '@/stores/checks'
import { getEquipment } from '@/utils/checks'

const ICON_BY_TIP = {
  license: 'card-account-details-outline',
  flashlight: 'flashlight',
  coin: 'currency-eur',
  companion: 'account-multiple-outline',
  coldEngine: 'snowflake',
  battery: 'battery-heart-variant',
  papers: 'file-document-outline',
  history: 'car-wrench',
  testDrive: 'steering',
} as const

const CheckPreparationScreen = ({ navigation, route }: ScreenProps<'CheckPreparation'>) => {
  const { t } = useTranslation()
  const { checkId, isNewCheck } = route.params
  const check = useCheck(checkId)

  if (!check) {
    return <MissingRecordScreen title={t('checks.name')} record="check" />
  }
  const { combustionEngine, chargingPort } = getEquipment(check)

  const renderTip = (tip: keyof typeof ICON_BY_TIP) => (
    <ListRow
      icon={ICON_BY_TIP[tip]}
      title={t(`checks.preparation.${tip}.title`)}
      subtitle={t(`checks.preparation.${tip}.hint`)}
    />
  )

  return (
    <Screen
      title={t('checks.preparation.title')}
      footer={
        isNewCheck && (
          <ButtonRow
            secondary={{ label: t('checks.preparation.later'), onPress: navigation.goBack }}
            primary={{
              label: t('checks.preparation.start'),
              onPress: () => navigation.replace('CheckStep', { checkId }),
            }}
          />
        )
      }
    >
      <Banner tone="accent" icon="clock-outline" message={t('checks.preparation.intro')} />
      <SectionHeading title={t('checks.preparation.bring')} />
      <Card isDivided>
        {renderTip('license')}
        {renderTip('flashlight')}
        {renderTip('coin')}
        {renderTip('companion')}
      </Card>
      <SectionHeading title={t('checks.preparation.ask')} />
      <Card isDivided>
        {combustionEngine && renderTip('coldEngine')}
        {chargingPort && renderTip('battery')}
        {renderTip('papers')}
        {renderTip('history')}
        {renderTip('testDrive')}
      </Card>
    </Screen>
  )
}

export default CheckPreparationScreen
