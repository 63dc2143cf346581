import { randomUUID } from 'node:crypto';
import type { AxiosInstance } from 'axios';
import removeAccents from 'remove-accents';
import type {
  CreateAttendeeRequest,
  IssuedTicket,
} from '../../domain/schemas/attendee';
import type { Conference } from './events';
import { getPersonName, UNUSUAL_NAMES } from './names';

const CONFERENCE_ATTENDEE_COUNT = 347;
/** The first GROUP_SIZE of every GROUP_INTERVAL attendees share an order. */
const GROUP_INTERVAL = 25;
const GROUP_SIZE = 4;
const CANCELLATION_INTERVAL = 31;

function getOrderRef(index: number): string {
  const groupOffset = index % GROUP_INTERVAL;
  const buyerIndex = groupOffset < GROUP_SIZE ? index - groupOffset : index;
  return `ORD-${10_400 + buyerIndex}`;
}

/** Uses a domain and a range of phone numbers that are reserved for examples. */
function buildContact(name: string, index: number) {
  const localPart = removeAccents(name)
    .toLowerCase()
    .replace(/[^a-z]+/g, '.')
    .replace(/^\.|\.$/g, '');
  return {
    email: `${localPart}@example.org`,
    phone: index % 3 === 2 ? null : `+44 7700 ${900_000 + index}`,
  };
}

/** Assigns the entries of ticketTypes in rotation. */
export function buildAttendees(
  attendeeCount: number,
  ticketTypes: { id: string }[],
): CreateAttendeeRequest[] {
  return Array.from({ length: attendeeCount }, (_, index) => {
    const name = getPersonName(index);
    return {
      id: randomUUID(),
      name,
      ...buildContact(name, index),
      ticketTypeId: ticketTypes[index % ticketTypes.length].id,
      orderRef: getOrderRef(index),
    };
  });
}

export async function createTickets(
  owner: AxiosInstance,
  eventId: string,
  attendees: CreateAttendeeRequest[],
): Promise<IssuedTicket[]> {
  const tickets: IssuedTicket[] = [];
  for (const attendee of attendees) {
    const { data } = await owner.post<IssuedTicket>(
      `/events/${eventId}/attendees`,
      attendee,
    );
    tickets.push(data);
  }
  return tickets;
}

/** Creates the tickets, cancels a few, and returns the active ones. */
export async function createConferenceTickets(
  owner: AxiosInstance,
  { event, ticketTypes }: Conference,
): Promise<IssuedTicket[]> {
  const { standard, student, vip, speaker, firstDay } = ticketTypes;
  const typeRotation = [
    ...Array(8).fill(standard),
    student,
    student,
    vip,
    speaker,
    firstDay,
  ];
  const tickets = await createTickets(owner, event.id, [
    ...buildAttendees(CONFERENCE_ATTENDEE_COUNT, typeRotation),
    ...UNUSUAL_NAMES.map(name => ({
      id: randomUUID(),
      name,
      ticketTypeId: standard.id,
    })),
  ]);

  const cancelledTickets = tickets.filter(
    (_, index) => (index + 1) % CANCELLATION_INTERVAL === 0,
  );
  for (const { attendee } of cancelledTickets) {
    await owner.patch(`/events/${event.id}/attendees/${attendee.id}`, {
      ticketStatus: 'cancelled',
    });
  }
  return tickets.filter(ticket => !cancelledTickets.includes(ticket));
}
