/** The mileage rules of the service book. */
import type { CalendarDate } from '@/utils/dates'

export interface MileageReading {
  id: string
  date: CalendarDate
  mileageKm: number
  createdAt: string
}

export interface MileageConflict<T> {
  /** The position of `neighbour` relative to the reading that was checked. */
  side: 'previous' | 'next'
  neighbour: T
}

/** Oldest first. Readings of one day keep the order in which they were entered. */
export const compareReadings = (a: MileageReading, b: MileageReading): number => {
  if (a.date !== b.date) {
    return a.date < b.date ? -1 : 1
  }
  return Date.parse(a.createdAt) - Date.parse(b.createdAt)
}

/** Compares `reading` with its two neighbours by date. `readings` may hold its stored version. */
export const findMileageConflict = <T extends MileageReading>(
  reading: MileageReading,
  readings: T[],
): MileageConflict<T> | null => {
  const otherReadings = readings.filter(({ id }) => id !== reading.id).sort(compareReadings)
  const previous = otherReadings.filter((other) => compareReadings(other, reading) <= 0).at(-1)
  const next = otherReadings.find((other) => compareReadings(other, reading) > 0)
  if (previous && reading.mileageKm < previous.mileageKm) {
    return { side: 'previous', neighbour: previous }
  }
  if (next && reading.mileageKm > next.mileageKm) {
    return { side: 'next', neighbour: next }
  }
  return null
}

/** Derived on every read, so that a corrected or deleted entry leaves no trace in the vehicle. */
export const getDisplayedMileage = (vehicleMileageKm: number, readings: MileageReading[]): number =>
  readings.reduce((highestKm, { mileageKm }) => Math.max(highestKm, mileageKm), vehicleMileageKm)
