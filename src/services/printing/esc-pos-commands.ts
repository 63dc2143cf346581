import { Buffer } from 'buffer';

const EOT = 0x04;
const DLE = 0x10;
const ESC = 0x1b;
const FS = 0x1c;
const GS = 0x1d;

export const INITIALIZE = [ESC, 0x40];
/** Enables multi-byte characters, then selects UTF-8 with a Sunmi extension. */
export const SELECT_UTF8 = [FS, 0x26, FS, 0x43, 0xff];
export const ALIGN_CENTER = [ESC, 0x61, 0x01];
export const SELECT_NORMAL_TEXT = [ESC, 0x45, 0x00, GS, 0x21, 0x00];
/** Bold and double height. The character width does not change. */
export const SELECT_HEADING_TEXT = [ESC, 0x45, 0x01, GS, 0x21, 0x01];

/** The printer answers each of these with one status byte. */
export const QUERY_COVER_STATUS = [DLE, EOT, 0x02];
export const QUERY_PAPER_STATUS = [DLE, EOT, 0x04];

const QR_SET_MODULE_SIZE = 0x43;
const QR_SET_MEDIUM_ERROR_CORRECTION = [0x45, 0x31];
const QR_STORE_DATA = [0x50, 0x30];
const QR_PRINT = [0x51, 0x30];

/** Returns a `GS ( k` command, whose body has a 16-bit little-endian length prefix. */
function encodeQrCommand(parameters: number[]): number[] {
  const body = [0x31, ...parameters];
  const lengthPrefix = [body.length % 256, Math.floor(body.length / 256)];
  return [GS, 0x28, 0x6b, ...lengthPrefix, ...body];
}

export function encodeQrCode(
  payload: string,
  moduleSizeDots: number,
): number[] {
  return [
    [QR_SET_MODULE_SIZE, moduleSizeDots],
    QR_SET_MEDIUM_ERROR_CORRECTION,
    [...QR_STORE_DATA, ...Buffer.from(payload)],
    QR_PRINT,
  ].flatMap(encodeQrCommand);
}

export function encodePaperFeed(lineCount: number): number[] {
  return [ESC, 0x64, lineCount];
}
