/** The vehicles, appointments and service entries that the tours show. */
import type { Phone } from './fixtures'
import { getDateInDays, postAppointment, postVehicle } from './garage'
import { createPdfFile, createPhoto } from './sampleFiles'
import { postServiceEntry } from './serviceBook'

const CARS = [
  {
    vehicle: {
      nickname: 'Familiengolf',
      color: 'grey',
      vin: 'WVWZZZAUZKP512345',
      hsn: '0603',
      tsn: 'BJM',
      firstRegistration: '2019-03-14',
    },
    appointment: { type: 'inspection', dueDate: getDateInDays(12) },
  },
  {
    vehicle: {
      nickname: 'Stadtflitzer',
      make: 'Renault',
      model: 'Zoe',
      color: 'teal',
      plate: 'M ZE 88E',
      mileageKm: 31_050,
    },
    appointment: { type: 'service', dueDate: getDateInDays(124) },
  },
  {
    vehicle: {
      make: 'Opel',
      model: 'Corsa',
      color: 'burgundy',
      plate: 'TÖL-K 512',
      mileageKm: 142_900,
    },
    appointment: { type: 'insurance', dueDate: getDateInDays(-3) },
  },
]

// The seeded accounts would not do: an account's language overrides the variant's.
export const fillGarage = async (phone: Phone) => {
  for (const { vehicle, appointment } of CARS) {
    await postAppointment(phone, await postVehicle(phone, vehicle), appointment)
  }
  await phone.page.reload()
  return phone.page
}

export const GOLF = {
  nickname: 'Familiengolf',
  vin: 'WVWZZZ1KZAW123456',
  hsn: '0603',
  tsn: 'BJM',
  firstRegistration: '2019-03-14',
}

export const postHistory = async (phone, vehicleId) => {
  const { page } = phone
  const entries = [
    { date: '2021-03-15', mileageKm: 21_340, description: 'Erste Inspektion', costCents: null },
    {
      date: '2023-04-03',
      mileageKm: 45_980,
      description: `Zahnriemen, Wasserpumpe, Spannrolle und Keilrippenriemen nach Herstellervorgabe erneuert\n${'Kühlmittel abgelassen und neu befüllt. '.repeat(8)}`,
      workshop: 'Kraftfahrzeugmeisterbetrieb Müller & Söhne <GmbH> in Garmisch-Partenkirchen',
      costCents: 123_450,
      receipts: [await createPdfFile(['Geheim'], { password: 'secret' })],
    },
    { date: '2026-03-18', mileageKm: 74_105, workshop: 'Autohaus am Park' },
    {
      date: '2026-11-03',
      mileageKm: 82_640,
      description: 'Bremsen vorn erneuert\nScheiben und Beläge, Bremsflüssigkeit gewechselt',
      costCents: 41_280,
      receipts: [
        await createPhoto(page, { width: 1200, height: 1700 }),
        await createPdfFile(['Rechnung 4711']),
      ],
      photos: [await createPhoto(page, { seed: 2 }), await createPhoto(page, { seed: 3 })],
    },
  ]
  for (const entry of entries) {
    await postServiceEntry(phone, vehicleId, entry)
  }
}
