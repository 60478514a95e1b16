// The cases for dates and reminders are stated in Berlin time.
process.env.TZ = 'Europe/Berlin'

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
]

const createProject = (platform) => {
  const { watchPlugins, passWithNoTests, maxWorkers, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  )
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/mobile'],
    testMatch: ['<rootDir>/mobile/__tests__/**/*.test.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver',
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/mobile/__tests__/support/setup.ts'],
  }
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first render of a test file loads the whole app.
  testTimeout: 60_000,
}
