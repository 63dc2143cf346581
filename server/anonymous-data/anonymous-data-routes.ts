import { type RequestHandler, Router } from 'express';
import { rateLimit } from 'express-rate-limit';
import { MINUTE_MS } from '../../domain/durations';
import {
  diagnosticBatchSchema,
  gateLocationSchema,
} from '../../domain/schemas/anonymous-data';
import { authorizeEvent } from '../access/authorize';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import { parseInput } from '../http/parse-request';
import { storeDiagnosticReports } from './diagnostic-reports';
import { storeGateLocation } from './gate-locations';

/** Per IP address: 3 for each of the 100 phones that share a venue's address. */
export const MAX_DIAGNOSTICS_REQUESTS_PER_MINUTE = 300;

function createDiagnosticsRateLimiter(): RequestHandler {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: MAX_DIAGNOSTICS_REQUESTS_PER_MINUTE,
    handler: (_request, _response, next) =>
      next(
        new ApiError(
          'rate_limited',
          `An IP address can send ${MAX_DIAGNOSTICS_REQUESTS_PER_MINUTE} diagnostics requests a minute`,
        ),
      ),
  });
}

export function createAnonymousDataRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/events/:eventId/gate-locations', (request, response) => {
    const access = authorizeEvent(context, request, 'checkIn');
    const location = parseInput(gateLocationSchema, request.body);
    storeGateLocation(context, access, location);
    response.sendStatus(204);
  });

  router.post(
    '/diagnostics',
    createDiagnosticsRateLimiter(),
    (request, response) => {
      const { reports } = parseInput(diagnosticBatchSchema, request.body);
      storeDiagnosticReports(context, reports);
      response.sendStatus(204);
    },
  );

  return router;
}
