import fc from 'fast-check';
import QRCode from 'qrcode';
import { encodeBadge } from '../../src/services/printing/encode-badge';
import { buildBadge } from './build-badge';
import { decodeEscPos } from './decode-esc-pos';

const PAPER_WIDTH_DOTS = 384;
const QUIET_ZONE_MODULE_COUNT = 4;

function renderBadge(overrides = {}) {
  return decodeEscPos(encodeBadge(buildBadge(overrides)));
}

function renderNameLines(attendeeName) {
  return renderBadge({ attendeeName }).lines.slice(0, -2);
}

test('prints the name, the ticket type and the event name', () => {
  expect(renderBadge().lines).toEqual([
    'Amara Okafor',
    'VIP',
    'Harbour Design Week',
  ]);
});

test('prints the exact QR payload', () => {
  expect(renderBadge().qrCode.payload).toBe(buildBadge().qrPayload);
});

test('fits the QR code and its quiet zone on 58 mm paper', () => {
  const { payload, moduleSizeDots, errorCorrection } = renderBadge().qrCode;

  const { modules } = QRCode.create([{ data: payload, mode: 'byte' }], {
    errorCorrectionLevel: errorCorrection,
  });

  const moduleCount = modules.size + 2 * QUIET_ZONE_MODULE_COUNT;
  expect(moduleCount * moduleSizeDots).toBeLessThanOrEqual(PAPER_WIDTH_DOTS);
});

test('prints all four fields for a 60-character name and a 120-character event name', () => {
  const printout = renderBadge({
    attendeeName:
      'María de los Ángeles Fernández-Castellanos de la Cruz Ibáñez',
    eventName:
      'The Twenty-Seventh International Conference on Sustainable Harbour Engineering, Coastal Planning and Maritime Technology',
  });

  expect(printout.lines).toEqual([
    'María de los Ángeles',
    'Fernández-Castellanos de la Cruz',
    'Ibáñez',
    'VIP',
    'The Twenty-Seventh International',
    'Conference on Sustainable',
    'Harbour Engineering, Coastal',
    'Planning and Maritime Technology',
  ]);
  expect(printout.qrCode.payload).toBe(buildBadge().qrPayload);
});

test.each([
  'Łukasz Żółć',
  'Nguyễn Thị Hồng',
  'Ольга Иванова',
  '김민준',
  '𠮷田 花子',
])('prints the name %s unchanged', name => {
  expect(renderNameLines(name)).toEqual([name]);
});

test('breaks a word that is longer than 32 columns', () => {
  expect(renderNameLines('a'.repeat(40))).toEqual([
    'a'.repeat(32),
    'a'.repeat(8),
  ]);
});

test('counts a CJK character as two columns', () => {
  expect(renderNameLines(`A${'東'.repeat(20)}`)).toEqual([
    `A${'東'.repeat(15)}`,
    '東'.repeat(5),
  ]);
});

test('counts a letter with a combining accent as one column', () => {
  expect(renderNameLines('e\u0301'.repeat(32))).toEqual(['é'.repeat(32)]);
});

test('replaces control characters in a name with a space', () => {
  expect(renderNameLines('Ada\x1b@\x1dV\x00\r\n\x10\x04King\x7f')).toEqual([
    'Ada @ V King',
  ]);
});

test('sends the same commands whatever the text fields contain', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary-ascii', size: 'medium' }),
    fc.string({ unit: 'binary', size: 'medium' }),
  );
  const textFields = fc.record({
    attendeeName: text,
    ticketTypeName: text,
    eventName: text,
  });
  const expectedCommands = renderBadge().commands;

  fc.assert(
    fc.property(textFields, fields => {
      expect(renderBadge(fields).commands).toEqual(expectedCommands);
    }),
    { seed: 1 },
  );
});
