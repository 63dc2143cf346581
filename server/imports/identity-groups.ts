import type { ValidatedRow } from './row-validation';
import type { StoredTicket } from './stored-tickets';

/** The rows of a file and the stored tickets that have one identity. */
export interface IdentityGroup {
  /** The number of tickets that the file lists as active. */
  activeCount: number;
  /** The number of tickets that the file lists with an inactive status. */
  inactiveCount: number;
  storedTickets: StoredTicket[];
}

/** Returns a group for each identity key of `rows`. A ticket joins at most one. */
export function groupByIdentity(
  rows: ValidatedRow[],
  storedTickets: StoredTicket[],
): Map<string, IdentityGroup> {
  const groupByKey = new Map<string, IdentityGroup>();
  for (const row of rows) {
    const group = groupByKey.get(row.identityKey) ?? {
      activeCount: 0,
      inactiveCount: 0,
      storedTickets: [],
    };
    if (row.skipReason === 'inactive_status') {
      group.inactiveCount += row.ticketCount;
    } else {
      group.activeCount += row.ticketCount;
    }
    groupByKey.set(row.identityKey, group);
  }
  assignTickets(storedTickets, groupByKey);
  return groupByKey;
}

/**
 * An edited ticket can match two groups. It is assigned after the tickets that
 * match only one, so that it takes a row that none of them needs.
 */
function assignTickets(
  storedTickets: StoredTicket[],
  groupByKey: Map<string, IdentityGroup>,
): void {
  const candidates = storedTickets
    .map(ticket => ({
      ticket,
      groups: ticket.identityKeys.flatMap(key => groupByKey.get(key) ?? []),
    }))
    .filter(({ groups }) => groups.length > 0)
    .sort((left, right) => left.groups.length - right.groups.length);

  for (const { ticket, groups } of candidates) {
    const group = groups.find(hasUnmatchedRow) ?? groups[0];
    group.storedTickets.push(ticket);
  }
}

function hasUnmatchedRow(group: IdentityGroup): boolean {
  return group.storedTickets.length < group.activeCount + group.inactiveCount;
}

export function listMatchedTickets(group: IdentityGroup): StoredTicket[] {
  return group.storedTickets.slice(0, group.activeCount + group.inactiveCount);
}

export function listTicketsToCancel(group: IdentityGroup): StoredTicket[] {
  return isCoveredByInactiveRows(group) ? listActiveTickets(group) : [];
}

/** The file cancels some of several identical tickets, and cannot say which. */
export function isCancellationAmbiguous(group: IdentityGroup): boolean {
  const expectedActiveCount = Math.max(
    group.activeCount,
    group.storedTickets.length - group.inactiveCount,
  );
  return (
    !isCoveredByInactiveRows(group) &&
    listActiveTickets(group).length > expectedActiveCount
  );
}

function isCoveredByInactiveRows(group: IdentityGroup): boolean {
  return (
    group.activeCount === 0 && group.inactiveCount >= group.storedTickets.length
  );
}

function listActiveTickets(group: IdentityGroup): StoredTicket[] {
  return group.storedTickets.filter(ticket => ticket.status === 'active');
}
