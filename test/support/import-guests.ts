import type { TestClient } from './account-fixtures';
import { getSuccessBody } from './api-client';

/** Adds guestCount attendees in one request, alternating the types VIP and General. */
export function importGuests(
  client: TestClient,
  eventId: string,
  guestCount: number,
) {
  const rows = Array.from(
    { length: guestCount },
    (_, index) => `Imported Guest ${index},${index % 2 ? 'General' : 'VIP'}`,
  );
  return getSuccessBody(
    client.request(
      'POST',
      `/events/${eventId}/attendees/import`,
      ['name,ticket_type', ...rows].join('\n'),
      { headers: { 'content-type': 'text/csv' } },
    ),
  );
}
