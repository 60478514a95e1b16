import { Camera, CameraView } from 'expo-camera'
import type { ComponentType } from 'react'
import { StyleSheet } from 'react-native'

export interface ViewfinderProps {
  /** Called for every frame that shows a QR code. */
  onScan: (text: string) => void
  /** Called when the camera cannot start. */
  onError: () => void
}

export interface QrScanner {
  /** Resolves to whether the camera may be used. */
  requestPermission: () => Promise<boolean>
  /** Fills its parent and scans while mounted. */
  Viewfinder: ComponentType<ViewfinderProps>
}

const NativeViewfinder = ({ onScan, onError }: ViewfinderProps) => (
  <CameraView
    facing="back"
    barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
    onBarcodeScanned={({ data }) => onScan(data)}
    onMountError={onError}
    style={StyleSheet.absoluteFill}
  />
)

export const nativeQrScanner: QrScanner = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Viewfinder: NativeViewfinder,
}
