import QRCode from 'qrcode';
import { formatQrPayload, type QrPayload } from '../../domain/qr-payload';

/** The white border that the QR standard requires, in modules. */
const QUIET_ZONE_WIDTH = 4;
const PIXELS_PER_MODULE = 8;

export function renderQrPng(payload: QrPayload): Promise<Buffer> {
  return QRCode.toBuffer(formatQrPayload(payload), {
    margin: QUIET_ZONE_WIDTH,
    scale: PIXELS_PER_MODULE,
  });
}

export function renderQrSvg(payload: QrPayload): Promise<string> {
  return QRCode.toString(formatQrPayload(payload), {
    type: 'svg',
    margin: QUIET_ZONE_WIDTH,
  });
}
