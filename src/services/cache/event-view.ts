import { EventEmitter } from 'eventemitter3';
import type { User } from '../../../domain/schemas/account';
import type { TicketRecord } from '../../../domain/schemas/attendee';
import type {
  EventCounts,
  EventDetails,
  EventSummary,
} from '../../../domain/schemas/event';
import { waitForDelay, type Clock } from '../../platform/clock';
import type { CheckInQueue, QueueEntry } from '../queue/check-in-queue';
import { parseQuery } from '../search/search-terms';
import { normalizeSearchText } from '../search/search-text';
import { SHARD_NAMES, type EventCache } from './event-cache';
import { mergeQueueEntries, type LocalTicket } from './merge-queue-entries';
import { processInChunks } from './process-in-chunks';
import { TicketIndex, type TicketSummary } from './ticket-index';

interface EventViewDependencies {
  cache: EventCache;
  clock: Clock;
  queue: CheckInQueue;
  /** The event list's entry, which serves until the cache and the index are ready. */
  summary: EventSummary;
  user: User;
}

/** Reads an open event as the phone shows it: the cache plus the queue. */
export class EventView extends EventEmitter<{ changed: [] }> {
  private readonly indexBuildController = new AbortController();
  /** Outlives a cleared cache, so the sessions and role never revert to the summary's. */
  private event: EventDetails;
  private index = new TicketIndex();
  private hasIndexedCache = false;
  private revision = 0;

  constructor(private readonly dependencies: EventViewDependencies) {
    super();
    const { cache, queue, summary } = dependencies;
    this.event = cache.getMetadata().event ?? summary;
    queue.on('entryChanged', this.indexQueueEntry, this);
    cache.on('ticketsChanged', this.indexTickets, this);
    cache.on('metadataChanged', this.updateEvent, this);
    cache.on('cleared', this.clearIndex, this);
    this.indexCache().catch(error => {
      // If clearing a corrupt cache failed, the download retries and reports it.
      if (cache.getMetadata().cursor !== null) {
        throw error;
      }
    });
  }

  closeView(): void {
    const { cache, queue } = this.dependencies;
    this.indexBuildController.abort();
    queue.off('entryChanged', this.indexQueueEntry, this);
    cache.off('ticketsChanged', this.indexTickets, this);
    cache.off('metadataChanged', this.updateEvent, this);
    cache.off('cleared', this.clearIndex, this);
  }

  getEvent(): EventDetails {
    return this.event;
  }

  getCacheMetadata() {
    return this.dependencies.cache.getMetadata();
  }

  /** Reads one stored value, and works before the index is ready. */
  getTicket(codeHash: string): LocalTicket | undefined {
    const ticket = this.dependencies.cache.getTicket(codeHash);
    return ticket && this.mergeQueue(ticket);
  }

  /** Returns a number that increases with every `changed` event. */
  getRevision(): number {
    return this.revision;
  }

  /** Returns whether counts and search results cover every ticket of the event. */
  isIndexReady(): boolean {
    return this.hasIndexedCache && this.getCacheMetadata().isComplete;
  }

  getTicketCount(): number {
    return this.isIndexReady()
      ? this.index.getTicketCount()
      : this.getCacheMetadata().totalTicketCount;
  }

  getCounts(): EventCounts {
    return this.isIndexReady()
      ? this.index.getCounts(this.getEvent().sessions)
      : this.dependencies.summary.counts;
  }

  /** Returns the matches of `query` in name order. A blank query matches every ticket. */
  searchTickets(query: string): TicketSummary[] {
    return this.index.findTickets(parseQuery(query));
  }

  getOrderTickets(orderRef: string): TicketSummary[] {
    return this.index
      .findTickets([{ text: normalizeSearchText(orderRef) }])
      .filter(summary => summary.orderRef === orderRef);
  }

  /** Adds the ticket's queued records to its history. */
  mergeQueue(ticket: TicketRecord): LocalTicket {
    const { queue, user } = this.dependencies;
    return mergeQueueEntries(
      ticket,
      queue.getTicketEntries(ticket.codeHash),
      user,
    );
  }

  private async indexCache(): Promise<void> {
    const { cache, clock } = this.dependencies;
    const { signal } = this.indexBuildController;
    for (const shardName of SHARD_NAMES) {
      await waitForDelay(clock, 0);
      if (signal.aborted) {
        return;
      }
      await processInChunks(
        cache.getCodeHashes(shardName),
        { clock, signal },
        codeHashes => codeHashes.forEach(this.indexStoredTicket, this),
      );
    }
    if (!signal.aborted) {
      this.finishIndexBuild();
    }
  }

  private finishIndexBuild(): void {
    this.indexBuildController.abort();
    this.hasIndexedCache = true;
    this.emitChange();
  }

  private indexStoredTicket(codeHash: string): void {
    const ticket = this.getTicket(codeHash);
    if (ticket) {
      this.index.setTicket(ticket);
    }
  }

  private indexQueueEntry({ codeHash }: QueueEntry): void {
    this.indexStoredTicket(codeHash);
    this.emitChange();
  }

  private indexTickets(tickets: TicketRecord[], deletedCodeHashes: string[]) {
    tickets.forEach(ticket => this.index.setTicket(this.mergeQueue(ticket)));
    deletedCodeHashes.forEach(codeHash => this.index.removeTicket(codeHash));
    this.emitChange();
  }

  /** Ends the build, because every later ticket arrives through ticketsChanged. */
  private clearIndex(): void {
    this.index = new TicketIndex();
    this.finishIndexBuild();
  }

  private updateEvent(): void {
    this.event = this.getCacheMetadata().event ?? this.event;
    this.emitChange();
  }

  private emitChange(): void {
    this.revision += 1;
    this.emit('changed');
  }
}
