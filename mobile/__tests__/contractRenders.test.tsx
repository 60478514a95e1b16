import { fireEvent, screen } from '@testing-library/react-native'

import { broadcastEvent, openEditor, openSection } from '@/__tests__/support/contractEditor'
import { createFieldEvent } from '@/__tests__/support/contracts'
import { waitForEmptyQueue } from '@/__tests__/support/writeQueue'

// Records each render of a field's control, of a section's card, and of the screen's frame.
const mockRenders = []
jest.mock('@/screens/contract/fields/FieldInput', () => ({
  __esModule: true,
  default: (props) => {
    mockRenders.push(props.field.key)
    return jest.requireActual('@/screens/contract/fields/FieldInput').default(props)
  },
}))
jest.mock('@/components/Card', () => ({
  __esModule: true,
  default: (props) => {
    mockRenders.push('Card')
    return jest.requireActual('@/components/Card').default(props)
  },
}))
jest.mock('@/components/Screen', () => ({
  __esModule: true,
  default: (props) => {
    mockRenders.push('Screen')
    return jest.requireActual('@/components/Screen').default(props)
  },
}))

test('a keystroke and its acknowledgement re-render no other field and not the form', async () => {
  await openEditor()
  await openSection('Vehicle')
  await openSection('Price and payment')
  await fireEvent(screen.getByLabelText('Make'), 'focus')
  mockRenders.length = 0

  await fireEvent.changeText(screen.getByLabelText('Make'), 'V')
  await waitForEmptyQueue()

  expect(new Set(mockRenders)).toEqual(new Set(['vehicle.make']))
})

test("the other party's keystroke re-renders only their field", async () => {
  const { contract } = await openEditor()
  await openSection('Buyer')
  mockRenders.length = 0

  await broadcastEvent('field:updated', createFieldEvent(contract, 'buyer.lastName', 'W'))

  expect(mockRenders).toEqual(['buyer.lastName'])
})
