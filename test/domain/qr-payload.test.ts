import { createHash } from 'node:crypto';
import {
  formatQrPayload,
  hashTicketCode,
  parseQrPayload,
} from '../../domain/qr-payload';

const eventId = '5b1f0c3e-7a52-4d1b-9e64-0c2f8a7d41ab';
const ticketCode = 'Zk3mQ9xTb7LpA2vRc8NwEd';
const payload = `EVT1:${eventId}:${ticketCode}`;

test('formats a payload as prefix, event id and ticket code', () => {
  expect(formatQrPayload({ eventId, ticketCode })).toBe(payload);
});

test.each([
  ['nothing around it', payload],
  ['surrounding whitespace', ` \t${payload}\r\n`],
  ['an ECI prefix', `\\000026${payload}\n`],
  ['an uppercase event id', `EVT1:${eventId.toUpperCase()}:${ticketCode}`],
])('parses a payload with %s', (_, scannedText) => {
  expect(parseQrPayload(scannedText)).toEqual({ eventId, ticketCode });
});

test.each([
  ['empty text', ''],
  ['a URL', 'https://example.com'],
  ['another version', payload.replace('EVT1', 'EVT2')],
  ['a short code', payload.slice(0, -1)],
  ['a long code', `${payload}x`],
  ['two payloads', `${payload}\n${payload}`],
])('rejects %s', (_, scannedText) => {
  expect(parseQrPayload(scannedText)).toBeNull();
});

test('hashes a code to the first 32 hex digits of its SHA-256', () => {
  const digest = createHash('sha256').update(ticketCode).digest('hex');

  expect(hashTicketCode(ticketCode)).toBe(digest.slice(0, 32));
});
