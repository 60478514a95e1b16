import { createCheck } from '@/__tests__/support/checks'
import { buildCheckInput, checkSchema } from '@/models/checkForm'

const parseSetup = (overrides) =>
  checkSchema.safeParse({ ...buildCheckInput(), make: 'VW', model: 'Golf', ...overrides })

test.each(['05/2019', '5.2019', '052019', ' 5,2019 '])('"%s" is May 2019', (text) => {
  expect(parseSetup({ firstRegistrationMonth: text }).data).toMatchObject({
    firstRegistrationMonth: '2019-05',
    title: 'VW Golf, 2019',
  })
})

test.each(['13/2019', '2019', '05/19', '01/2099'])('first registration "%s" is invalid', (text) => {
  expect(parseSetup({ firstRegistrationMonth: text }).success).toBe(false)
})

test('a setup that is saved unchanged keeps its values', () => {
  const check = createCheck({ askingPriceCents: 123_450 })

  expect(check).toMatchObject(checkSchema.parse(buildCheckInput(check)))
})
