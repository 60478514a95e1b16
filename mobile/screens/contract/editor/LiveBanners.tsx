import { useTranslation } from 'react-i18next'

import Banner from '@/components/Banner'
import SyncBanner from '@/components/SyncBanner'
import { useIsConnectionInterrupted } from '@/hooks/useLiveContract'
import { useEditor } from '@/screens/contract/editor/editorContext'
import {
  dismissClearedSignatures,
  useContractSelector,
  useHasClearedSignatures,
} from '@/stores/contracts'

/** Notices that can appear at any scroll position, so they stand below the header. */
const LiveBanners = () => {
  const { t } = useTranslation()
  const { contractId } = useEditor()
  const isInterrupted = useIsConnectionInterrupted()
  const hasClearedSignatures = useHasClearedSignatures(contractId)
  const canBeSigned = useContractSelector(contractId, ({ activeStage }) => activeStage !== null)

  return (
    <>
      <SyncBanner isPaused={isInterrupted} />
      {hasClearedSignatures && canBeSigned && (
        <Banner
          isFullWidth
          icon="signature-freehand"
          message={t('contract.notices.signaturesCleared')}
          actionLabel={t('contract.notices.dismiss')}
          onPress={() => dismissClearedSignatures(contractId)}
        />
      )}
    </>
  )
}

export default LiveBanners
