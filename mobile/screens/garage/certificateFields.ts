/** Where each value stands in the registration certificate (Zulassungsbescheinigung Teil I). */
export const CERTIFICATE_CODES = {
  plate: 'A',
  firstRegistration: 'B',
  hsn: '2.1',
  tsn: '2.2',
  vin: 'E',
  make: 'D.1',
  model: 'D.3',
}

export type CertificateField = keyof typeof CERTIFICATE_CODES
