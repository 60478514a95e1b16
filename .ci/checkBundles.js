// Fails if a release bundle holds a module from dev/: `node .ci/checkBundles.js EXPORT_DIRECTORY`.
const fs = require('node:fs')
const path = require('node:path')

const checkBundle = (exportDirectory, platform) => {
  const [mapPath] = fs.globSync(path.join(exportDirectory, `_expo/static/js/${platform}/*.map`))
  const { sources } = JSON.parse(fs.readFileSync(mapPath, 'utf8'))
  const projectSources = sources.filter((source) => !source.includes('node_modules/'))
  const devSources = projectSources.filter((source) => /(^|\/)dev\//.test(source))
  if (projectSources.length === 0 || devSources.length > 0) {
    throw new Error(`The ${platform} bundle is empty or holds modules from dev/: ${devSources}`)
  }
  const megabytes = fs.statSync(mapPath.replace(/\.map$/, '')).size / 1e6
  console.log(
    `${platform}: ${megabytes.toFixed(1)} MB, ${projectSources.length} project modules, none from dev/`,
  )
}

for (const platform of ['ios', 'android']) {
  checkBundle(process.argv[2], platform)
}
