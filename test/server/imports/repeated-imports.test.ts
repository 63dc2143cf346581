import { getSuccessBody } from '../../support/api-client';
import { buildTicketType, createAttendee } from '../../support/server-fixtures';
import { setUpEventFactory } from './import-fixtures';

const createEmptyEvent = setUpEventFactory();

const LEE_ROW = 'Lee Park,lee@example.com,+1 202 555 0143,General,F-7';
const KIM_ROW = LEE_ROW.replace('Lee', 'Kim');
const REFUNDED_LEE_ROW = `${LEE_ROW},refunded`;

async function createEventWithRows(...rows: string[]) {
  const fixture = await createEmptyEvent();
  await fixture.importRows(...rows);
  return fixture;
}

describe('row identity', () => {
  test('a longer file adds only the further occurrences of a row', async () => {
    const { importRows } = await createEventWithRows(LEE_ROW, LEE_ROW);

    const result = await importRows(LEE_ROW, LEE_ROW, LEE_ROW);

    expect(result).toMatchObject({
      importedCount: 1,
      unchangedCount: 2,
      warnings: [],
    });
  });

  test('ignores case, spacing and phone number formatting', async () => {
    const { importRows } = await createEventWithRows(LEE_ROW);

    const result = await importRows(
      'LEE  PARK,Lee@Example.com,1 (202) 555-0143,general,f-7',
    );

    expect(result).toMatchObject({ importedCount: 0, unchangedCount: 1 });
  });

  test.each([
    ['first imported', LEE_ROW],
    ['now stored', KIM_ROW],
  ])('matches an edited ticket by its values as %s', async (_version, row) => {
    const { importRows, editTicket, listNames } =
      await createEventWithRows(LEE_ROW);
    await editTicket(0, { name: 'Kim Park' });

    await importRows(row);

    expect(listNames()).toEqual(['Kim Park']);
  });

  test('matches an edited ticket with only one row', async () => {
    const { importRows, editTicket } = await createEventWithRows(LEE_ROW);
    await editTicket(0, { name: 'Kim Park' });

    expect(await importRows(LEE_ROW, KIM_ROW)).toMatchObject({
      importedCount: 1,
      unchangedCount: 1,
    });
  });

  test("adds nothing after a ticket was given another row's values", async () => {
    const { importRows, editTicket } = await createEventWithRows(
      LEE_ROW,
      KIM_ROW,
    );
    await editTicket(0, { name: 'Kim Park' });
    await editTicket(1, { name: 'Jo Park' });

    expect(await importRows(LEE_ROW, KIM_ROW)).toMatchObject({
      importedCount: 0,
      unchangedCount: 2,
    });
  });

  test('matches an edited ticket whose order reference was generated', async () => {
    const { importRows, editTicket } = await createEventWithRows('Jon,,,VIP');
    await editTicket(0, { name: 'John' });

    expect(await importRows('John,,,VIP')).toMatchObject({ importedCount: 0 });
  });

  test.each([
    ['Ada', 'Ada,,,General'],
    ['Ada,,,General', 'Ada'],
  ])(
    'matches %j with %j in an event with one ticket type',
    async (firstRow, secondRow) => {
      const { importRows } = await createEmptyEvent({
        ticketTypes: [buildTicketType()],
      });
      await importRows(firstRow);

      expect(await importRows(secondRow)).toMatchObject({ unchangedCount: 1 });
    },
  );

  test('distinguishes names that differ in the position of a space', async () => {
    const { importRows } = await createEventWithRows('Ann Abel,,,VIP');

    expect(await importRows('Anna Bel,,,VIP')).toMatchObject({
      importedCount: 1,
    });
  });

  test('matches a ticket that was not imported', async () => {
    const { owner, event, importRows } = await createEmptyEvent();
    await createAttendee(owner, event, { name: 'Ada', orderRef: 'R1' });

    expect(await importRows('Ada,,,General,R1')).toMatchObject({
      importedCount: 0,
    });
  });

  test('keeps tickets that the file does not list', async () => {
    const { importRows, listStatuses } = await createEventWithRows(LEE_ROW);

    await importRows('Ada,,,VIP');

    expect(listStatuses()).toEqual(['active', 'active']);
  });
});

describe('after a change of ticket types', () => {
  async function createEventWithRenamedType() {
    const fixture = await createEventWithRows(LEE_ROW);
    const { owner, event } = fixture;
    const typePath = `/events/${event.id}/ticket-types/${event.ticketTypes[0].id}`;
    await getSuccessBody(
      owner.request('PATCH', typePath, { name: 'Standard' }),
    );
    return fixture;
  }

  function addTicketType({ owner, event }, name: string) {
    return getSuccessBody(
      owner.request(
        'POST',
        `/events/${event.id}/ticket-types`,
        buildTicketType({ name }),
      ),
    );
  }

  test('a refund under the old name of a type cancels the ticket', async () => {
    const { importRows, listStatuses } = await createEventWithRenamedType();

    await importRows(REFUNDED_LEE_ROW);

    expect(listStatuses()).toEqual(['cancelled']);
  });

  test('the same file adds nothing to a new type with the old name', async () => {
    const fixture = await createEventWithRenamedType();
    await addTicketType(fixture, 'General');

    expect(await fixture.importRows(LEE_ROW)).toMatchObject({
      importedCount: 0,
      unchangedCount: 1,
    });
  });

  test('a refund without a type cancels a ticket imported without one', async () => {
    const fixture = await createEmptyEvent({
      ticketTypes: [buildTicketType()],
    });
    await fixture.importRows('Ada');
    await addTicketType(fixture, 'Crew');

    await fixture.importRows('Ada,,,,,refunded');

    expect(fixture.listStatuses()).toEqual(['cancelled']);
  });
});

describe('possible_duplicate', () => {
  test.each([
    ['email', 'L. Park,LEE@example.com,,General,G-1'],
    ['order reference', 'L. Park,,,General,F-7'],
  ])(
    'marks a new row with the %s of an unmatched ticket',
    async (_field, row) => {
      const { importRows } = await createEventWithRows(LEE_ROW);

      expect(await importRows(row)).toMatchObject({
        importedCount: 1,
        warnings: [{ rowNumber: 2, reason: 'possible_duplicate' }],
      });
    },
  );

  test('is not reported when a later row matches the ticket', async () => {
    const { importRows } = await createEventWithRows(LEE_ROW);

    expect(await importRows(KIM_ROW, LEE_ROW)).toMatchObject({ warnings: [] });
  });

  test('is not reported for a blank email and order reference', async () => {
    const { importRows } = await createEventWithRows('Ada,,,VIP');

    expect(await importRows('Bo,,,VIP')).toMatchObject({ warnings: [] });
  });
});

describe('inactive rows', () => {
  test('cancel the tickets when they cover every one with that identity', async () => {
    const { importRows, listStatuses } = await createEventWithRows(
      LEE_ROW,
      LEE_ROW,
      KIM_ROW,
    );

    const result = await importRows(REFUNDED_LEE_ROW, REFUNDED_LEE_ROW);

    expect(result).toMatchObject({ cancelledCount: 2, warnings: [] });
    expect(listStatuses()).toEqual(['cancelled', 'cancelled', 'active']);
  });

  test('cover as many tickets as their quantity', async () => {
    const { importFile } = await createEventWithRows('Ada,,,VIP', 'Ada,,,VIP');

    const result = await importFile(
      'name,ticket,quantity,status\nAda,VIP,2,refunded',
    );

    expect(result.cancelledCount).toBe(2);
  });

  test('do not count a ticket that is already cancelled', async () => {
    const { importRows } = await createEventWithRows(LEE_ROW);
    await importRows(REFUNDED_LEE_ROW);

    expect(await importRows(REFUNDED_LEE_ROW)).toMatchObject({
      cancelledCount: 0,
      warnings: [],
    });
  });

  test('warn and cancel nothing when they cover only some tickets', async () => {
    const { importRows } = await createEventWithRows(LEE_ROW, LEE_ROW);

    expect(await importRows(LEE_ROW, REFUNDED_LEE_ROW)).toMatchObject({
      cancelledCount: 0,
      warnings: [{ rowNumber: 3, reason: 'ambiguous_cancellation' }],
    });
  });

  test('do not warn once enough of the tickets are cancelled', async () => {
    const { importRows, editTicket } = await createEventWithRows(
      LEE_ROW,
      LEE_ROW,
    );
    await editTicket(0, { ticketStatus: 'cancelled' });

    const result = await importRows(LEE_ROW, REFUNDED_LEE_ROW);

    expect(result).toMatchObject({
      importedCount: 0,
      cancelledCount: 0,
      warnings: [],
    });
  });

  test('do not cancel the ticket of an identical active row', async () => {
    const { importRows, listStatuses } = await createEventWithRows(
      REFUNDED_LEE_ROW,
      LEE_ROW,
    );

    await importRows(REFUNDED_LEE_ROW, LEE_ROW);

    expect(listStatuses()).toEqual(['active']);
  });
});

test('an active row neither reactivates nor replaces a cancelled ticket', async () => {
  const { importRows, editTicket, listStatuses } =
    await createEventWithRows(LEE_ROW);
  await editTicket(0, { ticketStatus: 'cancelled' });

  await importRows(LEE_ROW);

  expect(listStatuses()).toEqual(['cancelled']);
});
