export default { plateLabel: 'Kennzeichen {{plate}}' }
