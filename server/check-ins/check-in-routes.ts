import { Router } from 'express';
import {
  bulkActionSchema,
  checkInBatchSchema,
} from '../../domain/schemas/check-in';
import { authorizeEventMember } from '../access/authorize';
import type { ServerContext } from '../context';
import { parseInput } from '../http/parse-request';
import { runBulkAction } from './run-bulk-action';
import { storeCheckIns } from './store-check-ins';

export function createCheckInRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/events/:eventId/checkins', (request, response) => {
    const access = authorizeEventMember(context, request, 'checkIn');
    const { checkIns } = parseInput(checkInBatchSchema, request.body);
    response.json(storeCheckIns(context, access, checkIns));
  });

  router.post('/events/:eventId/bulk', (request, response) => {
    const access = authorizeEventMember(context, request, 'runBulkAction');
    const bulkAction = parseInput(bulkActionSchema, request.body);
    response.json(runBulkAction(context, access, bulkAction));
  });

  return router;
}
