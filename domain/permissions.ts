export type Role = 'owner' | 'supervisor' | 'volunteer';

/** A member's role, or `sales` for a ticket shop's API key. */
export type CallerRole = Role | 'sales';

/** The server enforces this table, and the app hides what it denies. */
const ROLES_BY_PERMISSION = {
  viewEvent: ['owner', 'supervisor', 'volunteer'],
  checkIn: ['owner', 'supervisor', 'volunteer'],
  checkOut: ['owner', 'supervisor'],
  runBulkAction: ['owner', 'supervisor'],
  viewDashboard: ['owner', 'supervisor'],
  printBadge: ['owner', 'supervisor'],
  viewAmounts: ['owner', 'supervisor', 'sales'],
  viewTicketCodes: ['owner', 'supervisor', 'sales'],
  issueTickets: ['owner', 'sales'],
  manageAttendees: ['owner'],
  manageEvents: ['owner'],
  manageTeam: ['owner'],
} satisfies Record<string, CallerRole[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(
  role: CallerRole,
  permission: Permission,
): boolean {
  const allowedRoles: CallerRole[] = ROLES_BY_PERMISSION[permission];
  return allowedRoles.includes(role);
}
