import { randomUUID } from 'node:crypto'

import type { APIRequestContext, APIResponse } from '@playwright/test'

import { expect } from './fixtures'

/** Fails the test unless `request` succeeds. */
export const readJson = async (request: Promise<APIResponse>) => {
  const response = await request
  await expect(response).toBeOK()
  return response.json()
}

/** Creates a record under a new ID, unless `data` has one, and returns it. */
export const postRecord = (api: APIRequestContext, path: string, data: object) =>
  readJson(api.post(path, { data: { id: randomUUID(), ...data } }))

export const listItems = async (api: APIRequestContext, path: string) =>
  (await readJson(api.get(path))).items
