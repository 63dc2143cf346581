import type { TicketRecord } from '../../../domain/schemas/attendee';
import type { SyncPage } from '../../../domain/schemas/sync';
import { hasErrorCode } from '../api/api-errors';
import type { CacheMetadata, EventCache } from '../cache/event-cache';
import { processInChunks } from '../cache/process-in-chunks';
import { findConflicts } from './conflicts';
import type { SyncStepDependencies } from './sync-dependencies';
import type { StepContext } from './sync-loop';

export const LONG_POLL_SECONDS = 8;
export const POLL_INTERVAL_MS = 500;

function requestPage(
  { syncApi }: SyncStepDependencies,
  cache: EventCache,
  { signal, isRetry }: StepContext,
): Promise<SyncPage> {
  const { cursor, isComplete } = cache.getMetadata();
  if (cursor === null || !isComplete) {
    return syncApi.getSnapshotPage(cache.eventId, cursor, signal);
  }
  // A retry does not wait for changes, so that the offline state ends at once.
  const timeoutSeconds = isRetry ? undefined : LONG_POLL_SECONDS;
  return syncApi.getChanges(
    cache.eventId,
    { since: cursor, timeoutSeconds },
    signal,
  );
}

function storeTickets(
  dependencies: SyncStepDependencies,
  cache: EventCache,
  tickets: TicketRecord[],
): void {
  const { queue, onConflict } = dependencies;
  cache.setTickets(tickets);
  for (const ticket of tickets) {
    for (const entry of queue.getTicketEntries(ticket.codeHash)) {
      if (ticket.checkIns.some(({ id }) => id === entry.checkIn.id)) {
        queue.removeEntry(entry);
      }
    }
    findConflicts(ticket, cache.eventId, dependencies).forEach(onConflict);
  }
}

function advanceMetadata(
  metadata: CacheMetadata,
  page: SyncPage,
): CacheMetadata {
  const totalTicketCount = page.totalTicketCount ?? metadata.totalTicketCount;
  return {
    event: page.event ?? metadata.event,
    cursor: page.cursor,
    isComplete: metadata.isComplete || !page.hasMore,
    downloadedTicketCount: Math.min(
      metadata.downloadedTicketCount + page.tickets.length,
      totalTicketCount,
    ),
    totalTicketCount,
    syncedAt: page.serverTime,
  };
}

/** Stores the tickets before the cursor, so an interrupted page is downloaded again. */
async function storePage(
  dependencies: SyncStepDependencies,
  cache: EventCache,
  page: SyncPage,
  signal: AbortSignal,
): Promise<void> {
  const chunkOptions = { clock: dependencies.clock, signal };
  await processInChunks(page.tickets, chunkOptions, tickets =>
    storeTickets(dependencies, cache, tickets),
  );
  await processInChunks(page.deletedCodeHashes, chunkOptions, codeHashes =>
    cache.removeTickets(codeHashes),
  );
  if (!signal.aborted) {
    cache.setMetadata(advanceMetadata(cache.getMetadata(), page));
  }
}

/**
 * Downloads the next snapshot page or changes page into `cache`. Nothing else
 * writes tickets to a cache. Returns the delay before the next page.
 */
export async function downloadNextPage(
  dependencies: SyncStepDependencies,
  cache: EventCache,
  context: StepContext,
): Promise<number | null> {
  const { cursor, isComplete } = cache.getMetadata();
  if (cursor === null) {
    cache.clearContent();
  }
  try {
    const page = await dependencies.serverClock.measureOffset(
      requestPage(dependencies, cache, context),
    );
    await storePage(dependencies, cache, page, context.signal);
    if (isComplete && page.event) {
      dependencies.onEventChanged();
    }
    return page.hasMore ? 0 : POLL_INTERVAL_MS;
  } catch (error) {
    if (context.signal.aborted) {
      return null;
    }
    if (hasErrorCode(error, 'cursor_expired')) {
      dependencies.queue.removeAcknowledgedEntries(cache.eventId);
      cache.clearContent();
      dependencies.onEventChanged();
      return 0;
    }
    if (hasErrorCode(error, 'access_revoked')) {
      dependencies.onAccessRevoked(cache.eventId);
      return null;
    }
    throw error;
  }
}
