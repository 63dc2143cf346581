import { randomUUID } from 'node:crypto';
import type { Database } from 'better-sqlite3';
import { getTimestamp } from '../clock';
import type { ServerContext } from '../context';
import { getStatement, runInTransaction } from '../database/statements';
import { OperatorError } from '../operator-error';
import { generateSecret, hashSecret } from '../secrets';
import { hashPassword } from './passwords';
import { findAccountByEmail, insertAccount } from './users';

export interface NewOwner {
  /** In lower case. */
  email: string;
  displayName: string;
  organizationName: string;
  password: string;
}

/** Creates a user, an organization and the owner membership. */
export async function createOwnerAccount(
  context: ServerContext,
  { email, displayName, organizationName, password }: NewOwner,
): Promise<{ userId: string; orgId: string }> {
  const { database } = context;
  const passwordHash = await hashPassword(password, context.scryptCost);
  return runInTransaction(database, () => {
    if (findAccountByEmail(database, email)) {
      throw new OperatorError(`An account with email ${email} already exists`);
    }
    const user = insertAccount(context, { email, displayName, passwordHash });
    const orgId = randomUUID();
    getStatement(
      database,
      'INSERT INTO organizations (id, name, owner_id) VALUES (?, ?, ?)',
    ).run(orgId, organizationName, user.id);
    getStatement(
      database,
      `INSERT INTO memberships
         (id, org_id, user_id, invite_email, role, status, all_events, all_sessions)
       VALUES (?, ?, ?, ?, 'owner', 'active', 1, 1)`,
    ).run(randomUUID(), orgId, user.id, email);
    return { userId: user.id, orgId };
  });
}

export function getOwnedOrganizationId(
  database: Database,
  ownerEmail: string,
): string {
  const organization = getStatement<{ id: string }>(
    database,
    `SELECT organizations.id FROM organizations
     JOIN users ON users.id = owner_id WHERE email = ?`,
  ).get(ownerEmail);
  if (!organization) {
    throw new OperatorError(`No owner has the email ${ownerEmail}`);
  }
  return organization.id;
}

/** Returns a new sales API key. Only its hash is stored. */
export function createApiKey(
  { database, clock }: ServerContext,
  orgId: string,
): string {
  const apiKey = `gl_sales_${generateSecret()}`;
  getStatement(
    database,
    'INSERT INTO api_keys (key_hash, org_id, created_at) VALUES (?, ?, ?)',
  ).run(hashSecret(apiKey), orgId, getTimestamp(clock));
  return apiKey;
}

/** Returns the number of revoked keys. */
export function revokeApiKeys(database: Database, orgId: string): number {
  return getStatement(database, 'DELETE FROM api_keys WHERE org_id = ?').run(
    orgId,
  ).changes;
}
