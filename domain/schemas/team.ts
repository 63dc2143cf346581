import { z } from 'zod';
import type { Role } from '../permissions';
import { accountEmailSchema } from './account';
import { idSchema } from './common';

export const assignmentSchema = z
  .object({
    role: z.enum(['supervisor', 'volunteer']),
    eventIds: z.array(idSchema).max(1000),
    sessionIds: z.array(idSchema).max(1000).nullish(),
    allEvents: z.boolean().optional(),
  })
  .refine(
    ({ role, eventIds, allEvents }) =>
      eventIds.length > 0 || (role === 'supervisor' && allEvents === true),
    {
      path: ['eventIds'],
      error: 'An empty eventIds requires role supervisor and allEvents: true',
    },
  );

export const inviteSchema = assignmentSchema.safeExtend({
  id: idSchema,
  inviteEmail: accountEmailSchema,
});

export type AssignmentRequest = z.infer<typeof assignmentSchema>;
export type InviteRequest = z.infer<typeof inviteSchema>;

export interface Membership {
  id: string;
  orgId: string;
  organizationName: string;
  userId: string | null;
  /** Null until the invite is accepted. */
  displayName: string | null;
  inviteEmail: string;
  /** Null unless status is `invited`. */
  inviteExpiresAt: string | null;
  role: Role;
  status: 'invited' | 'active' | 'revoked';
  /** Stored explicitly, so deleting the last assigned event never widens access. */
  allEvents: boolean;
  eventIds: string[];
  /** Null means every session of the assigned events. */
  sessionIds: string[] | null;
}

export interface InviteResponse {
  membership: Membership;
  inviteCode: string;
}
