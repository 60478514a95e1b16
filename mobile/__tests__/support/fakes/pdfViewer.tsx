import { View } from 'react-native'

/** Renders an image named "PDF", which has the viewer's props. */
export const createFakePdfViewer = () => ({
  PdfPages: (props) => <View accessible role="img" aria-label="PDF" {...props} />,
})
