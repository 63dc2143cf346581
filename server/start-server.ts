import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import pino from 'pino';
import { MINUTE_MS } from '../domain/durations';
import { removeExpiredTokens } from './accounts/tokens';
import { deleteExpiredReports } from './anonymous-data/diagnostic-reports';
import type { ServerConfig } from './config';
import { createContext, type ServerContext } from './context';
import { createApp } from './create-app';
import { openDatabase } from './database/open-database';
import { describeError } from './logging';
import { wrapError } from './operator-error';

const CLEANUP_INTERVAL_MS = 15 * MINUTE_MS;
/** Exceeds the idle timeout of common reverse proxies, so the proxy closes first. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface RunningServer {
  url: string;
  context: ServerContext;
  /** Ends long polls, finishes the requests in flight and closes the database. */
  close(): Promise<void>;
}

/** Returns the URL on which httpServer listens. */
async function startListening(
  httpServer: Server,
  { HOST, PORT }: ServerConfig,
) {
  try {
    await once(httpServer.listen(PORT, HOST), 'listening');
  } catch (error) {
    throw wrapError(`Cannot listen on HOST ${HOST} and PORT ${PORT}`, error);
  }
  const { port } = httpServer.address() as AddressInfo;
  return `http://${isIPv6(HOST) ? `[${HOST}]` : HOST}:${port}`;
}

async function drainConnections(httpServer: Server): Promise<void> {
  // close() alone would wait for keep-alive connections that become idle later.
  const idleTimer = setInterval(
    () => httpServer.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const shutdownTimer = setTimeout(
    () => httpServer.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(shutdownTimer);
}

function removeExpiredData(context: ServerContext): void {
  context.passwordAttemptLimiter.removeExpiredHistories();
  try {
    removeExpiredTokens(context);
    deleteExpiredReports(context);
  } catch (error) {
    context.logger.error({ error: describeError(error) }, 'Cleanup failed');
  }
}

export async function startServer(
  config: ServerConfig,
): Promise<RunningServer> {
  const logger = pino({ level: config.LOG_LEVEL });
  const database = openDatabase(config.DATABASE_PATH);
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS });
  const url = await startListening(httpServer, config);
  const publicUrl = config.PUBLIC_URL ?? url;
  const context = createContext({ database, logger, publicUrl });
  httpServer.on(
    'request',
    createApp(context).set('trust proxy', config.TRUST_PROXY),
  );

  removeExpiredData(context);
  const cleanupTimer = setInterval(
    () => removeExpiredData(context),
    CLEANUP_INTERVAL_MS,
  );

  return {
    url,
    context,
    async close() {
      clearInterval(cleanupTimer);
      context.changeNotifier.close();
      await drainConnections(httpServer);
      database.close();
    },
  };
}
