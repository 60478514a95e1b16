const { findGoogleServicesFiles } = require('./plugins/firebaseConfig')

// Crashlytics adds a build step that needs the Google services file, so it is linked only with it.
module.exports = {
  dependencies: findGoogleServicesFiles()
    ? {}
    : { '@react-native-firebase/crashlytics': { platforms: { ios: null, android: null } } },
}
