export type ErrorSource =
  'render' | 'action' | 'writeQueue' | 'reminders' | 'files' | 'uncaught' | 'unhandledRejection'

const ERROR_NAME_PATTERN = /^[A-Za-z]*(Error|Exception)$/
// Expo modules name their failures like ERR_FILE_NOT_FOUND.
const ERROR_CODE_PATTERN = /^ERR_[A-Z_]+$/
const STACK_FRAME_PATTERN = /^ +at .+:\d+:\d+\)?$/

/**
 * Returns a copy of `thrownValue` that holds only its class name, its Expo error code and its stack
 * frames. A message, a cause or any other property can quote a token or a contract value, and no
 * pattern recognizes those, so they are dropped whole.
 */
export const sanitizeError = (thrownValue: unknown, source: ErrorSource): Error => {
  const error = thrownValue instanceof Error ? thrownValue : new Error()
  const name = ERROR_NAME_PATTERN.test(error.name) ? error.name : 'Error'
  const code = 'code' in error ? String(error.code) : ''
  // The stack starts with the message, whose lines can look like frames.
  const frames = (error.stack ?? '')
    .split('\n')
    .slice(String(error.message).split('\n').length)
    .filter((line) => STACK_FRAME_PATTERN.test(line))

  const sanitizedError = new Error(
    `${name} (${ERROR_CODE_PATTERN.test(code) ? `${source}, ${code}` : source})`,
  )
  sanitizedError.name = name
  sanitizedError.stack = [sanitizedError.message, ...frames].join('\n')
  return sanitizedError
}
