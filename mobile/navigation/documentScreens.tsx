import { Stack } from '@/navigation/stack'
import DocumentViewerScreen from '@/screens/documents/DocumentViewerScreen'

export type DocumentParamList = {
  DocumentViewer: { documentId: string }
}

export const documentScreens = (
  <>
    <Stack.Screen name="DocumentViewer" component={DocumentViewerScreen} />
  </>
)
