import { useTranslation } from 'react-i18next'

import Card from '@/components/Card'
import MileageChartView from '@/screens/serviceBook/MileageChartView'
import StatisticRow from '@/screens/serviceBook/StatisticRow'
import VehicleHeading from '@/screens/serviceBook/VehicleHeading'
import type { ServiceEntry } from '@/services/serviceEntryService'
import type { Vehicle } from '@/services/vehicleService'
import { formatInteger, formatShortAmount } from '@/utils/format'
import { getDisplayedMileage } from '@/utils/mileage'
import { sumCosts } from '@/utils/serviceEntries'
import { getVehicleName } from '@/utils/vehicles'

interface ServiceSummaryCardProps {
  vehicle: Vehicle
  entries: ServiceEntry[]
}

const ServiceSummaryCard = ({ vehicle, entries }: ServiceSummaryCardProps) => {
  const { t } = useTranslation()
  const totalCents = sumCosts(entries)
  const statistics = [
    {
      label: t('serviceBook.totals.entries', { count: entries.length }),
      value: formatInteger(entries.length),
    },
    {
      label: t('serviceBook.totals.mileage'),
      value: formatInteger(getDisplayedMileage(vehicle.mileageKm, entries)),
    },
    {
      label: t('serviceBook.totals.costs'),
      value: totalCents === null ? '–' : formatShortAmount(totalCents),
    },
  ]

  return (
    <Card>
      <VehicleHeading name={getVehicleName(vehicle)} plate={vehicle.plate} />
      <StatisticRow statistics={statistics} />
      <MileageChartView readings={entries} />
    </Card>
  )
}

export default ServiceSummaryCard
