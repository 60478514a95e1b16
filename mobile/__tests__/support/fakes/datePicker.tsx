import { parseISO } from 'date-fns'
import { TextInput } from 'react-native'

/** Confirms the ISO date that a test passes to `fireEvent.changeText` on "Date picker". */
export const FakeDatePicker = ({ onConfirm }) => (
  <TextInput aria-label="Date picker" onChangeText={(text) => onConfirm(parseISO(text))} />
)
