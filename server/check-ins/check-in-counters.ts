import type { Database } from 'better-sqlite3';
import {
  getActiveCheckIns,
  isConflictOutcome,
  type CheckInLogEntry,
} from '../../domain/check-in-state';
import { ARRIVAL_BUCKET_MS } from '../../domain/schemas/dashboard';
import { getStatement } from '../database/statements';

type Metric = 'checkedIn' | 'arrival' | 'duplicate' | 'invalid';

interface CounterKey {
  metric: Metric;
  /** A session id, or the event id for the whole event. */
  scopeId: string;
  bucketStartMs: number;
}

type Counter = CounterKey & { value: number };

function createKey(
  metric: Metric,
  scopeId: string,
  bucketStartMs = 0,
): CounterKey {
  return { metric, scopeId, bucketStartMs };
}

function getBucketStartMs(at: string): number {
  return Math.floor(Date.parse(at) / ARRIVAL_BUCKET_MS) * ARRIVAL_BUCKET_MS;
}

/** Returns the counters to which a ticket with resolvedRecords adds 1. */
function listTicketCounterKeys(
  eventId: string,
  resolvedRecords: readonly CheckInLogEntry[],
): CounterKey[] {
  const activeCheckIns = getActiveCheckIns(resolvedRecords);
  const keys = activeCheckIns.map(({ sessionId }) =>
    createKey('checkedIn', sessionId),
  );
  if (activeCheckIns.length > 0) {
    keys.push(createKey('checkedIn', eventId));
  }

  const attendedScopeIds = new Set<string>();
  for (const { outcome, action, sessionId, at } of resolvedRecords) {
    if (isConflictOutcome(outcome)) {
      keys.push(createKey(outcome, eventId));
    } else if (action === 'in') {
      for (const scopeId of [sessionId, eventId].filter(
        id => !attendedScopeIds.has(id),
      )) {
        attendedScopeIds.add(scopeId);
        keys.push(createKey('arrival', scopeId, getBucketStartMs(at)));
      }
    }
  }
  return keys;
}

/** Sums the counter changes of one transaction, so that each counter is written once. */
export class CounterDeltas {
  private readonly eventId: string;
  private readonly deltas = new Map<string, Counter>();

  constructor(eventId: string) {
    this.eventId = eventId;
  }

  /** Replaces one ticket's share of the counters. Both lists are resolved. */
  replaceRecords(
    oldRecords: readonly CheckInLogEntry[],
    newRecords: readonly CheckInLogEntry[],
  ): void {
    this.addRecords(oldRecords, -1);
    this.addRecords(newRecords, 1);
  }

  saveCounters(database: Database): void {
    const statement = getStatement(
      database,
      `INSERT INTO check_in_counters (event_id, metric, scope_id, bucket_start_ms, value)
       VALUES (?, ?, ?, ?, ?)
       ON CONFLICT DO UPDATE SET value = value + excluded.value`,
    );
    this.deltas.forEach(({ metric, scopeId, bucketStartMs, value }) => {
      if (value !== 0) {
        statement.run(this.eventId, metric, scopeId, bucketStartMs, value);
      }
    });
  }

  private addRecords(records: readonly CheckInLogEntry[], sign: 1 | -1): void {
    for (const key of listTicketCounterKeys(this.eventId, records)) {
      const mapKey = `${key.metric} ${key.scopeId} ${key.bucketStartMs}`;
      const delta = this.deltas.get(mapKey) ?? { value: 0, ...key };
      delta.value += sign;
      this.deltas.set(mapKey, delta);
    }
  }
}

/** Returns the non-zero counters of `metric` for scopeId, in time order. */
export function listCounters(
  database: Database,
  eventId: string,
  metric: Metric,
  scopeId: string,
): Pick<Counter, 'bucketStartMs' | 'value'>[] {
  return getStatement<Counter>(
    database,
    `SELECT bucket_start_ms AS bucketStartMs, value FROM check_in_counters
     WHERE event_id = ? AND metric = ? AND scope_id = ? AND value <> 0
     ORDER BY bucket_start_ms`,
  ).all(eventId, metric, scopeId);
}

export function getCounterValue(
  database: Database,
  eventId: string,
  metric: Exclude<Metric, 'arrival'>,
  scopeId = eventId,
): number {
  return listCounters(database, eventId, metric, scopeId)[0]?.value ?? 0;
}
