import { Platform } from 'react-native'

// `Animated` reads this flag on import and then ends each animation at once. Otherwise the
// libraries' animations run on real timers and update components outside `act`.
Object.defineProperty(Platform, 'isDisableAnimations', { value: true })
