import type de from '@/lang/de/checklist'

export default {
  registrationPart1: {
    title: 'Registration certificate part\u00a0I',
    question: 'Is the original registration certificate part I here?',
    hint: 'Ask for the “Zulassungsbescheinigung Teil I” itself, not a copy or a photo. Make, model and plate must match the car.',
  },
  registrationPart2: {
    title: 'Registration certificate part\u00a0II',
    question: 'Is the original registration certificate part II here?',
    hint: 'You cannot re-register the car without the “Zulassungsbescheinigung Teil II”. If a bank holds it, the car is usually still on finance.',
  },
  sellerIdentity: {
    title: 'Seller’s ID and keeper',
    question: 'Is the seller the registered keeper?',
    hint: 'Compare their ID with the name in part II. Anyone else needs a written power of attorney from the keeper.',
  },
  vinMatch: {
    title: 'VIN',
    question: 'Does the VIN on the car match the papers?',
    hint: 'Compare all 17 characters with field E. It is stamped into the body, often in the engine bay, and usually shown at the base of the windscreen.',
  },
  certificateNumber: {
    title: 'Number of part\u00a0II',
    question: 'Do part I and part II belong together?',
    hint: 'Field 16 of part I holds the number of part II. If it differs, one of the papers may be outdated or false.',
  },
  securityCodes: {
    title: 'Security codes',
    question: 'Are the security codes still covered?',
    hint: 'Newer papers and plate seals carry covered codes for online registration. An uncovered code invalidates that document.',
  },
  keeperCount: {
    title: 'Number of keepers',
    question: 'Does the number of keepers match the advert?',
    hint: 'Part II names the last two keepers and counts the earlier ones. Ask why if the car changed hands often or quickly.',
  },
  inspectionReport: {
    title: 'Roadworthiness test (HU)',
    question: 'Is the HU valid, and is its report here?',
    hint: 'Compare the sticker on the rear plate with part I. Read the defects and advisories in the last report.',
  },
  serviceRecord: {
    title: 'Service record',
    question: 'Is the service record complete?',
    hint: 'Check the date, mileage and stamp of each service. If the record is digital, ask for a printout.',
  },
  invoices: {
    title: 'Invoices',
    question: 'Are there invoices for servicing and repairs?',
    hint: 'The plate or VIN on each invoice must belong to this car. Ask what led to any paint or body work.',
  },
  mileageHistory: {
    title: 'Mileage across documents',
    question: 'Does the mileage agree with every document?',
    hint: 'It must rise steadily through HU reports, invoices and the service record, and stay below the odometer. Check the oil-change tag too.',
  },
  modifications: {
    title: 'Modifications',
    question: 'Are all modifications approved?',
    hint: 'Aftermarket wheels, suspension, exhaust or extra power need an approval or an entry in the papers. Ask to see the proof.',
  },
  conformityAndManual: {
    title: 'CoC and manual',
    question: 'Are the CoC and the manual included?',
    hint: 'The CoC is the maker’s certificate of conformity and also lists the permitted tyre sizes. It is often kept with the manual.',
  },
  recalls: {
    title: 'Recalls',
    question: 'Have all recalls been carried out?',
    hint: 'Ask for letters from the maker and workshop receipts. A franchised dealer can look up open recalls by VIN.',
  },
  batteryCertificate: {
    title: 'Battery health certificate',
    question: 'Does a certificate show a healthy battery?',
    hint: 'The state of health (SoH) should come from a recent, independent test and be well above the warranty threshold. Compare the VIN.',
  },
  batteryWarranty: {
    title: 'Battery warranty',
    question: 'Is the battery still under warranty?',
    hint: 'Look up the time and mileage limits in the warranty terms. It often holds only if no service was missed.',
  },
  batteryOwnership: {
    title: 'Battery ownership',
    question: 'Is the battery sold with the car?',
    hint: 'On some models it is only rented and has a monthly fee. Ask to see the proof of purchase or the rental contract.',
  },
  chargingHistory: {
    title: 'Charging history',
    question: 'Has the battery been charged gently?',
    hint: 'Ask about charging habits or look at the maker’s app. Constant rapid charging and long spells parked full or empty age it faster.',
  },
  colorMatch: {
    title: 'Colour match',
    question: 'Are all panels the same colour?',
    hint: 'Walk around the dry car in daylight, a few metres away. A metal panel with a different shade or gloss has probably been repainted.',
  },
  overspray: {
    title: 'Overspray',
    question: 'Are seals and trim free of paint?',
    hint: 'Look at the seals, wheel wells and door shuts. Paint mist and masking edges that you can feel give away a respray.',
  },
  panelGaps: {
    title: 'Panel gaps',
    question: 'Are the panel gaps even?',
    hint: 'Compare the gaps at the bonnet, doors and tailgate on both sides. Tapered or unequal gaps point to an accident.',
  },
  wingBolts: {
    title: 'Wing bolts',
    question: 'Are the wing bolts untouched?',
    hint: 'Open the bonnet and look at the bolts on the wings and hinges. Chipped paint shows that the part has been off.',
  },
  dents: {
    title: 'Dents and hail damage',
    question: 'Is the bodywork free of dents?',
    hint: 'Look along the sides and across the roof and bonnet at a shallow angle. Reflections reveal even small hail dents.',
  },
  scratches: {
    title: 'Scratches',
    question: 'Is the paint free of deep scratches?',
    hint: 'Check the bumpers, door edges and boot lip. If your fingernail catches, polishing will not be enough.',
  },
  bodyRust: {
    title: 'Rust at arches and sills',
    question: 'Are the arches and sills free of rust?',
    hint: 'Run a finger along the inner edge. Bubbles in the paint point to rust underneath.',
  },
  glass: {
    title: 'Glass',
    question: 'Is the glass free of cracks and chips?',
    hint: 'Look through the windscreen from inside and outside. Damage in the driver’s view or near the edge usually means a new one.',
  },
  lamps: {
    title: 'Lamps',
    question: 'Are all lamps clear and working?',
    hint: 'Have the dipped and main beam, brake lights, indicators and reversing light switched on. Look for cracks, cloudy lenses and water inside.',
  },
  doors: {
    title: 'Doors and locks',
    question: 'Do all doors and lids close properly?',
    hint: 'Open and close each one, including the fuel or charging flap. Then lock the car and pull every handle.',
  },
  seals: {
    title: 'Seals',
    question: 'Are the seals supple and intact?',
    hint: 'Press the rubber around the doors, windows and tailgate. Cracks and loose sections let water in.',
  },
  roof: {
    title: 'Sunroof or soft top',
    question: 'Does the sunroof or soft top work?',
    hint: 'Open and close it fully. Watch for jerky movement, tears and water stains on the headlining.',
  },
  treadDepth: {
    title: 'Tread depth',
    question: 'Do all tyres have enough tread?',
    hint: 'The legal minimum is 1.6 mm, and 3 mm is advisable. If the gold rim of a one-euro coin disappears in the groove, about 3 mm remain.',
  },
  tireCondition: {
    title: 'Tyre age and damage',
    question: 'Are the tyres recent and undamaged?',
    hint: 'The last four digits of the DOT code give the week and year, such as 1423. Look for cracks and bulges, above all after six years.',
  },
  tireWear: {
    title: 'Tyre wear',
    question: 'Are the tyres evenly worn?',
    hint: 'Turn the steering to full lock and compare the inner and outer edges. One-sided wear suggests poor alignment or suspension damage.',
  },
  rims: {
    title: 'Rims and wheel-lock key',
    question: 'Are the rims undamaged?',
    hint: 'Check the edges for dents, cracks and deep kerb marks. If there are locking wheel nuts, their key must be included.',
  },
  chargingCables: {
    title: 'Charging cables and socket',
    question: 'Are the charging cables and socket undamaged?',
    hint: 'Look along the full length of each cable without touching the contacts. Watch for crushed spots, discolouration and scorch marks.',
  },
  structuralRust: {
    title: 'Structural rust',
    question: 'Is the structure free of serious rust?',
    hint: 'Shine a light from the side on the chassis rails, axles and jacking points. Surface rust is normal, flaking metal is not. Never lie under a car on a jack.',
  },
  underseal: {
    title: 'Fresh underseal',
    question: 'Is the underside free of freshly coated patches?',
    hint: 'Fresh, deep black underseal can hide rust or repairs. Ask for the invoice and for photos from before.',
  },
  underbodyDamage: {
    title: 'Dents or welds',
    question: 'Is the underside free of kinks and patches?',
    hint: 'Compare the left side with the right. Buckled rails and rough welds point to serious damage.',
  },
  underbodyLeaks: {
    title: 'Leaks',
    question: 'Is it dry under the car?',
    hint: 'Look for stains where it is parked and for drips on the undertray. Clear water from the air conditioning is harmless.',
  },
  exhaust: {
    title: 'Exhaust',
    question: 'Is the exhaust sound and secure?',
    hint: 'Wiggle the cold tailpipe: nothing should knock. Soot at seams and joints marks a leak.',
  },
  rubberBoots: {
    title: 'Rubber boots',
    question: 'Are the rubber boots intact?',
    hint: 'Turn the steering to full lock and shine a light behind the front wheels. The ribbed boots must be neither split nor greasy.',
  },
  suspension: {
    title: 'Dampers and springs',
    question: 'Are the dampers and springs in good order?',
    hint: 'The car should sit level on flat ground. Look in the wheel wells for oily dampers and broken spring ends.',
  },
  brakeDiscs: {
    title: 'Discs and pads',
    question: 'Is there life left in the discs and pads?',
    hint: 'Look through the wheels. Deep grooves, a tall lip on the disc or pads under about 3 mm mean replacement soon.',
  },
  brakeLines: {
    title: 'Brake lines',
    question: 'Are the brake lines and hoses intact?',
    hint: 'Shine a light into each wheel well. The pipes must not be corroded, nor the hoses cracked or damp. If in doubt, do not drive.',
  },
  batteryHousing: {
    title: 'Battery housing',
    question: 'Is the battery housing undamaged?',
    hint: 'Shine a light under the floor and look for dents, cracks and deep scrapes. Never touch orange high-voltage cables.',
  },
  brakeCorrosion: {
    title: 'Brake corrosion',
    question: 'Are the brake discs bright and smooth?',
    hint: 'Regenerative braking leaves the brakes little to do. Wide rust bands and pitting, mostly at the rear, can fail the HU.',
  },
  coldEngine: {
    title: 'Cold on arrival',
    question: 'Is the engine cold when you arrive?',
    hint: 'Carefully hold your hand above the engine. A pre-warmed engine can hide starting trouble and noises.',
  },
  engineWash: {
    title: 'Freshly washed',
    question: 'Does the engine bay look unwashed?',
    hint: 'Some dust is normal and a good sign. A recent wash can hide leaks.',
  },
  oilLevel: {
    title: 'Oil level',
    question: 'Is the oil level right?',
    hint: 'Pull the dipstick, wipe it and dip again: the oil should be between the marks. Without a dipstick, use the on-board display.',
  },
  oilCap: {
    title: 'Residue under the oil cap',
    question: 'Is the oil cap free of pale sludge?',
    hint: 'Unscrew it with the engine off. Pale sludge can come from short trips, but also from a failed head gasket.',
  },
  oilLeaks: {
    title: 'Oil leaks',
    question: 'Is the outside of the engine dry?',
    hint: 'Shine a light along the joints around the engine and gearbox. Wet, shiny patches and drips show an oil leak.',
  },
  coolant: {
    title: 'Coolant',
    question: 'Is the coolant clear and topped up?',
    hint: 'The level in the tank should be between min and max, with no oil film or rusty colour. Never open the cap while it is warm.',
  },
  hoses: {
    title: 'Hoses',
    question: 'Are the hoses tight and supple?',
    hint: 'Look for cracks, bulges and tape. Pale crusts at the clamps are dried coolant.',
  },
  brakeFluid: {
    title: 'Brake fluid',
    question: 'Is the brake fluid pale and topped up?',
    hint: 'Read the level from outside the reservoir. It is usually changed every two years: ask for the receipt.',
  },
  belts: {
    title: 'Belts and timing-belt record',
    question: 'Are the belts sound and changed on time?',
    hint: 'With the engine off, look for cracks and fraying. If it has a timing belt, compare the last change with the service schedule.',
  },
  starterBattery: {
    title: '12 V battery',
    question: 'Is the 12 V battery in good condition?',
    hint: 'It should sit firmly, with clean terminals and no swelling. Ask its age: many last about five or six years.',
  },
  engineBayDamage: {
    title: 'Crash or marten traces',
    question: 'Is the engine bay free of crash and marten damage?',
    hint: 'Look for creased metal and glued headlamp brackets. Shredded insulation and bite marks on cables are the work of martens.',
  },
  odor: {
    title: 'Odour',
    question: 'Does the interior smell neutral?',
    hint: 'Get in and close the doors. A musty smell points to damp, and strong air freshener often masks smoke or pets.',
  },
  carpets: {
    title: 'Damp carpets',
    question: 'Are the carpets dry?',
    hint: 'Lift the mats and press the carpet in every footwell. Windows that are misted on the inside also give away damp.',
  },
  spareWheelWell: {
    title: 'Spare-wheel well',
    question: 'Is the well in the boot dry and straight?',
    hint: 'Lift the boot floor. Water and rust show a leak, and rippled metal a rear impact.',
  },
  seats: {
    title: 'Seats',
    question: 'Are the seats intact and adjustable?',
    hint: 'Try every adjustment and fold the rear seats. Look under any seat covers too.',
  },
  interiorWear: {
    title: 'Wear and mileage',
    question: 'Does the wear fit the mileage?',
    hint: 'Look at the steering wheel, pedals and driver’s seat. If they are worn or suspiciously new at a low mileage, ask why.',
  },
  seatBelts: {
    title: 'Seat belts',
    question: 'Do all seat belts work?',
    hint: 'Pull each one out fully, look for fraying and buckle it. It must lock when tugged and then retract by itself.',
  },
  trim: {
    title: 'Trim',
    question: 'Are the dashboard and trim undamaged?',
    hint: 'Look for cracks, drill holes and loose parts. Badly fitting airbag covers can be the result of an accident.',
  },
  warningLamps: {
    title: 'Warning lamps',
    question: 'Do the warning lamps come on and go out?',
    hint: 'Lamps such as airbag and ABS must light with the ignition and go out once the car has started. One that stays dark may have been disabled.',
  },
  heating: {
    title: 'Heating',
    question: 'Do the heating and fan work?',
    hint: 'Try every speed, and the heated seats and rear window. Warm air must arrive after a few minutes of running.',
  },
  airConditioning: {
    title: 'Air conditioning',
    question: 'Does the air conditioning cool?',
    hint: 'Set the lowest temperature: the air should soon be cold and not smell musty. Near freezing, it often does not switch on.',
  },
  windowsAndMirrors: {
    title: 'Windows and mirrors',
    question: 'Do the windows and mirrors work?',
    hint: 'Run each window all the way down and up. Adjust both mirrors, and try the wipers while you are there.',
  },
  infotainment: {
    title: 'Infotainment and parking aids',
    question: 'Do the radio, display and parking aids work?',
    hint: 'Try the speakers, navigation and phone connection. Select reverse to test the camera and sensors.',
  },
  keys: {
    title: 'Keys',
    question: 'Are all the keys here?',
    hint: 'There are usually at least two. Unlock and start the car with each, as replacements are expensive.',
  },
  emergencyKit: {
    title: 'Emergency kit',
    question: 'Is the emergency kit complete?',
    hint: 'A warning triangle, high-visibility vest and first-aid kit are compulsory. Check the spare wheel or repair kit, and the expiry dates.',
  },
  displayedRange: {
    title: 'Displayed range',
    question: 'Is the displayed range plausible?',
    hint: 'Scale it up to 100% charge and compare it with real-world figures for the model. Cold weather and driving style lower it markedly.',
  },
  driveFormalities: {
    title: 'Licence and insurance',
    question: 'Are licence and insurance settled?',
    hint: 'The car must be registered or carry short-term plates. Before you drive, put in writing who pays for any damage.',
  },
  coldStart: {
    title: 'Cold start',
    question: 'Does the cold engine start at once?',
    hint: 'Start it yourself, off the accelerator and with the window open. Long cranking or a rattle in the first seconds is a warning sign.',
  },
  idle: {
    title: 'Idle',
    question: 'Does the engine idle smoothly?',
    hint: 'The revs should settle after a short time and then hold steady. Switch on the lights and fan: it must not shake.',
  },
  engineNoise: {
    title: 'Engine noise',
    question: 'Is the drive free of unusual noises?',
    hint: 'Leave the radio off and listen while accelerating and coasting. Knocking, rattling or whining needs a workshop.',
  },
  exhaustSmoke: {
    title: 'Exhaust smoke',
    question: 'Is the exhaust free of smoke?',
    hint: 'Have someone blip the accelerator while you watch. Steam in cold weather is normal; blue, black or lasting white smoke is not.',
  },
  acceleration: {
    title: 'Acceleration',
    question: 'Does the car accelerate smoothly?',
    hint: 'Once it is warm, accelerate firmly on a clear road. It must neither jerk nor suddenly lose power.',
  },
  clutch: {
    title: 'Clutch',
    question: 'Does the clutch engage cleanly?',
    hint: 'It must not judder as you pull away. Accelerate in a high gear: if the revs rise but the speed does not, it is slipping.',
  },
  gearChanges: {
    title: 'Gear changes',
    question: 'Do the gears change cleanly?',
    hint: 'Use every gear, including reverse. A manual must not crunch, and an automatic must not jolt or hesitate.',
  },
  straightRunning: {
    title: 'Straight running',
    question: 'Does the car run straight?',
    hint: 'Hold the wheel lightly on a level, clear road. It should sit centred, not pull to one side and not shake at higher speed.',
  },
  steering: {
    title: 'Steering play',
    question: 'Does the steering respond without play?',
    hint: 'Even small movements must reach the wheels. Drive a slow, tight circle each way and listen for clicking.',
  },
  braking: {
    title: 'Even braking',
    question: 'Does the car brake firmly and straight?',
    hint: 'Warn your passenger and brake firmly once on a clear road. The pedal should be solid, with no pulling, judder or grinding.',
  },
  parkingBrake: {
    title: 'Parking brake',
    question: 'Does the parking brake hold?',
    hint: 'Stop on a slope, apply it and ease off the foot brake. The car must not roll.',
  },
  suspensionNoise: {
    title: 'Suspension noise',
    question: 'Is the suspension quiet on rough roads?',
    hint: 'Drive slowly over cobbles or speed bumps and listen for clunks. A hum that rises with speed can be a wheel bearing.',
  },
  alternatingCurrentCharging: {
    title: 'AC charging',
    question: 'Does the car charge at a wallbox or AC post?',
    hint: 'Plug it in for a few minutes. The connector must lock, and charging should run at the expected power with no error.',
  },
  directCurrentCharging: {
    title: 'DC charging',
    question: 'Does rapid charging work?',
    hint: 'Stop briefly at a rapid charger if the car has the socket. A cold or nearly full battery charges more slowly by design.',
  },
  afterDrive: {
    title: 'Temperature and leaks afterwards',
    question: 'Is everything dry and normally warm after the drive?',
    hint: 'The display must not report overheating. Look under the bonnet and under the car again, without touching hot parts.',
  },
} satisfies typeof de
