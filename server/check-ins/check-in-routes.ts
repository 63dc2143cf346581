import { Router } from 'express';
import {
  bulkActionSchema,
  checkInBatchSchema,
} from '../../domain/schemas/check-in';
import { authorizeEventMember } from '../access/authorize';
import type { ServerContext } from '../context';
import { parseInput } from '../http/parse-request';
import { GroupCommitter } from './group-commit';
import { runBulkAction } from './run-bulk-action';

export function createCheckInRouter(context: ServerContext): Router {
  const router = Router();
  const groupCommitter = new GroupCommitter(context);

  router.post('/events/:eventId/checkins', async (request, response) => {
    const access = authorizeEventMember(context, request, 'checkIn');
    const { checkIns } = parseInput(checkInBatchSchema, request.body);
    response.json(await groupCommitter.storeUpload({ access, checkIns }));
  });

  router.post('/events/:eventId/bulk', (request, response) => {
    const access = authorizeEventMember(context, request, 'runBulkAction');
    const bulkAction = parseInput(bulkActionSchema, request.body);
    response.json(runBulkAction(context, access, bulkAction));
  });

  return router;
}
