import { useNavigation } from '@react-navigation/native'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { EmptyStateProps } from '@/components/EmptyState'
import FilterChips from '@/components/FilterChips'
import RecordList from '@/components/RecordList'
import Screen from '@/components/Screen'
import SearchField from '@/components/SearchField'
import { layout } from '@/config/theme'
import { useRefresh } from '@/hooks/useRefresh'
import { requirePremium } from '@/navigation/requirePremium'
import { startNewCheck } from '@/navigation/startNewCheck'
import DocumentActionsSheet from '@/screens/documents/DocumentActionsSheet'
import DocumentRow from '@/screens/documents/DocumentRow'
import type { SavedDocument } from '@/services/documentService'
import {
  compareNewestFirst,
  refreshDocuments,
  useDocuments,
  useHasLoadedDocuments,
} from '@/stores/documents'
import { useIsPremium } from '@/stores/session'
import { formatDate } from '@/utils/format'
import { matchesQuery } from '@/utils/search'

const FILTERS = ['all', 'contract', 'checkReport', 'serviceHistory'] as const

const DocumentsScreen = () => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isPremium = useIsPremium()
  const documents = useDocuments()
  const hasLoaded = useHasLoadedDocuments()
  const refreshState = useRefresh(refreshDocuments)
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all')
  const [query, setQuery] = useState('')
  const [selectedDocument, setSelectedDocument] = useState<SavedDocument | null>(null)
  const hasDocuments = documents.length > 0

  const visibleDocuments = useMemo(
    () =>
      documents
        .filter(({ kind }) => filter === 'all' || kind === filter)
        .filter(({ kind, title }) =>
          matchesQuery(`${title} ${t(`documents.kinds.${kind}`)}`, query),
        )
        .sort(compareNewestFirst),
    [documents, filter, query, t],
  )

  const showAll = (): void => {
    setFilter('all')
    setQuery('')
  }

  const getEmptyState = (): EmptyStateProps => {
    if (hasDocuments) {
      return {
        icon: 'file-search-outline',
        tone: 'neutral',
        title: t('documents.noMatch.title'),
        message: t('documents.noMatch.message'),
        action: { label: t('documents.noMatch.action'), variant: 'outline', onPress: showAll },
      }
    }
    const variant = isPremium ? 'empty' : 'premium'
    return {
      icon: 'file-document-multiple-outline',
      title: t(`documents.${variant}.title`),
      message: t(`documents.${variant}.message`),
      action: {
        label: t(`documents.${variant}.action`),
        onPress: isPremium ? startNewCheck : () => void requirePremium(),
      },
    }
  }

  return (
    <Screen isTab isScrollable={false} title={t('common.tabs.Documents')}>
      {hasDocuments && (
        <View style={styles.controls}>
          <SearchField label={t('documents.search')} value={query} onChangeText={setQuery} />
          <FilterChips
            label={t('documents.filterLabel')}
            choices={FILTERS.map((value) => ({ value, label: t(`documents.filters.${value}`) }))}
            value={filter}
            onSelect={setFilter}
          />
        </View>
      )}
      <RecordList
        isDivided
        items={visibleDocuments}
        hasLoaded={hasLoaded || hasDocuments}
        refreshState={refreshState}
        emptyState={getEmptyState()}
        getHeading={({ createdAt }) => formatDate(createdAt, 'monthYear')}
        renderItem={(document) => (
          <DocumentRow
            document={document}
            onOpen={() => navigation.navigate('DocumentViewer', { documentId: document.id })}
            onShowActions={() => setSelectedDocument(document)}
          />
        )}
      />
      {selectedDocument && (
        <DocumentActionsSheet
          document={selectedDocument}
          onDismiss={() => setSelectedDocument(null)}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  controls: { gap: 4, paddingHorizontal: layout.screenPadding, paddingTop: layout.screenPadding },
})

export default DocumentsScreen
