import { buildViewBox, isMoreThanDot, STROKE_WIDTH } from '@/utils/signature'

describe('a signature', () => {
  test('of 300 × 100 on a larger pad is cropped to its strokes', () => {
    const strokes = [
      [
        [250, 130],
        [400, 230],
      ],
      [
        [420, 150],
        [550, 180],
      ],
    ]

    const [, , width, height] = buildViewBox(strokes).split(' ').map(Number)

    expect([width - 2 * STROKE_WIDTH, height - 2 * STROKE_WIDTH]).toEqual([300, 100])
  })

  test('of scattered dots is not accepted', () => {
    expect(
      isMoreThanDot([
        [[10, 10]],
        [
          [200, 90],
          [201, 91],
        ],
      ]),
    ).toBe(false)
  })

  test('of one short line is accepted', () => {
    expect(
      isMoreThanDot([
        [
          [10, 10],
          [30, 10],
        ],
      ]),
    ).toBe(true)
  })
})
