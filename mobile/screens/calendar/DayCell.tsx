import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import AppText from '@/components/AppText'
import { layout } from '@/config/theme'
import { createThemedStyles } from '@/hooks/useTheme'
import type { Appointment } from '@/services/appointmentService'
import { parseCalendarDate } from '@/utils/dates'
import type { CalendarDate } from '@/utils/dates'
import { formatDate, joinDetails } from '@/utils/format'

const MAX_DOT_COUNT = 3
const CIRCLE_SIZE = 38

interface DayCellProps {
  date: CalendarDate
  isToday: boolean
  isSelected: boolean
  appointments: Appointment[]
  onPress: () => void
}

const DayCell = ({ date, isToday, isSelected, appointments, onPress }: DayCellProps) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const count = appointments.length

  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={joinDetails(
        formatDate(date, 'long'),
        isToday && t('calendar.today'),
        count > 0 && t('calendar.appointmentCount', { count }),
      )}
      onPress={onPress}
      style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
    >
      <View style={[styles.circle, isSelected && styles.selected, isToday && styles.today]}>
        <AppText
          variant={isToday || isSelected ? 'bodyStrong' : 'body'}
          maxFontSizeMultiplier={1.3}
          numberOfLines={1}
          style={isToday && styles.todayText}
        >
          {parseCalendarDate(date).getDate()}
        </AppText>
        <View style={styles.dots}>
          {appointments.slice(0, MAX_DOT_COUNT).map(({ id, done }) => (
            <View
              key={id}
              style={[styles.dot, done && styles.doneDot, isToday && styles.todayDot]}
            />
          ))}
        </View>
      </View>
    </Pressable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  cell: { height: layout.touchTarget, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: CIRCLE_SIZE / 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.text },
  today: { backgroundColor: colors.accent },
  todayText: { color: colors.onAccent },
  dots: { position: 'absolute', bottom: 3, flexDirection: 'row', gap: 2 },
  dot: { width: 5, height: 5, borderRadius: 3, backgroundColor: colors.accent },
  doneDot: { backgroundColor: colors.tones.neutral.solid },
  todayDot: { backgroundColor: colors.onAccent },
  pressed: { opacity: 0.5 },
}))

export default DayCell
