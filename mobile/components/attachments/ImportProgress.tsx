import { useTranslation } from 'react-i18next'

import AppText from '@/components/AppText'
import Overlay from '@/components/Overlay'
import ProgressBar from '@/components/ProgressBar'
import { createThemedStyles } from '@/hooks/useTheme'

interface ImportProgressProps {
  progress: number
}

/** Blocks the screen, so that no form is saved or left before its picked files have arrived. */
const ImportProgress = ({ progress }: ImportProgressProps) => {
  const { t } = useTranslation()
  const styles = useStyles()

  return (
    <Overlay
      title={t('files.preparing')}
      dismissable={false}
      overlayAccessibilityLabel={t('files.preparing')}
      contentContainerStyle={styles.surface}
    >
      <AppText variant="bodyStrong">{t('files.preparing')}</AppText>
      <ProgressBar progress={progress} label={t('files.preparing')} />
    </Overlay>
  )
}

const useStyles = createThemedStyles((colors) => ({
  surface: {
    width: 260,
    alignSelf: 'center',
    gap: 12,
    padding: 20,
    borderRadius: 20,
    backgroundColor: colors.surface,
  },
}))

export default ImportProgress
