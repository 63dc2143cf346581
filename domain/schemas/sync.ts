import type { TicketRecord } from './attendee';
import type { EventDetails } from './event';

/** A response of the snapshot route or the changes route. */
export interface SyncPage {
  event?: EventDetails;
  tickets: TicketRecord[];
  deletedTicketIds: string[];
  /** The codeHash of each deleted ticket, which is its key in the phone's cache. */
  deletedCodeHashes: string[];
  totalTicketCount?: number;
  cursor: string;
  hasMore: boolean;
  serverTime: string;
}
