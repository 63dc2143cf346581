import { Router } from 'express';
import { authorizeEvent } from '../access/authorize';
import type { ServerContext } from '../context';
import { createAttendeeExport } from './attendee-export';
import { createCheckInExport } from './check-in-export';
import { sendCsvExport } from './csv-response';

export function createExportRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/events/:eventId/attendees.csv', async (request, response) => {
    const { eventId } = authorizeEvent(context, request, 'manageAttendees');
    await sendCsvExport(response, createAttendeeExport(context, eventId));
  });

  router.get('/events/:eventId/checkins.csv', async (request, response) => {
    const { eventId } = authorizeEvent(context, request, 'manageAttendees');
    await sendCsvExport(response, createCheckInExport(context, eventId));
  });

  return router;
}
