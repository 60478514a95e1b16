import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { ListRowProps } from '@/components/ListRow'
import { startNewCheck } from '@/navigation/startNewCheck'
import CheckCard from '@/screens/check/CheckCard'
import type { ToolSource } from '@/screens/tools/toolSource'
import { refreshChecks, useChecks, useHaveChecksLoaded } from '@/stores/checks'
import { MIN_COMPARED_COUNT } from '@/utils/checks'

export const useCheckTools = (): ToolSource => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const hasLoaded = useHaveChecksLoaded()
  const items = useChecks().map((check) => ({
    id: check.id,
    isFinished: check.status === 'finished',
    createdAt: check.createdAt,
    card: <CheckCard check={check} />,
  }))

  const actions: ListRowProps[] = [
    {
      icon: 'clipboard-check-outline',
      tone: 'ok',
      title: t('checks.tools.newCheck'),
      subtitle: t('checks.tools.newCheckHint'),
      onPress: startNewCheck,
    },
  ]
  if (items.filter(({ isFinished }) => isFinished).length >= MIN_COMPARED_COUNT) {
    actions.push({
      icon: 'scale-balance',
      tone: 'notice',
      title: t('checks.tools.compare'),
      subtitle: t('checks.tools.compareHint'),
      onPress: () => navigation.navigate('CheckSelection'),
    })
  }

  return { actions, items, hasLoaded, refresh: refreshChecks }
}
