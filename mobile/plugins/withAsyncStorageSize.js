const { withGradleProperties } = require('expo/config-plugins')

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB'

/** Raises Android's 6 MB limit, which a long service book and the write queue share. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter(({ key }) => key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(megabytes) },
    ]
    return gradleConfig
  })
