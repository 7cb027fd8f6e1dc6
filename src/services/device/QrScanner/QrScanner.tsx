import { type ReactNode, Suspense } from "react"
import { Camera, CameraType } from "react-native-camera-kit"
import type { QrScannerProps } from "../types"
import styles from "./styles"

const SCAN_INTERVAL_MS = 1_500

/** Requires the camera permission. Calls `onScan` repeatedly while a code is visible. */
export default function QrScanner({ onScan }: QrScannerProps): ReactNode {
  return (
    // The library exports Camera through React.lazy.
    <Suspense>
      <Camera
        style={styles.camera}
        cameraType={CameraType.Back}
        resizeMode="cover"
        scanBarcode
        allowedBarcodeTypes={["qr"]}
        scanThrottleDelay={SCAN_INTERVAL_MS}
        onReadCode={({ nativeEvent }) => onScan(nativeEvent.codeStringValue)}
      />
    </Suspense>
  )
}
