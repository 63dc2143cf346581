import { readServerConfig } from './config';
import { reportFatalError } from './operator-error';
import { startServer } from './start-server';

/** The listeners stay, because npm forwards a signal that the process group also receives. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}

async function runServer(): Promise<void> {
  const stopSignal = waitForStopSignal();
  const server = await startServer(readServerConfig(process.env));
  const { logger, publicUrl } = server.context;
  logger.info({ url: server.url, publicUrl }, 'Server started');

  logger.info({ signal: await stopSignal }, 'Server stopping');
  await server.close();
}

runServer().catch(reportFatalError);
