/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Handschlag',
  slug: 'handschlag',
  scheme: 'handschlag',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'de.handschlag.app' },
  android: { package: 'de.handschlag.app' },
}
