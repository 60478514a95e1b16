import type { SecureStorage } from '@/device/secureStorage'

export const secureStorageStandIn: SecureStorage = {
  getItem: async (key) => localStorage.getItem(`secure/${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure/${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`secure/${key}`),
}
