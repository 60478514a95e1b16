import type { CrashReporter } from '@/device/crashReporter'

export const crashReporterStandIn: CrashReporter = {
  // LogBox and the browser console already show uncaught errors in full.
  start: () => {},
  recordError: (sanitizedError) => console.info(`Crash report: ${sanitizedError.stack}`),
}
