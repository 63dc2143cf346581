import type { Database, Statement } from 'better-sqlite3';

const statementCaches = new WeakMap<Database, Map<string, Statement>>();

/** Returns the prepared statement for `sql`, which is compiled once per database. */
export function getStatement<Row = unknown>(
  database: Database,
  sql: string,
): Statement<unknown[], Row> {
  let cache = statementCaches.get(database);
  if (!cache) {
    cache = new Map();
    statementCaches.set(database, cache);
  }
  let statement = cache.get(sql);
  if (!statement) {
    statement = database.prepare(sql);
    cache.set(sql, statement);
  }
  return statement as Statement<unknown[], Row>;
}

/**
 * Runs the synchronous `operation` in a write transaction, and rolls back if it
 * throws. A nested call is part of the outer transaction.
 */
export function runInTransaction<Result>(
  database: Database,
  operation: () => Result,
): Result {
  return database.inTransaction
    ? operation()
    : database.transaction(operation).immediate();
}
