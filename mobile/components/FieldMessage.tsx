import AppText from '@/components/AppText'
import { useAnnouncement } from '@/hooks/useAnnouncement'

interface FieldMessageProps {
  error?: string
  hint?: string
}

/** The line under a field: its error, or else its hint. */
const FieldMessage = ({ error, hint }: FieldMessageProps) => {
  useAnnouncement(error)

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
