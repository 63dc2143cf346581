import type { DeviceStorage, KeyValueStore } from '../../platform/storage';
import { EventCache } from './event-cache';

/** Knows every event cache on the phone, and holds one instance of each. */
export class CacheRegistry {
  private readonly metadataStore: KeyValueStore;
  private readonly cachesByEventId = new Map<string, EventCache>();

  constructor(private readonly storage: DeviceStorage) {
    this.metadataStore = storage.openEncryptedStore('event-caches');
  }

  getCachedEventIds(): string[] {
    return this.metadataStore.getAllKeys();
  }

  getCache(eventId: string): EventCache {
    let cache = this.cachesByEventId.get(eventId);
    if (!cache) {
      cache = new EventCache(eventId, this.storage, this.metadataStore);
      this.cachesByEventId.set(eventId, cache);
    }
    return cache;
  }

  /** Unlists the cache last, so an interrupted deletion can be repeated. */
  deleteCache(eventId: string): void {
    this.getCache(eventId).clearContent();
    this.metadataStore.removeKey(eventId);
  }
}
