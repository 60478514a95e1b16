import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'

import AppText from '@/components/AppText'
import ButtonRow from '@/components/ButtonRow'
import PdfPreview from '@/components/PdfPreview'
import Screen from '@/components/Screen'
import { MAX_BAR_FONT_SCALE } from '@/config/theme'
import { useAction } from '@/hooks/useAction'
import { useFileUri } from '@/hooks/useFileUri'
import type { SigningParamList } from '@/navigation/signingScreens'
import type { ScreenProps } from '@/navigation/types'
import { fetchContractContent, fetchSaleNotice } from '@/services/contractService'
import type { ContractContent } from '@/services/contractTypes'
import { setStepDone } from '@/stores/afterSale'
import { useIsOnline } from '@/stores/connectivity'
import { printContent, saveContent } from '@/stores/contractDocuments'
import { waitForPendingEdits } from '@/stores/contracts'
import { findDocumentBySource, sharePdf, useDocuments } from '@/stores/documents'
import { showToast } from '@/utils/toast'

const STEP_BY_NOTICE = {
  registrationOffice: 'notifyRegistrationOffice',
  insurer: 'notifyInsurer',
} as const

const fetchPreviewContent = async (
  params: SigningParamList['ContractPreview'],
): Promise<ContractContent> => {
  if ('notice' in params) {
    return fetchSaleNotice(params.contractId, params.notice)
  }
  // A draft can be signed in ink, so it must hold the user's last keystrokes. Offline, the fetch fails.
  if (useIsOnline.getState()) {
    await waitForPendingEdits(params.contractId)
  }
  return fetchContractContent(params.contractId, params.stage, params.version)
}

const ContractPreviewScreen = ({ route: { params } }: ScreenProps<'ContractPreview'>) => {
  const { t } = useTranslation()
  const documents = useDocuments()
  const [content, setContent] = useState<ContractContent>()
  const file = useFileUri(
    useCallback(async () => {
      const fetchedContent = await fetchPreviewContent(params)
      setContent(fetchedContent)
      return printContent(fetchedContent)
    }, [params]),
  )

  const share = useAction(async (uri: string, { documentTitle }: ContractContent) => {
    await sharePdf(uri, documentTitle)
    if ('notice' in params) {
      await setStepDone(params.contractId, STEP_BY_NOTICE[params.notice])
    }
  })
  const save = useAction(async (uri: string, savedContent: ContractContent) => {
    await saveContent(savedContent, uri)
    showToast(t('signing.preview.saved'))
  })

  const renderFooter = () => {
    const { uri } = file
    if (!uri || !content) {
      return null
    }
    const shareButton = {
      icon: 'share-variant-outline',
      label: t('common.share'),
      isLoading: share.isPending,
      onPress: () => share.run(uri, content),
    } as const
    const saveButton = {
      label: t('common.save'),
      isLoading: save.isPending,
      onPress: () => save.run(uri, content),
    }
    const canSave = content.sourceId && !findDocumentBySource(documents, content.sourceId)
    return <ButtonRow primary={shareButton} secondary={canSave ? saveButton : undefined} />
  }

  return (
    <Screen
      title={t(
        'notice' in params ? 'signing.preview.noticeTitle' : `signing.stages.${params.stage}`,
      )}
      isScrollable={false}
      toolbar={
        'notice' in params && (
          <AppText variant="caption" isSecondary maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t(`signing.preview.instructions.${params.notice}`)}
          </AppText>
        )
      }
      footer={renderFooter()}
    >
      <PdfPreview file={file} />
    </Screen>
  )
}

export default ContractPreviewScreen
