import { useBillingSync } from '@/hooks/useBillingSync'
import { useIncomingLinks } from '@/hooks/useIncomingLinks'
import { useReminders } from '@/hooks/useReminders'

/** Work that runs for as long as a user is signed in, whichever screen is open. */
const SignedInEffects = () => {
  useReminders()
  useBillingSync()
  useIncomingLinks()
  return null
}

export default SignedInEffects
