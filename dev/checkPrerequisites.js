// Plain JavaScript, so that an outdated Node can run it. The server reports a missing PostgreSQL.
const { spawnSync } = require('node:child_process')

const MIN_NODE_MAJOR_VERSION = 24

const findProblem = () => {
  if (parseInt(process.versions.node, 10) < MIN_NODE_MAJOR_VERSION) {
    return `Node ${MIN_NODE_MAJOR_VERSION} or newer is required; this is ${process.version}.`
  }
  if (spawnSync('uv', ['--version']).error) {
    return 'uv is required and is not on PATH: https://docs.astral.sh/uv/'
  }
  return null
}

const problem = findProblem()
if (problem) {
  console.error(problem)
  process.exit(1)
}
