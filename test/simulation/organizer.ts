import { formatQrPayload } from '../../domain/qr-payload';
import type { TicketRecord } from '../../domain/schemas/attendee';
import type {
  EventDetails,
  EventListResponse,
} from '../../domain/schemas/event';
import type { SyncPage } from '../../domain/schemas/sync';
import type { AssignmentRequest } from '../../domain/schemas/team';
import { createMember, type TestUser } from '../support/account-fixtures';
import { getSuccessBody } from '../support/api-client';
import { importGuests } from '../support/import-guests';
import { createAttendee, createEvent } from '../support/server-fixtures';
import type { SimulationContext } from './simulation-context';

/** Actions use only this many of an event's initial tickets, so that gates often conflict. */
const USED_TICKET_COUNT = 60;

export interface StaffMember {
  login: TestUser;
  /** Null while the member is revoked. */
  assignment: AssignmentRequest | null;
}

interface PrintedTicket extends TicketRecord {
  qrPayload: string;
}

/** The owner, who edits attendees and the team through the API over a reliable connection. */
export class Organizer {
  readonly events: EventDetails[] = [];
  readonly members: StaffMember[] = [];
  readonly ticketCodes = new Set<string>();
  private readonly usedTicketsByEventId = new Map<string, PrintedTicket[]>();

  constructor(
    private readonly context: SimulationContext,
    private readonly owner: TestUser,
  ) {}

  async addEvent(ticketCount: number): Promise<void> {
    const id = this.context.random.generateUuid();
    this.events.push(await createEvent(this.owner, { id }));
    await importGuests(this.owner, id, ticketCount);
    const tickets = await this.fetchTickets(id);
    tickets.forEach(ticket => this.ticketCodes.add(ticket.code!));
    // Both ends of the list are used, so that the first and the last page change.
    tickets.splice(USED_TICKET_COUNT / 2, ticketCount - USED_TICKET_COUNT);
    this.usedTicketsByEventId.set(
      id,
      tickets.map(ticket => ({
        ...ticket,
        qrPayload: formatQrPayload({ eventId: id, ticketCode: ticket.code! }),
      })),
    );
  }

  async addMember(): Promise<StaffMember> {
    const assignment = this.generateAssignment();
    const login = await createMember(
      this.context.server,
      this.owner,
      assignment,
    );
    const member = { login, assignment };
    this.members.push(member);
    return member;
  }

  /** The ticket can be cancelled or deleted. */
  selectTicket(eventId: string): PrintedTicket {
    return this.context.random.selectItem(
      this.usedTicketsByEventId.get(eventId)!,
    );
  }

  async addTicket(): Promise<void> {
    const [event] = this.events;
    const ticket = await createAttendee(this.owner, event);
    this.ticketCodes.add(ticket.code!);
    this.usedTicketsByEventId.get(event.id)!.push(ticket);
  }

  async setTicketStatus(ticketStatus: TicketRecord['status']): Promise<void> {
    await this.owner.request('PATCH', this.selectAttendeePath(), {
      ticketStatus,
    });
  }

  /** The server refuses if the ticket has check-ins. */
  async deleteTicket(): Promise<void> {
    await this.owner.request('DELETE', this.selectAttendeePath());
  }

  /** Gives `member` a new role, events and sessions. A revoked member joins again. */
  async reassignMember(member: StaffMember): Promise<void> {
    const assignment = this.generateAssignment();
    if (member.assignment) {
      await getSuccessBody(
        this.owner.request('PATCH', this.getMemberPath(member), assignment),
      );
    } else {
      member.login = await createMember(this.context.server, this.owner, {
        ...assignment,
        inviteEmail: member.login.email,
      });
    }
    member.assignment = assignment;
  }

  async revokeMember(member: StaffMember): Promise<void> {
    await getSuccessBody(
      this.owner.request('DELETE', this.getMemberPath(member)),
    );
    member.assignment = null;
  }

  async fetchTickets(eventId: string, query = ''): Promise<TicketRecord[]> {
    const { tickets, cursor, hasMore }: SyncPage = await getSuccessBody(
      this.owner.request('GET', `/events/${eventId}/snapshot${query}`),
    );
    return hasMore
      ? [...tickets, ...(await this.fetchTickets(eventId, `?cursor=${cursor}`))]
      : tickets;
  }

  fetchEventList(): Promise<EventListResponse> {
    return getSuccessBody(this.owner.request('GET', '/events'));
  }

  private generateAssignment(): AssignmentRequest {
    const { random } = this.context;
    const role = random.selectItem(['supervisor', 'volunteer'] as const);
    const events = random.selectWeightedItem([
      [4, this.events],
      [2, this.events.slice(0, 1)],
      [1, this.events.slice(1)],
    ]);
    const hasSessionLimit = role === 'volunteer' && random.generateBoolean(0.4);
    return {
      role,
      eventIds: events.map(({ id }) => id),
      sessionIds: hasSessionLimit
        ? events.map(({ sessions }) => random.selectItem(sessions).id)
        : null,
    };
  }

  private selectAttendeePath(): string {
    const [{ id }] = this.events;
    return `/events/${id}/attendees/${this.selectTicket(id).attendee.id}`;
  }

  private getMemberPath({ login }: StaffMember): string {
    return `/organizations/${login.orgId}/members/${login.membershipId}`;
  }
}
