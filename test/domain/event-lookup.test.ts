import {
  findSuggestedSession,
  findTicketType,
  isSessionRunning,
} from '../../domain/event-lookup';
import type { EventDetails, Session } from '../../domain/schemas/event';

function getTimeMs(hour: number) {
  return Date.UTC(2027, 1, 10, hour);
}

function buildSession(startHour: number, endHour: number) {
  return {
    startsAt: new Date(getTimeMs(startHour)).toISOString(),
    endsAt: new Date(getTimeMs(endHour)).toISOString(),
  } as Session;
}

const keynote = buildSession(9, 11);
const exhibition = buildSession(10, 18);
const workshop = buildSession(12, 14);
const event = {
  sessions: [keynote, exhibition, workshop],
  ticketTypes: [{ id: 'general' }, { id: 'vip' }],
} as EventDetails;

test('finds the type of a ticket', () => {
  expect(findTicketType(event, { ticketTypeId: 'vip' })).toEqual({ id: 'vip' });
});

test('a session runs from its start until just before its end', () => {
  const hours = [8, 9, 10, 11].filter(hour =>
    isSessionRunning(keynote, getTimeMs(hour)),
  );

  expect(hours).toEqual([9, 10]);
});

test('suggests no session while the active one is running', () => {
  expect(findSuggestedSession(event, keynote, getTimeMs(10))).toBeUndefined();
});

test('suggests the running session that started last', () => {
  expect(findSuggestedSession(event, keynote, getTimeMs(13))).toBe(workshop);
});

test('suggests no session if none is running', () => {
  expect(findSuggestedSession(event, keynote, getTimeMs(20))).toBeUndefined();
});
