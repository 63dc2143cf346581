import type { Request } from 'express';
import { getTimestamp } from '../clock';
import type { ServerContext } from '../context';
import { getStatement } from '../database/statements';
import { ApiError } from '../http/api-error';
import { hashSecret } from '../secrets';

export interface UserCaller {
  type: 'user';
  userId: string;
  displayName: string;
  loginId: string;
}

export interface ApiKeyCaller {
  type: 'apiKey';
  orgId: string;
}

export type Caller = UserCaller | ApiKeyCaller;

function findCaller(
  { database, clock }: ServerContext,
  tokenHash: string,
): Caller | undefined {
  return (
    getStatement<UserCaller>(
      database,
      `SELECT 'user' AS type, users.id AS userId, users.display_name AS displayName,
         logins.id AS loginId
       FROM access_tokens
       JOIN logins ON logins.id = access_tokens.login_id
       JOIN users ON users.id = logins.user_id
       WHERE token_hash = ? AND access_tokens.expires_at > ?`,
    ).get(tokenHash, getTimestamp(clock)) ??
    getStatement<ApiKeyCaller>(
      database,
      "SELECT 'apiKey' AS type, org_id AS orgId FROM api_keys WHERE key_hash = ?",
    ).get(tokenHash)
  );
}

/** Identifies the user or sales API key of the request's bearer token. */
export function authenticateCaller(
  context: ServerContext,
  request: Request,
): Caller {
  const match = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '');
  const caller = match && findCaller(context, hashSecret(match[1]));
  if (!caller) {
    throw new ApiError(
      'invalid_token',
      'The bearer token in the Authorization header is missing, unknown or expired',
    );
  }
  return caller;
}

/** Like authenticateCaller, and refuses a sales API key. */
export function authenticateUser(
  context: ServerContext,
  request: Request,
): UserCaller {
  const caller = authenticateCaller(context, request);
  if (caller.type !== 'user') {
    throw new ApiError('role_forbidden', 'A sales API key has no account');
  }
  return caller;
}
