export const createFakeCrashReporter = () => {
  const reports = []
  return { reports, start: () => {}, recordError: (error) => void reports.push(error) }
}
