import { useEffect, useState } from 'react'

import Button from '@/components/Button'
import ChoiceGroup from '@/components/ChoiceGroup'
import { useAction } from '@/hooks/useAction'
import { apiClient } from '@/services/apiClient'
import { storeUser, useIsPremium, useIsSignedIn } from '@/stores/session'

import {
  approvePendingPurchase,
  getStoreMode,
  setStoreMode,
  STORE_MODES,
} from '../standIns/billing'
import type { StoreMode } from '../standIns/billing'

const PREMIUM_CHOICES = [
  { value: true, label: 'active' },
  { value: false, label: 'inactive' },
]

const BillingSection = () => {
  const isSignedIn = useIsSignedIn()
  const isPremium = useIsPremium()
  const [mode, setMode] = useState<StoreMode>()
  useEffect(() => void getStoreMode().then(setMode), [])

  const selectMode = (nextMode: StoreMode): void => {
    setMode(nextMode)
    void setStoreMode(nextMode)
  }
  const setPremium = useAction(async (nextIsPremium: boolean) =>
    storeUser((await apiClient.put('/dev/premium', { isPremium: nextIsPremium })).data),
  )

  return (
    <>
      {isSignedIn && (
        <ChoiceGroup
          label="Premium"
          choices={PREMIUM_CHOICES}
          value={isPremium}
          onSelect={setPremium.run}
        />
      )}
      <ChoiceGroup
        label="Store mode"
        choices={STORE_MODES.map((value) => ({ value, label: value }))}
        value={mode}
        onSelect={selectMode}
      />
      {mode === 'pending' && (
        <Button
          variant="outline"
          label="Approve pending purchase"
          onPress={approvePendingPurchase}
        />
      )}
    </>
  )
}

export default BillingSection
