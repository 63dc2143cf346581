import { EventEmitter } from 'eventemitter3';
import type {
  CheckIn,
  RejectionReason,
  StoredCheckInResult,
} from '../../../domain/schemas/check-in';
import type { KeyValueStore } from '../../platform/storage';
import { readJson } from '../storage/read-json';

export type QueueStatus = 'pending' | 'acknowledged' | 'blocked';

export type BlockedReason =
  RejectionReason | 'access_revoked' | 'invalid_request';

/** Contains no ticket code and no attendee data, because it outlives sign-out. */
export interface QueueEntry {
  eventId: string;
  codeHash: string;
  checkIn: CheckIn;
  status: QueueStatus;
  /** Set when status is `acknowledged`. */
  result?: StoredCheckInResult;
  /** Set when status is `blocked`. */
  blockedReason?: BlockedReason;
}

interface QueueEvents {
  entryChanged: [entry: QueueEntry];
}

/** One user's check-ins that the cache does not hold yet, stored under one key each. */
export class CheckInQueue extends EventEmitter<QueueEvents> {
  private readonly entriesByCodeHash = new Map<string, QueueEntry[]>();
  private readonly entriesByStatus = {
    pending: new Set<QueueEntry>(),
    acknowledged: new Set<QueueEntry>(),
    blocked: new Set<QueueEntry>(),
  };

  constructor(private readonly store: KeyValueStore) {
    super();
    for (const checkInId of store.getAllKeys()) {
      const entry = readJson<QueueEntry>(store, checkInId);
      if (entry) {
        this.addToIndexes(entry);
      }
    }
  }

  getEntryCount(status: QueueStatus): number {
    return this.entriesByStatus[status].size;
  }

  /** Returns the entries with `status`, oldest first. */
  getEntries(status: QueueStatus): QueueEntry[] {
    return [...this.entriesByStatus[status]].sort((a, b) =>
      a.checkIn.at < b.checkIn.at ? -1 : 1,
    );
  }

  getTicketEntries(codeHash: string): readonly QueueEntry[] {
    return this.entriesByCodeHash.get(codeHash) ?? [];
  }

  findEntry(codeHash: string, checkInId: string): QueueEntry | undefined {
    return this.getTicketEntries(codeHash).find(
      entry => entry.checkIn.id === checkInId,
    );
  }

  /** Adds or replaces an entry. If the write fails, it throws and changes nothing. */
  saveEntry(entry: QueueEntry): void {
    this.store.setString(entry.checkIn.id, JSON.stringify(entry));
    this.removeFromIndexes(entry);
    this.addToIndexes(entry);
    this.emit('entryChanged', entry);
  }

  removeEntry(entry: QueueEntry): void {
    this.store.removeKey(entry.checkIn.id);
    this.removeFromIndexes(entry);
    this.emit('entryChanged', entry);
  }

  blockEntry(entry: QueueEntry, blockedReason: BlockedReason): void {
    this.saveEntry({ ...entry, status: 'blocked', blockedReason });
  }

  unblockEntry(entry: QueueEntry): void {
    this.saveEntry({ ...entry, status: 'pending', blockedReason: undefined });
  }

  removeAcknowledgedEntries(eventId: string): void {
    this.getEntries('acknowledged')
      .filter(entry => entry.eventId === eventId)
      .forEach(entry => this.removeEntry(entry));
  }

  private addToIndexes(entry: QueueEntry): void {
    const ticketEntries = [...this.getTicketEntries(entry.codeHash), entry];
    this.entriesByCodeHash.set(entry.codeHash, ticketEntries);
    this.entriesByStatus[entry.status].add(entry);
  }

  private removeFromIndexes({ codeHash, checkIn }: QueueEntry): void {
    const indexedEntry = this.findEntry(codeHash, checkIn.id);
    if (!indexedEntry) {
      return;
    }
    this.entriesByStatus[indexedEntry.status].delete(indexedEntry);
    const remainingEntries = this.getTicketEntries(codeHash).filter(
      entry => entry !== indexedEntry,
    );
    if (remainingEntries.length > 0) {
      this.entriesByCodeHash.set(codeHash, remainingEntries);
    } else {
      this.entriesByCodeHash.delete(codeHash);
    }
  }
}
