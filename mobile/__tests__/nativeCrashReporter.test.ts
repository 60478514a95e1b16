// Runs the adapter on the real Firebase library; only its native modules are replaced.

const SECRET = 'Erika Brandt, 12.500 EUR'

const originalHandler = ErrorUtils.getGlobalHandler()

const loadAdapter = ({ isConfigured }) => {
  const uploadedReports = []
  const nativeApps = [{ appConfig: { name: '[DEFAULT]' }, options: { appId: 'test' } }]
  const nativeModules = {
    NativeRNFBTurboApp: {
      NATIVE_FIREBASE_APPS: isConfigured ? nativeApps : [],
      addListener: () => {},
      removeListeners: () => {},
    },
    // An unconfigured build does not link Crashlytics.
    NativeRNFBTurboCrashlytics: isConfigured && {
      isCrashlyticsCollectionEnabled: true,
      isErrorGenerationOnJSCrashEnabled: true,
      isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
      setAttribute: async () => {},
      logPromise: async (message) => void uploadedReports.push({ message }),
      recordErrorPromise: async (report) => void uploadedReports.push(report),
    },
  }
  jest.resetModules()
  const { TurboModuleRegistry } = require('react-native')
  const getModule = TurboModuleRegistry.get
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation((name) => nativeModules[name] ?? getModule(name))
  const reactNativeHandler = jest.fn()
  ErrorUtils.setGlobalHandler(reactNativeHandler)
  const enablePromiseRejectionTracker = jest.fn()
  globalThis.HermesInternal = { enablePromiseRejectionTracker }

  const { nativeCrashReporter } = require('@/device/crashReporter')
  nativeCrashReporter.start()
  return { nativeCrashReporter, uploadedReports, reactNativeHandler, enablePromiseRejectionTracker }
}

const flushPromises = () => new Promise((resolve) => setTimeout(resolve))

afterEach(() => {
  ErrorUtils.setGlobalHandler(originalHandler)
  delete globalThis.HermesInternal
})

test('an uncaught error is uploaded with its frames and without its message', async () => {
  const { uploadedReports } = loadAdapter({ isConfigured: true })

  ErrorUtils.getGlobalHandler()(new TypeError(SECRET), true)
  await flushPromises()

  expect(uploadedReports).toMatchObject([{ message: 'TypeError (uncaught)' }])
  expect(uploadedReports[0].frames[0].file).toContain('nativeCrashReporter.test')
  expect(JSON.stringify(uploadedReports)).not.toContain('Erika')
})

test('a fatal error reaches the native crash without its message', async () => {
  const { reactNativeHandler } = loadAdapter({ isConfigured: true })

  ErrorUtils.getGlobalHandler()(new TypeError(SECRET), true)
  await flushPromises()

  expect(reactNativeHandler).toHaveBeenCalledWith(new Error('TypeError (uncaught)'), true)
})

test('a thrown string is not uploaded', async () => {
  const { uploadedReports } = loadAdapter({ isConfigured: true })

  ErrorUtils.getGlobalHandler()(SECRET, false)
  await flushPromises()

  expect(uploadedReports).toMatchObject([{ message: 'Error (uncaught)' }])
})

test('an unhandled rejection is uploaded without its message', async () => {
  const { uploadedReports, enablePromiseRejectionTracker } = loadAdapter({ isConfigured: true })

  enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, new Error(SECRET))
  await flushPromises()

  expect(uploadedReports).toMatchObject([{ message: 'Error (unhandledRejection)' }])
})

test('without a Firebase app the adapter starts and drops reports', async () => {
  const { nativeCrashReporter, uploadedReports, reactNativeHandler } = loadAdapter({
    isConfigured: false,
  })

  nativeCrashReporter.recordError(new Error('Error (action)'))
  await flushPromises()

  expect(uploadedReports).toEqual([])
  expect(ErrorUtils.getGlobalHandler()).toBe(reactNativeHandler)
})
