import type { ToolSource } from '@/screens/tools/toolSource'

const refresh = async (): Promise<void> => {}

export const useCheckTools = (): ToolSource => ({
  actions: [],
  items: [],
  hasLoaded: true,
  refresh,
})
