import { execFileSync } from 'node:child_process'
import path from 'node:path'

import { addFirebaseConfig } from '@/plugins/firebaseConfig'
import { insertConfigureCall } from '@/plugins/withFirebaseStartup'

jest.mock('node:fs', () => ({ ...jest.requireActual('node:fs'), existsSync: () => false }))

const BASE_CONFIG = { ios: {}, android: {}, plugins: [] }

const readTemplateAppDelegate = () => {
  const archivePath = path.join(path.dirname(require.resolve('expo/package.json')), 'template.tgz')
  return execFileSync('tar', ['-xzOf', archivePath, 'package/ios/HelloWorld/AppDelegate.swift'], {
    encoding: 'utf8',
  })
}

afterEach(() => {
  delete process.env.GOOGLE_SERVICES_JSON
  delete process.env.GOOGLE_SERVICES_PLIST
})

test('without the Google services files the Firebase plugins are left out', () => {
  expect(addFirebaseConfig(BASE_CONFIG).plugins).not.toContain('@react-native-firebase/app')
})

test('with both files the config names them and the Crashlytics plugin', () => {
  process.env.GOOGLE_SERVICES_JSON = '/secrets/android.json'
  process.env.GOOGLE_SERVICES_PLIST = '/secrets/ios.plist'

  expect(addFirebaseConfig(BASE_CONFIG)).toEqual({
    android: { googleServicesFile: '/secrets/android.json' },
    ios: { googleServicesFile: '/secrets/ios.plist' },
    plugins: expect.arrayContaining(['@react-native-firebase/crashlytics']),
  })
})

test('one file without the other is an error', () => {
  process.env.GOOGLE_SERVICES_JSON = '/secrets/android.json'

  expect(() => addFirebaseConfig(BASE_CONFIG)).toThrow('found only /secrets/android.json')
})

test("Firebase is configured first in the launch method of Expo's template", () => {
  expect(insertConfigureCall(readTemplateAppDelegate())).toMatch(
    /didFinishLaunchingWithOptions[^{]*\{\n +FirebaseApp\.configure\(\)\n/,
  )
})

test('a second prebuild adds no second call', () => {
  const source = insertConfigureCall(readTemplateAppDelegate())

  expect(insertConfigureCall(source)).toBe(source)
})
