import { type PackerOptions, PNG } from 'pngjs';
import QRCode from 'qrcode';
import { formatQrPayload, type QrPayload } from '../../domain/qr-payload';

/** The white border that the QR standard requires, in modules. */
const QUIET_ZONE_WIDTH = 4;
const PIXELS_PER_MODULE = 8;
const BLACK = 0;
const WHITE = 255;

/** One grayscale byte a pixel, with the Up filter, which suits repeated rows. */
const PNG_OPTIONS: PackerOptions = {
  inputColorType: 0,
  colorType: 0,
  filterType: 2,
};

/** QRCode.toBuffer is several times slower: it tries five filters on RGBA rows. */
export function renderQrPng(payload: QrPayload): Buffer {
  const { modules } = QRCode.create(formatQrPayload(payload));
  const width = (modules.size + 2 * QUIET_ZONE_WIDTH) * PIXELS_PER_MODULE;
  const image = new PNG({ width, height: width });
  image.data = Buffer.alloc(width * width, WHITE);
  for (let rowIndex = 0; rowIndex < modules.size; rowIndex++) {
    for (let columnIndex = 0; columnIndex < modules.size; columnIndex++) {
      if (modules.get(rowIndex, columnIndex)) {
        drawModule(image, rowIndex, columnIndex);
      }
    }
  }
  return PNG.sync.write(image, PNG_OPTIONS);
}

function drawModule(image: PNG, rowIndex: number, columnIndex: number): void {
  const top = (QUIET_ZONE_WIDTH + rowIndex) * PIXELS_PER_MODULE;
  const left = (QUIET_ZONE_WIDTH + columnIndex) * PIXELS_PER_MODULE;
  for (let y = top; y < top + PIXELS_PER_MODULE; y++) {
    const offset = y * image.width + left;
    image.data.fill(BLACK, offset, offset + PIXELS_PER_MODULE);
  }
}

export function renderQrSvg(payload: QrPayload): Promise<string> {
  return QRCode.toString(formatQrPayload(payload), {
    type: 'svg',
    margin: QUIET_ZONE_WIDTH,
  });
}
