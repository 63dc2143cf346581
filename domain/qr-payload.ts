import { sha256 } from 'js-sha256';

export const TICKET_CODE_LENGTH = 22;

const QR_PAYLOAD_PATTERN = /^EVT1:([0-9a-fA-F-]{36}):([0-9A-Za-z]{22})$/;
/** Some hardware scanners prepend the ECI designator of UTF-8. */
const ECI_PREFIX_PATTERN = /^\\000026/;

export interface QrPayload {
  eventId: string;
  ticketCode: string;
}

export function formatQrPayload({ eventId, ticketCode }: QrPayload): string {
  return `EVT1:${eventId}:${ticketCode}`;
}

/** Removes surrounding whitespace and the ECI prefix from scannedText. */
export function normalizeScannedText(scannedText: string): string {
  return scannedText.trim().replace(ECI_PREFIX_PATTERN, '').trim();
}

/** Returns null unless scannedText has the form `EVT1:<eventId>:<ticketCode>`. */
export function parseQrPayload(scannedText: string): QrPayload | null {
  const match = QR_PAYLOAD_PATTERN.exec(normalizeScannedText(scannedText));
  return match && { eventId: match[1].toLowerCase(), ticketCode: match[2] };
}

/** Returns the first 32 hex digits of SHA-256(ticketCode). */
export function hashTicketCode(ticketCode: string): string {
  return sha256(ticketCode).slice(0, 32);
}
