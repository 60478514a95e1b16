import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import Card from '@/components/Card'
import ListRow from '@/components/ListRow'
import Pill from '@/components/Pill'
import SectionHeading from '@/components/SectionHeading'
import { useRefresh } from '@/hooks/useRefresh'
import PillRow from '@/screens/garage/PillRow'
import ServiceEntryRow from '@/screens/serviceBook/ServiceEntryRow'
import { useServiceBookActions } from '@/screens/serviceBook/useServiceBookActions'
import { serviceEntries, useServiceEntries } from '@/stores/serviceEntries'
import { useIsPremium } from '@/stores/session'

const LATEST_ENTRY_COUNT = 3

interface VehicleServiceSectionProps {
  vehicleId: string
}

/** The service book's part of the vehicle screen. */
const VehicleServiceSection = ({ vehicleId }: VehicleServiceSectionProps) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const entries = useServiceEntries(vehicleId)
  const hasLoaded = serviceEntries.cache.useHasLoaded()
  const isPremium = useIsPremium()
  const { addEntry, sendHistory } = useServiceBookActions(vehicleId)
  useRefresh(serviceEntries.refresh)
  const hasEntries = entries.length > 0
  const isEmpty = hasLoaded && !hasEntries
  const premiumPill = isPremium ? undefined : (
    <Pill tone="accent" label={t('serviceBook.premium')} />
  )

  return (
    <>
      <SectionHeading title={t('serviceBook.title')} />
      <Card isDivided>
        {entries.slice(0, LATEST_ENTRY_COUNT).map((entry) => (
          <ServiceEntryRow key={entry.id} entry={entry} />
        ))}
        {!isEmpty && (
          <ListRow
            icon="book-cog-outline"
            tone="neutral"
            title={t('serviceBook.openBook')}
            subtitle={
              hasLoaded ? t('serviceBook.entryCount', { count: entries.length }) : undefined
            }
            onPress={() => navigation.navigate('ServiceBook', { vehicleId })}
          />
        )}
        <PillRow
          icon="book-plus-outline"
          tone={isEmpty ? 'accent' : 'neutral'}
          title={t(isEmpty ? 'serviceBook.addFirstEntry' : 'serviceBook.addAnotherEntry')}
          subtitle={isEmpty ? t('serviceBook.addFirstEntryHint') : undefined}
          pill={premiumPill}
          onPress={addEntry}
        />
        {hasEntries && (
          <PillRow
            icon="book-arrow-right-outline"
            tone="neutral"
            title={t('transfers.action')}
            subtitle={t('transfers.actionHint')}
            pill={premiumPill}
            onPress={sendHistory}
          />
        )}
      </Card>
    </>
  )
}

export default VehicleServiceSection
