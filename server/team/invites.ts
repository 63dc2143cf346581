import type { Database } from 'better-sqlite3';
import { DAY_MS } from '../../domain/durations';
import type { InviteRequest, InviteResponse } from '../../domain/schemas/team';
import { getTimestamp } from '../clock';
import type { ServerContext } from '../context';
import { getStatement, runInTransaction } from '../database/statements';
import { ApiError, createIdConflictError } from '../http/api-error';
import { generateSecret, hashSecret } from '../secrets';
import { saveAssignment } from './assignments';
import { findMembership } from './memberships';

const INVITE_LIFETIME_MS = 30 * DAY_MS;

interface InviteRow extends InviteRequest {
  orgId: string;
  codeHash: string;
  expiresAt: string;
}

function assertNotActiveMember(database: Database, invite: InviteRow): void {
  const member = getStatement<{ email: string }>(
    database,
    `SELECT invite_email AS email FROM memberships
     WHERE org_id = @orgId AND status = 'active' AND (id = @id OR invite_email = @inviteEmail)`,
  ).get(invite);
  if (member) {
    throw new ApiError(
      'already_member',
      `inviteEmail ${member.email} is an active member`,
    );
  }
}

/** Replaces an earlier invite or revoked membership, so that none of its assignment survives. */
function insertInvite(database: Database, invite: InviteRow): void {
  getStatement(
    database,
    'DELETE FROM memberships WHERE org_id = @orgId AND (id = @id OR invite_email = @inviteEmail)',
  ).run(invite);
  getStatement(
    database,
    `INSERT INTO memberships
       (id, org_id, invite_email, invite_code_hash, invite_expires_at, role, status)
     VALUES (@id, @orgId, @inviteEmail, @codeHash, @expiresAt, @role, 'invited')`,
  ).run(invite);
  saveAssignment(database, invite.id, invite);
}

function replaceInviteCode(database: Database, invite: InviteRow): void {
  getStatement(
    database,
    `UPDATE memberships SET invite_code_hash = @codeHash, invite_expires_at = @expiresAt
     WHERE id = @id`,
  ).run(invite);
}

/** For the id of a pending invite, replaces only the code and its expiry. */
export function inviteMember(
  { database, clock }: ServerContext,
  orgId: string,
  request: InviteRequest,
): InviteResponse {
  const storedMembership = findMembership(database, request.id);
  if (storedMembership && storedMembership.orgId !== orgId) {
    throw createIdConflictError(request.id);
  }
  const inviteCode = generateSecret();
  const invite = {
    ...request,
    orgId,
    codeHash: hashSecret(inviteCode),
    expiresAt: getTimestamp(clock, INVITE_LIFETIME_MS),
  };
  assertNotActiveMember(database, invite);
  if (storedMembership?.status === 'invited') {
    replaceInviteCode(database, invite);
  } else {
    runInTransaction(database, () => insertInvite(database, invite));
  }
  return { membership: findMembership(database, request.id)!, inviteCode };
}

/** Throws `invalid_invite` if inviteCode is unknown, used, withdrawn or expired. */
export function getPendingInvite(
  { database, clock }: ServerContext,
  inviteCode: string,
) {
  const invite = getStatement<{ membershipId: string; email: string }>(
    database,
    `SELECT id AS membershipId, invite_email AS email FROM memberships
     WHERE invite_code_hash = ? AND invite_expires_at > ?`,
  ).get(hashSecret(inviteCode), getTimestamp(clock));
  if (!invite) {
    throw new ApiError(
      'invalid_invite',
      'inviteCode is unknown, used or expired',
    );
  }
  return invite;
}

/** Attaches the invite to the user and invalidates inviteCode. */
export function redeemInvite(
  context: ServerContext,
  inviteCode: string,
  userId: string,
): void {
  getStatement(
    context.database,
    `UPDATE memberships
     SET status = 'active', user_id = ?, invite_code_hash = NULL, invite_expires_at = NULL
     WHERE id = ?`,
  ).run(userId, getPendingInvite(context, inviteCode).membershipId);
}
