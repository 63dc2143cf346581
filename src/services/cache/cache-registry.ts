import type { DeviceStorage, KeyValueStore } from '../../platform/storage';
import { EventCache } from './event-cache';
import { getOrCreateValue } from './get-or-create-value';

/** Knows every event cache on the phone, and holds one instance of each. */
export class CacheRegistry {
  /** Durable, so that a cache whose metadata is lost can still be deleted. */
  private readonly eventIdStore: KeyValueStore;
  private readonly metadataStore: KeyValueStore;
  private readonly cachesByEventId = new Map<string, EventCache>();

  constructor(private readonly storage: DeviceStorage) {
    this.eventIdStore = storage.openDurableStore('cached-event-ids');
    this.metadataStore = storage.openEncryptedStore('event-caches');
  }

  getCachedEventIds(): string[] {
    return this.eventIdStore.getAllKeys();
  }

  getCache(eventId: string): EventCache {
    return getOrCreateValue(
      this.cachesByEventId,
      eventId,
      () =>
        new EventCache(
          eventId,
          this.storage,
          this.metadataStore,
          this.eventIdStore,
        ),
    );
  }

  /** Unlists the cache last, so an interrupted deletion can be repeated. */
  deleteCache(eventId: string): void {
    this.getCache(eventId).clearContent();
    this.metadataStore.removeKey(eventId);
    this.eventIdStore.removeKey(eventId);
  }
}
