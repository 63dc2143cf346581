import { getSkipReason, verifyTicket } from '../../domain/verify-ticket';
import { buildLogEntry } from './build-log-entry';

const session = { id: 'main', ticketTypeIds: ['general'] };
const checkIn = buildLogEntry('in', 1);
const unusedTicket = {
  status: 'active',
  ticketTypeId: 'general',
  checkIns: [],
} as const;
const usedTicket = { ...unusedTicket, checkIns: [checkIn] };
const usedVipTicket = { ...usedTicket, ticketTypeId: 'vip' };
const cancelledTicket = { ...usedVipTicket, status: 'cancelled' } as const;

describe('verifyTicket', () => {
  test('accepts an unused ticket of an allowed type', () => {
    expect(verifyTicket(unusedTicket, session)).toEqual({ status: 'valid' });
  });

  test('accepts a ticket that is checked in for another session', () => {
    expect(verifyTicket(usedTicket, { ...session, id: 'lounge' })).toEqual({
      status: 'valid',
    });
  });

  test('returns the active check-in of a used ticket', () => {
    expect(verifyTicket(usedTicket, session)).toEqual({
      status: 'duplicate',
      activeCheckIn: checkIn,
    });
  });

  test.each([
    ['not_found', undefined],
    ['cancelled', cancelledTicket],
    ['not_valid_for_session', usedVipTicket],
  ])('returns %s before any later reason', (reason, ticket) => {
    expect(verifyTicket(ticket, session)).toEqual({
      status: 'invalid',
      reason,
    });
  });
});

test.each([
  ['in', 'an unused', null, unusedTicket],
  ['in', 'a used', 'already_checked_in', usedTicket],
  ['in', 'a cancelled', 'cancelled', cancelledTicket],
  ['out', 'a used', null, usedTicket],
  ['out', 'a used and cancelled', null, cancelledTicket],
  ['out', 'an unused', 'not_checked_in', unusedTicket],
  ['out', 'an unknown', 'not_found', undefined],
] as const)(
  'the skip reason of a check-%s of %s ticket is %s',
  (action, _, expected, ticket) => {
    expect(getSkipReason(action, ticket, session)).toBe(expected);
  },
);
