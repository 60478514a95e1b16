import { get } from 'react-native-passkeys'

import { nativePasskeys } from '@/device/passkeys'

jest.mock('react-native-passkeys', () => ({ get: jest.fn() }))

// The codes and messages are those of the library's Swift and Kotlin sources.
test.each([
  [{ code: 'ERR_USER_CANCELLED', message: 'User cancelled the passkey interaction' }, 'cancelled'],
  [{ code: 'Passkey Get', message: 'UserCancelled' }, 'cancelled'],
  [{ code: 'Passkey Get', message: 'NoCredentials' }, 'noPasskey'],
  [{ code: 'Passkey Create', message: 'DomError: InvalidStateError - x' }, 'alreadyRegistered'],
  [
    { code: 'Passkey Create', message: 'DomError: a - One of the excluded credentials exists' },
    'alreadyRegistered',
  ],
  [{ code: 'Passkey Get', message: 'NotConfigured' }, 'failed'],
])('the native error %j is the failure %s', async (error, expectedFailure) => {
  get.mockRejectedValue(error)

  expect(await nativePasskeys.getCredential({})).toEqual({ failure: expectedFailure })
})
