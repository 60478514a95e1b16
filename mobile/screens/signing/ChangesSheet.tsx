import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import BottomSheet from '@/components/BottomSheet'
import SectionHeading from '@/components/SectionHeading'
import ReviewBlock, { HIGHLIGHT_OUTSET } from '@/screens/signing/ReviewBlock'
import type { ContractContent } from '@/services/contractTypes'
import { listBlocks } from '@/utils/contentChanges'
import type { ContentChanges } from '@/utils/contentChanges'

interface ChangesSheetProps {
  content: ContractContent
  changes: ContentChanges
  onDismiss: () => void
}

/** Lists what changed since the last review, so that nobody has to search the whole text. */
const ChangesSheet = ({ content, changes, onDismiss }: ChangesSheetProps) => {
  const { t } = useTranslation()
  const { previousTextByKey, removedBlocks } = changes
  const changedBlocks = listBlocks(content).filter(({ key }) => previousTextByKey.has(key))

  return (
    <BottomSheet title={t('signing.review.changes')} onDismiss={onDismiss}>
      <View style={styles.changedBlocks}>
        {changedBlocks.map((block) => (
          <ReviewBlock
            key={block.key}
            block={block}
            previousText={previousTextByKey.get(block.key)}
          />
        ))}
      </View>
      {removedBlocks.length > 0 && <SectionHeading title={t('signing.review.removed')} />}
      {removedBlocks.map((block) => (
        <ReviewBlock key={block.key} block={block} />
      ))}
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  changedBlocks: { gap: 12, paddingHorizontal: HIGHLIGHT_OUTSET },
})

export default ChangesSheet
