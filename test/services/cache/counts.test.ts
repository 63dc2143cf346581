import {
  buildQueueEntry,
  buildRecord,
  buildTicket,
  EVENT,
  openIndexedView,
} from './cache-fixtures';

/** Returns `checkedIn/expected` for the event and for each session. */
function formatCounts(view) {
  const counts = view.getCounts();
  return Object.fromEntries(
    [{ id: 'event', ...counts }, ...counts.sessions].map(
      ({ id, checkedInCount, expectedCount }) => [
        id,
        `${checkedInCount}/${expectedCount}`,
      ],
    ),
  );
}

test('counts zero for an event without tickets', async () => {
  const { view } = await openIndexedView([]);

  expect(formatCounts(view)).toEqual({
    event: '0/0',
    day: '0/0',
    dinner: '0/0',
  });
});

test('expects the active tickets whose type the session allows', async () => {
  const { view } = await openIndexedView([
    buildTicket(),
    buildTicket({ ticketTypeId: 'vip' }),
    buildTicket({ ticketTypeId: 'vip', status: 'cancelled' }),
    buildTicket({ ticketTypeId: 'parking' }),
  ]);

  expect(formatCounts(view)).toEqual({
    event: '0/3',
    day: '0/2',
    dinner: '0/1',
  });
});

test('counts a ticket in two sessions once for the event', async () => {
  const checkIns = [buildRecord(), buildRecord({ sessionId: 'dinner' })];
  const { view } = await openIndexedView([
    buildTicket({ ticketTypeId: 'vip', checkIns }),
  ]);

  expect(formatCounts(view)).toEqual({
    event: '1/1',
    day: '1/1',
    dinner: '1/1',
  });
});

test.each([
  ['an invalid check-in', '0/1', [{ outcome: 'invalid' }]],
  ['a duplicate check-in', '1/1', [{}, { outcome: 'duplicate' }]],
  ['a check-out', '0/1', [{}, { action: 'out' }]],
  ['a re-entry', '1/1', [{}, { action: 'out' }, {}]],
])('counts a ticket after %s as %s', async (_, expectedCounts, records) => {
  const { view } = await openIndexedView([
    buildTicket({ checkIns: records.map(buildRecord) }),
  ]);

  expect(formatCounts(view).day).toBe(expectedCounts);
});

test('keeps the check-in of a ticket that is cancelled afterwards', async () => {
  const ticket = buildTicket({ checkIns: [buildRecord()] });
  const { cache, view } = await openIndexedView([ticket]);

  cache.setTickets([{ ...ticket, status: 'cancelled' }]);

  expect(formatCounts(view).event).toBe('1/0');
});

test("follows a change of a session's ticket types", async () => {
  const { cache, view } = await openIndexedView([buildTicket()]);
  const sessions = [{ id: 'dinner', ticketTypeIds: ['general'] }];

  cache.setMetadata({ ...cache.getMetadata(), event: { ...EVENT, sessions } });

  expect(formatCounts(view).dinner).toBe('0/1');
});

test.each([
  ['a pending', '1/1', { status: 'pending' }],
  [
    'an acknowledged',
    '1/1',
    { status: 'acknowledged', result: { outcome: 'applied' } },
  ],
  [
    'an invalid',
    '0/1',
    { status: 'acknowledged', result: { outcome: 'invalid' } },
  ],
  ['a blocked', '0/1', { status: 'blocked' }],
])('counts %s queue entry as %s', async (_, expectedCounts, fields) => {
  const ticket = buildTicket();
  const { queue, view } = await openIndexedView([ticket]);

  queue.saveEntry(buildQueueEntry(ticket, fields));

  expect(formatCounts(view).day).toBe(expectedCounts);
});

test('counts the tickets that were stored before a write failed', async () => {
  const { cache, storage, view } = await openIndexedView([]);
  const tickets = ['a1', 'f1'].map(codeHash => buildTicket({ codeHash }));
  storage.failWrites(/-f$/);

  expect(() => cache.setTickets(tickets)).toThrow('write failure');
  expect(formatCounts(view).event).toBe('0/1');
});

test('omits the tickets that were removed before a write failed', async () => {
  const tickets = ['a1', 'f1'].map(codeHash => buildTicket({ codeHash }));
  const { cache, storage, view } = await openIndexedView(tickets);
  storage.failWrites(/-f$/);

  expect(() => cache.removeTickets(['a1', 'f1'])).toThrow('write failure');
  expect(formatCounts(view).event).toBe('0/1');
});
