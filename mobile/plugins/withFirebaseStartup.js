const { withAppDelegate } = require('expo/config-plugins')

const CONFIGURE_CALL = 'FirebaseApp.configure()'
const LAUNCH_METHOD_PATTERN = /didFinishLaunchingWithOptions launchOptions:[^{]*\{\n/

/** Firebase's own plugin adds the import, but finds no anchor for the call in SDK 58's template. */
const insertConfigureCall = (appDelegateSource) => {
  if (appDelegateSource.includes(CONFIGURE_CALL)) {
    return appDelegateSource
  }
  if (!LAUNCH_METHOD_PATTERN.test(appDelegateSource)) {
    throw new Error(`AppDelegate.swift has no didFinishLaunchingWithOptions for ${CONFIGURE_CALL}`)
  }
  return appDelegateSource.replace(LAUNCH_METHOD_PATTERN, `$&    ${CONFIGURE_CALL}\n`)
}

module.exports = (config) =>
  withAppDelegate(config, (iosConfig) => {
    iosConfig.modResults.contents = insertConfigureCall(iosConfig.modResults.contents)
    return iosConfig
  })

module.exports.insertConfigureCall = insertConfigureCall
