import { useTranslation } from 'react-i18next'
import { StyleSheet, Text, View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'

import { fonts, objectColors } from '@/config/theme'

interface LicensePlateProps {
  plate: string
  size?: keyof typeof HEIGHT_BY_SIZE
}

const HEIGHT_BY_SIZE = { regular: 30, large: 40 }
const REGULAR_LENGTH = 9
const STAR_ANGLES = Array.from({ length: 12 }, (_, index) => (index * Math.PI) / 6)

/** A German plate. It is a picture of an object, so it ignores colour scheme and text size. */
const LicensePlate = ({ plate, size = 'regular' }: LicensePlateProps) => {
  const { t } = useTranslation()
  const height = HEIGHT_BY_SIZE[size]
  // A long plate is set smaller, so that it stays about as wide as a regular one.
  const fontSize = height * 0.54 * Math.min(1, REGULAR_LENGTH / plate.length)

  return (
    <View
      accessible
      role="img"
      aria-label={t('garage.plateLabel', { plate })}
      style={[styles.plate, { height }]}
    >
      <View style={styles.band}>
        <Svg width={height * 0.5} height={height - 3} viewBox="0 0 15 27">
          {STAR_ANGLES.map((angle) => (
            <Circle
              key={angle}
              cx={7.5 + 4 * Math.cos(angle)}
              cy={8 + 4 * Math.sin(angle)}
              r={0.65}
              fill={objectColors.plateStars}
            />
          ))}
          <Path
            d="M5.4 16.6h1.7a3.1 3.1 0 0 1 0 6.2H5.4z"
            fill="none"
            stroke={objectColors.paper}
            strokeWidth={1.4}
          />
        </Svg>
      </View>
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[styles.text, { fontSize, paddingHorizontal: height * 0.24 }]}
      >
        {plate.toUpperCase().replace(/[\s-]+/g, ' ')}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  plate: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    overflow: 'hidden',
    borderWidth: 1.5,
    borderRadius: 5,
    borderColor: objectColors.black,
    backgroundColor: objectColors.paper,
  },
  band: { alignSelf: 'stretch', backgroundColor: objectColors.plateBlue },
  text: { flexShrink: 1, fontFamily: fonts.bold, letterSpacing: 0.5, color: objectColors.black },
})

export default LicensePlate
