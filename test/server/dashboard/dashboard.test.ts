import { CONFLICT_PAGE_SIZE } from '../../../server/dashboard/conflicts';
import { createAttendees, updateAttendee } from '../../support/server-fixtures';
import { getTimeAt, startScenario } from '../support/scenario';

test('counts a ticket once per session and once for the event', async () => {
  const { owner, event, vipType, vipLounge, uploadRecords, fetchResource } =
    await startScenario();
  const [vipTicket] = await createAttendees(owner, event, 2, {
    ticketTypeId: vipType.id,
  });

  await uploadRecords([
    {},
    {},
    { ticketId: vipTicket.id },
    { ticketId: vipTicket.id, sessionId: vipLounge.id },
  ]);

  expect(await fetchResource('/dashboard')).toMatchObject({
    checkedInCount: 2,
    expectedCount: 3,
    duplicateCount: 1,
    sessions: [
      { checkedInCount: 2, expectedCount: 3 },
      { checkedInCount: 1, expectedCount: 2 },
    ],
  });
});

test('a checked-out ticket stays attended', async () => {
  const { uploadRecords, fetchResource } = await startScenario();

  await uploadRecords([
    { at: getTimeAt(-10) },
    { action: 'out', at: getTimeAt(-5) },
  ]);

  expect(await fetchResource('/dashboard')).toMatchObject({
    checkedInCount: 0,
    attendedCount: 1,
  });
});

test('a ticket cancelled after its check-in stays checked in and is not expected', async () => {
  const { owner, event, ticket, uploadRecords, fetchResource } =
    await startScenario();
  await uploadRecords();

  await updateAttendee(owner, event, ticket, { ticketStatus: 'cancelled' });

  expect((await fetchResource('/dashboard')).sessions[0]).toMatchObject({
    checkedInCount: 1,
    expectedCount: 0,
  });
});

test('an earlier check-in that arrives late moves the arrival to its bucket', async () => {
  const { uploadRecords, fetchResource } = await startScenario();
  await uploadRecords([{ at: getTimeAt(-5) }]);

  await uploadRecords([{ at: getTimeAt(-40) }]);

  expect((await fetchResource('/dashboard')).arrivals).toEqual([
    { startsAt: getTimeAt(-45), arrivalCount: 1 },
  ]);
});

test('lists duplicate and invalid records, newest first', async () => {
  const { ticket, vipLounge, uploadRecords, fetchResource } =
    await startScenario();
  await uploadRecords([
    { at: getTimeAt(-3) },
    { at: getTimeAt(-2) },
    { at: getTimeAt(-1), sessionId: vipLounge.id },
  ]);
  const ticketFields = {
    ticketId: ticket.id,
    codeHash: ticket.codeHash,
    attendeeName: 'Ada Lovelace',
  };

  expect(await fetchResource('/conflicts')).toMatchObject({
    conflicts: [
      { ...ticketFields, outcome: 'invalid' },
      { ...ticketFields, outcome: 'duplicate' },
    ],
    nextCursor: null,
  });
});

test('pages conflicts with equal times without a gap or a repeat', async () => {
  const { uploadRecords, fetchResource } = await startScenario();
  const { originalCheckIns } = await uploadRecords(
    Array(CONFLICT_PAGE_SIZE + 6).fill({}),
  );

  const firstPage = await fetchResource('/conflicts');
  const lastPage = await fetchResource(
    `/conflicts?cursor=${firstPage.nextCursor}`,
  );

  const conflictIds = [...firstPage.conflicts, ...lastPage.conflicts].map(
    ({ id }) => id,
  );
  expect(conflictIds.sort()).toEqual(Object.keys(originalCheckIns).sort());
  expect(lastPage.nextCursor).toBeNull();
});

test('an unknown conflict cursor returns cursor_expired', async () => {
  const { fetchResource } = await startScenario();

  await expect(fetchResource('/conflicts?cursor=garbage')).rejects.toThrow(
    'cursor_expired',
  );
});
