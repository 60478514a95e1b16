const { name, slug, scheme, version, userInterfaceStyle } = require('../../mobile/app.config')

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['web'],
  extra: { apiPort: process.env.API_PORT ?? '8000' },
}
