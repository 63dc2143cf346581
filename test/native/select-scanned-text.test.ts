import { selectScannedText } from '../../src/platform/native/camera/select-scanned-text';

const TICKET_PAYLOAD =
  'EVT1:6f1d2c3b-8a47-4e59-b0c2-91d3e4f5a6b7:Q7mZ2xK9pL4vB8nR3tW6yC';
const SPONSOR_URL = 'https://example.com';

test('prefers a ticket to another code in the same frame', () => {
  expect(selectScannedText([SPONSOR_URL, TICKET_PAYLOAD])).toBe(TICKET_PAYLOAD);
});

test('returns the first code of a frame that has no ticket', () => {
  expect(selectScannedText([SPONSOR_URL, 'other'])).toBe(SPONSOR_URL);
});

test('returns undefined for a frame that has no code', () => {
  expect(selectScannedText([])).toBeUndefined();
});
