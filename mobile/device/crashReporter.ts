export type CrashReporter = object

export const nativeCrashReporter: CrashReporter = {}
