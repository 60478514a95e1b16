export const createFakeCrashReporter = () => ({})
