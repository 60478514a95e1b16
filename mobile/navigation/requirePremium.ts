import { useSession } from '@/stores/session'

/** Resolves to whether the user has premium. */
export const requirePremium = async (): Promise<boolean> =>
  useSession.getState().user?.isPremium ?? false
