import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import BottomSheet from '@/components/BottomSheet'
import FieldMessage from '@/components/FieldMessage'
import { layout, objectColors } from '@/config/theme'
import type { ViewfinderProps } from '@/device/qrScanner'
import { getDevice } from '@/device/registry'

interface QrScanSheetProps extends ViewfinderProps {
  error?: string
  onDismiss: () => void
}

const QrScanSheet = ({ error, onDismiss, ...viewfinderProps }: QrScanSheetProps) => {
  const { t } = useTranslation()
  const { Viewfinder } = getDevice().qrScanner

  return (
    <BottomSheet title={t('contract.code.scan')} onDismiss={onDismiss}>
      <View style={styles.camera}>
        <Viewfinder {...viewfinderProps} />
        <View style={styles.target} />
      </View>
      <FieldMessage error={error} hint={t('contract.code.scanHint')} />
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  camera: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: layout.radius,
    backgroundColor: objectColors.black,
  },
  target: {
    position: 'absolute',
    inset: '18%',
    pointerEvents: 'none',
    borderWidth: 3,
    borderRadius: 20,
    borderColor: objectColors.paper,
  },
})

export default QrScanSheet
