import { registerRootComponent } from 'expo'
import { createElement } from 'react'

import App from '@/App'
import { env } from '@/config/env'
import { nativeBilling } from '@/device/billing'
import { nativeCrashReporter } from '@/device/crashReporter'
import { nativeDevice } from '@/device/nativeDevice'

const { apiUrl } = env
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built; see .env.example')
}

const device = { ...nativeDevice, billing: nativeBilling, crashReporter: nativeCrashReporter }

registerRootComponent(() => createElement(App, { device, apiUrl }))
