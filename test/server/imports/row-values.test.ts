import { buildTicketType } from '../../support/server-fixtures';
import { HEADER_ROW, setUpEventFactory } from './import-fixtures';

const createEmptyEvent = setUpEventFactory();

test.each([
  ['inactive_status', ',invalid,,Backstage,,refunded,0'],
  ['missing_name', ',invalid,,Backstage,,,0'],
  ['invalid_email', 'Ada,invalid,,Backstage,,,0'],
  ['unknown_ticket_type', 'Ada,,,Backstage,,,0'],
  ['invalid_quantity', `${'a'.repeat(201)},,,VIP,,,0`],
  ['value_too_long', `${'a'.repeat(201)},,,VIP,,,1`],
])(
  'skips a row as %s when that is the first reason that applies',
  async (reason, row) => {
    const { importFile } = await createEmptyEvent();

    const result = await importFile(`${HEADER_ROW},quantity\n${row}`);

    expect(result).toMatchObject({
      importedCount: 0,
      skippedRows: [{ rowNumber: 2, reason }],
    });
  },
);

test.each([
  ['a zero-width space', '\u200B'],
  ['an end-of-file character', '\x1A'],
])('reads a name that is only %s as missing', async (_kind, name) => {
  const { importRows } = await createEmptyEvent();

  const { skippedRows } = await importRows(`${name},,,VIP`);

  expect(skippedRows).toEqual([{ rowNumber: 2, reason: 'missing_name' }]);
});

test('skips a row whose name is too long only because of inner spaces', async () => {
  const { importRows } = await createEmptyEvent();

  const { skippedRows } = await importRows(`Ada${' '.repeat(5000)}Lee,,,VIP`);

  expect(skippedRows).toEqual([{ rowNumber: 2, reason: 'value_too_long' }]);
});

test('reads only the start of an oversized cell', async () => {
  const { importRows } = await createEmptyEvent();

  const result = await importRows(`Ada,,,${'a'.repeat(5000)}`);

  expect(result.unknownTicketTypes).toEqual([`${'a'.repeat(300)}…`]);
});

test("gives a ticket its type's price and a generated order reference", async () => {
  const { importRows, listTickets } = await createEmptyEvent();

  await importRows('Ada,,,VIP');

  expect(listTickets()).toMatchObject([
    { orderAmountMinor: 19900, orderRef: expect.stringMatching(/\w/) },
  ]);
});

describe('ticket types', () => {
  test('match without regard to case, spacing or Unicode form', async () => {
    const ticketTypes = [
      buildTicketType(),
      buildTicketType({ name: 'Café Pass' }),
    ];
    const { importRows, listTickets } = await createEmptyEvent({ ticketTypes });

    await importRows('Ada,,,CAFE\u0301\u00A0 pass');

    expect(listTickets()).toMatchObject([{ ticketType: 'Café Pass' }]);
  });

  test('are required when the event has several', async () => {
    const { importFile } = await createEmptyEvent();

    const { skippedRows } = await importFile('name\nAda');

    expect(skippedRows).toEqual([
      { rowNumber: 2, reason: 'unknown_ticket_type' },
    ]);
  });

  test('that the event lacks are listed once each', async () => {
    const { importRows } = await createEmptyEvent({
      ticketTypes: [buildTicketType()],
    });

    const result = await importRows(
      'Ada,,,Press',
      'Bo,,,PRESS',
      'Cy,,,Crew',
      'Di,,,Staff,,refunded',
    );

    expect(result.unknownTicketTypes).toEqual(['Press', 'Crew']);
  });
});

describe('status', () => {
  test.each([
    'Refunded',
    'CANCELLED',
    'canceled',
    'voided',
    'declined',
    'Not Attending',
    'expired',
    'waitlist',
    'invited',
    'pending',
    'pending_approval',
    'AWAITING_PAYMENT',
    'Cancelado',
    'storniert',
  ])('%s skips the row', async status => {
    const { importRows } = await createEmptyEvent();

    const { skippedRows } = await importRows(`Ada,,,VIP,,${status}`);

    expect(skippedRows).toEqual([{ rowNumber: 2, reason: 'inactive_status' }]);
  });

  test.each(['paid', 'Checked In', 'Not checked in', 'Partially refunded'])(
    '%s imports the row',
    async status => {
      const { importRows } = await createEmptyEvent();

      expect(await importRows(`Ada,,,VIP,,${status}`)).toMatchObject({
        importedCount: 1,
      });
    },
  );

  test('can be a yes-or-no column beside the status column', async () => {
    const { importFile, listNames } = await createEmptyEvent();

    await importFile(
      'Name,Ticket,Status,Void Status\nAda,VIP,complete,true\nBo,VIP,complete,false',
    );

    expect(listNames()).toEqual(['Bo']);
  });
});

describe('quantity', () => {
  const headerRow = 'name,ticket_type,order_ref,quantity';

  test.each([
    ['', 1],
    ['2.00', 2],
    ['100', 100],
  ])('"%s" creates %i tickets', async (quantity, importedCount) => {
    const { importFile } = await createEmptyEvent();

    expect(
      await importFile(`${headerRow}\nAda,VIP,R1,${quantity}`),
    ).toMatchObject({ importedCount });
  });

  test.each(['0', '101', '-1', '1.5', '1.000', '1e1', 'two'])(
    '%s is invalid',
    async quantity => {
      const { importFile } = await createEmptyEvent();

      const { skippedRows } = await importFile(
        `${headerRow}\nAda,VIP,R1,${quantity}`,
      );

      expect(skippedRows).toEqual([
        { rowNumber: 2, reason: 'invalid_quantity' },
      ]);
    },
  );

  test("that equals the order's row count creates one ticket per row", async () => {
    const { importFile, listNames } = await createEmptyEvent();

    await importFile(`${headerRow}\nAda,VIP,R1,2\nBo,VIP,R1,2`);

    expect(listNames()).toEqual(['Ada', 'Bo']);
  });

  test('treats rows without an order reference as separate orders', async () => {
    const { importFile, listNames } = await createEmptyEvent();

    await importFile(`${headerRow}\nAda,VIP,,2\nBo,VIP,,2`);

    expect(listNames()).toEqual(['Ada', 'Ada', 'Bo', 'Bo']);
  });
});

describe('capacity', () => {
  const createEventForTwo = () =>
    createEmptyEvent({ ticketTypes: [buildTicketType({ capacity: 2 })] });

  test('skips new rows beyond it and keeps unchanged rows', async () => {
    const { importRows } = await createEventForTwo();
    await importRows('Ada');

    expect(await importRows('Bo', 'Cy', 'Ada')).toMatchObject({
      importedCount: 1,
      unchangedCount: 1,
      skippedRows: [{ rowNumber: 3, reason: 'capacity_reached' }],
    });
  });

  test('skips the whole row when only some of its tickets fit', async () => {
    const { importFile, listNames } = await createEventForTwo();

    await importFile('name,quantity\nAda,3\nBo,1');

    expect(listNames()).toEqual(['Bo']);
  });

  test('is released by a cancellation later in the same file', async () => {
    const { importRows } = await createEventForTwo();
    await importRows('Ada', 'Bo');

    expect(await importRows('Cy', 'Ada,,,,,refunded')).toMatchObject({
      importedCount: 1,
      cancelledCount: 1,
    });
  });
});
