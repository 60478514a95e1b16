import { compareBlocks } from '@/utils/contentChanges'

describe('the comparison with the last review', () => {
  const price = { key: 'payment.price', kind: 'row', label: 'Kaufpreis', text: '12.500' }

  test('reports the previous text of a changed block', () => {
    const changes = compareBlocks([price], [{ ...price, text: '13.500' }])

    expect([...changes.previousTextByKey]).toEqual([['payment.price', '12.500']])
  })

  test('reports an added block', () => {
    expect([...compareBlocks([], [price]).previousTextByKey]).toEqual([['payment.price', null]])
  })

  test('ignores a removed block that was blank', () => {
    expect(compareBlocks([{ ...price, text: '' }], []).removedBlocks).toEqual([])
  })

  test('reports a removed block', () => {
    expect(compareBlocks([price], []).removedBlocks).toEqual([price])
  })
})
