import {
  addMonths,
  eachDayOfInterval,
  eachWeekOfInterval,
  endOfISOWeek,
  endOfMonth,
  isSameMonth,
  startOfMonth,
} from 'date-fns'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/AppText'
import Card from '@/components/Card'
import IconButton from '@/components/IconButton'
import DayCell from '@/screens/calendar/DayCell'
import type { Appointment } from '@/services/appointmentService'
import { parseCalendarDate, toCalendarDate } from '@/utils/dates'
import type { CalendarDate } from '@/utils/dates'
import { formatDate } from '@/utils/format'

interface MonthViewProps {
  /** Any day of the month to show. */
  month: CalendarDate
  today: CalendarDate
  selectedDate: CalendarDate | null
  appointments: Appointment[]
  onChangeMonth: (month: CalendarDate) => void
  onSelectDate: (date: CalendarDate) => void
}

const listWeeks = (month: Date): Date[][] =>
  eachWeekOfInterval(
    { start: startOfMonth(month), end: endOfMonth(month) },
    { weekStartsOn: 1 },
  ).map((monday) => eachDayOfInterval({ start: monday, end: endOfISOWeek(monday) }))

const MonthView = ({
  month,
  today,
  selectedDate,
  appointments,
  onChangeMonth,
  onSelectDate,
}: MonthViewProps) => {
  const { t } = useTranslation()
  const monthDate = parseCalendarDate(month)
  const weeks = listWeeks(monthDate)
  const moveMonth = (offset: number): void =>
    onChangeMonth(toCalendarDate(addMonths(monthDate, offset)))

  const renderDay = (day: Date) => {
    const date = toCalendarDate(day)
    return (
      <View key={date} style={styles.column}>
        {isSameMonth(day, monthDate) && (
          <DayCell
            date={date}
            isToday={date === today}
            isSelected={date === selectedDate}
            appointments={appointments.filter(({ dueDate }) => dueDate === date)}
            onPress={() => onSelectDate(date)}
          />
        )}
      </View>
    )
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText role="heading" aria-live="polite" variant="subtitle" style={styles.title}>
          {formatDate(month, 'monthYear')}
        </AppText>
        {!isSameMonth(monthDate, parseCalendarDate(today)) && (
          <IconButton
            icon="calendar-today"
            label={t('calendar.today')}
            onPress={() => onChangeMonth(today)}
          />
        )}
        <IconButton
          icon="chevron-left"
          label={t('calendar.previousMonth')}
          onPress={() => moveMonth(-1)}
        />
        <IconButton
          icon="chevron-right"
          label={t('calendar.nextMonth')}
          onPress={() => moveMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weeks[0]?.map((day) => (
          <AppText
            key={day.getDay()}
            variant="caption"
            isSecondary
            maxFontSizeMultiplier={1.4}
            style={styles.weekday}
          >
            {formatDate(day, 'weekday')}
          </AppText>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {week.map(renderDay)}
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 6 },
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginLeft: 10 },
  column: { flex: 1 },
  weekday: { flex: 1, paddingVertical: 4, textAlign: 'center' },
})

export default MonthView
