import { Router, type Request } from 'express';
import { assignmentSchema, inviteSchema } from '../../domain/schemas/team';
import { authenticateCaller } from '../access/authenticate';
import { authorizeOrganization } from '../access/authorize';
import type { ServerContext } from '../context';
import { getPathId, parseInput } from '../http/parse-request';
import { revokeMembership, updateAssignment } from './assignments';
import { inviteMember } from './invites';
import { listOrganizationMembers } from './memberships';

export function createTeamRouter(context: ServerContext): Router {
  const { database } = context;
  const router = Router();

  function authorizeTeam(request: Request): { orgId: string } {
    const caller = authenticateCaller(context, request);
    const orgId = getPathId(request, 'orgId');
    authorizeOrganization(database, caller, orgId, 'manageTeam');
    return { orgId };
  }

  router
    .route('/organizations/:orgId/members')
    .get((request, response) => {
      const { orgId } = authorizeTeam(request);
      response.json({ members: listOrganizationMembers(database, orgId) });
    })
    .post((request, response) => {
      const { orgId } = authorizeTeam(request);
      const invite = parseInput(inviteSchema, request.body);
      response.status(201).json(inviteMember(context, orgId, invite));
    });

  router
    .route('/organizations/:orgId/members/:membershipId')
    .patch((request, response) => {
      const { orgId } = authorizeTeam(request);
      const membershipId = getPathId(request, 'membershipId');
      const assignment = parseInput(assignmentSchema, request.body);
      response.json(updateAssignment(context, orgId, membershipId, assignment));
    })
    .delete((request, response) => {
      const { orgId } = authorizeTeam(request);
      revokeMembership(context, orgId, getPathId(request, 'membershipId'));
      response.status(204).end();
    });

  return router;
}
