import { getNextCheckInTime } from '../../../domain/check-in-state';
import { MAX_BATCH_SIZE } from '../../../domain/limits';
import type { TicketRecord } from '../../../domain/schemas/attendee';
import type {
  CheckInAction,
  SkipReason,
} from '../../../domain/schemas/check-in';
import type { Session } from '../../../domain/schemas/event';
import { getSkipReason } from '../../../domain/verify-ticket';
import { OfflineError } from '../api/api-errors';
import type { SyncApi } from '../api/sync-api';
import type { SyncEngine } from '../sync/sync-engine';
import { enqueueCheckIn, type CheckInDependencies } from './check-in-service';

interface BulkDependencies extends CheckInDependencies {
  syncApi: SyncApi;
  syncEngine: SyncEngine;
}

export interface BulkCommand {
  codeHashes: string[];
  session: Session;
  action: CheckInAction;
}

export interface BulkItemResult {
  ticket: TicketRecord;
  /** Null for a success. */
  skipReason: SkipReason | null;
}

interface BulkItem {
  id: string;
  ticket: TicketRecord;
}

/** The changes route can deliver a record before the bulk route responds. */
function hasRecord(ticket: TicketRecord | undefined, checkInId: string) {
  return ticket?.checkIns.some(({ id }) => id === checkInId);
}

/** After a sign-out this queue instance is no longer uploaded, so nothing may be added to it. */
function assertSignedIn({ syncEngine }: BulkDependencies): void {
  if (syncEngine.isStopped()) {
    throw new OfflineError('The user signed out during the bulk action');
  }
}

async function decideOnServer(
  dependencies: BulkDependencies,
  { session, action }: BulkCommand,
  items: BulkItem[],
): Promise<BulkItemResult[]> {
  const { deviceId, eventView, queue, serverClock, syncApi } = dependencies;
  const { id: sessionId, eventId } = session;
  const knownRecords = items.flatMap(({ ticket }) => ticket.checkIns);
  const at = getNextCheckInTime(
    knownRecords,
    sessionId,
    serverClock.getTimeMs(),
  );
  const commonFields = { sessionId, action, deviceId, at };

  const { skipped } = await serverClock.measureOffset(
    syncApi.runBulkAction(eventId, {
      ...commonFields,
      items: items.map(({ id, ticket }) => ({ id, ticketId: ticket.id })),
    }),
  );
  assertSignedIn(dependencies);

  const skipReasonsById = new Map(
    skipped.map(({ id, reason }) => [id, reason]),
  );
  return items.map(({ id, ticket }) => {
    const skipReason = skipReasonsById.get(id) ?? null;
    if (!skipReason && !hasRecord(eventView.getTicket(ticket.codeHash), id)) {
      queue.saveEntry({
        eventId,
        codeHash: ticket.codeHash,
        checkIn: { ...commonFields, id, ticketId: ticket.id, source: 'bulk' },
        status: 'acknowledged',
        result: { id, outcome: 'applied' },
      });
    }
    return { ticket, skipReason };
  });
}

function decideLocally(
  dependencies: BulkDependencies,
  { session, action }: BulkCommand,
  item: BulkItem,
): BulkItemResult {
  const ticket = dependencies.eventView.getTicket(item.ticket.codeHash);
  if (hasRecord(ticket, item.id)) {
    return { ticket: item.ticket, skipReason: null };
  }
  const skipReason = getSkipReason(action, ticket, session);
  if (ticket && !skipReason) {
    enqueueCheckIn(
      dependencies,
      { ticket, session, action, source: 'bulk' },
      item.id,
    );
  }
  return { ticket: item.ticket, skipReason };
}

/**
 * Asks the server first. With no answer it decides locally and queues the
 * successes under the same ids, so a request that did arrive is not stored twice.
 */
export async function runBulkAction(
  dependencies: BulkDependencies,
  command: BulkCommand,
): Promise<BulkItemResult[]> {
  const { eventView, generateUuid, syncEngine } = dependencies;
  if (command.codeHashes.length > MAX_BATCH_SIZE) {
    throw new RangeError(`codeHashes has more than ${MAX_BATCH_SIZE} items`);
  }
  const items = command.codeHashes
    .flatMap(codeHash => eventView.getTicket(codeHash) ?? [])
    .map(ticket => ({ id: generateUuid(), ticket }));

  // The server can decide only if it has every earlier record of this phone.
  if (items.length > 0 && (await syncEngine.flushQueue())) {
    try {
      return await decideOnServer(dependencies, command, items);
    } catch (error) {
      if (!(error instanceof OfflineError)) {
        throw error;
      }
    }
  }
  assertSignedIn(dependencies);
  return items.map(item => decideLocally(dependencies, command, item));
}
