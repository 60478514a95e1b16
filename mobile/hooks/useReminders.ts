import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'

import { getDevice } from '@/device/registry'
import i18n from '@/lang/i18n'
import { appointments } from '@/stores/appointments'
import { subscribeToResume } from '@/stores/connectivity'
import { refreshGarage } from '@/stores/garage'
import { reconcileReminders } from '@/stores/reminders'
import { vehicles } from '@/stores/vehicles'

const reconcile = (): void => void reconcileReminders()

/** Fetches another phone's changes, whichever screen is open. Offline, the cache stands. */
const fetchChanges = (): void => void refreshGarage().catch(() => {})

/** Keeps the scheduled notifications current, and opens the appointment of a tapped one. */
export const useReminders = (): void => {
  const navigation = useNavigation()

  useEffect(() => {
    void reconcileReminders({ shouldRescheduleAll: true })
    fetchChanges()
    i18n.on('languageChanged', reconcile)
    const cleanups = [
      () => i18n.off('languageChanged', reconcile),
      appointments.subscribe(reconcile),
      vehicles.subscribe(reconcile),
      subscribeToResume(reconcile),
      subscribeToResume(fetchChanges),
    ]
    return () => cleanups.forEach((cleanup) => cleanup())
  }, [])

  useEffect(
    () =>
      getDevice().notifications.subscribeToTaps((appointmentId) =>
        navigation.navigate('AppointmentDetail', { appointmentId }),
      ),
    [navigation],
  )
}
