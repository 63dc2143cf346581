import type { EventListResponse } from '../../../domain/schemas/event';
import type { SyncStepDependencies } from './sync-dependencies';
import type { StepContext } from './sync-loop';

const RELOAD_INTERVAL_MS = 30_000;

/** Loads the event list, and aligns the caches and the queue with the access it shows. */
export class EventListStep {
  private knownMembershipsJson: string | null = null;

  constructor(private readonly dependencies: SyncStepDependencies) {}

  async loadEventList({ signal }: StepContext): Promise<number> {
    const eventList = await this.dependencies.syncApi.getEventList();
    if (!signal.aborted) {
      this.reconcileCaches(eventList);
      this.retryBlockedEntries(eventList);
      this.dependencies.onListLoaded(eventList);
    }
    return RELOAD_INTERVAL_MS;
  }

  /** Makes the next load retry every blocked record, as a membership change does. */
  resetKnownMemberships(): void {
    this.knownMembershipsJson = null;
  }

  private reconcileCaches({ events }: EventListResponse): void {
    const { caches, isDownloading, onAccessRevoked, queue } = this.dependencies;
    for (const eventId of caches.getCachedEventIds()) {
      const cache = caches.getCache(eventId);
      const cachedEvent = cache.getMetadata().event;
      const listedEvent = events.find(({ id }) => id === eventId);
      if (!listedEvent) {
        onAccessRevoked(eventId);
      } else if (cachedEvent && cachedEvent.role !== listedEvent.role) {
        cache.invalidateContent();
      } else if (!cachedEvent && !isDownloading(eventId)) {
        // An interrupted first page or deletion leaves tickets of an unknown role.
        caches.deleteCache(eventId);
      }
    }
    const cachedEventIds = caches.getCachedEventIds();
    queue
      .getEntries('acknowledged')
      .filter(({ eventId }) => !cachedEventIds.includes(eventId))
      .forEach(entry => queue.removeEntry(entry));
  }

  private retryBlockedEntries({ events, memberships }: EventListResponse) {
    const { queue } = this.dependencies;
    const membershipsJson = JSON.stringify(memberships);
    const hasMembershipChanged = membershipsJson !== this.knownMembershipsJson;
    queue
      .getEntries('blocked')
      .filter(({ eventId }) => events.some(({ id }) => id === eventId))
      .filter(
        ({ blockedReason }) =>
          hasMembershipChanged || blockedReason === 'access_revoked',
      )
      .forEach(entry => queue.unblockEntry(entry));
    this.knownMembershipsJson = membershipsJson;
  }
}
