import { randomUUID } from 'node:crypto';
import moment, { type Moment } from 'moment-timezone';
import type { CreateEventRequest } from '../../domain/schemas/event';

export const CONFERENCE_NAME = 'Open Cities Summit';
export const RUNNING_SESSION_NAME = 'Day 2 – Main stage';

const PREFERRED_LOCAL_HOUR = 11;
const VENUES = [
  { venue: 'Harbourside Pavilion, Auckland', timezone: 'Pacific/Auckland' },
  { venue: 'Riverside Forum, Seoul', timezone: 'Asia/Seoul' },
  { venue: 'Lakeview Centre, Bengaluru', timezone: 'Asia/Kolkata' },
  { venue: 'Acacia Halls, Nairobi', timezone: 'Africa/Nairobi' },
  { venue: 'Pavilhão do Tejo, Lisbon', timezone: 'Europe/Lisbon' },
  { venue: 'Centro Ipê, São Paulo', timezone: 'America/Sao_Paulo' },
  { venue: 'Lakefront Hall, Chicago', timezone: 'America/Chicago' },
  { venue: 'Cedar Quay, Vancouver', timezone: 'America/Vancouver' },
  { venue: 'Makai Center, Honolulu', timezone: 'Pacific/Honolulu' },
];

export type Conference = ReturnType<typeof buildConference>;

/** Returns the venue where it is late morning, so that the schedule is plausible at any time. */
function selectVenue() {
  const getHourDistance = ({ timezone }: { timezone: string }) =>
    Math.abs(moment.tz(timezone).hour() - PREFERRED_LOCAL_HOUR);
  return VENUES.toSorted((a, b) => getHourDistance(a) - getHourDistance(b))[0];
}

function buildTimeRange(
  baseTime: Moment,
  [startHours, endHours]: [number, number],
) {
  return {
    startsAt: baseTime.clone().add(startHours, 'hours').toISOString(),
    endsAt: baseTime.clone().add(endHours, 'hours').toISOString(),
  };
}

function buildTicketType(
  name: string,
  priceMinor: number,
  currency: string,
  capacity?: number,
) {
  return { id: randomUUID(), name, priceMinor, currency, capacity };
}

function buildSession(
  name: string,
  timeRange: ReturnType<typeof buildTimeRange>,
  ticketTypes: { id: string }[],
) {
  return {
    id: randomUUID(),
    name,
    ...timeRange,
    ticketTypeIds: ticketTypes.map(({ id }) => id),
  };
}

/** Builds a three-day conference whose second day started at least 2 hours ago. */
export function buildConference(orgId: string) {
  const { venue, timezone } = selectVenue();
  const currentHour = moment.tz(timezone).startOf('hour');
  const ticketTypes = {
    standard: buildTicketType('Standard', 34_900, 'USD', 400),
    student: buildTicketType('Student', 9_900, 'USD', 80),
    vip: buildTicketType('VIP', 79_900, 'USD', 50),
    speaker: buildTicketType('Speaker', 0, 'USD'),
    firstDay: buildTicketType('Day 1 pass', 14_900, 'USD'),
  };
  const { standard, student, vip, speaker, firstDay } = ticketTypes;
  const fullPasses = [standard, student, vip, speaker];
  const pastSession = buildSession(
    'Day 1 – Opening and expo',
    buildTimeRange(currentHour, [-26, -18]),
    [...fullPasses, firstDay],
  );
  const runningSession = buildSession(
    RUNNING_SESSION_NAME,
    buildTimeRange(currentHour, [-2, 6]),
    fullPasses,
  );
  const event: CreateEventRequest = {
    id: randomUUID(),
    orgId,
    name: CONFERENCE_NAME,
    venue,
    timezone,
    status: 'live',
    ...buildTimeRange(currentHour, [-26, 28]),
    ticketTypes: Object.values(ticketTypes),
    sessions: [
      pastSession,
      runningSession,
      buildSession('VIP dinner', buildTimeRange(currentHour, [7, 10]), [vip]),
      buildSession(
        'Day 3 – Workshop: designing accessible public transport together with the people who depend on it',
        buildTimeRange(currentHour, [22, 28]),
        fullPasses,
      ),
    ],
  };
  return { event, ticketTypes, pastSession, runningSession };
}

/** Builds an event with a very long name and a currency without decimals. */
export function buildUpcomingEvent(orgId: string) {
  const timezone = 'Asia/Tokyo';
  const eventDate = moment.tz(timezone).add(6, 'weeks').startOf('day');
  const ticketTypes = [
    buildTicketType('General', 8_500, 'JPY', 300),
    buildTicketType('Patron', 30_000, 'JPY', 20),
  ];
  return {
    id: randomUUID(),
    orgId,
    name: 'The 12th International Symposium on Timber Architecture, Craft Heritage and Earthquake-Resilient Neighbourhoods',
    venue: 'Kamogawa Hall, Kyoto',
    timezone,
    status: 'draft',
    ...buildTimeRange(eventDate, [10, 20]),
    ticketTypes,
    sessions: [
      buildSession(
        'Lectures',
        buildTimeRange(eventDate, [10, 17]),
        ticketTypes,
      ),
      buildSession(
        'Patrons’ reception',
        buildTimeRange(eventDate, [18, 20]),
        ticketTypes.slice(1),
      ),
    ],
  } satisfies CreateEventRequest;
}
