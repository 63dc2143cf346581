import type { Database } from 'better-sqlite3';
import { getStatement } from '../database/statements';
import { ApiError } from '../http/api-error';

/** Guards a deletion: throws `has_check_ins` if any record refers to the object. */
export function assertNoCheckIns(
  database: Database,
  objectType: 'event' | 'session' | 'ticket',
  id: string,
): void {
  const hasCheckIns = getStatement(
    database,
    `SELECT 1 FROM check_ins WHERE ${objectType}_id = ?`,
  ).get(id);
  if (hasCheckIns) {
    throw new ApiError(
      'has_check_ins',
      `The ${objectType} ${id} has check-ins`,
    );
  }
}
