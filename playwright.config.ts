import { defineConfig } from '@playwright/test'

import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  CHROMIUM_PATH,
  DATABASE_URL,
} from './e2e/support/environment'

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A repeated test is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // An emulated GPU costs more CPU time than software rasterization.
    launchOptions: { executablePath: CHROMIUM_PATH, args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/tours', testMatch: '*.tour.ts', timeout: 300_000 },
    {
      name: 'benchmark',
      testDir: 'benchmarks/screens',
      testMatch: '*.benchmark.ts',
      timeout: 600_000,
    },
  ],
  webServer: [
    {
      command: 'npm run dev:backend -- --reset',
      url: `${API_URL}/health`,
      env: {
        API_PORT,
        DATABASE_URL,
        CHROMIUM_PATH,
        STORAGE_DIRECTORY: 'test-results/storage',
        PASSKEY_EXTRA_ORIGINS: JSON.stringify([APP_URL]),
      },
      timeout: 120_000,
    },
    {
      command: `uv run --project backend python -m http.server ${APP_PORT} --bind 127.0.0.1 --directory dev/browser/dist`,
      url: APP_URL,
      stderr: 'ignore',
    },
  ],
})
