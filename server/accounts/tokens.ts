import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '../../domain/durations';
import type { AuthTokens } from '../../domain/schemas/account';
import type { UserCaller } from '../access/authenticate';
import { getTimestamp } from '../clock';
import type { ServerContext } from '../context';
import { getStatement, runInTransaction } from '../database/statements';
import { ApiError } from '../http/api-error';
import { generateSecret, hashSecret } from '../secrets';

const ACCESS_TOKEN_LIFETIME_MS = HOUR_MS;
const REFRESH_TOKEN_LIFETIME_MS = 30 * DAY_MS;

function insertAccessToken(
  { database, clock }: ServerContext,
  loginId: string,
): string {
  const accessToken = generateSecret();
  const expiresAt = getTimestamp(clock, ACCESS_TOKEN_LIFETIME_MS);
  getStatement(
    database,
    'INSERT INTO access_tokens (token_hash, login_id, expires_at) VALUES (?, ?, ?)',
  ).run(hashSecret(accessToken), loginId, expiresAt);
  return accessToken;
}

export function createLogin(
  context: ServerContext,
  userId: string,
): AuthTokens {
  const { database, clock } = context;
  const loginId = randomUUID();
  const refreshToken = generateSecret();
  const expiresAt = getTimestamp(clock, REFRESH_TOKEN_LIFETIME_MS);
  return runInTransaction(database, () => {
    getStatement(
      database,
      'INSERT INTO logins (id, user_id, refresh_token_hash, expires_at) VALUES (?, ?, ?, ?)',
    ).run(loginId, userId, hashSecret(refreshToken), expiresAt);
    return { accessToken: insertAccessToken(context, loginId), refreshToken };
  });
}

/** Returns a new access token, and restarts the lifetime of refreshToken. */
export function refreshAccessToken(
  context: ServerContext,
  refreshToken: string,
): string {
  const { database, clock } = context;
  const expiresAt = getTimestamp(clock, REFRESH_TOKEN_LIFETIME_MS);
  return runInTransaction(database, () => {
    const login = getStatement<{ id: string }>(
      database,
      `UPDATE logins SET expires_at = ?
       WHERE refresh_token_hash = ? AND expires_at > ? RETURNING id`,
    ).get(expiresAt, hashSecret(refreshToken), getTimestamp(clock));
    if (!login) {
      throw new ApiError('invalid_token', 'refreshToken is unknown or expired');
    }
    return insertAccessToken(context, login.id);
  });
}

export function revokeLogin(
  { database, changeNotifier }: ServerContext,
  { loginId, userId }: UserCaller,
): void {
  getStatement(database, 'DELETE FROM logins WHERE id = ?').run(loginId);
  changeNotifier.notifyAccessChange(userId);
}

/** Revokes every login of the user except keptLoginId. */
export function revokeUserLogins(
  { database, changeNotifier }: ServerContext,
  userId: string,
  keptLoginId: string | null,
): void {
  getStatement(
    database,
    'DELETE FROM logins WHERE user_id = ? AND id IS NOT ?',
  ).run(userId, keptLoginId);
  changeNotifier.notifyAccessChange(userId);
}

export function removeExpiredTokens({ database, clock }: ServerContext): void {
  for (const table of ['logins', 'access_tokens']) {
    getStatement(database, `DELETE FROM ${table} WHERE expires_at <= ?`).run(
      getTimestamp(clock),
    );
  }
}
