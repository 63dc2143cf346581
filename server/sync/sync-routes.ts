import { Router, type Response } from 'express';
import { z } from 'zod';
import { MAX_LONG_POLL_SECONDS } from '../../domain/limits';
import { authorizeEventMember } from '../access/authorize';
import type { ServerContext } from '../context';
import { parseInput } from '../http/parse-request';
import { pollChanges } from './poll-changes';
import { readSnapshotPage } from './sync-pages';

const snapshotQuerySchema = z.object({ cursor: z.string().optional() });

const changesQuerySchema = z.object({
  since: z.string(),
  timeoutSeconds: z.coerce
    .number()
    .min(0)
    .max(MAX_LONG_POLL_SECONDS)
    .default(0),
});

/** Returns a signal that aborts after timeoutSeconds, or when the client disconnects. */
function createPollSignal(
  response: Response,
  timeoutSeconds: number,
): AbortSignal {
  if (timeoutSeconds === 0 || response.closed) {
    return AbortSignal.abort();
  }
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutSeconds * 1000);
  response.on('close', () => {
    clearTimeout(timer);
    controller.abort();
  });
  return controller.signal;
}

export function createSyncRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/events/:eventId/snapshot', (request, response) => {
    const access = authorizeEventMember(context, request, 'viewEvent');
    const { cursor } = parseInput(snapshotQuerySchema, request.query);
    response.json(readSnapshotPage(context, access, cursor));
  });

  router.get('/events/:eventId/changes', async (request, response) => {
    const authorizeRequest = () =>
      authorizeEventMember(context, request, 'viewEvent');
    authorizeRequest();
    const query = parseInput(changesQuerySchema, request.query);
    const signal = createPollSignal(response, query.timeoutSeconds);
    response.json(
      await pollChanges(context, authorizeRequest, query.since, signal),
    );
  });

  return router;
}
