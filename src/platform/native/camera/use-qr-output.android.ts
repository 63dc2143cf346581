import type { CameraOutput } from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

/** A constant, because a new array recreates the output. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function useQrOutput(
  onCodesScanned: (scannedTexts: string[]) => void,
): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes =>
      onCodesScanned(barcodes.flatMap(barcode => barcode.rawValue ?? [])),
    // An error affects one frame, and scanning continues with the next.
    onError: error => console.warn('Failed to scan a camera frame', error),
  });
}
