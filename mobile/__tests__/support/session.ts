import { startSession } from '@/stores/session'

export const createUser = (overrides = {}) => ({
  id: 'user-1',
  email: 'erika@example.org',
  locale: 'en',
  isPremium: false,
  premiumExpiresAt: null,
  createdAt: '2027-01-01T10:00:00Z',
  ...overrides,
})

export const signIn = (userOverrides = {}) => {
  const user = createUser(userOverrides)
  return startSession({ token: `token-of-${user.id}`, user })
}
