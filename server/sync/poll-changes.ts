import type { SyncPage } from '../../domain/schemas/sync';
import type { MemberAccess } from '../access/event-access';
import type { ServerContext } from '../context';
import { readChangesPage } from './sync-pages';

function hasChanges({ event, tickets, deletedTicketIds }: SyncPage): boolean {
  return event !== undefined || tickets.length + deletedTicketIds.length > 0;
}

/**
 * Returns the changes after cursorText as soon as there are any, or an empty page
 * once `signal` aborts or the server shuts down. authorizeRequest runs before
 * every read, because access can end while the request waits.
 */
export async function pollChanges(
  context: ServerContext,
  authorizeRequest: () => MemberAccess,
  cursorText: string,
  signal: AbortSignal,
): Promise<SyncPage> {
  const { changeNotifier } = context;
  while (true) {
    const access = authorizeRequest();
    const page = readChangesPage(context, access, cursorText);
    if (hasChanges(page) || signal.aborted || changeNotifier.isClosed) {
      return page;
    }
    await changeNotifier.waitForChange(access.eventId, access.userId, signal);
  }
}
