import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Database } from 'better-sqlite3';
import { OperatorError } from '../operator-error';
import { runInTransaction } from './statements';

const MIGRATION_DIRECTORY = path.join(__dirname, '..', 'migrations');

function listMigrationFiles(): string[] {
  return readdirSync(MIGRATION_DIRECTORY)
    .filter(fileName => fileName.endsWith('.sql'))
    .sort()
    .map(fileName => path.join(MIGRATION_DIRECTORY, fileName));
}

/** Returns the number of applied migrations. Throws if a newer server wrote `database`. */
function readSchemaVersion(database: Database): number {
  const version = Number(database.pragma('user_version', { simple: true }));
  const supportedVersion = listMigrationFiles().length;
  if (version > supportedVersion) {
    throw new OperatorError(
      `Its schema version ${version} is newer than this server's version ${supportedVersion}. ` +
        'Upgrade the server or restore an older backup.',
    );
  }
  return version;
}

/** Applies the pending migrations in one transaction. */
export function migrateDatabase(database: Database): void {
  const files = listMigrationFiles();
  if (readSchemaVersion(database) === files.length) {
    return;
  }
  runInTransaction(database, () => {
    // Read again under the write lock: another process may have migrated first.
    for (const file of files.slice(readSchemaVersion(database))) {
      database.exec(readFileSync(file, 'utf8'));
    }
    database.pragma(`user_version = ${files.length}`);
  });
}
