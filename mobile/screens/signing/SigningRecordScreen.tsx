import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import AppText from '@/components/AppText'
import Card from '@/components/Card'
import type { IconName } from '@/components/Icon'
import ListRow from '@/components/ListRow'
import LoadingState from '@/components/LoadingState'
import Screen from '@/components/Screen'
import SectionHeading from '@/components/SectionHeading'
import { useFetched } from '@/hooks/useFetched'
import type { ScreenProps } from '@/navigation/types'
import type { Schemas } from '@/services/apiTypes'
import { fetchSigningRecord } from '@/services/contractService'
import { formatDate, joinDetails } from '@/utils/format'

const ICON_BY_EVENT: Record<Schemas['ContractEventKind'], IconName> = {
  created: 'file-plus-outline',
  invited: 'account-plus-outline',
  joined: 'account-check-outline',
  guestRemoved: 'account-remove-outline',
  switchedToLive: 'cellphone-link',
  signed: 'draw-pen',
  signaturesCleared: 'eraser',
  completed: 'handshake-outline',
  amendmentStarted: 'pencil-outline',
  amendmentDiscarded: 'undo',
  cancelled: 'cancel',
  accountDeleted: 'account-off-outline',
}

/** Groups of eight let the hash wrap and be compared by eye. */
const formatHash = (hash: string): string => hash.replace(/.{8}(?!$)/g, '$& ')

const SigningRecordScreen = ({ navigation, route }: ScreenProps<'SigningRecord'>) => {
  const { t } = useTranslation()
  const { contractId } = route.params
  const [record, refreshState] = useFetched(
    useCallback(() => fetchSigningRecord(contractId), [contractId]),
  )

  if (!record) {
    return (
      <Screen title={t('signing.record.title')}>
        <LoadingState refreshState={refreshState} />
      </Screen>
    )
  }
  return (
    <Screen title={t('signing.record.title')}>
      <SectionHeading title={t('signing.record.versions')} />
      <Card isDivided>
        {record.signedVersions.map(({ id, stage, version, signedAt, contentHash }) => (
          <ListRow
            key={id}
            icon="file-sign"
            title={t('signing.record.version', { stage: t(`signing.stages.${stage}`), version })}
            subtitle={formatDate(signedAt, 'dateTime')}
            onPress={() => navigation.navigate('ContractPreview', { contractId, stage, version })}
          >
            <AppText variant="caption" isSecondary>
              {t('signing.record.hash')}
            </AppText>
            <AppText variant="caption" maxFontSizeMultiplier={1.4}>
              {formatHash(contentHash)}
            </AppText>
          </ListRow>
        ))}
      </Card>
      <SectionHeading title={t('signing.record.history')} />
      <Card isDivided>
        {record.entries.map(({ kind, occurredAt, role, name, accountEmail, stage }, index) => (
          <ListRow
            key={index}
            icon={ICON_BY_EVENT[kind]}
            tone={kind === 'completed' ? 'ok' : role}
            title={t(`signing.record.events.${kind}`)}
            subtitle={joinDetails(
              stage && t(`signing.stages.${stage}`),
              formatDate(occurredAt, 'dateTime'),
            )}
          >
            {kind !== 'completed' && (
              <AppText variant="caption" isSecondary>
                {joinDetails(t(`contract.roles.${role}`), name)}
                {accountEmail && `\n${accountEmail}`}
              </AppText>
            )}
          </ListRow>
        ))}
      </Card>
    </Screen>
  )
}

export default SigningRecordScreen
