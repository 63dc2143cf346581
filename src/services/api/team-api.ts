import type {
  AssignmentRequest,
  InviteRequest,
  InviteResponse,
  Membership,
} from '../../../domain/schemas/team';
import type { SendRequest } from './authorized-client';

export function createTeamApi(sendRequest: SendRequest) {
  return {
    getMembers: (orgId: string) =>
      sendRequest<{ members: Membership[] }>({
        url: `/organizations/${orgId}/members`,
      }),

    /** Repeating the request for a pending invite replaces its code. */
    inviteMember: (orgId: string, data: InviteRequest) =>
      sendRequest<InviteResponse>({
        method: 'post',
        url: `/organizations/${orgId}/members`,
        data,
      }),

    updateAssignment: ({ orgId, id }: Membership, data: AssignmentRequest) =>
      sendRequest<Membership>({
        method: 'patch',
        url: `/organizations/${orgId}/members/${id}`,
        data,
      }),

    revokeMember: ({ orgId, id }: Membership) =>
      sendRequest<void>({
        method: 'delete',
        url: `/organizations/${orgId}/members/${id}`,
      }),
  };
}
