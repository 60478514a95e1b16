import { waitFor } from '@testing-library/react-native'

import { useQueuedWrites } from '@/stores/writeQueue'

export const waitForEmptyQueue = () => waitFor(() => expect(useQueuedWrites.getState()).toEqual([]))
