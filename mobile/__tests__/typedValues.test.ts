import { parseAmount, parseMileage } from '@/utils/typedValues'

// The server's parser tests read the same table.
import typedValues from '../../backend/tests/typed_values.json'

test.each(typedValues.amounts)('the amount $input is $expectedCents cents', (row) => {
  expect(parseAmount(row.input)).toBe(row.expectedCents)
})

test.each(typedValues.mileages)('the mileage $input is $expectedKm km', (row) => {
  expect(parseMileage(row.input)).toBe(row.expectedKm)
})
