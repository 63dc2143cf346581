import { isConflictOutcome } from '../../../domain/check-in-state';
import { MAX_BATCH_SIZE } from '../../../domain/limits';
import type {
  CheckInResult,
  OriginalCheckIn,
} from '../../../domain/schemas/check-in';
import { ApiError, hasErrorCode } from '../api/api-errors';
import type { BlockedReason, QueueEntry } from '../queue/check-in-queue';
import type { SyncStepDependencies } from './sync-dependencies';
import type { StepContext } from './sync-loop';

/** Returns false if a download removed the entry while its upload was in flight. */
function isQueued({ queue }: SyncStepDependencies, entry: QueueEntry): boolean {
  return queue.findEntry(entry.codeHash, entry.checkIn.id) !== undefined;
}

function blockEntries(
  dependencies: SyncStepDependencies,
  entries: QueueEntry[],
  reason: BlockedReason,
): void {
  entries
    .filter(entry => isQueued(dependencies, entry))
    .forEach(entry => dependencies.queue.blockEntry(entry, reason));
}

function applyResult(
  dependencies: SyncStepDependencies,
  entry: QueueEntry,
  result: CheckInResult,
  originalCheckIn?: OriginalCheckIn,
): void {
  const { queue, caches, onConflict } = dependencies;
  const { eventId, codeHash } = entry;
  if (!isQueued(dependencies, entry)) {
    return;
  }
  if (result.outcome === 'rejected') {
    queue.blockEntry(entry, result.reason);
    return;
  }
  queue.saveEntry({ ...entry, status: 'acknowledged', result });
  if (isConflictOutcome(result.outcome)) {
    onConflict({
      checkInId: result.id,
      eventId,
      codeHash,
      attendeeName: caches.getCache(eventId).getTicket(codeHash)?.attendee.name,
      originalCheckIn,
      reason: result.reason,
    });
  }
}

/** A 400 or 409 names no record, so each record of the batch is uploaded alone to find it. */
async function handleRefusedBatch(
  dependencies: SyncStepDependencies,
  entries: QueueEntry[],
  status: 400 | 409,
  signal: AbortSignal,
): Promise<void> {
  if (entries.length > 1) {
    for (const entry of entries) {
      await uploadBatch(dependencies, [entry], signal);
    }
  } else if (status === 409) {
    const { id } = entries[0].checkIn;
    applyResult(dependencies, entries[0], { id, outcome: 'duplicate' });
  } else {
    blockEntries(dependencies, entries, 'invalid_request');
  }
}

async function uploadBatch(
  dependencies: SyncStepDependencies,
  entries: QueueEntry[],
  signal: AbortSignal,
): Promise<void> {
  const { syncApi, serverClock, clock, latencyRecorder } = dependencies;
  const { eventId } = entries[0];
  const checkIns = entries.map(entry => entry.checkIn);
  const startMs = clock.getTimeMs();
  try {
    const { results, originalCheckIns } = await serverClock.measureOffset(
      syncApi.uploadCheckIns(eventId, checkIns),
    );
    if (signal.aborted) {
      return;
    }
    latencyRecorder.recordLatency('sync', clock.getTimeMs() - startMs);
    results.forEach((result, index) =>
      applyResult(
        dependencies,
        entries[index],
        result,
        originalCheckIns[result.id],
      ),
    );
    dependencies.onBatchUploaded();
  } catch (error) {
    if (signal.aborted || !(error instanceof ApiError)) {
      throw error;
    }
    const { status } = error;
    if (status === 400 || status === 409) {
      await handleRefusedBatch(dependencies, entries, status, signal);
    } else if (hasErrorCode(error, 'access_revoked')) {
      blockEntries(dependencies, entries, 'access_revoked');
      dependencies.onAccessRevoked(eventId);
    } else {
      throw error;
    }
  }
}

/** Uploads the oldest pending records of one event. Returns the delay before the next batch. */
export async function uploadNextBatch(
  dependencies: SyncStepDependencies,
  { signal }: StepContext,
): Promise<number | null> {
  const { queue } = dependencies;
  const pendingEntries = queue.getEntries('pending');
  const batch = pendingEntries
    .filter(entry => entry.eventId === pendingEntries[0].eventId)
    .slice(0, MAX_BATCH_SIZE);
  if (batch.length > 0) {
    await uploadBatch(dependencies, batch, signal);
  }
  return queue.getEntryCount('pending') > 0 ? 0 : null;
}
