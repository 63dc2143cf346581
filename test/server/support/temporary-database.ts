import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pino from 'pino';
import { createContext } from '../../../server/context';
import { openDatabase } from '../../../server/database/open-database';
import { createOwner } from '../../support/account-fixtures';
import { createEvent } from '../../support/server-fixtures';
import {
  runEntryPoint,
  startServerProcess,
} from '../../support/server-process';
import { MIN_SCRYPT_COST } from '../../support/test-server';

const cleanups = [];

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) {
    await cleanUp();
  }
});

/** Returns a database path, removed after the test, and functions that run processes on it. */
export function createTemporaryDatabase() {
  const directory = mkdtempSync(path.join(tmpdir(), 'gatelight-'));
  cleanups.push(() => rmSync(directory, { recursive: true }));
  const databasePath = path.join(directory, 'data', 'gatelight.db');
  const environment = { DATABASE_PATH: databasePath };

  async function startServer(variables = {}) {
    const server = await startServerProcess({ ...environment, ...variables });
    cleanups.push(() => server.stopProcess('SIGKILL'));
    return { ...server, directUrl: server.url };
  }

  async function runWithContext(operation) {
    const database = openDatabase(databasePath);
    const logger = pino({ enabled: false });
    try {
      return await operation(
        createContext({
          database,
          logger,
          publicUrl: '',
          scryptCost: MIN_SCRYPT_COST,
        }),
      );
    } finally {
      database.close();
    }
  }

  return {
    directory,
    databasePath,
    startServer,
    runWithContext,

    async startServerWithEvent(variables = {}) {
      const server = await startServer(variables);
      const owner = await runWithContext(context =>
        createOwner({ ...server, context }),
      );
      return { server, owner, event: await createEvent(owner) };
    },

    runServerToExit: (variables = {}) =>
      runEntryPoint('server/main.ts', { ...environment, ...variables }),

    runAdmin: (commandArguments, stdin = '') =>
      runEntryPoint(
        'server/admin/main.ts',
        environment,
        commandArguments,
        stdin,
      ),
  };
}
