import { useTranslation } from 'react-i18next'
import Svg from 'react-native-svg'

import Card from '@/components/Card'
import ListRow from '@/components/ListRow'
import { useColors } from '@/hooks/useTheme'
import SignaturePath from '@/screens/signing/SignaturePath'
import type { Schemas } from '@/services/apiTypes'
import { joinDetails } from '@/utils/format'
import { buildViewBox } from '@/utils/signature'

interface SignaturesCardProps {
  signatures: Schemas['ContentSignature'][]
}

const SignaturesCard = ({ signatures }: SignaturesCardProps) => {
  const { t } = useTranslation()
  const colors = useColors()

  return (
    <Card isDivided>
      {signatures.map(({ role, name, strokes, signedAtText }) => (
        <ListRow
          key={role}
          icon={strokes ? 'check' : 'draw-pen'}
          tone={strokes ? 'ok' : 'neutral'}
          title={joinDetails(t(`contract.roles.${role}`), name)}
          subtitle={signedAtText ?? t('signing.review.unsigned')}
        >
          {strokes && (
            <Svg
              aria-hidden
              width="100%"
              height={44}
              viewBox={buildViewBox(strokes)}
              preserveAspectRatio="xMinYMid meet"
            >
              <SignaturePath strokes={strokes} color={colors.text} />
            </Svg>
          )}
        </ListRow>
      ))}
    </Card>
  )
}

export default SignaturesCard
