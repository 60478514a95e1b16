import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AccordionHeader from '@/components/AccordionHeader'
import AppText from '@/components/AppText'
import Card from '@/components/Card'
import IconTile from '@/components/IconTile'
import { CATEGORY_ICONS } from '@/screens/check/checkAppearance'
import StatusChart from '@/screens/check/StatusChart'
import StatusCountList from '@/screens/check/StatusCountList'
import StepRow from '@/screens/check/StepRow'
import type { CheckCategory } from '@/services/checkService'
import type { CheckStep, StatusCounts } from '@/utils/checks'

interface CategorySectionProps {
  category: CheckCategory
  counts: StatusCounts
  steps: CheckStep[]
  isInitiallyExpanded?: boolean
  onStepPress?: (step: CheckStep) => void
}

const CategorySection = ({
  category,
  counts,
  steps,
  isInitiallyExpanded = false,
  onStepPress,
}: CategorySectionProps) => {
  const { t } = useTranslation()
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded)

  return (
    <Card isDivided>
      <AccordionHeader
        leading={<IconTile icon={CATEGORY_ICONS[category]} />}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong">{t(`checks.categories.${category}`)}</AppText>
          <StatusCountList counts={counts} layout="row" />
        </View>
        <StatusChart counts={counts} />
      </AccordionHeader>
      {isExpanded &&
        steps.map((step) => <StepRow key={step.key} step={step} onPress={onStepPress} />)}
    </Card>
  )
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    marginBottom: 8,
  },
})

export default CategorySection
