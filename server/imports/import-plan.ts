import type { ImportResult } from '../../domain/schemas/import';
import type { NewTicket } from '../attendees/ticket-writes';
import {
  groupByIdentity,
  type IdentityGroup,
  listTicketsToCancel,
} from './identity-groups';
import { listWarnings } from './import-warnings';
import type { ValidatedRow } from './row-validation';
import type { StoredTicket } from './stored-tickets';

interface Additions extends Pick<
  ImportResult,
  'unchangedCount' | 'skippedRows'
> {
  newRows: ValidatedRow[];
  newTickets: NewTicket[];
}

interface ImportPlan extends Additions, Pick<ImportResult, 'warnings'> {
  ticketsToCancel: StoredTicket[];
}

/** Decides what an import changes. remainingCapacities is keyed by ticket type id. */
export function planImport(
  rows: ValidatedRow[],
  storedTickets: StoredTicket[],
  remainingCapacities: Record<string, number>,
): ImportPlan {
  const groupByKey = groupByIdentity(rows, storedTickets);
  const ticketsToCancel = [...groupByKey.values()].flatMap(listTicketsToCancel);
  const capacities = { ...remainingCapacities };
  for (const ticket of ticketsToCancel) {
    capacities[ticket.ticketTypeId] += 1;
  }
  const additions = planAdditions(rows, groupByKey, capacities);
  const warnings = listWarnings({
    rows,
    newRows: additions.newRows,
    storedTickets,
    groupByKey,
  });
  return { ...additions, ticketsToCancel, warnings };
}

/** Counts each row against the stored tickets of its identity, and adds the rest. */
function planAdditions(
  rows: ValidatedRow[],
  groupByKey: Map<string, IdentityGroup>,
  capacities: Record<string, number>,
): Additions {
  const matchStoredTickets = createOccurrenceMatcher(groupByKey);
  const additions: Additions = {
    newRows: [],
    newTickets: [],
    unchangedCount: 0,
    skippedRows: [],
  };
  for (const row of rows) {
    const { rowNumber } = row;
    if (row.skipReason) {
      additions.skippedRows.push({ rowNumber, reason: row.skipReason });
      continue;
    }
    const matchedCount = matchStoredTickets(row);
    const newCount = row.ticketCount - matchedCount;
    additions.unchangedCount += matchedCount;
    if (newCount > capacities[row.ticket.ticketTypeId]) {
      additions.skippedRows.push({ rowNumber, reason: 'capacity_reached' });
    } else if (newCount > 0) {
      capacities[row.ticket.ticketTypeId] -= newCount;
      additions.newRows.push(row);
      additions.newTickets.push(...Array<NewTicket>(newCount).fill(row.ticket));
    }
  }
  return additions;
}

/** The matcher returns how many of a row's tickets are stored and not yet matched. */
function createOccurrenceMatcher(groupByKey: Map<string, IdentityGroup>) {
  const matchedCounts = new Map<IdentityGroup, number>();
  return (row: ValidatedRow): number => {
    const group = groupByKey.get(row.identityKey)!;
    const previousCount = matchedCounts.get(group) ?? 0;
    const unmatchedCount = group.storedTickets.length - previousCount;
    const matchedCount = Math.min(row.ticketCount, unmatchedCount);
    matchedCounts.set(group, previousCount + matchedCount);
    return matchedCount;
  };
}
