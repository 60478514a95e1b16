import Card from '@/components/Card'
import ListRow from '@/components/ListRow'
import { useAction } from '@/hooks/useAction'
import { apiClient } from '@/services/apiClient'
import { endSession, startSession } from '@/stores/session'

const TEST_LOGINS = [
  { tier: 'Premium', email: 'erika@example.org' },
  { tier: 'Free', email: 'jonas@example.org' },
  { tier: 'Lapsed', email: 'selin@example.org' },
]

interface TestLoginsSectionProps {
  onSignedIn: () => void
}

const TestLoginsSection = ({ onSignedIn }: TestLoginsSectionProps) => {
  const signIn = useAction(async (email: string) => {
    await endSession('signOut')
    await startSession((await apiClient.post('/dev/sign-in', { email })).data)
    onSignedIn()
  })

  return (
    <Card isDivided>
      {TEST_LOGINS.map(({ tier, email }) => (
        <ListRow
          key={email}
          icon="account-outline"
          title={`${tier} user`}
          subtitle={email}
          onPress={() => signIn.run(email)}
        />
      ))}
    </Card>
  )
}

export default TestLoginsSection
