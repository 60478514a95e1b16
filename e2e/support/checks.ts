import type { APIRequestContext, Page } from '@playwright/test'

import entriesByCategory from '../../mobile/config/checklistEntries.json'
import { openTab, pressButton } from './actions'
import { postRecord } from './api'

/** Answers each item of a combustion car with OK, unless `answerByKey` has other values. */
export const buildItems = (answerByKey: Record<string, object> = {}) =>
  Object.entries(entriesByCategory).flatMap(([category, entries]) =>
    entries
      .filter(({ requires }) => requires !== 'chargingPort')
      .map(({ key }) => ({ key, category, status: 'ok', ...answerByKey[key] })),
  )

export const createCheck = (api: APIRequestContext, fields: object = {}) =>
  postRecord(api, '/checks', {
    title: 'VW Golf',
    make: 'VW',
    model: 'Golf',
    date: '2027-01-10',
    ...fields,
  })

export const openCheck = async (page: Page, title: string, toolsLabel = 'Tools') => {
  await openTab(page, toolsLabel)
  await pressButton(page, new RegExp(`^${title}`))
}
