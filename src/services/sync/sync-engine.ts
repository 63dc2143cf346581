import { EventEmitter } from 'eventemitter3';
import type { EventListResponse } from '../../../domain/schemas/event';
import { ApiError, OfflineError } from '../api/api-errors';
import type { EventCache } from '../cache/event-cache';
import type { Conflict } from './conflicts';
import { downloadNextPage } from './download-step';
import { EventListStep } from './event-list-step';
import type {
  SyncDependencies,
  SyncStepDependencies,
} from './sync-dependencies';
import { SyncLoop, type StepContext } from './sync-loop';
import { uploadNextBatch } from './upload-step';

export interface SyncStatus {
  isOnline: boolean;
  pendingCount: number;
  blockedCount: number;
  /** The serverTime of the last upload or download since the app started. */
  lastSyncAt: string | null;
}

interface SyncEvents {
  statusChanged: [status: SyncStatus];
  eventListLoaded: [eventList: EventListResponse];
  /** Can repeat for one conflict. ConflictNotifier reports each one once. */
  conflictFound: [conflict: Conflict];
  accessRevoked: [eventId: string];
  /** A step failed for a reason other than the network or the server, such as a storage error. */
  unexpectedError: [error: unknown];
}

/** Runs a user's three sync loops: queue upload, event list, and the open event's download. */
export class SyncEngine extends EventEmitter<SyncEvents> {
  private readonly stepDependencies: SyncStepDependencies;
  private readonly eventListStep: EventListStep;
  private readonly eventListLoop: SyncLoop;
  private readonly uploadLoop: SyncLoop;
  private download: { cache: EventCache; loop: SyncLoop } | null = null;

  constructor(private readonly dependencies: SyncDependencies) {
    super();
    this.stepDependencies = {
      ...dependencies,
      isDownloading: eventId => this.isDownloading(eventId),
      onBatchUploaded: () => this.retryFailingLoops(),
      onConflict: conflict => this.emit('conflictFound', conflict),
      onEventChanged: () => this.reloadEventList(),
      onAccessRevoked: eventId => {
        this.deleteEventCache(eventId);
        this.emit('accessRevoked', eventId);
      },
      onListLoaded: eventList => this.emit('eventListLoaded', eventList),
    };
    this.eventListStep = new EventListStep(this.stepDependencies);
    this.eventListLoop = this.createLoop(context =>
      this.eventListStep.loadEventList(context),
    );
    this.uploadLoop = this.createLoop(context =>
      uploadNextBatch(this.stepDependencies, context),
    );
    dependencies.queue.on('entryChanged', ({ status }) => {
      this.emitStatus();
      if (status === 'pending') {
        this.uploadLoop.requestRun();
      }
    });
  }

  getStatus(): SyncStatus {
    const { queue, serverClock } = this.dependencies;
    return {
      isOnline: !this.getLoops().some(loop => loop.isFailing()),
      pendingCount: queue.getEntryCount('pending'),
      blockedCount: queue.getEntryCount('blocked'),
      lastSyncAt: serverClock.getLastServerTime(),
    };
  }

  /** Resets every backoff. Resolves after one upload and one event list request. */
  async syncNow(): Promise<void> {
    this.download?.loop.forceRun();
    await Promise.all([this.uploadLoop.forceRun(), this.reloadEventList()]);
  }

  /** As syncNow, and also retries the blocked records. */
  retryAllRecords(): Promise<void> {
    this.eventListStep.resetKnownMemberships();
    return this.syncNow();
  }

  /** Uploads one batch now. Resolves to whether nothing is pending afterwards. */
  async flushQueue(): Promise<boolean> {
    await this.uploadLoop.forceRun();
    return this.getStatus().pendingCount === 0;
  }

  reloadEventList(): Promise<void> {
    return this.eventListLoop.forceRun();
  }

  /** Keeps `cache` current until stopDownload is called. */
  startDownload(cache: EventCache): void {
    this.stopDownload();
    const loop = this.createLoop(context =>
      downloadNextPage(this.stepDependencies, cache, context),
    );
    this.download = { cache, loop };
    cache.on('invalidated', () => this.startDownload(cache));
    loop.forceRun();
  }

  stopDownload(): void {
    this.download?.cache.removeAllListeners('invalidated');
    this.download?.loop.stopLoop();
    this.download = null;
  }

  stopSync(): void {
    this.getLoops().forEach(loop => loop.stopLoop());
    this.stopDownload();
    this.removeAllListeners();
  }

  /** Returns whether stopSync was called, as it is at sign-out. */
  isStopped(): boolean {
    return this.uploadLoop.isStopped();
  }

  private isDownloading(eventId: string): boolean {
    return this.download?.cache.eventId === eventId;
  }

  /** Deletes the event's cache and keeps its unsent records. */
  private deleteEventCache(eventId: string): void {
    if (this.isDownloading(eventId)) {
      this.stopDownload();
    }
    this.dependencies.caches.deleteCache(eventId);
    this.dependencies.queue.removeAcknowledgedEntries(eventId);
  }

  private getLoops(): SyncLoop[] {
    const loops = [this.uploadLoop, this.eventListLoop];
    return this.download ? [...loops, this.download.loop] : loops;
  }

  private createLoop(
    runStep: (context: StepContext) => Promise<number | null>,
  ): SyncLoop {
    return new SyncLoop({
      clock: this.dependencies.clock,
      runStep,
      onSuccess: hasRecovered => this.handleSuccess(hasRecovered),
      onFailure: error => this.handleFailure(error),
    });
  }

  /** The server has answered, so no loop needs to wait for its retry delay. */
  private retryFailingLoops(): void {
    this.getLoops().forEach(loop => loop.skipRetryDelay());
  }

  private handleSuccess(hasRecovered: boolean): void {
    if (hasRecovered) {
      this.retryFailingLoops();
    }
    this.emitStatus();
  }

  private handleFailure(error: unknown): void {
    if (!(error instanceof OfflineError || error instanceof ApiError)) {
      this.emit('unexpectedError', error);
    }
    this.emitStatus();
  }

  private emitStatus(): void {
    this.emit('statusChanged', this.getStatus());
  }
}
