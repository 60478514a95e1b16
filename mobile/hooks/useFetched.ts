import { useCallback, useRef, useState } from 'react'

import { useRefresh } from '@/hooks/useRefresh'
import type { RefreshState } from '@/hooks/useRefresh'

/**
 * Holds the result of `fetchValue`, for data that is never cached. It fetches again on focus, on
 * resume and when `fetchValue` or `revision` changes; the previous value stays until then.
 */
export const useFetched = <T>(
  fetchValue: () => Promise<T>,
  revision = 0,
): [T | undefined, RefreshState] => {
  const [value, setValue] = useState<T>()
  const latestRequest = useRef<object>(null)

  const refreshState = useRefresh(
    useCallback(async () => {
      const request = { revision }
      latestRequest.current = request
      const fetchedValue = await fetchValue()
      if (latestRequest.current === request) {
        setValue(fetchedValue)
      }
    }, [fetchValue, revision]),
  )

  return [value, refreshState]
}
