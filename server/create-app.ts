import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import { API_VERSION, API_VERSION_HEADER } from '../domain/api-errors';
import { MAX_JSON_BYTES } from '../domain/limits';
import type { ServerContext } from './context';
import { ApiError } from './http/api-error';
import { createErrorHandler } from './http/error-handler';
import { createRequestLogger } from './logging';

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

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(context.logger));
  return app;
}
