import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import Button from '@/components/Button'
import IconButton from '@/components/IconButton'
import { layout } from '@/config/theme'
import { createThemedStyles } from '@/hooks/useTheme'

// The window's width divided by the font scale.
const LABEL_MIN_WIDTH = 360

/** Shrinks to its icon where the label would leave the footer's primary button too little room. */
const PreviewButton = ({ onPress }: { onPress: () => void }) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const { width, fontScale } = useWindowDimensions()
  const props = { icon: 'file-eye-outline', label: t('contract.footer.preview'), onPress } as const

  return width / fontScale >= LABEL_MIN_WIDTH ? (
    <Button variant="outline" style={styles.labelled} {...props} />
  ) : (
    <View style={styles.outline}>
      <IconButton {...props} />
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  labelled: { paddingHorizontal: 12 },
  outline: {
    width: layout.controlHeight,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: layout.radius,
    borderColor: colors.inputBorder,
  },
}))

export default PreviewButton
