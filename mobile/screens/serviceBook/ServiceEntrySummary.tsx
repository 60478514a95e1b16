import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import AppText from '@/components/AppText'
import Card from '@/components/Card'
import ListRow from '@/components/ListRow'
import WriteStatus from '@/components/WriteStatus'
import PreviousOwnerPill from '@/screens/serviceBook/PreviousOwnerPill'
import StatisticRow from '@/screens/serviceBook/StatisticRow'
import type { ServiceEntry } from '@/services/serviceEntryService'
import { formatAmount, formatDate, formatInteger } from '@/utils/format'
import { splitTitle } from '@/utils/titles'

interface ServiceEntrySummaryProps {
  entry: ServiceEntry
}

const ServiceEntrySummary = ({ entry }: ServiceEntrySummaryProps) => {
  const { t } = useTranslation()
  const { title, details } = splitTitle(entry.description)
  const statistics = [
    { label: t('serviceBook.totals.mileage'), value: formatInteger(entry.mileageKm) },
  ]
  if (entry.costCents !== null) {
    statistics.push({ label: t('serviceBook.entry.cost'), value: formatAmount(entry.costCents) })
  }

  return (
    <>
      <Card>
        <View>
          <AppText selectable role="heading" variant="subtitle">
            {title}
          </AppText>
          <AppText isSecondary>{formatDate(entry.date, 'long')}</AppText>
        </View>
        <StatisticRow statistics={statistics} />
        {details ? <AppText selectable>{details}</AppText> : null}
        <PreviousOwnerPill entry={entry} />
        <WriteStatus recordId={entry.id} />
      </Card>
      {entry.workshop ? (
        <Card isDivided>
          <ListRow
            icon="wrench-outline"
            title={entry.workshop}
            subtitle={t('serviceBook.entry.workshop')}
          />
        </Card>
      ) : null}
    </>
  )
}

export default ServiceEntrySummary
