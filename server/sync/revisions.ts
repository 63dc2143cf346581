import type { ServerContext } from '../context';
import { getStatement, runInTransaction } from '../database/statements';

/**
 * Reserves revisionCount consecutive revisions of the event, notifies its long
 * polls and returns the first revision. Call it inside the write transaction.
 */
export function allocateRevisions(
  { database, changeNotifier }: ServerContext,
  eventId: string,
  revisionCount = 1,
): number {
  const { revision } = getStatement<{ revision: number }>(
    database,
    'UPDATE events SET revision = revision + ? WHERE id = ? RETURNING revision',
  ).get(revisionCount, eventId)!;
  changeNotifier.notifyEventChange(eventId);
  return revision - revisionCount + 1;
}

/** Gives each ticket a new revision, so that the changes route sends it again. */
export function markTicketsChanged(
  context: ServerContext,
  eventId: string,
  ticketIds: readonly string[],
): void {
  if (ticketIds.length === 0) {
    return;
  }
  const firstRevision = allocateRevisions(context, eventId, ticketIds.length);
  const statement = getStatement(
    context.database,
    'UPDATE tickets SET revision = ? WHERE id = ?',
  );
  ticketIds.forEach((id, index) => statement.run(firstRevision + index, id));
}

/**
 * Runs `write` in a transaction, after which the changes route sends the event
 * with its sessions and ticket types again.
 */
export function changeEventDetails(
  { database, changeNotifier }: ServerContext,
  eventId: string,
  write: () => void,
): void {
  runInTransaction(database, () => {
    write();
    getStatement(
      database,
      'UPDATE events SET details_version = details_version + 1 WHERE id = ?',
    ).run(eventId);
  });
  changeNotifier.notifyEventChange(eventId);
}
