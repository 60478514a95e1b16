import type { CrashReporter } from '@/device/crashReporter'

export const crashReporterStandIn: CrashReporter = {}
