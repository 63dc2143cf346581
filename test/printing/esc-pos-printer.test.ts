import { Buffer } from 'node:buffer';
import { systemClock } from '../../src/platform/clock';
import { createEscPosPrinter } from '../../src/services/printing/esc-pos-printer';
import { buildBadge } from './build-badge';
import { decodeEscPos } from './decode-esc-pos';

const COVER_QUERY = '100402';
const PAPER_QUERY = '100404';

/** Bits 1 and 4 are set in every status byte. */
const STATUS_OK = 0x12;
const STATUS_COVER_OPEN = 0x16;
const STATUS_PAPER_NEAR_END = 0x1e;
const STATUS_PAPER_END = 0x72;

function setUpPrinter({
  coverResponse = [STATUS_OK],
  paperResponse = [STATUS_OK],
  unreadBytes = [],
} = {}) {
  const responses = {
    [COVER_QUERY]: coverResponse,
    [PAPER_QUERY]: paperResponse,
  };
  const printedNames = [];
  const connection = {
    readBytes: async () => Uint8Array.from(unreadBytes.splice(0)),
    writeBytes: jest.fn(async bytes => {
      const response = responses[Buffer.from(bytes).toString('hex')];
      if (response) {
        unreadBytes.push(...response);
      } else {
        printedNames.push(decodeEscPos(bytes).lines[0]);
      }
    }),
  };
  const port = {
    detectPrinter: jest.fn(),
    openConnection: jest.fn(async () => connection),
  };
  const printer = createEscPosPrinter(port, systemClock);
  return { printer, port, connection, printedNames };
}

async function printBadges(printer, attendeeNames) {
  const results = attendeeNames.map(attendeeName =>
    printer.printBadge(buildBadge({ attendeeName })),
  );
  await jest.runAllTimersAsync();
  return Promise.all(results);
}

function delayNextConnection({ port, connection }, delayMs) {
  port.openConnection.mockImplementationOnce(
    () => new Promise(resolve => setTimeout(resolve, delayMs, connection)),
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['is ready', {}],
  ['is near the end of its paper', { paperResponse: [STATUS_PAPER_NEAR_END] }],
  ['answers no status query', { coverResponse: [], paperResponse: [] }],
  ['answered an earlier query late', { unreadBytes: [STATUS_COVER_OPEN] }],
])('prints on a printer that %s', async (_description, options) => {
  const { printer, printedNames } = setUpPrinter(options);

  expect(await printBadges(printer, ['Ada'])).toEqual(['printed']);
  expect(printedNames).toEqual(['Ada']);
});

test.each([
  ['out_of_paper', { paperResponse: [STATUS_PAPER_END] }],
  ['cover_open', { coverResponse: [STATUS_COVER_OPEN] }],
])('returns %s and sends no badge', async (expectedResult, options) => {
  const { printer, printedNames } = setUpPrinter(options);

  expect(await printBadges(printer, ['Ada'])).toEqual([expectedResult]);
  expect(printedNames).toEqual([]);
});

test('returns cover_open if the open cover also triggers the paper sensor', async () => {
  const { printer } = setUpPrinter({
    coverResponse: [STATUS_COVER_OPEN],
    paperResponse: [STATUS_PAPER_END],
  });

  expect(await printBadges(printer, ['Ada'])).toEqual(['cover_open']);
});

test('prints in call order when the first connection is slow', async () => {
  const fixture = setUpPrinter();
  delayNextConnection(fixture, 2000);

  await printBadges(fixture.printer, ['Ada', 'Ben', 'Cleo']);

  expect(fixture.printedNames).toEqual(['Ada', 'Ben', 'Cleo']);
});

test('abandons a badge whose connection times out', async () => {
  const fixture = setUpPrinter();
  delayNextConnection(fixture, 60_000);

  const results = await printBadges(fixture.printer, ['Ada', 'Ben']);

  expect(results).toEqual(['unavailable', 'printed']);
  expect(fixture.printedNames).toEqual(['Ben']);
});

test('returns unavailable if the connection fails', async () => {
  const { printer, port } = setUpPrinter();
  port.openConnection.mockRejectedValue(new Error('Bluetooth is disabled'));

  expect(await printBadges(printer, ['Ada'])).toEqual(['unavailable']);
});

test('prints the next badge after a failed write', async () => {
  const { printer, connection } = setUpPrinter();
  connection.writeBytes.mockRejectedValueOnce(new Error('Broken pipe'));

  const results = await printBadges(printer, ['Ada', 'Ben']);

  expect(results).toEqual(['unavailable', 'printed']);
});

test.each([true, false])(
  'isSupported resolves to %s when detectPrinter does',
  async hasPrinter => {
    const { printer, port } = setUpPrinter();
    port.detectPrinter.mockResolvedValue(hasPrinter);

    expect(await printer.isSupported()).toBe(hasPrinter);
  },
);

test('isSupported resolves to false when detectPrinter rejects', async () => {
  const { printer, port } = setUpPrinter();
  port.detectPrinter.mockRejectedValue(new Error('Bluetooth is disabled'));

  expect(await printer.isSupported()).toBe(false);
});
