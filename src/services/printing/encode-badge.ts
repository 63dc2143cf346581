import { Buffer } from 'buffer';
import wrapAnsi from 'wrap-ansi';
import type { Badge } from '../../platform/badge-printer';
import {
  ALIGN_CENTER,
  encodePaperFeed,
  encodeQrCode,
  INITIALIZE,
  SELECT_HEADING_TEXT,
  SELECT_NORMAL_TEXT,
  SELECT_UTF8,
} from './esc-pos-commands';

/** 58 mm paper is 384 dots wide. A CJK character takes two columns. */
const COLUMN_COUNT = 32;
/** A ticket's QR code and its quiet zone are 45 modules, or 360 dots, wide. */
const QR_MODULE_SIZE_DOTS = 8;
/** Moves the end of the badge past the tear bar. */
const BOTTOM_MARGIN_LINE_COUNT = 4;

const WHITESPACE_OR_CONTROL_PATTERN = /[\s\p{Cc}]+/gu;

/** Replaces control characters with spaces, because the printer would execute them. */
function encodeParagraph(text: string): number[] {
  const printableText = text.replace(WHITESPACE_OR_CONTROL_PATTERN, ' ').trim();
  const wrappedText = wrapAnsi(printableText, COLUMN_COUNT, { hard: true });
  return [...Buffer.from(`${wrappedText}\n`)];
}

/** Returns the ESC/POS commands that print `badge` on 58 mm paper. */
export function encodeBadge(badge: Badge): Uint8Array {
  return Uint8Array.from([
    ...INITIALIZE,
    ...SELECT_UTF8,
    ...ALIGN_CENTER,
    ...SELECT_HEADING_TEXT,
    ...encodeParagraph(badge.attendeeName),
    ...SELECT_NORMAL_TEXT,
    ...encodeParagraph(badge.ticketTypeName),
    ...encodeParagraph(badge.eventName),
    ...encodePaperFeed(1),
    ...encodeQrCode(badge.qrPayload, QR_MODULE_SIZE_DOTS),
    ...encodePaperFeed(BOTTOM_MARGIN_LINE_COUNT),
  ]);
}
