import { Camera, CameraType } from 'react-native-camera-kit';

const BARCODE_TYPES = ['qr'];
// The library's default of 2000 ms slows the scanning of a batch.
const SCAN_INTERVAL_MS = 400;

/**
 * Mount only while the camera permission is granted. `onCode` repeats for as
 * long as a code stays in view.
 */
export default function ScannerView({ isTorchOn, onCode, style }) {
  function reportCode({ nativeEvent }) {
    if (nativeEvent.codeStringValue) {
      onCode(nativeEvent.codeStringValue);
    }
  }

  return (
    <Camera
      style={style}
      cameraType={CameraType.Back}
      resizeMode="cover"
      torchMode={isTorchOn ? 'on' : 'off'}
      scanBarcode
      allowedBarcodeTypes={BARCODE_TYPES}
      scanThrottleDelay={SCAN_INTERVAL_MS}
      onReadCode={reportCode}
    />
  );
}
