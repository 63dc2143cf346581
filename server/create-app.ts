import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import { API_VERSION, API_VERSION_HEADER } from '../domain/api-errors';
import { MAX_JSON_BYTES } from '../domain/limits';
import { createAccountRouter } from './accounts/account-routes';
import { createAnonymousDataRouter } from './anonymous-data/anonymous-data-routes';
import { createAttendeeRouter } from './attendees/attendee-routes';
import { createCheckInRouter } from './check-ins/check-in-routes';
import type { ServerContext } from './context';
import { createDashboardRouter } from './dashboard/dashboard-routes';
import { createEventRouter } from './events/event-routes';
import { createExportRouter } from './exports/export-routes';
import { ApiError } from './http/api-error';
import { createErrorHandler } from './http/error-handler';
import { createImportRouter } from './imports/import-routes';
import { createRequestLogger } from './logging';
import { createSyncRouter } from './sync/sync-routes';
import { createTeamRouter } from './team/team-routes';
import { createTicketPageRouter } from './ticket-pages/ticket-page-routes';

/** The busiest routers come first, because Express tries them in order. */
const ROUTER_FACTORIES = [
  createCheckInRouter,
  createSyncRouter,
  createAccountRouter,
  createEventRouter,
  createImportRouter,
  createAttendeeRouter,
  createExportRouter,
  createTicketPageRouter,
  createDashboardRouter,
  createTeamRouter,
  createAnonymousDataRouter,
];

const setApiHeaders: RequestHandler = (_request, response, next) => {
  response.setHeader(API_VERSION_HEADER, API_VERSION);
  response.setHeader('Cache-Control', 'no-store');
  next();
};

const rejectUnknownRoute: RequestHandler = request => {
  throw new ApiError('not_found', `No ${request.method} route has this path`);
};

export function createApp(context: ServerContext): Express {
  const app = express();
  app.disable('etag');
  app.disable('x-powered-by');

  app.use(setApiHeaders);
  app.use(createRequestLogger(context.logger));
  app.use(helmet());
  app.use(compression());
  app.use(express.json({ limit: MAX_JSON_BYTES }));

  app.get('/health', (_request, response) => {
    response.json({ status: 'ok' });
  });
  app.use(ROUTER_FACTORIES.map(createRouter => createRouter(context)));

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(context.logger));
  return app;
}
