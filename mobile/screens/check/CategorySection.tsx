import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import AppText from '@/components/AppText'
import Card from '@/components/Card'
import Icon from '@/components/Icon'
import IconTile from '@/components/IconTile'
import { createThemedStyles } from '@/hooks/useTheme'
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
  const styles = useStyles()
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded)

  return (
    <Card isDivided>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={({ pressed }) => [styles.header, pressed && styles.pressed]}
      >
        <IconTile icon={CATEGORY_ICONS[category]} />
        <View style={styles.summary}>
          <View style={styles.titleRow}>
            <AppText variant="bodyStrong">{t(`checks.categories.${category}`)}</AppText>
            <StatusCountList counts={counts} layout="row" />
          </View>
          <StatusChart counts={counts} />
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Pressable>
      {isExpanded &&
        steps.map((step) => <StepRow key={step.key} step={step} onPress={onStepPress} />)}
    </Card>
  )
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  pressed: { backgroundColor: colors.pressed },
  summary: { flex: 1, gap: 8 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
}))

export default CategorySection
