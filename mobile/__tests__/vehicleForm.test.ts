import { createVehicle } from '@/__tests__/support/garage'
import { buildVehicleInput, vehicleSchema } from '@/models/vehicleForm'

// The server is tested against the same table.
import vehicleValues from '../../backend/tests/vehicle_values.json'

const parseWith = (overrides) =>
  vehicleSchema.safeParse({ ...buildVehicleInput(createVehicle()), ...overrides })

test.each(vehicleValues.accepted)(
  '$field $input becomes $expected',
  ({ field, input, expected }) => {
    expect(parseWith({ [field]: input }).data?.[field]).toBe(expected)
  },
)

test.each(vehicleValues.refused)(
  '$field $input is refused',
  ({ field, input, expectedMessage }) => {
    expect(parseWith({ [field]: input }).error?.issues).toMatchObject([
      { path: [field], message: expect.stringContaining(expectedMessage) },
    ])
  },
)

test('blank certificate values become null', () => {
  const result = parseWith({ plate: ' ', vin: '', hsn: '', tsn: '' })

  expect(result.data).toMatchObject({ plate: null, vin: null, hsn: null, tsn: null })
})

test('a vehicle that is opened and saved keeps its values', () => {
  expect(createVehicle()).toMatchObject(vehicleSchema.parse(buildVehicleInput(createVehicle())))
})
