import type { User } from '../../../domain/schemas/account';
import type { EventListResponse } from '../../../domain/schemas/event';
import type { Clock } from '../../platform/clock';
import type { SyncApi } from '../api/sync-api';
import type { CacheRegistry } from '../cache/cache-registry';
import type { LatencyRecorder } from '../diagnostics/diagnostics-reporter';
import type { CheckInQueue } from '../queue/check-in-queue';
import type { Conflict } from './conflicts';
import type { ServerClock } from './server-clock';

export interface SyncDependencies {
  caches: CacheRegistry;
  clock: Clock;
  deviceId: string;
  latencyRecorder: LatencyRecorder;
  queue: CheckInQueue;
  serverClock: ServerClock;
  syncApi: SyncApi;
  user: User;
}

/** What each step receives from SyncEngine. */
export interface SyncStepDependencies extends SyncDependencies {
  isDownloading(eventId: string): boolean;
  onBatchUploaded(): void;
  onConflict(conflict: Conflict): void;
  onAccessRevoked(eventId: string): void;
  onEventChanged(): void;
  onListLoaded(eventList: EventListResponse): void;
}
