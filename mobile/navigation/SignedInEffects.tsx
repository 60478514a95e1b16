import { useBillingSync } from '@/hooks/useBillingSync'
import { useLaunchRecovery } from '@/hooks/useLaunchRecovery'
import { useReminders } from '@/hooks/useReminders'

/** Work that runs for as long as a user is signed in, whichever screen is open. */
const SignedInEffects = () => {
  useLaunchRecovery()
  useReminders()
  useBillingSync()
  return null
}

export default SignedInEffects
