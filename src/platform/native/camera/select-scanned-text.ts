import { parseQrPayload } from '../../../../domain/qr-payload';

/** Returns the first ticket among one frame's codes, or else the first code. */
export function selectScannedText(scannedTexts: string[]): string | undefined {
  return scannedTexts.find(parseQrPayload) ?? scannedTexts[0];
}
