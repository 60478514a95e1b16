import { TextInput } from 'react-native'

/** Scans the text that a test passes to `fireEvent.changeText` on "QR content". */
export const createFakeQrScanner = () => ({
  requestPermission: jest.fn(async () => true),
  Viewfinder: ({ onScan }) => <TextInput aria-label="QR content" onChangeText={onScan} />,
})
