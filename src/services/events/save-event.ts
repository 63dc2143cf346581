import type {
  CreateSessionRequest,
  EventDetails,
} from '../../../domain/schemas/event';
import type { CollectionApi, EventApi } from '../api/event-api';
import type { EventFormOutput } from './event-form';

interface Identified {
  id: string;
}

function hasChanged<Item extends Identified>(
  item: Item,
  storedItem: Identified,
) {
  return (
    JSON.stringify({ ...storedItem, ...item }) !== JSON.stringify(storedItem)
  );
}

async function saveItems<Item extends Identified>(
  api: CollectionApi<Item>,
  eventId: string,
  items: Item[],
  storedItems: Identified[],
): Promise<void> {
  for (const item of items) {
    const storedItem = storedItems.find(({ id }) => id === item.id);
    if (!storedItem) {
      await api.createItem(eventId, item);
    } else if (hasChanged(item, storedItem)) {
      await api.updateItem(eventId, item);
    }
  }
}

/**
 * Deleting a ticket type also takes it out of its sessions. Until then a session
 * keeps accepting it, so a refused deletion invalidates no ticket.
 */
function keepRemovedTicketTypes(
  session: CreateSessionRequest,
  stored: EventDetails,
  removedIds: string[],
): CreateSessionRequest {
  const storedSession = stored.sessions.find(({ id }) => id === session.id);
  const keptIds = removedIds.filter(id =>
    storedSession?.ticketTypeIds.includes(id),
  );
  return { ...session, ticketTypeIds: [...session.ticketTypeIds, ...keptIds] };
}

/**
 * Makes the stored event equal `form`, and deletes the sessions and ticket types
 * in removedIds. It can be repeated after a failure. Deletions come last,
 * because the server can refuse them.
 */
export async function saveEvent(
  eventApi: EventApi,
  eventId: string,
  form: EventFormOutput,
  removedIds: string[],
): Promise<void> {
  const { ticketTypes, sessions, ...fields } = form;
  const stored = await eventApi.updateEvent(eventId, fields);
  await saveItems(
    eventApi.ticketTypes,
    eventId,
    ticketTypes,
    stored.ticketTypes,
  );
  const savedSessions = sessions.map(session =>
    keepRemovedTicketTypes(session, stored, removedIds),
  );
  await saveItems(eventApi.sessions, eventId, savedSessions, stored.sessions);

  for (const collection of ['sessions', 'ticketTypes'] as const) {
    for (const { id } of stored[collection]) {
      if (removedIds.includes(id)) {
        await eventApi[collection].deleteItem(eventId, id);
      }
    }
  }
}

/** Creates free ticket types with no capacity, and makes the sessions in sessionIds accept them. */
export async function addTicketTypes(
  eventApi: EventApi,
  event: EventDetails,
  ticketTypes: { id: string; name: string; currency: string }[],
  sessionIds: string[],
): Promise<void> {
  for (const ticketType of ticketTypes) {
    await eventApi.ticketTypes.createItem(event.id, {
      ...ticketType,
      priceMinor: 0,
    });
  }
  const addedIds = ticketTypes.map(({ id }) => id);
  for (const session of event.sessions.filter(({ id }) =>
    sessionIds.includes(id),
  )) {
    const ticketTypeIds = [...new Set([...session.ticketTypeIds, ...addedIds])];
    await eventApi.sessions.updateItem(event.id, { ...session, ticketTypeIds });
  }
}
