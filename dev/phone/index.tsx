import { registerRootComponent } from 'expo'
import Constants from 'expo-constants'

import App from '@/App'
import { nativeDevice } from '@/device/nativeDevice'

import DevPanel from '../panel/DevPanel'
import { billingStandIn } from '../standIns/billing'
import { crashReporterStandIn } from '../standIns/crashReporter'
import { setSampleLegalLinks } from '../standIns/legalLinks'

const bundlerHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost'
const apiUrl = `http://${bundlerHost}:${Constants.expoConfig?.extra?.apiPort}`
const device = { ...nativeDevice, billing: billingStandIn, crashReporter: crashReporterStandIn }

const PhoneApp = () => (
  <>
    <App device={device} apiUrl={apiUrl} />
    <DevPanel />
  </>
)

setSampleLegalLinks()
registerRootComponent(PhoneApp)
