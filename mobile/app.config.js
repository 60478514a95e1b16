const path = require('node:path')

const permissionTexts = require('./lang/native.json')
const { version } = require('./package.json')
const { blockedPermissions } = require('./plugins/blockedPermissions')
const { addFirebaseConfig } = require('./plugins/firebaseConfig')

const APP_ID = process.env.APP_ID ?? 'de.handschlag.app'
const BRAND_COLOR = '#c2410c'
const DARK_BRAND_COLOR = '#7c2d12'

// Absolute, because dev/phone reuses this configuration from another directory.
const resolvePath = (relativePath) => path.join(__dirname, relativePath)

/** @type {import('expo/config').ExpoConfig} */
const config = {
  name: 'Handschlag',
  slug: 'handschlag',
  scheme: 'handschlag',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: resolvePath('assets/icon.png'),
  locales: { de: { ios: permissionTexts.de }, en: { ios: permissionTexts.en } },
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: process.env.PASSKEY_DOMAIN
      ? [`webcredentials:${process.env.PASSKEY_DOMAIN}`]
      : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // Cached contracts hold another person's address, so they stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: resolvePath('assets/adaptive-icon.png'),
      monochromeImage: resolvePath('assets/adaptive-icon.png'),
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions,
  },
  plugins: [
    [
      '@react-native-community/datetimepicker',
      { android: { datePicker: { colorAccent: { light: BRAND_COLOR, dark: BRAND_COLOR } } } },
    ],
    [
      'expo-camera',
      {
        cameraPermission: permissionTexts.en.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.en.NSCameraUsageDescription,
        photosPermission: permissionTexts.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['de', 'en'] }],
    [
      'expo-notifications',
      {
        icon: resolvePath('assets/notification-icon.png'),
        color: BRAND_COLOR,
        enableRemoteNotifications: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: resolvePath('assets/logo.png'),
        imageWidth: 140,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: DARK_BRAND_COLOR },
      },
    ],
    [resolvePath('plugins/withAsyncStorageSize.js'), { megabytes: 200 }],
  ],
}

module.exports = addFirebaseConfig(config)
