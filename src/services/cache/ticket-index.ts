import { getActiveCheckIns } from '../../../domain/check-in-state';
import type { TicketRecord } from '../../../domain/schemas/attendee';
import type { EventCounts, Session } from '../../../domain/schemas/event';
import type { SearchEntry } from '../search/search-block';
import { SearchIndex } from '../search/search-index';
import type { SearchTerm } from '../search/search-terms';
import { buildSearchText } from '../search/search-text';
import { AttendanceCounter, type CountedTicket } from './attendance-counter';
import { getOrCreateValue } from './get-or-create-value';

/** Updated in place unless searchText changes, so an equal reference does not imply an equal state. */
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
  /** Summaries share these values, of which each parsed ticket has its own copy. */
  private readonly internedTicketTypeIds = new Map<string, string>();
  private readonly internedSessionIdLists = new Map<string, string[]>();

  /** Adds the ticket, or replaces its previous version. */
  setTicket(ticket: TicketRecord): void {
    const summary = this.summarizeTicket(ticket);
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

  private summarizeTicket(ticket: TicketRecord): TicketSummary {
    const sessionIds = getActiveCheckIns(ticket.checkIns).map(
      record => record.sessionId,
    );
    return {
      codeHash: ticket.codeHash,
      searchText: buildSearchText(ticket.attendee),
      orderRef: ticket.attendee.orderRef,
      ticketTypeId: getOrCreateValue(
        this.internedTicketTypeIds,
        ticket.ticketTypeId,
        () => ticket.ticketTypeId,
      ),
      isActive: ticket.status === 'active',
      checkedInSessionIds: getOrCreateValue(
        this.internedSessionIdLists,
        sessionIds.join(),
        () => sessionIds,
      ),
    };
  }
}
