import { randomUUID } from 'node:crypto';
import type { LoginResponse } from '../../domain/schemas/account';
import type { InviteRequest, InviteResponse } from '../../domain/schemas/team';
import {
  createApiKey,
  createOwnerAccount,
  type NewOwner,
} from '../../server/accounts/organizations';
import type { ServerContext } from '../../server/context';
import {
  createRequestFunction,
  getSuccessBody,
  type RequestFunction,
} from './api-client';

export const TEST_PASSWORD = 'test-password-1234';

/** The part of a test server that the fixtures use. */
interface FixtureServer {
  directUrl: string;
  context: ServerContext;
}

export interface TestClient {
  /** Authenticated, and unaffected by the test server's faults. */
  request: RequestFunction;
}

export interface TestUser extends LoginResponse, TestClient {
  email: string;
  password: string;
  orgId: string;
  membershipId: string;
}

/** Returns a client with `token` as its bearer token, or with no token. */
export function createClient(
  server: FixtureServer,
  token?: string,
): TestClient {
  return { request: createRequestFunction(server.directUrl, token) };
}

async function requestLogin(
  server: FixtureServer,
  path: string,
  body: { password: string } & Record<string, string>,
): Promise<TestUser> {
  const login: LoginResponse = await getSuccessBody(
    createClient(server).request('POST', path, body),
  );
  return {
    ...login,
    ...createClient(server, login.accessToken),
    email: login.user.email,
    password: body.password,
    orgId: login.memberships[0].orgId,
    membershipId: login.memberships[0].id,
  };
}

export function logIn(
  server: FixtureServer,
  { email, password }: { email: string; password: string },
): Promise<TestUser> {
  return requestLogin(server, '/auth/login', { email, password });
}

/** Creates an owner with a new organization, and logs in. */
export async function createOwner(
  server: FixtureServer,
  overrides: Partial<NewOwner> = {},
): Promise<TestUser> {
  const owner = {
    email: `owner-${randomUUID()}@example.com`,
    displayName: 'Olivia Owner',
    organizationName: 'Harbor Events',
    password: TEST_PASSWORD,
    ...overrides,
  };
  await createOwnerAccount(server.context, owner);
  return logIn(server, owner);
}

/** Returns a client that uses a new sales API key of the owner's organization. */
export function createSalesClient(
  server: FixtureServer,
  owner: TestUser,
): TestClient {
  return createClient(server, createApiKey(server.context, owner.orgId));
}

type InviteOptions = Pick<InviteRequest, 'role' | 'eventIds'> &
  Partial<InviteRequest>;

export function createInvite(
  owner: TestUser,
  options: InviteOptions,
): Promise<InviteResponse> {
  return getSuccessBody(
    owner.request('POST', `/organizations/${owner.orgId}/members`, {
      id: randomUUID(),
      inviteEmail: `${options.role}-${randomUUID()}@example.com`,
      ...options,
    }),
  );
}

/** Invites a member and accepts the invite. */
export async function createMember(
  server: FixtureServer,
  owner: TestUser,
  { displayName, ...options }: InviteOptions & { displayName?: string },
): Promise<TestUser> {
  const { inviteCode, membership } = await createInvite(owner, options);
  const defaultName =
    options.role === 'supervisor' ? 'Sam Supervisor' : 'Vera Volunteer';
  const member = await requestLogin(server, '/auth/accept-invite', {
    inviteCode,
    displayName: displayName ?? defaultName,
    password: TEST_PASSWORD,
  });
  return { ...member, orgId: membership.orgId, membershipId: membership.id };
}
