import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import path from 'node:path';
import Sqlite, { type Database } from 'better-sqlite3';
import { migrateDatabase } from './migrations';

/** Creates an empty file, and its directory, that only the current user can read. */
export function createPrivateFile(filePath: string): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  closeSync(openSync(filePath, 'a', 0o600));
}

/** Opens or creates the database at databasePath (or `:memory:`) and migrates it. */
export function openDatabase(databasePath: string): Database {
  if (databasePath !== ':memory:' && !existsSync(databasePath)) {
    createPrivateFile(databasePath);
  }
  const database = new Sqlite(databasePath);
  try {
    database.pragma('journal_mode = WAL');
    database.pragma('synchronous = FULL');
    database.pragma('foreign_keys = ON');
    database.pragma('temp_store = MEMORY');
    migrateDatabase(database);
    return database;
  } catch (error) {
    database.close();
    throw error;
  }
}
