import { execFileSync } from 'node:child_process'

export const API_PORT = process.env.E2E_API_PORT ?? '8100'
export const APP_PORT = process.env.E2E_APP_PORT ?? '8101'
export const API_URL = `http://localhost:${API_PORT}`
export const APP_URL = `http://localhost:${APP_PORT}`
export const DATABASE_URL = process.env.E2E_DATABASE_URL ?? 'postgresql://localhost/handschlag_e2e'
export const CHROMIUM_PATH =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim()
