import { existsSync, renameSync, rmSync } from 'node:fs';
import Sqlite, { type Database } from 'better-sqlite3';
import { createPrivateFile, openDatabase } from '../database/open-database';
import { OperatorError, wrapError } from '../operator-error';

const DATABASE_FILE_SUFFIXES = ['', '-wal', '-shm'];

function runAndClose(
  database: Database,
  operation: (database: Database) => void,
) {
  try {
    operation(database);
  } finally {
    database.close();
  }
}

/** Writes a consistent copy, also while a server writes. It does not migrate the source. */
export function copyDatabase(sourcePath: string, outputPath: string): void {
  if (existsSync(outputPath)) {
    throw new OperatorError(`${outputPath} already exists`);
  }
  try {
    runAndClose(new Sqlite(sourcePath, { fileMustExist: true }), source => {
      if (source.pragma('user_version', { simple: true }) === 0) {
        throw new OperatorError('It is not a Gatelight database');
      }
      createPrivateFile(outputPath);
      source.prepare('VACUUM INTO ?').run(outputPath);
    });
  } catch (error) {
    rmSync(outputPath, { force: true });
    throw wrapError(`Cannot copy ${sourcePath}`, error);
  }
}

/** SQLite refuses an exclusive lock while another process has a WAL database open. */
function assertServerStopped(databasePath: string): void {
  try {
    runAndClose(new Sqlite(databasePath, { timeout: 0 }), database => {
      database.exec('PRAGMA locking_mode = EXCLUSIVE; BEGIN EXCLUSIVE; COMMIT');
    });
  } catch (error) {
    // Any other error means a corrupt file, which is a reason to restore.
    if ((error as { code?: string }).code === 'SQLITE_BUSY') {
      throw new OperatorError(
        `${databasePath} is in use. Stop the server first.`,
      );
    }
  }
}

/**
 * The copy can hold credentials that were revoked after it was made. A new sync
 * epoch makes every phone replace its cache, which is newer than the copy.
 */
function revokeCredentialsAndCursors(database: Database): void {
  database.exec(`
    DELETE FROM logins;
    DELETE FROM api_keys;
    UPDATE memberships SET status = 'revoked', invite_code_hash = NULL, invite_expires_at = NULL
    WHERE status = 'invited';
    UPDATE events SET sync_epoch = hex(randomblob(8));
  `);
}

/** Returns the new path of the current database. */
function archiveDatabase(databasePath: string): string {
  const timestamp = new Date().toISOString().replace(/\W/g, '');
  const archivePath = `${databasePath}.before-restore-${timestamp}`;
  for (const suffix of DATABASE_FILE_SUFFIXES) {
    if (existsSync(databasePath + suffix)) {
      renameSync(databasePath + suffix, archivePath + suffix);
    }
  }
  return archivePath;
}

/**
 * Replaces the database with the backup at inputPath, and changes nothing if the
 * backup is unusable. Returns the new path of the replaced database, if any.
 */
export function restoreDatabase(
  databasePath: string,
  inputPath: string,
): string | null {
  const hasCurrentDatabase = existsSync(databasePath);
  if (hasCurrentDatabase) {
    assertServerStopped(databasePath);
  }
  const stagingPath = `${databasePath}.restore-${process.pid}`;
  copyDatabase(inputPath, stagingPath);
  try {
    runAndClose(openDatabase(stagingPath), revokeCredentialsAndCursors);
    // Also without a database file: SQLite would apply its leftover WAL to the backup.
    const archivePath = archiveDatabase(databasePath);
    renameSync(stagingPath, databasePath);
    return hasCurrentDatabase ? archivePath : null;
  } finally {
    rmSync(stagingPath, { force: true });
  }
}
