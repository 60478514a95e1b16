import AxeBuilder from '@axe-core/playwright'
import type { Locator, Page } from '@playwright/test'

import de from '../../mobile/lang/de'
import en from '../../mobile/lang/en'
import { expect, test } from './fixtures'
import type { Phone, PhoneOptions } from './fixtures'

const ANIMATION_DURATION_MS = 350
const TEXTS = { de, en }

// Every pair of language, colour scheme and width occurs in one variant.
const VARIANTS = [
  { locale: 'de', colorScheme: 'light', width: 390 },
  { locale: 'en', colorScheme: 'dark', width: 390 },
  { locale: 'de', colorScheme: 'dark', width: 320 },
  { locale: 'en', colorScheme: 'light', width: 320 },
] as const

interface Tour {
  openPhone: (options?: PhoneOptions) => Promise<Phone>
  /** Saves a screenshot and fails on a serious accessibility violation. */
  capture: (page: Page, name: string) => Promise<void>
  /** The app's texts in the variant's language. */
  texts: typeof de
  locale: 'de' | 'en'
  outputDirectory: string
}

const listSeriousViolations = async (page: Page) => {
  const { violations } = await new AxeBuilder({ page })
    // Keyboard scrolling is a browser concern; a phone's screen reader scrolls by gesture.
    .disableRules(['scrollable-region-focusable'])
    .analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`)
}

/** Moves content from below the fold to the top of its scroll view. */
export const scrollToTop = (locator: Locator) =>
  locator.evaluate((element) => element.scrollIntoView({ block: 'start' }))

/** Runs `visitScreens` once per variant, into `e2e/screenshots/<variant>/<tour>-<name>.png`. */
export const defineTour = (tourName: string, visitScreens: (tour: Tour) => Promise<void>) => {
  for (const variant of VARIANTS) {
    const variantName = Object.values(variant).join('-')
    const outputDirectory = `e2e/screenshots/${variantName}`

    test(`${tourName} ${variantName}`, ({ openPhone }) =>
      visitScreens({
        openPhone: (options) => openPhone({ ...variant, ...options }),
        capture: async (page, name) => {
          await page.waitForTimeout(ANIMATION_DURATION_MS)
          await page.screenshot({ path: `${outputDirectory}/${tourName}-${name}.png` })
          expect.soft(await listSeriousViolations(page), name).toEqual([])
        },
        texts: TEXTS[variant.locale],
        locale: variant.locale,
        outputDirectory,
      }))
  }
}
