import type { AuthTokens, User } from '../../../domain/schemas/account';
import type { PlatformAdapters } from '../../platform/adapters';
import { createAccountApi } from '../api/account-api';
import { createAttendeeApi } from '../api/attendee-api';
import { createAuthorizedClient } from '../api/authorized-client';
import { createEventApi } from '../api/event-api';
import { createSyncApi } from '../api/sync-api';
import { createTeamApi } from '../api/team-api';
import type { CacheRegistry } from '../cache/cache-registry';
import { ConflictNotifier } from '../check-in/conflict-notifier';
import type { LatencyRecorder } from '../diagnostics/diagnostics-reporter';
import { GateLocationRecorder } from '../location/gate-location-recorder';
import { CheckInQueue } from '../queue/check-in-queue';
import { ServerClock } from '../sync/server-clock';
import type { SyncDependencies } from '../sync/sync-dependencies';
import { SyncEngine } from '../sync/sync-engine';

export interface Account {
  serverUrl: string;
  user: User;
}

export interface AccountDependencies extends Pick<
  PlatformAdapters,
  | 'clock'
  | 'generateUuid'
  | 'httpAdapter'
  | 'locationProvider'
  | 'storage'
  | 'tokenStore'
> {
  caches: CacheRegistry;
  deviceId: string;
  latencyRecorder: LatencyRecorder;
}

/** Creates the services that live from sign-in to sign-out. */
export function createAccountServices(
  dependencies: AccountDependencies,
  account: Account,
  tokens: AuthTokens,
  onLoginExpired: () => void,
) {
  const { caches, clock, deviceId, latencyRecorder, storage } = dependencies;
  const sendRequest = createAuthorizedClient({
    httpAdapter: dependencies.httpAdapter,
    serverUrl: account.serverUrl,
    tokens,
    onLoginExpired,
    onForbidden: () => syncEngine.reloadEventList(),
  });
  const syncDependencies: SyncDependencies = {
    caches,
    clock,
    deviceId,
    latencyRecorder,
    queue: new CheckInQueue(
      storage.openDurableStore(`queue-${account.user.id}`),
    ),
    serverClock: new ServerClock(clock, storage.openEncryptedStore('clock')),
    syncApi: createSyncApi(sendRequest),
    user: account.user,
  };
  const syncEngine = new SyncEngine(syncDependencies);
  const conflictNotifier = new ConflictNotifier(
    storage.openDurableStore('reported-conflicts'),
  );
  syncEngine.on('conflictFound', conflict =>
    conflictNotifier.reportConflict(conflict),
  );
  const eventApi = createEventApi(sendRequest);

  return {
    ...account,
    ...syncDependencies,
    generateUuid: dependencies.generateUuid,
    syncEngine,
    conflictNotifier,
    eventApi,
    accountApi: createAccountApi(sendRequest),
    attendeeApi: createAttendeeApi(sendRequest),
    teamApi: createTeamApi(sendRequest),
    gateLocationRecorder: new GateLocationRecorder(
      dependencies.locationProvider,
      eventApi,
      storage.openEncryptedStore('gate-locations'),
    ),
  };
}

export type AccountServices = ReturnType<typeof createAccountServices>;
