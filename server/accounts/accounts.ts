import type {
  AcceptInviteRequest,
  ChangePasswordRequest,
  LoginRequest,
  LoginResponse,
} from '../../domain/schemas/account';
import type { UserCaller } from '../access/authenticate';
import type { ServerContext } from '../context';
import { runInTransaction } from '../database/statements';
import { ApiError } from '../http/api-error';
import { OperatorError } from '../operator-error';
import { getPendingInvite, redeemInvite } from '../team/invites';
import { listActiveMemberships } from '../team/memberships';
import {
  assertPasswordUnchanged,
  replacePassword,
  verifyCredentials,
} from './credentials';
import { hashPassword } from './passwords';
import { createLogin } from './tokens';
import {
  findAccountByEmail,
  getAccount,
  insertAccount,
  type Account,
} from './users';

function createLoginResponse(
  context: ServerContext,
  { id, email, displayName, createdAt }: Account,
): LoginResponse {
  const memberships = listActiveMemberships(context.database, id);
  if (memberships.length === 0) {
    throw new ApiError('no_active_access', `${email} has no active membership`);
  }
  const user = { id, email, displayName, createdAt };
  return { ...createLogin(context, id), user, memberships };
}

export async function logIn(
  context: ServerContext,
  credentials: LoginRequest,
  ipAddress: string,
): Promise<LoginResponse> {
  const account = await verifyCredentials(context, credentials, ipAddress);
  return createLoginResponse(context, account);
}

/** An existing account must give its current password, and keeps its display name. */
export async function acceptInvite(
  context: ServerContext,
  { inviteCode, displayName, password }: AcceptInviteRequest,
  ipAddress: string,
): Promise<LoginResponse> {
  const { database, scryptCost } = context;
  const { email } = getPendingInvite(context, inviteCode);
  // Hashing comes first, so no other request runs between the lookup and the insert.
  const passwordHash = await hashPassword(password, scryptCost);
  const existingAccount =
    findAccountByEmail(database, email) &&
    (await verifyCredentials(context, { email, password }, ipAddress));

  return runInTransaction(database, () => {
    const account =
      existingAccount ??
      insertAccount(context, { email, displayName, passwordHash });
    redeemInvite(context, inviteCode, account.id);
    return createLoginResponse(context, account);
  });
}

export async function changePassword(
  context: ServerContext,
  { userId, loginId }: UserCaller,
  { currentPassword, newPassword }: ChangePasswordRequest,
  ipAddress: string,
): Promise<void> {
  const { email } = getAccount(context.database, userId);
  const credentials = { email, password: currentPassword };
  const account = await verifyCredentials(context, credentials, ipAddress);
  const passwordHash = await hashPassword(newPassword, context.scryptCost);
  assertPasswordUnchanged(context, account);
  replacePassword(context, userId, passwordHash, loginId);
}

/** Sets a password without the current one, for the admin command. */
export async function resetPassword(
  context: ServerContext,
  { email, password }: LoginRequest,
): Promise<void> {
  const account = findAccountByEmail(context.database, email);
  if (!account) {
    throw new OperatorError(`No account has the email ${email}`);
  }
  const passwordHash = await hashPassword(password, context.scryptCost);
  replacePassword(context, account.id, passwordHash, null);
}
