import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import Sqlite, { type Database } from 'better-sqlite3';
import { wrapError } from '../operator-error';
import { migrateDatabase } from './migrations';

/** With the default 16 MB, a snapshot page costs more at 500,000 tickets than at 50,000. */
const PAGE_CACHE_KIB = 128 * 1024;

/** A check-in writes about ten pages, so the default of 1,000 checkpoints every hundredth request. */
const CHECKPOINT_PAGE_COUNT = 4_000;

/** Creates the directory of filePath, and an empty file that only the current user can read. */
export function createPrivateFile(filePath: string): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, '', { flag: 'a', mode: 0o600 });
}

/** Opens or creates the database at databasePath (or `:memory:`) and migrates it. */
export function openDatabase(databasePath: string): Database {
  let database: Database | undefined;
  try {
    if (databasePath !== ':memory:' && !existsSync(databasePath)) {
      createPrivateFile(databasePath);
    }
    database = new Sqlite(databasePath);
    database.pragma('journal_mode = WAL');
    database.pragma('synchronous = FULL');
    database.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGE_COUNT}`);
    database.pragma('foreign_keys = ON');
    database.pragma('temp_store = MEMORY');
    database.pragma(`cache_size = -${PAGE_CACHE_KIB}`);
    migrateDatabase(database);
    return database;
  } catch (error) {
    database?.close();
    throw wrapError(`Cannot open database ${databasePath}`, error);
  }
}
