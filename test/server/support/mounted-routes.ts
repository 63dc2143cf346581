/** Returns every route of an Express router as `METHOD /path/:parameter`. */
export function listMountedRoutes(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (route) {
      return Object.keys(route.methods).map(
        method => `${method.toUpperCase()} ${route.path}`,
      );
    }
    return handle.stack ? listMountedRoutes(handle) : [];
  });
}

/** Returns the method and path of `route`, with its parameters naming the scenario's objects. */
export function resolveRoute(route, scenario, overrides = {}) {
  const { owner, event, ticket, vipType, vipLounge } = scenario;
  const parameters = {
    orgId: owner.orgId,
    membershipId: owner.membershipId,
    eventId: event.id,
    ticketTypeId: vipType.id,
    sessionId: vipLounge.id,
    attendeeId: ticket.attendee.id,
    code: ticket.code,
    ...overrides,
  };
  return route.replace(/:(\w+)/g, (_, name) => parameters[name]).split(' ');
}
