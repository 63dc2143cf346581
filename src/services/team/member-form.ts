import { z } from 'zod';
import { accountEmailSchema } from '../../../domain/schemas/account';
import type { EventDetails } from '../../../domain/schemas/event';
import {
  assignmentSchema,
  type AssignmentRequest,
  type Membership,
} from '../../../domain/schemas/team';

export const memberFormSchema = assignmentSchema.safeExtend({
  inviteEmail: accountEmailSchema,
});

export type MemberForm = z.infer<typeof memberFormSchema>;

export function buildMemberForm(
  member: Membership | undefined,
  events: EventDetails[],
): MemberForm {
  const onlyEventIds = events.length === 1 ? [events[0].id] : [];
  return {
    inviteEmail: member?.inviteEmail ?? '',
    role: member?.role === 'supervisor' ? 'supervisor' : 'volunteer',
    allEvents: member?.allEvents ?? false,
    eventIds: member?.eventIds ?? onlyEventIds,
    sessionIds: member?.sessionIds ?? null,
  };
}

/** Drops the choices that the form no longer shows, such as the sessions of a deselected event. */
export function convertFormToAssignment(
  form: MemberForm,
  events: EventDetails[],
): AssignmentRequest {
  const { role, allEvents, eventIds, sessionIds } = form;
  if (role === 'supervisor') {
    return { role, allEvents, eventIds: allEvents ? [] : eventIds };
  }
  const assignableIds = events
    .filter(event => eventIds.includes(event.id))
    .flatMap(event => event.sessions.map(session => session.id));
  return {
    role,
    eventIds,
    sessionIds: sessionIds?.filter(id => assignableIds.includes(id)) ?? null,
  };
}
