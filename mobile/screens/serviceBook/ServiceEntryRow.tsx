import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import AppText from '@/components/AppText'
import Icon from '@/components/Icon'
import ListRow from '@/components/ListRow'
import WriteStatus from '@/components/WriteStatus'
import { useHasLargeText } from '@/hooks/useHasLargeText'
import PreviousOwnerPill from '@/screens/serviceBook/PreviousOwnerPill'
import type { ServiceEntry } from '@/services/serviceEntryService'
import { formatAmount, formatDate, formatDistance, joinDetails } from '@/utils/format'
import { getEntryTitle } from '@/utils/serviceEntries'

// Below this width, at the default text size, the title needs the space of the icon.
const MIN_WIDTH_WITH_ICON = 360

interface ServiceEntryRowProps {
  entry: ServiceEntry
  /** True below a heading that names the year. */
  isYearOmitted?: boolean
}

const ServiceEntryRow = ({ entry, isYearOmitted }: ServiceEntryRowProps) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { width, fontScale } = useWindowDimensions()
  const hasLargeText = useHasLargeText()
  const attachmentCount = entry.attachments.length
  const date = formatDate(entry.date, isYearOmitted ? 'dayMonth' : 'medium')

  const figures = (
    <View style={hasLargeText ? styles.figuresLine : styles.figuresColumn}>
      {entry.costCents !== null && (
        <AppText variant="bodyStrong">{formatAmount(entry.costCents)}</AppText>
      )}
      {attachmentCount > 0 && (
        <View
          role="img"
          aria-label={t('serviceBook.attachmentCount', { count: attachmentCount })}
          style={styles.attachments}
        >
          <Icon name="paperclip" size={15} />
          <AppText variant="caption" isSecondary>
            {attachmentCount}
          </AppText>
        </View>
      )}
    </View>
  )

  return (
    <ListRow
      icon={width / fontScale >= MIN_WIDTH_WITH_ICON ? 'wrench-outline' : undefined}
      title={getEntryTitle(entry)}
      titleLineCount={2}
      subtitle={joinDetails(date, formatDistance(entry.mileageKm))}
      trailing={!hasLargeText && figures}
      onPress={() => navigation.navigate('ServiceEntry', { entryId: entry.id })}
    >
      {entry.workshop ? (
        <AppText variant="caption" isSecondary numberOfLines={1}>
          {entry.workshop}
        </AppText>
      ) : null}
      {hasLargeText && figures}
      <PreviousOwnerPill entry={entry} />
      <WriteStatus recordId={entry.id} />
    </ListRow>
  )
}

const styles = StyleSheet.create({
  figuresColumn: { alignItems: 'flex-end', gap: 2 },
  figuresLine: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  attachments: { flexDirection: 'row', alignItems: 'center', gap: 2 },
})

export default ServiceEntryRow
