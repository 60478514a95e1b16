import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler'
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

const MAX_SCALE = 6
const DOUBLE_TAP_SCALE = 2.5
const SWIPE_DISTANCE = 64

interface ZoomableImageProps {
  uri: string
  label: string
  /** A horizontal swipe while not zoomed: 1 asks for the next image, -1 for the previous. */
  onSwipe: (step: number) => void
}

const ZoomableImage = ({ uri, label, onSwipe }: ZoomableImageProps) => {
  const size = useSharedValue({ width: 0, height: 0 })
  const scale = useSharedValue(1)
  const offsetX = useSharedValue(0)
  const offsetY = useSharedValue(0)

  const moveTo = (x: number, y: number): void => {
    'worklet'
    const overflowRatio = (scale.get() - 1) / 2
    const maxX = size.get().width * overflowRatio
    const maxY = size.get().height * overflowRatio
    offsetX.set(clamp(x, -maxX, maxX))
    offsetY.set(clamp(y, -maxY, maxY))
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE)
      const ratio = nextScale / scale.get()
      // The point between the fingers stays where it is.
      const x = focalX - size.get().width / 2
      const y = focalY - size.get().height / 2
      scale.set(nextScale)
      moveTo(x - (x - offsetX.get()) * ratio, y - (y - offsetY.get()) * ratio)
    },
  })
  const pan = usePanGesture({
    maxPointers: 1,
    onUpdate: ({ changeX, changeY }) => moveTo(offsetX.get() + changeX, offsetY.get() + changeY),
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX))
      }
    },
  })
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE
      scale.set(withTiming(nextScale))
      offsetX.set(withTiming((size.get().width / 2 - x) * (nextScale - 1)))
      offsetY.set(withTiming((size.get().height / 2 - y) * (nextScale - 1)))
    },
  })
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap)

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }))

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={styles.viewport}
        onLayout={({ nativeEvent: { layout } }) =>
          size.set({ width: layout.width, height: layout.height })
        }
      >
        <Animated.View style={[styles.fill, transformStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri }}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={false}
            draggable={false}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
})

export default ZoomableImage
