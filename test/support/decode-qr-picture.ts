import jsQR, { type QRCode } from 'jsqr';
import { PNG } from 'pngjs';

export function findQrCode(pngBytes: Buffer): QRCode | null {
  const { data, width, height } = PNG.sync.read(pngBytes);
  return jsQR(new Uint8ClampedArray(data), width, height);
}

export function decodeQrPicture(pngBytes: Buffer): string | undefined {
  return findQrCode(pngBytes)?.data;
}
