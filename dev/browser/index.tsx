import { registerRootComponent } from 'expo'
import Constants from 'expo-constants'

import App from '@/App'

import DevPanel from '../panel/DevPanel'
import { setSampleLegalLinks } from '../standIns/legalLinks'
import { browserDevice } from './browserDevice'
import PermissionsSection from './PermissionsSection'

// The end-to-end tests set both keys.
const apiUrl =
  localStorage.getItem('dev/apiUrl') ?? `http://localhost:${Constants.expoConfig?.extra?.apiPort}`
const isPanelHidden = localStorage.getItem('dev/isPanelHidden') === 'true'

const BrowserApp = () => (
  <>
    <App device={browserDevice} apiUrl={apiUrl} />
    {!isPanelHidden && (
      <DevPanel>
        <PermissionsSection />
      </DevPanel>
    )}
  </>
)

setSampleLegalLinks()
registerRootComponent(BrowserApp)
