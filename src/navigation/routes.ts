import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { IssuedTicket, TicketRecord } from '../../domain/schemas/attendee';
import type { InviteResponse, Membership } from '../../domain/schemas/team';
import type { Badge } from '../platform/badge-printer';

export type AuthRoutes = {
  SignIn: undefined;
  Join: undefined;
};

export type AccountRoutes = {
  EventList: undefined;
  Event: { eventId: string };
  /** Creates an event if eventId is absent. */
  EventEditor: { orgId: string; eventId?: string };
  Team: { orgId: string };
  /** Creates an invite if `member` is absent. */
  MemberEditor: { orgId: string; member?: Membership };
  Invite: InviteResponse;
  Settings: undefined;
  Password: undefined;
  BlockedRecords: undefined;
};

export type EventTabRoutes = {
  Sessions: undefined;
  Search: undefined;
  Scanner: undefined;
  Dashboard: undefined;
  EventSettings: undefined;
};

export type EventRoutes = {
  EventTabs: NavigatorScreenParams<EventTabRoutes>;
  SessionAttendees: { sessionId: string };
  /** Acts on the active session if sessionId is absent. */
  AttendeeDetail: { codeHash: string; sessionId?: string };
  Badge: { badge: Badge };
  Conflicts: undefined;
  ManageEvent: undefined;
  Attendees: undefined;
  /** Creates an attendee if `ticket` is absent. */
  AttendeeEditor: { ticket?: TicketRecord };
  Ticket: { ticket: IssuedTicket };
  Import: undefined;
};

type Routes = AuthRoutes & AccountRoutes & EventRoutes & EventTabRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
