import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import Card from '@/components/Card'
import ListRow from '@/components/ListRow'
import RecordList from '@/components/RecordList'
import Screen from '@/components/Screen'
import { useRefresh } from '@/hooks/useRefresh'
import { useCheckTools } from '@/screens/check/useCheckTools'
import { useContractTools } from '@/screens/contract/useContractTools'
import type { ToolItem } from '@/screens/tools/toolSource'

const compareItems = (a: ToolItem, b: ToolItem): number =>
  Number(a.isFinished) - Number(b.isFinished) || Date.parse(b.createdAt) - Date.parse(a.createdAt)

const ToolsScreen = () => {
  const { t } = useTranslation()
  const { refresh: refreshContracts, ...contracts } = useContractTools()
  const { refresh: refreshChecks, ...checks } = useCheckTools()
  const refreshState = useRefresh(
    useCallback(
      () => Promise.all([refreshContracts(), refreshChecks()]),
      [refreshContracts, refreshChecks],
    ),
  )
  const items = [...contracts.items, ...checks.items].sort(compareItems)

  return (
    <Screen isTab isScrollable={false} title={t('common.tabs.Tools')}>
      <RecordList
        items={items}
        hasLoaded={contracts.hasLoaded && checks.hasLoaded}
        refreshState={refreshState}
        emptyState={{
          icon: 'handshake-outline',
          title: t('tools.emptyTitle'),
          message: t('tools.emptyMessage'),
        }}
        header={
          <Card isDivided>
            {[...contracts.actions, ...checks.actions].map((action) => (
              <ListRow key={action.title} {...action} />
            ))}
          </Card>
        }
        getHeading={({ isFinished }) => t(isFinished ? 'tools.finished' : 'tools.inProgress')}
        renderItem={({ card }) => card}
      />
    </Screen>
  )
}

export default ToolsScreen
