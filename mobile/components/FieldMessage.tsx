import { useEffect } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'

import AppText from '@/components/AppText'

interface FieldMessageProps {
  error?: string
  hint?: string
}

/** The line under a field: its error, or else its hint. */
const FieldMessage = ({ error, hint }: FieldMessageProps) => {
  useEffect(() => {
    // iOS has no live regions.
    if (error && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(error, { queue: true })
    }
  }, [error])

  if (error) {
    return (
      <AppText role="alert" aria-live="polite" variant="caption" tone="defect">
        {error}
      </AppText>
    )
  }
  return hint ? (
    <AppText variant="caption" isSecondary>
      {hint}
    </AppText>
  ) : null
}

export default FieldMessage
