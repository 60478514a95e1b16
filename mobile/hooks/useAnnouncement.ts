import { useEffect } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'

/** Reads each new `message` out on iOS, which has no live regions. Android uses `aria-live`. */
export const useAnnouncement = (message: string | null | undefined): void => {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true })
    }
  }, [message])
}
