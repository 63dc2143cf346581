import type {
  Badge,
  BadgePrinter,
  PrintResult,
} from '../../platform/badge-printer';
import type { Clock } from '../../platform/clock';
import type {
  PrinterConnection,
  PrinterPort,
} from '../../platform/printer-port';
import { encodeBadge } from './encode-badge';
import { detectPrinterFault } from './printer-status';

const CONNECT_TIMEOUT_MS = 5000;

export function createEscPosPrinter(
  port: PrinterPort,
  clock: Clock,
): BadgePrinter {
  let lastJob: Promise<unknown> = Promise.resolve();

  function openConnectionWithTimeout(): Promise<PrinterConnection> {
    return new Promise((resolve, reject) => {
      const cancelTimer = clock.startTimer(
        () => reject(new Error(`No connection after ${CONNECT_TIMEOUT_MS} ms`)),
        CONNECT_TIMEOUT_MS,
      );
      port.openConnection().then(resolve, reject).finally(cancelTimer);
    });
  }

  async function sendBadge(badge: Badge): Promise<PrintResult> {
    const connection = await openConnectionWithTimeout();
    const fault = await detectPrinterFault(connection, clock);
    if (fault) {
      return fault;
    }
    await connection.writeBytes(encodeBadge(badge));
    return 'printed';
  }

  return {
    isSupported: () => port.detectPrinter().catch(() => false),
    printBadge(badge) {
      const job = lastJob
        .then(() => sendBadge(badge))
        .catch((): PrintResult => 'unavailable');
      lastJob = job;
      return job;
    },
  };
}
