import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readServerConfig } from '../server/config';
import { reportFatalError } from '../server/operator-error';
import { startServer } from '../server/start-server';
import { createDemoData } from './demo-data/create-demo-data';
import { getSampleTickets } from './demo-data/sample-tickets';
import { DEMO_LOGINS } from './demo-logins';
import { LOOPBACK_HOST, resolvePorts } from './ports';
import { startMetro } from './start-metro';
import { startPreview } from './start-preview';

const PARENT_CHECK_INTERVAL_MS = 100;

/**
 * The server and the preview end with this process. Its `exit` listeners stop
 * Metro and remove the data, and a signal's default action would skip them.
 */
function exitOnStopRequest(): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => process.exit());
  }
  // npm forwards a signal to its shell, which can exit without forwarding it.
  const parentPid = process.ppid;
  setInterval(() => {
    if (process.ppid !== parentPid) {
      process.exit();
    }
  }, PARENT_CHECK_INTERVAL_MS);
}

/** Creates a directory that is removed when the process exits. */
function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'gatelight-dev-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

function printSummary(locations: {
  previewUrl: string;
  serverUrl: string;
  metroUrl: string;
  databasePath: string;
}): void {
  const { owner, supervisor, volunteer, newOwner } = DEMO_LOGINS;
  console.log(`
Gatelight is ready. Press Ctrl-C to stop it and discard the demo data.

  Preview     ${locations.previewUrl}
  Server      ${locations.serverUrl}
  Metro       ${locations.metroUrl}
  Database    ${locations.databasePath}

Test logins

  Owner       ${owner.email}
  Supervisor  ${supervisor.email}
  Volunteer   ${volunteer.email}
  New owner   ${newOwner.email} (no events yet)
  Password    ${owner.password}
`);
}

async function startDev(): Promise<void> {
  const ports = await resolvePorts(process.env);
  const directory = createTemporaryDirectory();
  const databasePath = path.join(directory, 'demo.db');
  const pendingMetroUrl = startMetro(ports.METRO_PORT);

  const server = await startServer(
    readServerConfig({
      DATABASE_PATH: databasePath,
      HOST: LOOPBACK_HOST,
      PORT: String(ports.PORT),
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    }),
  );
  const { database } = server.context;
  // Windows cannot remove a directory that contains an open file.
  process.prependListener('exit', () => database.close());
  const demoData = await createDemoData(server);
  const previewUrl = await startPreview({
    port: ports.PREVIEW_PORT,
    serverUrl: server.url,
    cacheDirectory: path.join(directory, 'vite'),
    getSampleTickets: () => getSampleTickets(database, demoData),
  });

  printSummary({
    previewUrl,
    serverUrl: server.url,
    metroUrl: await pendingMetroUrl,
    databasePath,
  });
}

exitOnStopRequest();
startDev().catch(error => {
  reportFatalError(error);
  process.exit();
});
