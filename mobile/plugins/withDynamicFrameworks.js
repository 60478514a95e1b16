const { withPodfileProperties } = require('expo/config-plugins')

/** React Native Firebase stops `pod install` under the template's static linkage. */
module.exports = (config) =>
  withPodfileProperties(config, (iosConfig) => {
    iosConfig.modResults['ios.useFrameworks'] = 'dynamic'
    return iosConfig
  })
