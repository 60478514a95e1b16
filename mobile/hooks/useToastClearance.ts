import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useId } from 'react'
import { create } from 'zustand'

interface Clearance {
  ownerId: string
  height: number
}

/** The clearances of the focused screen and of its open sheet. */
const useClearances = create<Clearance[]>(() => [])

/** Keeps toasts `height` points above the bottom inset while the caller's screen has the focus. */
export const useReserveToastClearance = (height: number): void => {
  const ownerId = useId()

  useFocusEffect(
    useCallback(() => {
      useClearances.setState((clearances) => [...clearances, { ownerId, height }], true)
      return () =>
        useClearances.setState(
          (clearances) => clearances.filter((clearance) => clearance.ownerId !== ownerId),
          true,
        )
    }, [ownerId, height]),
  )
}

export const useToastClearance = (): number =>
  useClearances((clearances) => Math.max(0, ...clearances.map(({ height }) => height)))
