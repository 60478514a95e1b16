import { useSyncExternalStore } from 'react'

import { subscribeToResume } from '@/stores/connectivity'
import { getToday } from '@/utils/dates'
import type { CalendarDate } from '@/utils/dates'

/** The current date, which updates when the app returns to the foreground on a later day. */
export const useToday = (): CalendarDate => useSyncExternalStore(subscribeToResume, getToday)
