import { EventEmitter } from 'eventemitter3';
import type { TicketRecord } from '../../../domain/schemas/attendee';
import type { EventDetails } from '../../../domain/schemas/event';
import type { DeviceStorage, KeyValueStore } from '../../platform/storage';
import { readJson } from '../storage/read-json';

/**
 * Tickets are spread over one store per first hex digit of codeHash, which
 * bounds the time that MMKV takes to rewrite a full file.
 */
export const SHARD_NAMES = [...'0123456789abcdef'];

/** A corrupt store opens empty, so a shard without this key has lost its tickets. */
const SHARD_MARKER_KEY = 'intact';

export interface CacheMetadata {
  event: EventDetails | null;
  /** Null until the first snapshot page is stored. */
  cursor: string | null;
  isComplete: boolean;
  downloadedTicketCount: number;
  totalTicketCount: number;
  /** The serverTime of the last stored page. */
  syncedAt: string | null;
}

const EMPTY_METADATA: CacheMetadata = {
  event: null,
  cursor: null,
  isComplete: false,
  downloadedTicketCount: 0,
  totalTicketCount: 0,
  syncedAt: null,
};

interface CacheEvents {
  ticketsChanged: [tickets: TicketRecord[], deletedCodeHashes: string[]];
  metadataChanged: [];
  cleared: [];
  /** The content was discarded, and any download in progress must restart. */
  invalidated: [];
}

/** The server's copy of one event, stored under one key per ticket. */
export class EventCache extends EventEmitter<CacheEvents> {
  private readonly openShards = new Map<string, KeyValueStore>();
  private metadata: CacheMetadata;

  constructor(
    readonly eventId: string,
    private readonly storage: DeviceStorage,
    private readonly metadataStore: KeyValueStore,
    private readonly eventIdStore: KeyValueStore,
  ) {
    super();
    const metadata = readJson<CacheMetadata>(metadataStore, eventId);
    this.metadata =
      metadata?.cursor && metadata.event ? metadata : EMPTY_METADATA;
  }

  getMetadata(): CacheMetadata {
    return this.metadata;
  }

  setMetadata(metadata: CacheMetadata): void {
    this.writeMetadata(metadata);
    this.metadata = metadata;
    this.emit('metadataChanged');
  }

  getTicket(codeHash: string): TicketRecord | undefined {
    const ticket = readJson<TicketRecord>(this.getShard(codeHash[0]), codeHash);
    if (ticket !== undefined && ticket?.codeHash !== codeHash) {
      this.invalidateContent();
      return undefined;
    }
    return ticket;
  }

  /** If a write fails, it throws, and ticketsChanged covers the writes before it. */
  setTickets(tickets: TicketRecord[]): void {
    // Opening a corrupt shard clears the cache, so it must precede every write.
    const shards = tickets.map(({ codeHash }) => this.getShard(codeHash[0]));
    const storedTickets: TicketRecord[] = [];
    try {
      tickets.forEach((ticket, index) => {
        shards[index].setString(ticket.codeHash, JSON.stringify(ticket));
        storedTickets.push(ticket);
      });
    } finally {
      this.emit('ticketsChanged', storedTickets, []);
    }
  }

  /** Handles a failed write as setTickets does. */
  removeTickets(codeHashes: string[]): void {
    const removedCodeHashes: string[] = [];
    try {
      for (const codeHash of codeHashes) {
        this.getShard(codeHash[0]).removeKey(codeHash);
        removedCodeHashes.push(codeHash);
      }
    } finally {
      this.emit('ticketsChanged', [], removedCodeHashes);
    }
  }

  getCodeHashes(shardName: string): string[] {
    return this.getShard(shardName)
      .getAllKeys()
      .filter(key => key !== SHARD_MARKER_KEY);
  }

  /**
   * Precedes every first download, and so lists the cache for CacheRegistry.
   * Clears the cursor before the tickets, so the next download repeats a call
   * that is interrupted. Emits last, because a listener that reads a corrupt
   * ticket would re-enter this method.
   */
  clearContent(): void {
    this.metadata = EMPTY_METADATA;
    this.eventIdStore.setString(this.eventId, 'true');
    this.writeMetadata(EMPTY_METADATA);
    for (const shardName of SHARD_NAMES) {
      const shard = this.getShard(shardName);
      shard.clearAll();
      shard.setString(SHARD_MARKER_KEY, 'true');
    }
    this.emit('cleared');
    this.emit('metadataChanged');
  }

  invalidateContent(): void {
    try {
      this.clearContent();
    } finally {
      // A request in flight must not store its cursor over a partly cleared cache.
      this.emit('invalidated');
    }
  }

  private writeMetadata(metadata: CacheMetadata): void {
    this.metadataStore.setString(this.eventId, JSON.stringify(metadata));
  }

  private getShard(shardName: string): KeyValueStore {
    let shard = this.openShards.get(shardName);
    if (!shard) {
      shard = this.storage.openEncryptedStore(
        `tickets-${this.eventId}-${shardName}`,
      );
      this.openShards.set(shardName, shard);
      if (this.metadata.cursor && !shard.getString(SHARD_MARKER_KEY)) {
        this.invalidateContent();
      }
    }
    return shard;
  }
}
