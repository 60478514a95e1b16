import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'
import type { StoreApi, UseBoundStore } from 'zustand'

import i18n from '@/lang/i18n'
import { showErrorToast } from '@/utils/toast'

/**
 * A key-value store that belongs to the signed-in user and survives a restart. Each entry has its
 * own AsyncStorage key, `user/<userId>/<store name>/<key>`, because Android limits a value to 2 MB.
 * Changes apply at once; the returned promise resolves when they are on disk.
 */
export interface UserStore<T> {
  useEntries: UseBoundStore<StoreApi<Record<string, T>>>
  getEntries: () => Record<string, T>
  putEntries: (entries: Record<string, T>) => Promise<void>
  removeEntries: (keys: string[]) => Promise<void>
}

interface Registration {
  name: string
  survivesExpiry: boolean
  replaceEntries: (entries: Record<string, never>) => void
}

type KeyValuePair = readonly [string, string | null]

// On a phone, `multiGet` merges concurrent calls and removes duplicate keys in quadratic time.
const READ_BATCH_SIZE = 200

const registrations: Registration[] = []
let activeUserId: string | null = null

const buildUserPrefix = (userId: string): string => `user/${userId}/`

const buildPrefix = (userId: string, name: string): string => `${buildUserPrefix(userId)}${name}/`

const reportStorageFailure = (): void => showErrorToast(i18n.t('common.errors.storage'))

/** `survivesExpiry` keeps the entries on disk after a 401, for data that exists only here. */
export const createUserStore = <T>(name: string, { survivesExpiry = false } = {}): UserStore<T> => {
  const useEntries = create<Record<string, T>>(() => ({}))
  registrations.push({
    name,
    survivesExpiry,
    replaceEntries: (entries) => useEntries.setState(entries, true),
  })

  const putEntries = async (entries: Record<string, T>): Promise<void> => {
    if (activeUserId === null || Object.keys(entries).length === 0) {
      return
    }
    const prefix = buildPrefix(activeUserId, name)
    const persistence = AsyncStorage.multiSet(
      Object.entries(entries).map(([key, value]) => [prefix + key, JSON.stringify(value)]),
    )
    useEntries.setState(entries)
    await persistence.catch(reportStorageFailure)
  }

  const removeEntries = async (keys: string[]): Promise<void> => {
    if (activeUserId === null || keys.length === 0) {
      return
    }
    const prefix = buildPrefix(activeUserId, name)
    const persistence = AsyncStorage.multiRemove(keys.map((key) => prefix + key))
    const remainingEntries = { ...useEntries.getState() }
    for (const key of keys) {
      delete remainingEntries[key]
    }
    useEntries.setState(remainingEntries, true)
    await persistence.catch(reportStorageFailure)
  }

  return { useEntries, getEntries: useEntries.getState, putEntries, removeEntries }
}

const readInBatches = async (storageKeys: string[]): Promise<KeyValuePair[]> => {
  const pairs: KeyValuePair[] = []
  for (let index = 0; index < storageKeys.length; index += READ_BATCH_SIZE) {
    pairs.push(...(await AsyncStorage.multiGet(storageKeys.slice(index, index + READ_BATCH_SIZE))))
  }
  return pairs
}

export const loadUserStores = async (userId: string): Promise<void> => {
  // Android can restart the app in a running process, whose stores are newer than a disk read.
  if (userId === activeUserId) {
    return
  }
  const storageKeys = await AsyncStorage.getAllKeys()
  const pairs = await readInBatches(
    storageKeys.filter((key) => key.startsWith(buildUserPrefix(userId))),
  )
  activeUserId = userId
  for (const { name, replaceEntries } of registrations) {
    const prefix = buildPrefix(userId, name)
    const entries = pairs
      .filter(([key]) => key.startsWith(prefix))
      .map(([key, json]) => [key.slice(prefix.length), JSON.parse(json ?? 'null')])
    replaceEntries(Object.fromEntries(entries))
  }
}

/** Empties every store and deletes its entries from disk, except those that survive an expiry. */
export const clearUserStores = async (userId: string, isExpiry: boolean): Promise<void> => {
  activeUserId = null
  registrations.forEach(({ replaceEntries }) => replaceEntries({}))
  const prefixes = registrations
    .filter(({ survivesExpiry }) => !(isExpiry && survivesExpiry))
    .map(({ name }) => buildPrefix(userId, name))
  const storageKeys = await AsyncStorage.getAllKeys()
  const userKeys = storageKeys.filter((key) => prefixes.some((prefix) => key.startsWith(prefix)))
  if (userKeys.length > 0) {
    await AsyncStorage.multiRemove(userKeys)
  }
}
