import type { Request, RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Returns the method and the route pattern. The URL itself can contain a ticket code. */
export function describeRoute(request: Request): string {
  return `${request.method} ${request.route?.path ?? '(no route)'}`;
}

/** Returns the loggable parts of `error`. Its message can contain request data. */
export function describeError(error: unknown) {
  const { name, code, message, stack = '' } = error as NodeJS.ErrnoException;
  const stackFrames = stack
    .split('\n')
    .slice(String(message).split('\n').length)
    .map(line => line.trim());
  return { name, code, stackFrames };
}

/** Logs failed requests at level `info`, and successful ones at level `debug`. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.on('finish', () => {
      const status = response.statusCode;
      const durationMs = Math.round(performance.now() - startMs);
      logger[status < 400 ? 'debug' : 'info'](
        { route: describeRoute(request), status, durationMs },
        'Request finished',
      );
    });
    next();
  };
}
