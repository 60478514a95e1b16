import * as Clipboard from 'expo-clipboard'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/AppText'
import Card from '@/components/Card'
import IconButton from '@/components/IconButton'
import ListRow from '@/components/ListRow'
import SectionHeading from '@/components/SectionHeading'
import { useAction } from '@/hooks/useAction'
import { useColors } from '@/hooks/useTheme'
import type { Vehicle } from '@/services/vehicleService'
import { formatDate } from '@/utils/format'
import { showToast } from '@/utils/toast'

// Keeps a VIN on one line.
const MAX_FONT_SCALE = 1.5

interface VehicleDataSectionProps {
  vehicle: Vehicle
  onEdit: () => void
}

const VehicleDataSection = ({ vehicle, onEdit }: VehicleDataSectionProps) => {
  const { t } = useTranslation()
  const colors = useColors()
  const { vin, hsn, tsn, firstRegistration } = vehicle
  const rows = [
    { label: t('garage.fields.vin'), value: vin },
    { label: t('garage.fields.hsn'), value: hsn },
    { label: t('garage.fields.tsn'), value: tsn },
    {
      label: t('garage.fields.firstRegistration'),
      value: firstRegistration && formatDate(firstRegistration, 'numeric'),
    },
  ]
  const missingLabels = rows.filter(({ value }) => !value).map(({ label }) => label)

  const copy = useAction(async (value: string) => {
    await Clipboard.setStringAsync(value)
    showToast(t('common.copied'))
  })

  return (
    <>
      <SectionHeading title={t('garage.detail.data')} />
      <Card isDivided>
        {rows.map(({ label, value }) =>
          value ? (
            <View key={label} style={styles.row}>
              <View accessible style={styles.texts}>
                <AppText variant="caption" isSecondary maxFontSizeMultiplier={MAX_FONT_SCALE}>
                  {label}
                </AppText>
                <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                  {value}
                </AppText>
              </View>
              <IconButton
                icon="content-copy"
                color={colors.textSecondary}
                label={t('garage.detail.copyValue', { label })}
                onPress={() => copy.run(value)}
              />
            </View>
          ) : null,
        )}
        {missingLabels.length > 0 && (
          <ListRow
            icon="card-text-outline"
            title={t('garage.detail.completeData')}
            subtitle={missingLabels.join(', ')}
            onPress={onEdit}
          />
        )}
      </Card>
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: 8, paddingLeft: 16 },
  texts: { flex: 1 },
})

export default VehicleDataSection
