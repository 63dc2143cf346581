import { hasPermission } from '../../domain/permissions';

const ROLES = ['owner', 'supervisor', 'volunteer', 'sales'] as const;

test.each([
  ['viewEvent', 'owner supervisor volunteer'],
  ['checkIn', 'owner supervisor volunteer'],
  ['checkOut', 'owner supervisor'],
  ['runBulkAction', 'owner supervisor'],
  ['viewDashboard', 'owner supervisor'],
  ['printBadge', 'owner supervisor'],
  ['viewAmounts', 'owner supervisor sales'],
  ['viewTicketCodes', 'owner supervisor sales'],
  ['issueTickets', 'owner sales'],
  ['manageAttendees', 'owner'],
  ['manageEvents', 'owner'],
  ['manageTeam', 'owner'],
] as const)('grants %s only to: %s', (permission, expected) => {
  const roles = ROLES.filter(role => hasPermission(role, permission));

  expect(roles.join(' ')).toBe(expected);
});
