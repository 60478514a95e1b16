import type { Page } from '@playwright/test'

import en from '../../mobile/lang/en'
import type { ContractRole, ContractStage, FieldValues } from '../../mobile/services/contractTypes'
import { pressButton } from './actions'
import { createJoinedContract, fillContract, signContract } from './contracts'
import { test as baseTest } from './fixtures'
import type { Phone } from './fixtures'
import { fetchDocument, readPdf, waitForPdf } from './pdf'

type Texts = typeof en

const POINT_COUNT = 28

export const test = baseTest.extend<{ seller: Phone; buyer: Phone }>({
  seller: async ({ openPhone }, use) => use(await openPhone({ tier: 'premium' })),
  buyer: async ({ openPhone }, use) => use(await openPhone({ tier: 'free' })),
})

/** Starts on the summary, and returns the saved PDF's text. */
export const saveContractPdf = async ({ page, api }: Phone) => {
  await pressButton(page, 'Save contract as PDF')
  await waitForPdf(page)
  return readPdf((await fetchDocument(api, 'contract')).bytes)
}

/** Draws a row of loops above the line of the open signature pad. */
export const drawSignature = async (page: Page, texts: Texts = en) => {
  const { x, y, width } = await page.getByText(texts.signing.pad.hint).boundingBox()
  for (let index = 0; index < POINT_COUNT; index++) {
    const amplitude = index < 7 ? 42 : 18
    await page.mouse.move(
      x + (0.9 * width * index) / POINT_COUNT + 14 * Math.cos(index * 1.2),
      y - 20 + amplitude * Math.sin(index * 1.2),
    )
    if (index === 0) {
      await page.mouse.down()
    }
  }
  await page.mouse.up()
}

/** Starts on the review screen. */
export const signOnPad = async (page: Page, role: ContractRole, texts: Texts = en) => {
  await pressButton(page, texts.signing.review.signAs[role])
  await drawSignature(page, texts)
  await pressButton(page, texts.signing.pad.confirm)
}

export const signAsBoth = async (
  seller: Phone,
  buyer: Phone,
  contractId: string,
  stage: ContractStage = 'purchase',
) => {
  await fillContract(seller, contractId)
  await signContract(seller, contractId, 'seller', stage)
  await signContract(buyer, contractId, 'buyer', stage)
}

export const createCompletedContract = async (
  seller: Phone,
  buyer: Phone,
  initialFields: FieldValues = {},
) => {
  const contractId = await createJoinedContract(seller, buyer, { initialFields })
  await signAsBoth(seller, buyer, contractId)
  return contractId
}
