import { useTranslation } from 'react-i18next'

import AppText from '@/components/AppText'
import Banner from '@/components/Banner'
import Card from '@/components/Card'
import ReviewBlock from '@/screens/signing/ReviewBlock'
import SignaturesCard from '@/screens/signing/SignaturesCard'
import type { Schemas } from '@/services/apiTypes'
import { getNameKey } from '@/utils/contentChanges'
import type { ContentChanges } from '@/utils/contentChanges'

interface ReviewContentProps {
  content: Schemas['ContractContent']
  changes: ContentChanges
}

const ReviewContent = ({ content, changes }: ReviewContentProps) => {
  const { t, i18n } = useTranslation()
  const summaries = i18n.language === 'de' ? {} : content.summaries

  const renderCard = (heading: string, blocks: Schemas['ContentBlock'][]) => (
    <Card key={heading}>
      <AppText role="heading" variant="subtitle" accessibilityLanguage="de">
        {heading}
      </AppText>
      {blocks.map((block) => (
        <ReviewBlock
          key={block.key}
          block={block}
          previousText={changes.previousTextByKey.get(block.key)}
          summary={summaries[block.key]}
        />
      ))}
    </Card>
  )

  return (
    <>
      <AppText role="heading" variant="title" accessibilityLanguage="de">
        {content.title}
      </AppText>
      <AppText isSecondary>{t('signing.review.introduction')}</AppText>
      {content.warnings.map((warning) => (
        <Banner key={warning} icon="alert-outline" message={warning} />
      ))}
      {changes.removedBlocks.length > 0 &&
        renderCard(t('signing.review.removed'), changes.removedBlocks)}
      {content.parties.map((party) =>
        renderCard(party.heading, [
          { key: getNameKey(party), kind: 'row', label: null, text: party.name },
          ...party.blocks,
        ]),
      )}
      {content.sections.map(({ number, heading, blocks }) =>
        renderCard(`§ ${number} ${heading}`, blocks),
      )}
      {content.soloNote ? (
        <Banner tone="neutral" icon="cellphone" message={content.soloNote} />
      ) : null}
      <SignaturesCard signatures={content.signatures} />
    </>
  )
}

export default ReviewContent
