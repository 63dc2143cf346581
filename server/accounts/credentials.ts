import { ipKeyGenerator } from 'express-rate-limit';
import type { LoginRequest } from '../../domain/schemas/account';
import type { ServerContext } from '../context';
import { getStatement, runInTransaction } from '../database/statements';
import { ApiError } from '../http/api-error';
import { hashPassword, verifyPassword } from './passwords';
import { revokeUserLogins } from './tokens';
import { findAccountByEmail, getAccount, type Account } from './users';

function createCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'email or password is incorrect');
}

/** Throws if the password was replaced after `account` was read, while a hash was computed. */
export function assertPasswordUnchanged(
  { database }: ServerContext,
  account: Account,
): void {
  if (getAccount(database, account.id).passwordHash !== account.passwordHash) {
    throw createCredentialsError();
  }
}

/** Checks a password under the limit on failed attempts per account and IP address. */
export async function verifyCredentials(
  context: ServerContext,
  { email, password }: LoginRequest,
  ipAddress: string,
): Promise<Account> {
  const account = findAccountByEmail(context.database, email);
  const isCorrect = await context.passwordAttemptLimiter.runAttempt(
    `${email} ${ipKeyGenerator(ipAddress)}`,
    async () => {
      if (account) {
        return verifyPassword(password, account.passwordHash);
      }
      // Takes as long as a verification, so timing does not reveal which accounts exist.
      await hashPassword(password, context.scryptCost);
      return false;
    },
  );
  if (!account || !isCorrect) {
    throw createCredentialsError();
  }
  assertPasswordUnchanged(context, account);
  return account;
}

/** Stores passwordHash and revokes every login of the user except keptLoginId. */
export function replacePassword(
  context: ServerContext,
  userId: string,
  passwordHash: string,
  keptLoginId: string | null,
): void {
  runInTransaction(context.database, () => {
    getStatement(
      context.database,
      'UPDATE users SET password_hash = ? WHERE id = ?',
    ).run(passwordHash, userId);
    revokeUserLogins(context, userId, keptLoginId);
  });
}
