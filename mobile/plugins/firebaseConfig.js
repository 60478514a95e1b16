const fs = require('node:fs')
const path = require('node:path')

const APP_DIRECTORY = path.join(__dirname, '..')

/** `configuredPath` is trusted to exist, so that a typing error fails the prebuild. */
const findFile = (configuredPath, defaultName) => {
  const filePath = path.resolve(APP_DIRECTORY, configuredPath || defaultName)
  return configuredPath || fs.existsSync(filePath) ? filePath : undefined
}

/** Returns the paths of both Google services files, or null if neither is configured. */
const findGoogleServicesFiles = () => {
  const android = findFile(process.env.GOOGLE_SERVICES_JSON, 'google-services.json')
  const ios = findFile(process.env.GOOGLE_SERVICES_PLIST, 'GoogleService-Info.plist')
  if (Boolean(android) !== Boolean(ios)) {
    throw new Error(
      'Firebase needs both google-services.json (GOOGLE_SERVICES_JSON) and ' +
        `GoogleService-Info.plist (GOOGLE_SERVICES_PLIST); found only ${android ?? ios}`,
    )
  }
  return android ? { android, ios } : null
}

/** Returns `config` with Crashlytics added if the Google services files are configured. */
const addFirebaseConfig = (config) => {
  // Autolinking adds the Firebase core pod to every build, configured or not.
  const plugins = [...config.plugins, path.join(__dirname, 'withDynamicFrameworks.js')]
  const files = findGoogleServicesFiles()
  if (!files) {
    return { ...config, plugins }
  }
  return {
    ...config,
    android: { ...config.android, googleServicesFile: files.android },
    ios: { ...config.ios, googleServicesFile: files.ios },
    plugins: [
      ...plugins,
      '@react-native-firebase/app',
      '@react-native-firebase/crashlytics',
      path.join(__dirname, 'withFirebaseStartup.js'),
    ],
  }
}

module.exports = { addFirebaseConfig, findGoogleServicesFiles }
