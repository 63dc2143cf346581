import type { CameraOutput } from 'react-native-vision-camera';

/**
 * Returns a camera output that calls onCodesScanned with the QR codes of each frame.
 * Metro resolves this module to its .android or .ios file.
 */
export function useQrOutput(
  onCodesScanned: (scannedTexts: string[]) => void,
): CameraOutput;
