import { useBillingSync } from '@/hooks/useBillingSync'
import { useFileCleanup } from '@/hooks/useFileCleanup'
import { useReminders } from '@/hooks/useReminders'

/** Work that runs for as long as a user is signed in, whichever screen is open. */
const SignedInEffects = () => {
  useFileCleanup()
  useReminders()
  useBillingSync()
  return null
}

export default SignedInEffects
