import { Router } from 'express';
import {
  createAttendeeSchema,
  updateAttendeeSchema,
} from '../../domain/schemas/attendee';
import { authorizeEvent } from '../access/authorize';
import type { ServerContext } from '../context';
import { getPathId, parseInput } from '../http/parse-request';
import {
  createAttendee,
  deleteAttendee,
  getIssuedTicket,
  updateAttendee,
} from './attendees';

export function createAttendeeRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/events/:eventId/attendees', (request, response) => {
    const { eventId } = authorizeEvent(context, request, 'issueTickets');
    const attendee = parseInput(createAttendeeSchema, request.body);
    response.status(201).json(createAttendee(context, eventId, attendee));
  });

  router
    .route('/events/:eventId/attendees/:attendeeId')
    .get((request, response) => {
      const { eventId } = authorizeEvent(context, request, 'issueTickets');
      const attendeeId = getPathId(request, 'attendeeId');
      response.json(getIssuedTicket(context, eventId, attendeeId));
    })
    .patch((request, response) => {
      const { eventId } = authorizeEvent(context, request, 'issueTickets');
      const attendeeId = getPathId(request, 'attendeeId');
      const changes = parseInput(updateAttendeeSchema, request.body);
      response.json(updateAttendee(context, eventId, attendeeId, changes));
    })
    .delete((request, response) => {
      const { eventId } = authorizeEvent(context, request, 'manageAttendees');
      deleteAttendee(context, eventId, getPathId(request, 'attendeeId'));
      response.status(204).end();
    });

  return router;
}
