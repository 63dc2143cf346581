import { getActiveCheckIns } from '../../../domain/check-in-state';
import type { TicketRecord } from '../../../domain/schemas/attendee';
import type { EventCounts, Session } from '../../../domain/schemas/event';
import { SearchIndex, type SearchEntry } from '../search/search-index';
import { buildSearchText, type SearchTerm } from '../search/search-text';
import { AttendanceCounter, type CountedTicket } from './attendance-counter';

export interface TicketSummary extends SearchEntry, CountedTicket {
  orderRef: string;
}

/**
 * The counts and the search index of one event. They exist in memory only, so
 * a killed app cannot leave them inconsistent with the cache.
 */
export class TicketIndex {
  private readonly summariesByCodeHash = new Map<string, TicketSummary>();
  private readonly counter = new AttendanceCounter();
  private readonly searchIndex = new SearchIndex<TicketSummary>();

  /** Adds the ticket, or replaces its previous version. */
  setTicket(ticket: TicketRecord): void {
    const summary: TicketSummary = {
      codeHash: ticket.codeHash,
      searchText: buildSearchText(ticket.attendee),
      orderRef: ticket.attendee.orderRef,
      ticketTypeId: ticket.ticketTypeId,
      isActive: ticket.status === 'active',
      checkedInSessionIds: getActiveCheckIns(ticket.checkIns).map(
        record => record.sessionId,
      ),
    };
    const previous = this.summariesByCodeHash.get(ticket.codeHash);
    if (previous?.searchText === summary.searchText) {
      // A check-in, the usual change, leaves the search index as it is.
      this.counter.adjustCounts(previous, -1);
      Object.assign(previous, summary);
    } else {
      this.removeTicket(ticket.codeHash);
      this.summariesByCodeHash.set(ticket.codeHash, summary);
      this.searchIndex.addEntry(summary);
    }
    this.counter.adjustCounts(summary, 1);
  }

  removeTicket(codeHash: string): void {
    const summary = this.summariesByCodeHash.get(codeHash);
    if (summary) {
      this.summariesByCodeHash.delete(codeHash);
      this.searchIndex.removeEntry(summary);
      this.counter.adjustCounts(summary, -1);
    }
  }

  getTicketCount(): number {
    return this.summariesByCodeHash.size;
  }

  getCounts(sessions: readonly Session[]): EventCounts {
    return this.counter.getCounts(sessions);
  }

  /** Returns the tickets that match every term, in name order. */
  findTickets(terms: readonly SearchTerm[]): TicketSummary[] {
    return this.searchIndex.findEntries(terms);
  }
}
