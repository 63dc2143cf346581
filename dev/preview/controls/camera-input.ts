import QRCode from 'qrcode';
import { emitDeviceEvent, logMessage } from '../simulated-device';

export async function showPicture(picture: ImageBitmapSource): Promise<void> {
  try {
    emitDeviceEvent('cameraFrame', await createImageBitmap(picture));
  } catch (error) {
    logMessage(`Cannot read the picture: ${error}`);
  }
}

export async function showQrCode(text: string): Promise<void> {
  try {
    await showPicture(await QRCode.toCanvas(text));
  } catch (error) {
    logMessage(`Cannot encode the text as a QR code: ${error}`);
  }
}
