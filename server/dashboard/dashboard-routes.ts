import { Router } from 'express';
import { z } from 'zod';
import { authorizeEvent } from '../access/authorize';
import type { ServerContext } from '../context';
import { parseInput } from '../http/parse-request';
import { readConflictPage } from './conflicts';
import { getDashboard } from './dashboard';

const conflictQuerySchema = z.object({ cursor: z.string().optional() });

export function createDashboardRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/events/:eventId/dashboard', (request, response) => {
    const { eventId } = authorizeEvent(context, request, 'viewDashboard');
    response.json(getDashboard(context.database, eventId));
  });

  router.get('/events/:eventId/conflicts', (request, response) => {
    const { eventId } = authorizeEvent(context, request, 'viewDashboard');
    const { cursor } = parseInput(conflictQuerySchema, request.query);
    response.json(readConflictPage(context.database, eventId, cursor));
  });

  return router;
}
