import fc from 'fast-check';
import {
  findActiveCheckIn,
  findOriginalCheckIn,
  getActiveCheckIns,
  getNextCheckInTime,
  resolveCheckIns,
  type CheckInLogEntry,
} from '../../domain/check-in-state';
import { buildLogEntry, START_MS } from './build-log-entry';

function resolveOutcomes(...records: CheckInLogEntry[]) {
  return resolveCheckIns(records).map(({ id, outcome }) => `${id} ${outcome}`);
}

describe('resolveCheckIns', () => {
  test('applies the earliest check-in, even if it arrives last', () => {
    expect(
      resolveOutcomes(buildLogEntry('in', 2), buildLogEntry('in', 1)),
    ).toEqual(['in-1 applied', 'in-2 duplicate']);
  });

  test('orders records with equal times by id', () => {
    expect(
      resolveOutcomes(
        buildLogEntry('in', 1, { id: 'b' }),
        buildLogEntry('in', 1, { id: 'a' }),
      ),
    ).toEqual(['a applied', 'b duplicate']);
  });

  test('applies a former duplicate once an earlier check-out arrives', () => {
    expect(
      resolveOutcomes(
        buildLogEntry('in', 1),
        buildLogEntry('in', 3, { outcome: 'duplicate' }),
        buildLogEntry('out', 2),
      ),
    ).toEqual(['in-1 applied', 'out-2 applied', 'in-3 applied']);
  });

  test('skips a check-out of a ticket that is not checked in', () => {
    expect(resolveCheckIns([buildLogEntry('out', 1)])).toMatchObject([
      { outcome: 'skipped', reason: 'not_checked_in' },
    ]);
  });

  test('treats sessions independently', () => {
    expect(
      resolveOutcomes(
        buildLogEntry('in', 1),
        buildLogEntry('in', 2, { sessionId: 'lounge' }),
      ),
    ).toEqual(['in-1 applied', 'in-2 applied']);
  });

  test('keeps an invalid record without effect', () => {
    expect(
      resolveOutcomes(
        buildLogEntry('in', 1, { outcome: 'invalid' }),
        buildLogEntry('in', 2),
      ),
    ).toEqual(['in-1 invalid', 'in-2 applied']);
  });

  test('gives the same history for every upload order', () => {
    const entry = fc
      .tuple(
        fc.constantFrom('in', 'out'),
        fc.nat(5),
        fc.record({
          id: fc.uuid(),
          sessionId: fc.constantFrom('main', 'lounge'),
          outcome: fc.constantFrom('applied', 'applied', 'invalid'),
        }),
      )
      .map(args => buildLogEntry(...args));
    const twoOrders = fc
      .uniqueArray(entry, { selector: ({ id }) => id })
      .chain(records =>
        fc.tuple(
          fc.constant(records),
          fc.shuffledSubarray(records, { minLength: records.length }),
        ),
      );

    fc.assert(
      fc.property(twoOrders, ([records, uploads]) => {
        const history = uploads.reduce<CheckInLogEntry[]>(
          (stored, upload) => resolveCheckIns([...stored, upload]),
          [],
        );
        expect(history).toEqual(resolveCheckIns(records));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('active check-ins', () => {
  const history = resolveCheckIns([
    buildLogEntry('in', 1),
    buildLogEntry('in', 2),
    buildLogEntry('in', 3, { sessionId: 'lounge' }),
    buildLogEntry('out', 4),
  ]);

  test('omit a session that was checked out', () => {
    expect(getActiveCheckIns(history)).toMatchObject([{ id: 'in-3' }]);
  });

  test('are found by session', () => {
    expect(findActiveCheckIn(history, 'lounge')?.id).toBe('in-3');
    expect(findActiveCheckIn(history, 'main')).toBeUndefined();
  });

  test('give the original of a duplicate as of the time of the duplicate', () => {
    expect(findOriginalCheckIn(history, history[1])?.id).toBe('in-1');
  });
});

test.each([
  ['is the current time after an older record', -5, 'main', 0],
  ['is 1 ms after a record with the current time', 0, 'main', 1],
  ['is 1 ms after a future record', 500, 'main', 501],
  ['ignores other sessions', 500, 'lounge', 0],
])('the next check-in time %s', (_, offsetMs, sessionId, expectedOffsetMs) => {
  const records = [buildLogEntry('in', offsetMs, { sessionId })];

  expect(Date.parse(getNextCheckInTime(records, 'main', START_MS))).toBe(
    START_MS + expectedOffsetMs,
  );
});
