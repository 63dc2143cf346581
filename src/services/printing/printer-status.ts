import { waitForDelay, type Clock } from '../../platform/clock';
import type { PrinterConnection } from '../../platform/printer-port';
import { QUERY_COVER_STATUS, QUERY_PAPER_STATUS } from './esc-pos-commands';

const POLL_INTERVAL_MS = 30;
const MAX_POLL_COUNT = 10;

/** The cover is first, because an open cover can also trigger the paper sensor. */
const FAULT_CHECKS = [
  { fault: 'cover_open', query: QUERY_COVER_STATUS, mask: 0x04 },
  { fault: 'out_of_paper', query: QUERY_PAPER_STATUS, mask: 0x60 },
] as const;

type PrinterFault = (typeof FAULT_CHECKS)[number]['fault'];

/** Resolves to null if the printer does not answer `query`. */
async function readStatusByte(
  connection: PrinterConnection,
  clock: Clock,
  query: number[],
): Promise<number | null> {
  // Discards a late answer to an earlier query.
  await connection.readBytes();
  await connection.writeBytes(Uint8Array.from(query));
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    await waitForDelay(clock, POLL_INTERVAL_MS);
    const response = await connection.readBytes();
    if (response.length > 0) {
      return response[0];
    }
  }
  return null;
}

/** Resolves to null if the printer reports no fault or does not answer status queries. */
export async function detectPrinterFault(
  connection: PrinterConnection,
  clock: Clock,
): Promise<PrinterFault | null> {
  for (const { fault, query, mask } of FAULT_CHECKS) {
    const statusByte = await readStatusByte(connection, clock, query);
    if (statusByte === null) {
      return null;
    }
    // eslint-disable-next-line no-bitwise
    if (statusByte & mask) {
      return fault;
    }
  }
  return null;
}
