import { Router, type Request } from 'express';
import {
  createEventSchema,
  sessionSchema,
  ticketTypeSchema,
  updateEventSchema,
  updateSessionSchema,
  updateTicketTypeSchema,
} from '../../domain/schemas/event';
import { authenticateCaller, authenticateUser } from '../access/authenticate';
import { authorizeEvent, authorizeOrganization } from '../access/authorize';
import type { ServerContext } from '../context';
import { getPathId, parseInput } from '../http/parse-request';
import { getEventDetails, listEvents } from './event-details';
import { createEvent, deleteEvent, updateEvent } from './event-writes';
import { createSession, deleteSession, updateSession } from './sessions';
import {
  createTicketType,
  deleteTicketType,
  updateTicketType,
} from './ticket-types';

export function createEventRouter(context: ServerContext): Router {
  const { database } = context;
  const router = Router();
  const authorizeWrite = (request: Request) =>
    authorizeEvent(context, request, 'manageEvents');

  router
    .route('/events')
    .get((request, response) => {
      response.json(listEvents(database, authenticateCaller(context, request)));
    })
    .post((request, response) => {
      const caller = authenticateUser(context, request);
      const event = parseInput(createEventSchema, request.body);
      authorizeOrganization(database, caller, event.orgId, 'manageEvents');
      response.status(201).json(createEvent(context, caller, event));
    });

  router
    .route('/events/:eventId')
    .get((request, response) => {
      const access = authorizeEvent(context, request, 'viewEvent');
      response.json(getEventDetails(database, access));
    })
    .patch((request, response) => {
      const access = authorizeWrite(request);
      const changes = parseInput(updateEventSchema, request.body);
      response.json(updateEvent(context, access, changes));
    })
    .delete((request, response) => {
      deleteEvent(context, authorizeWrite(request).eventId);
      response.status(204).end();
    });

  router.post('/events/:eventId/ticket-types', (request, response) => {
    const { eventId } = authorizeWrite(request);
    const ticketType = parseInput(ticketTypeSchema, request.body);
    response.status(201).json(createTicketType(context, eventId, ticketType));
  });

  router
    .route('/events/:eventId/ticket-types/:ticketTypeId')
    .patch((request, response) => {
      const { eventId } = authorizeWrite(request);
      const ticketTypeId = getPathId(request, 'ticketTypeId');
      const changes = parseInput(updateTicketTypeSchema, request.body);
      response.json(updateTicketType(context, eventId, ticketTypeId, changes));
    })
    .delete((request, response) => {
      const { eventId } = authorizeWrite(request);
      deleteTicketType(context, eventId, getPathId(request, 'ticketTypeId'));
      response.status(204).end();
    });

  router.post('/events/:eventId/sessions', (request, response) => {
    const { eventId } = authorizeWrite(request);
    const session = parseInput(sessionSchema, request.body);
    response.status(201).json(createSession(context, eventId, session));
  });

  router
    .route('/events/:eventId/sessions/:sessionId')
    .patch((request, response) => {
      const { eventId } = authorizeWrite(request);
      const sessionId = getPathId(request, 'sessionId');
      const changes = parseInput(updateSessionSchema, request.body);
      response.json(updateSession(context, eventId, sessionId, changes));
    })
    .delete((request, response) => {
      const { eventId } = authorizeWrite(request);
      deleteSession(context, eventId, getPathId(request, 'sessionId'));
      response.status(204).end();
    });

  return router;
}
