import {
  attendeeFieldsSchema,
  hasVisibleCharacter,
} from '../../domain/schemas/attendee';
import type { TicketType } from '../../domain/schemas/event';
import type { ImportSkipReason } from '../../domain/schemas/import';
import type { NewTicket } from '../attendees/ticket-writes';
import type { AttendeeRow } from './attendee-rows';
import { getIdentityKey, normalizeTicketTypeName } from './row-identity';

const textFieldsSchema = attendeeFieldsSchema.pick({
  name: true,
  phone: true,
  orderRef: true,
});

type TicketTypeFinder = (name: string) => TicketType | undefined;

export interface ValidatedRow {
  rowNumber: number;
  identityKey: string;
  ticketTypeName: string;
  ticketCount: number;
  /** Valid only if skipReason is null. */
  ticket: NewTicket;
  skipReason: ImportSkipReason | null;
}

/** The finder resolves a blank name to the event's only ticket type. */
export function createTicketTypeFinder(
  ticketTypes: TicketType[],
): TicketTypeFinder {
  const ticketTypeByName = new Map(
    ticketTypes
      .toReversed()
      .map(type => [normalizeTicketTypeName(type.name), type]),
  );
  if (ticketTypes.length === 1) {
    ticketTypeByName.set('', ticketTypes[0]);
  }
  return name => ticketTypeByName.get(normalizeTicketTypeName(name));
}

export function validateRow(
  row: AttendeeRow,
  findTicketType: TicketTypeFinder,
): ValidatedRow {
  const { name, email, phone, orderRef } = row;
  const ticketType = findTicketType(row.ticketTypeName);
  const identityKey = getIdentityKey(row);
  return {
    rowNumber: row.rowNumber,
    identityKey,
    ticketTypeName: row.ticketTypeName,
    ticketCount: row.ticketCount ?? 1,
    ticket: {
      ticketTypeId: ticketType?.id ?? '',
      name,
      email: email || null,
      phone: phone || null,
      orderRef: orderRef || null,
      orderAmountMinor: ticketType?.priceMinor ?? 0,
      importKey: identityKey,
    },
    skipReason: getSkipReason(row, ticketType),
  };
}

function getSkipReason(
  row: AttendeeRow,
  ticketType: TicketType | undefined,
): ImportSkipReason | null {
  if (row.isInactive) {
    return 'inactive_status';
  }
  if (!hasVisibleCharacter(row.name)) {
    return 'missing_name';
  }
  if (!attendeeFieldsSchema.shape.email.safeParse(row.email).success) {
    return 'invalid_email';
  }
  if (!ticketType) {
    return 'unknown_ticket_type';
  }
  if (row.ticketCount === null) {
    return 'invalid_quantity';
  }
  if (!textFieldsSchema.safeParse(row).success) {
    return 'value_too_long';
  }
  return null;
}
