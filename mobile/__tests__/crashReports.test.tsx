import { inspect } from 'node:util'

import { render, renderHook, act, screen, userEvent } from '@testing-library/react-native'
import { Text } from 'react-native'

import { getDevice } from '@/device/registry'
import { useAction } from '@/hooks/useAction'
import ErrorBoundary from '@/screens/recovery/ErrorBoundary'
import { createNetworkError } from '@/services/ApiError'
import { reportError } from '@/services/crashReports'

const getReports = () => getDevice().crashReporter.reports

const createError = (message, properties) => Object.assign(new Error(message), properties)

describe('a report', () => {
  test.each([
    ['a contract value in the message', new Error('Cannot parse "SECRET Brandt, 12.500 €"')],
    ['a message line that looks like a frame', new Error('Notes:\n    at SECRET 10:30:00')],
    ['a token in a property', createError('Failed', { headers: { Authorization: 'SECRET' } })],
    ['a code in the cause', new Error('Join failed', { cause: new Error('SECRET') })],
    ['a value as the error code', createError('Failed', { code: 'SECRET' })],
    ['a value as the name', createError('Failed', { name: 'SECRET' })],
    ['a message that was replaced later', createError('SECRET\nSECRET', { message: 'Failed' })],
    ['a thrown string', 'SECRET'],
    ['a thrown object', { price: 'SECRET', message: 'SECRET' }],
  ])('omits %s', (_description, error) => {
    reportError(error, 'action')

    expect(getReports()).toHaveLength(1)
    expect(inspect(getReports(), { showHidden: true, depth: null })).not.toContain('SECRET')
  })

  test("keeps the error's class, Expo code and frames", () => {
    reportError(Object.assign(new RangeError('Failed'), { code: 'ERR_NO_SPACE' }), 'action')

    expect(getReports()[0].stack).toMatch(
      /^RangeError \(action, ERR_NO_SPACE\)\n +at .*crashReports\.test/,
    )
  })

  test('is not made for a failed request', () => {
    reportError(createNetworkError(), 'action')

    expect(getReports()).toEqual([])
  })

  test('is made when an action fails unexpectedly', async () => {
    const { result } = await renderHook(() =>
      useAction(() => Promise.reject(new TypeError('Failed')), jest.fn()),
    )

    await act(() => result.current.run())

    expect(getReports()).toMatchObject([{ message: 'TypeError (action)' }])
  })
})

describe('the error boundary', () => {
  let shouldThrow
  const Contract = () => {
    if (shouldThrow) {
      throw new Error('Invalid price "SECRET"')
    }
    return <Text>Contract</Text>
  }

  beforeEach(async () => {
    shouldThrow = true
    // React logs every caught error.
    const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {})
    await render(
      <ErrorBoundary>
        <Contract />
      </ErrorBoundary>,
    )
    errorLog.mockRestore()
  })

  test('reports a render error without its message', () => {
    expect(getReports()).toMatchObject([{ message: 'Error (render)' }])
  })

  test('mounts the app again from the recovery screen', async () => {
    shouldThrow = false

    await userEvent.press(screen.getByRole('button', { name: 'Back to the start' }))

    expect(screen.getByText('Contract')).toBeOnTheScreen()
  })
})
