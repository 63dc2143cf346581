import { randomUUID } from 'node:crypto';
import type { AxiosInstance } from 'axios';
import type { LoginResponse } from '../../domain/schemas/account';
import type {
  AssignmentRequest,
  InviteResponse,
} from '../../domain/schemas/team';
import { DEMO_LOGINS, type DemoLogin } from '../demo-logins';
import { createApiClient } from './api-client';
import type { Conference } from './events';

/** Creates the gate staff and one pending invite. Returns a client for each staff member. */
export async function createTeam(
  serverUrl: string,
  owner: AxiosInstance,
  { event, pastSession, runningSession }: Conference,
): Promise<AxiosInstance[]> {
  async function createInvite(
    inviteEmail: string,
    assignment: AssignmentRequest,
  ) {
    const { data } = await owner.post<InviteResponse>(
      `/organizations/${event.orgId}/members`,
      {
        id: randomUUID(),
        inviteEmail,
        ...assignment,
      },
    );
    return data.inviteCode;
  }

  async function createMember(
    { email, displayName, password }: DemoLogin,
    assignment: AssignmentRequest,
  ) {
    const inviteCode = await createInvite(email, assignment);
    const { data } = await createApiClient(serverUrl).post<LoginResponse>(
      '/auth/accept-invite',
      { inviteCode, displayName, password },
    );
    return createApiClient(serverUrl, data.accessToken);
  }

  const { supervisor, volunteer } = DEMO_LOGINS;
  const volunteerAssignment: AssignmentRequest = {
    role: 'volunteer',
    eventIds: [event.id],
  };
  await createInvite('hana.novak@example.com', volunteerAssignment);
  return Promise.all([
    createMember(supervisor, {
      role: 'supervisor',
      eventIds: [],
      allEvents: true,
    }),
    createMember(volunteer, volunteerAssignment),
    createMember(
      {
        ...volunteer,
        email: 'tomas.silva@example.com',
        displayName: 'Tomás Silva',
      },
      {
        ...volunteerAssignment,
        sessionIds: [pastSession.id, runningSession.id],
      },
    ),
  ]);
}
