import * as Linking from 'expo-linking'
import { useTranslation } from 'react-i18next'

import Banner from '@/components/Banner'
import { useAction } from '@/hooks/useAction'
import type { Appointment } from '@/services/appointmentService'
import { requestReminderPermission, useNotificationPermission } from '@/stores/reminders'
import { hasPendingReminder } from '@/utils/reminders'

interface PermissionBannerProps {
  appointments: Appointment[]
}

/** A phone that was never asked, such as a second one, is prompted once a reminder exists. */
const PermissionBanner = ({ appointments }: PermissionBannerProps) => {
  const { t } = useTranslation()
  const permission = useNotificationPermission()
  const openSettings = useAction(Linking.openSettings)
  const requestPermission = useAction(requestReminderPermission)

  if (permission === 'denied') {
    return (
      <Banner
        icon="bell-off-outline"
        message={t('calendar.permission.denied')}
        actionLabel={t('common.openSettings')}
        onPress={openSettings.run}
      />
    )
  }
  const now = new Date()
  if (permission === 'undetermined' && appointments.some((a) => hasPendingReminder(a, now))) {
    return (
      <Banner
        icon="bell-outline"
        message={t('calendar.permission.undetermined')}
        actionLabel={t('calendar.permission.allow')}
        onPress={requestPermission.run}
      />
    )
  }
  return null
}

export default PermissionBanner
