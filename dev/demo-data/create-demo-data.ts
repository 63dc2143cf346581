import { createOwnerAccount } from '../../server/accounts/organizations';
import type { RunningServer } from '../../server/start-server';
import { DEMO_LOGINS } from '../demo-logins';
import { logInToApi } from './api-client';
import { createArrivals } from './arrivals';
import {
  buildAttendees,
  createConferenceTickets,
  createTickets,
} from './attendees';
import { buildConference, buildUpcomingEvent, type Conference } from './events';
import { createTeam } from './team';

const UPCOMING_ATTENDEE_COUNT = 24;

export interface DemoData {
  conference: Conference;
  upcomingEventId: string;
}

/** Creates the owners as the admin command does, and everything else through the HTTP API. */
export async function createDemoData({
  context,
  url,
}: RunningServer): Promise<DemoData> {
  const [{ orgId }] = await Promise.all([
    createOwnerAccount(context, {
      ...DEMO_LOGINS.owner,
      organizationName: 'Open Cities Foundation',
    }),
    createOwnerAccount(context, {
      ...DEMO_LOGINS.newOwner,
      organizationName: 'Lindqvist Events',
    }),
  ]);
  const owner = await logInToApi(url, DEMO_LOGINS.owner);

  const conference = buildConference(orgId);
  await owner.post('/events', conference.event);
  const [staffClients, tickets] = await Promise.all([
    createTeam(url, owner, conference),
    createConferenceTickets(owner, conference),
  ]);
  await createArrivals(staffClients, conference, tickets);

  const upcomingEvent = buildUpcomingEvent(orgId);
  await owner.post('/events', upcomingEvent);
  await createTickets(
    owner,
    upcomingEvent.id,
    buildAttendees(UPCOMING_ATTENDEE_COUNT, upcomingEvent.ticketTypes),
  );

  return { conference, upcomingEventId: upcomingEvent.id };
}
