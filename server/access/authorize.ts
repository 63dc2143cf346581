import type { Database } from 'better-sqlite3';
import type { Request } from 'express';
import {
  hasPermission,
  type CallerRole,
  type Permission,
  type Role,
} from '../../domain/permissions';
import type { ServerContext } from '../context';
import { getStatement } from '../database/statements';
import { ApiError } from '../http/api-error';
import { getPathId } from '../http/parse-request';
import { authenticateCaller, type Caller } from './authenticate';
import {
  findEventAccess,
  type EventAccess,
  type MemberAccess,
} from './event-access';

function createRoleError(role: CallerRole, permission: Permission): ApiError {
  return new ApiError(
    'role_forbidden',
    `Role ${role} lacks the permission ${permission}`,
  );
}

/** Authenticates the request and requires `permission` in the event of the path parameter `eventId`. */
export function authorizeEvent(
  context: ServerContext,
  request: Request,
  permission: Permission,
): EventAccess {
  const caller = authenticateCaller(context, request);
  const eventId = getPathId(request, 'eventId');
  const access = findEventAccess(context.database, caller, eventId);
  if (!access) {
    throw new ApiError('access_revoked', `No access to event ${eventId}`);
  }
  if (!hasPermission(access.role, permission)) {
    throw createRoleError(access.role, permission);
  }
  return access;
}

/** Like authorizeEvent, for routes that need a user and therefore refuse a sales API key. */
export function authorizeEventMember(
  context: ServerContext,
  request: Request,
  permission: Permission,
): MemberAccess {
  const access = authorizeEvent(context, request, permission);
  if (access.role === 'sales') {
    throw createRoleError(access.role, permission);
  }
  return access;
}

function findOrganizationRole(
  database: Database,
  caller: Caller,
  orgId: string,
): CallerRole | undefined {
  if (caller.type === 'apiKey') {
    return caller.orgId === orgId ? 'sales' : undefined;
  }
  return getStatement<{ role: Role }>(
    database,
    "SELECT role FROM memberships WHERE user_id = ? AND org_id = ? AND status = 'active'",
  ).get(caller.userId, orgId)?.role;
}

/** Requires that `caller` has `permission` in the organization. */
export function authorizeOrganization(
  database: Database,
  caller: Caller,
  orgId: string,
  permission: Permission,
): void {
  const role = findOrganizationRole(database, caller, orgId);
  if (!role) {
    throw new ApiError('access_revoked', `No access to organization ${orgId}`);
  }
  if (!hasPermission(role, permission)) {
    throw createRoleError(role, permission);
  }
}
