const appConfig = require('../../mobile/app.config')

module.exports = { ...appConfig, extra: { apiPort: process.env.API_PORT ?? '8000' } }
