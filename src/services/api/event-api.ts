import type { GateLocation } from '../../../domain/schemas/anonymous-data';
import type {
  ConflictPage,
  Dashboard,
} from '../../../domain/schemas/dashboard';
import type {
  CreateEventRequest,
  CreateSessionRequest,
  CreateTicketTypeRequest,
  EventDetails,
  UpdateEventRequest,
} from '../../../domain/schemas/event';
import type { SendRequest } from './authorized-client';

/** The routes of an event's ticket types or sessions. */
export interface CollectionApi<Item extends { id: string }> {
  createItem(eventId: string, item: Item): Promise<unknown>;
  updateItem(eventId: string, item: Item): Promise<unknown>;
  deleteItem(eventId: string, itemId: string): Promise<unknown>;
}

function createCollectionApi<Item extends { id: string }>(
  sendRequest: SendRequest,
  path: string,
): CollectionApi<Item> {
  return {
    createItem: (eventId, data) =>
      sendRequest({ method: 'post', url: `/events/${eventId}/${path}`, data }),
    updateItem: (eventId, { id, ...data }) =>
      sendRequest({
        method: 'patch',
        url: `/events/${eventId}/${path}/${id}`,
        data,
      }),
    deleteItem: (eventId, id) =>
      sendRequest({
        method: 'delete',
        url: `/events/${eventId}/${path}/${id}`,
      }),
  };
}

export function createEventApi(sendRequest: SendRequest) {
  return {
    ticketTypes: createCollectionApi<CreateTicketTypeRequest>(
      sendRequest,
      'ticket-types',
    ),
    sessions: createCollectionApi<CreateSessionRequest>(
      sendRequest,
      'sessions',
    ),

    createEvent: (data: CreateEventRequest) =>
      sendRequest<EventDetails>({ method: 'post', url: '/events', data }),

    updateEvent: (eventId: string, data: UpdateEventRequest) =>
      sendRequest<EventDetails>({
        method: 'patch',
        url: `/events/${eventId}`,
        data,
      }),

    deleteEvent: (eventId: string) =>
      sendRequest<void>({ method: 'delete', url: `/events/${eventId}` }),

    getDashboard: (eventId: string) =>
      sendRequest<Dashboard>({ url: `/events/${eventId}/dashboard` }),

    getConflicts: (eventId: string, cursor: string | null) =>
      sendRequest<ConflictPage>({
        url: `/events/${eventId}/conflicts`,
        params: { cursor },
      }),

    sendGateLocation: (eventId: string, data: GateLocation) =>
      sendRequest<void>({
        method: 'post',
        url: `/events/${eventId}/gate-locations`,
        data,
      }),
  };
}

export type EventApi = ReturnType<typeof createEventApi>;
