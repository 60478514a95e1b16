// Renders the PNG icons from mobile/assets/logo.svg: `node dev/renderIcons.js CHROMIUM_PATH`.
const fs = require('node:fs')
const path = require('node:path')

const { chromium } = require('@playwright/test')

const ASSET_DIRECTORY = path.join(__dirname, '../mobile/assets')

// Android masks an adaptive icon to its central 61%.
const ICONS = [
  { fileName: 'icon.png', size: 1024, logoScale: 0.74, background: '#c2410c' },
  { fileName: 'adaptive-icon.png', size: 1024, logoScale: 0.5, background: 'transparent' },
  { fileName: 'logo.png', size: 512, logoScale: 1, background: 'transparent' },
  { fileName: 'notification-icon.png', size: 96, logoScale: 1, background: 'transparent' },
]

const renderIcons = async (executablePath) => {
  const logo = fs.readFileSync(path.join(ASSET_DIRECTORY, 'logo.svg'), 'utf8')
  const browser = await chromium.launch({ executablePath })
  for (const { fileName, size, logoScale, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } })
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <div style="display: flex; width: ${size * logoScale}px">${logo}</div>
      </body>`)
    await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true })
  }
  await browser.close()
}

renderIcons(process.argv[2])
