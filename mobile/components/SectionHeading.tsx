import { StyleSheet } from 'react-native'

import AppText from '@/components/AppText'

interface SectionHeadingProps {
  title: string
}

const SectionHeading = ({ title }: SectionHeadingProps) => (
  <AppText role="heading" variant="captionStrong" isSecondary style={styles.heading}>
    {title}
  </AppText>
)

const styles = StyleSheet.create({
  heading: { marginTop: 8 },
})

export default SectionHeading
