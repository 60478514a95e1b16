import { findMileageConflict, getDisplayedMileage } from '@/utils/mileage'
import { buildMileageChart } from '@/utils/mileageChart'

const createReading = (date, mileageKm, createdAt = '2027-01-01T10:00:00Z') => ({
  id: `${date}/${createdAt}`,
  date,
  mileageKm,
  createdAt,
})

const EARLIER = createReading('2025-03-01', 60_000)
const LATER = createReading('2026-03-01', 80_000)

describe('findMileageConflict', () => {
  test.each([
    [70_000, null],
    [60_000, null],
    [80_000, null],
    [55_000, { side: 'previous', neighbour: EARLIER }],
    [85_000, { side: 'next', neighbour: LATER }],
  ])('checks %i km against the neighbours on both sides', (mileageKm, expectedConflict) => {
    const reading = createReading('2025-09-01', mileageKm)

    expect(findMileageConflict(reading, [LATER, EARLIER])).toEqual(expectedConflict)
  })

  test('treats an existing reading of the same day as the previous one', () => {
    const reading = createReading(LATER.date, 70_000, '2027-01-02T10:00:00Z')

    expect(findMileageConflict(reading, [LATER])).toEqual({ side: 'previous', neighbour: LATER })
  })

  test('does not compare a corrected reading with its stored version', () => {
    expect(findMileageConflict({ ...LATER, mileageKm: 70_000 }, [EARLIER, LATER])).toBeNull()
  })
})

describe('getDisplayedMileage', () => {
  test('is the highest reading if that exceeds the mileage of the vehicle', () => {
    expect(getDisplayedMileage(50_000, [LATER, EARLIER])).toBe(80_000)
  })

  test('is the mileage of the vehicle if no reading exceeds it', () => {
    expect(getDisplayedMileage(90_000, [LATER, EARLIER])).toBe(90_000)
  })
})

describe('buildMileageChart', () => {
  test('spaces the points by date, not by index', () => {
    const readings = ['2026-01-11', '2026-01-01', '2026-01-02'].map((d) => createReading(d, 1))

    expect(buildMileageChart(readings, 100, 50).points.map(({ x }) => x)).toEqual([0, 10, 100])
  })

  test('draws a horizontal line for equal mileages', () => {
    const readings = [EARLIER, { ...LATER, mileageKm: EARLIER.mileageKm }]

    expect(buildMileageChart(readings, 100, 100).linePath).toBe('M0.0 45.0L100.0 45.0')
  })

  test('returns null for readings of a single day', () => {
    expect(buildMileageChart([EARLIER, EARLIER], 100, 50)).toBeNull()
  })
})
