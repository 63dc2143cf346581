import { randomUUID } from 'node:crypto';
import type { Database } from 'better-sqlite3';
import type { User } from '../../domain/schemas/account';
import { getTimestamp } from '../clock';
import type { ServerContext } from '../context';
import { getStatement } from '../database/statements';

export interface Account extends User {
  passwordHash: string;
}

const ACCOUNT_QUERY = `
  SELECT id, email, display_name AS displayName, created_at AS createdAt,
    password_hash AS passwordHash
  FROM users`;

export function findAccountByEmail(
  database: Database,
  email: string,
): Account | undefined {
  return getStatement<Account>(
    database,
    `${ACCOUNT_QUERY} WHERE email = ?`,
  ).get(email);
}

export function getAccount(database: Database, userId: string): Account {
  return getStatement<Account>(database, `${ACCOUNT_QUERY} WHERE id = ?`).get(
    userId,
  )!;
}

export function insertAccount(
  { database, clock }: ServerContext,
  fields: Pick<Account, 'email' | 'displayName' | 'passwordHash'>,
): Account {
  const account = {
    ...fields,
    id: randomUUID(),
    createdAt: getTimestamp(clock),
  };
  getStatement(
    database,
    `INSERT INTO users (id, email, display_name, password_hash, created_at)
     VALUES (@id, @email, @displayName, @passwordHash, @createdAt)`,
  ).run(account);
  return account;
}
