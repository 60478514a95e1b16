import type { Page } from '@playwright/test'

import en from '../../mobile/lang/en'
import type { ContractRole, ContractStage, FieldValues } from '../../mobile/services/contractTypes'
import { pressButton } from './actions'
import { createJoinedContract, fillContract, signContract } from './contracts'
import type { Phone } from './fixtures'

type Texts = typeof en

const POINT_COUNT = 28

/** Draws a row of loops on the open signature pad. */
export const drawSignature = async (page: Page, texts: Texts = en) => {
  const canvas = page.getByRole('img', { name: texts.signing.pad.canvas })
  await canvas.waitFor()
  const { x, y, width, height } = await canvas.boundingBox()
  for (let index = 0; index < POINT_COUNT; index++) {
    const amplitude = index < 7 ? 42 : 18
    await page.mouse.move(
      x + width * (0.15 + (0.7 * index) / POINT_COUNT) + 14 * Math.cos(index * 1.2),
      y + height / 2 + amplitude * Math.sin(index * 1.2),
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

const signAsBoth = async (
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
