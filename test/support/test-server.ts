import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import pino, { type Logger } from 'pino';
import {
  API_VERSION,
  API_VERSION_HEADER,
  STATUS_BY_ERROR_CODE,
  type ErrorCode,
} from '../../domain/api-errors';
import type { Clock } from '../../server/clock';
import { createContext } from '../../server/context';
import { createApp } from '../../server/create-app';
import { openDatabase } from '../../server/database/open-database';
import { FakeClock } from './fake-clock';

export const MIN_SCRYPT_COST = 2;

function sendApiError(response: ServerResponse, code: ErrorCode) {
  response.writeHead(STATUS_BY_ERROR_CODE[code], {
    'content-type': 'application/json',
    [API_VERSION_HEADER]: API_VERSION,
  });
  response.end(JSON.stringify({ error: { code, message: 'Injected fault' } }));
}

function sendHtml(response: ServerResponse, status: number, title: string) {
  response.writeHead(status, { 'content-type': 'text/html' });
  response.end(`<!doctype html><title>${title}</title><h1>${title}</h1>`);
}

const FAULT_HANDLERS = {
  offline: response => response.destroy(),
  noResponse: () => {},
  /** The server's own 401 on every route, including /auth/refresh. */
  unauthorized: response => sendApiError(response, 'invalid_token'),
  /** The server's own 403 on every route. */
  forbidden: response => sendApiError(response, 'access_revoked'),
  /** A reverse proxy's 503. */
  unavailable: response => sendHtml(response, 503, 'Service Unavailable'),
  captivePortal: response => sendHtml(response, 200, 'Venue Wi-Fi'),
  captivePortal401: response => sendHtml(response, 401, 'Venue Wi-Fi'),
  captivePortal403: response => sendHtml(response, 403, 'Venue Wi-Fi'),
} satisfies Record<string, (response: ServerResponse) => void>;

type Fault = keyof typeof FAULT_HANDLERS;

interface TestServerOptions {
  clock?: Clock;
  logger?: Logger;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

async function listenOnLoopback() {
  const httpServer = createServer({ keepAliveTimeout: 0 });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = httpServer.address() as AddressInfo;
  return { httpServer, url: `http://127.0.0.1:${port}` };
}

/**
 * Starts the real app on an in-memory database. `url` is subject to setFault and
 * setLatency. `directUrl` is not, so a test can prepare and inspect data while
 * the phone is offline.
 */
export async function startTestServer({
  clock = new FakeClock(),
  logger = pino({ level: 'silent' }),
}: TestServerOptions = {}) {
  const faultListener = await listenOnLoopback();
  const directListener = await listenOnLoopback();
  const database = openDatabase(':memory:');
  const context = createContext({
    database,
    logger,
    clock,
    publicUrl: faultListener.url,
    scryptCost: MIN_SCRYPT_COST,
  });
  const app = createApp(context);
  let activeFault: Fault | null = null;
  let activeLatencyMs = 0;

  directListener.httpServer.on('request', app);
  faultListener.httpServer.on('request', async (request, response) => {
    if (activeLatencyMs > 0) {
      await sleep(activeLatencyMs, undefined, { ref: false });
    }
    if (activeFault) {
      FAULT_HANDLERS[activeFault](response);
    } else {
      app(request, response);
    }
  });

  return {
    url: faultListener.url,
    directUrl: directListener.url,
    app,
    context,
    database,

    /** Applies `fault` to new requests; null ends it. `offline` also drops open connections. */
    setFault(fault: Fault | null) {
      activeFault = fault;
      if (fault === 'offline') {
        faultListener.httpServer.closeAllConnections();
      }
    },

    /** Delays each new request by latencyMs of real time. */
    setLatency(latencyMs: number) {
      activeLatencyMs = latencyMs;
    },

    async close() {
      context.changeNotifier.close();
      for (const { httpServer } of [faultListener, directListener]) {
        httpServer.close();
        httpServer.closeAllConnections();
        await once(httpServer, 'close');
      }
      database.close();
    },
  };
}
