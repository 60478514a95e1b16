import { useTranslation } from 'react-i18next'

import Banner from '@/components/Banner'
import ButtonRow from '@/components/ButtonRow'
import MissingRecordScreen from '@/components/MissingRecordScreen'
import RecordList from '@/components/RecordList'
import Screen from '@/components/Screen'
import { useRefresh } from '@/hooks/useRefresh'
import { requirePremium } from '@/navigation/requirePremium'
import type { ScreenProps } from '@/navigation/types'
import ServiceEntryRow from '@/screens/serviceBook/ServiceEntryRow'
import ServiceSummaryCard from '@/screens/serviceBook/ServiceSummaryCard'
import { useServiceBookActions } from '@/screens/serviceBook/useServiceBookActions'
import { refreshServiceBook, serviceEntries, useServiceEntries } from '@/stores/serviceEntries'
import { useIsPremium } from '@/stores/session'
import { vehicles } from '@/stores/vehicles'

const ServiceBookScreen = ({ route }: ScreenProps<'ServiceBook'>) => {
  const { vehicleId } = route.params
  const { t } = useTranslation()
  const vehicle = vehicles.useRecord(vehicleId)
  const entries = useServiceEntries(vehicleId)
  const hasLoaded = serviceEntries.cache.useHasLoaded()
  const isPremium = useIsPremium()
  const refreshState = useRefresh(refreshServiceBook)
  const { addEntry, exportHistory, sendHistory } = useServiceBookActions(vehicleId)
  const hasEntries = entries.length > 0

  if (!vehicle) {
    return <MissingRecordScreen title={t('serviceBook.title')} record="vehicle" />
  }
  const header = (
    <>
      {!isPremium && (
        <Banner
          icon="lock-outline"
          message={t('serviceBook.readOnly')}
          actionLabel={t('serviceBook.unlock')}
          onPress={requirePremium}
        />
      )}
      {hasEntries && <ServiceSummaryCard vehicle={vehicle} entries={entries} />}
    </>
  )
  const footer = (
    <ButtonRow
      secondary={{ label: t('transfers.shortAction'), onPress: sendHistory }}
      primary={{ label: t('serviceBook.addEntry'), icon: 'plus', onPress: addEntry }}
    />
  )

  return (
    <Screen
      title={t('serviceBook.title')}
      isScrollable={false}
      actions={
        hasEntries
          ? [
              {
                icon: 'share-variant-outline',
                label: t('serviceBook.export.title'),
                onPress: exportHistory,
              },
            ]
          : []
      }
      footer={hasEntries && footer}
    >
      <RecordList
        isDivided
        items={entries}
        renderItem={(entry) => <ServiceEntryRow entry={entry} isYearOmitted />}
        getHeading={({ date }) => date.slice(0, 4)}
        hasLoaded={hasLoaded}
        refreshState={refreshState}
        header={header}
        emptyState={{
          icon: 'book-cog-outline',
          title: t('serviceBook.emptyTitle'),
          message: t('serviceBook.emptyMessage'),
          action: { label: t('serviceBook.addFirstEntry'), icon: 'plus', onPress: addEntry },
        }}
      />
    </Screen>
  )
}

export default ServiceBookScreen
