const SOFT_HYPHEN = '\u00ad'

/** The last parts of the long German compounds in the app's texts and the guide. */
const COMPOUND_ENDINGS = [
  'anzeige',
  'bedingung',
  'beratung',
  'bescheinigung',
  'erklärung',
  'geräusch',
  'herstellen',
  'hundert',
  'kennzeichen',
  'nummer',
  'protokoll',
  'schein',
  'stand',
  'stelle',
  'untersuchung',
  'versicherung',
  'wagen',
  'zertifikat',
  'zulassung',
]

// Requires four letters before the ending, so that a prefix such as "Be" is not split off.
const COMPOUND_PATTERN = new RegExp(`([A-Za-zäöüß]{4})(${COMPOUND_ENDINGS.join('|')})`, 'g')

/** Marks where a compound may break. iOS does not hyphenate, and would break at any letter. */
export const insertSoftHyphens = (text: string): string =>
  text.replace(COMPOUND_PATTERN, `$1${SOFT_HYPHEN}$2`)
