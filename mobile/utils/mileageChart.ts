/** The geometry of the mileage chart, shared by the screen and the PDF. */
import type { CalendarDate } from '@/utils/dates'
import { compareReadings } from '@/utils/mileage'
import type { MileageReading } from '@/utils/mileage'

interface Point {
  x: number
  y: number
}

export interface MileageChart {
  points: Point[]
  /** SVG path data. */
  linePath: string
  areaPath: string
  firstDate: CalendarDate
  lastDate: CalendarDate
  lowestKm: number
  highestKm: number
}

// The lowest reading stays this fraction of the height above the baseline.
const BASELINE_CLEARANCE = 0.1

const getFraction = (value: number, minimum: number, maximum: number): number =>
  maximum === minimum ? 0.5 : (value - minimum) / (maximum - minimum)

/** Fits the readings into `width` × `height`. Returns null unless they span at least two days. */
export const buildMileageChart = (
  readings: MileageReading[],
  width: number,
  height: number,
): MileageChart | null => {
  const sortedReadings = [...readings].sort(compareReadings)
  const firstDate = sortedReadings.at(0)?.date
  const lastDate = sortedReadings.at(-1)?.date
  if (!firstDate || !lastDate || firstDate === lastDate) {
    return null
  }
  const mileages = sortedReadings.map(({ mileageKm }) => mileageKm)
  const lowestKm = Math.min(...mileages)
  const highestKm = Math.max(...mileages)
  const points = sortedReadings.map(({ date, mileageKm }) => ({
    x: width * getFraction(Date.parse(date), Date.parse(firstDate), Date.parse(lastDate)),
    y: height * (1 - BASELINE_CLEARANCE) * (1 - getFraction(mileageKm, lowestKm, highestKm)),
  }))
  const linePath = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`
  const areaPath = `${linePath}V${height}H0Z`
  return { points, linePath, areaPath, firstDate, lastDate, lowestKm, highestKm }
}
