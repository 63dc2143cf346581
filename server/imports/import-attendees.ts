import { MAX_TICKET_TYPE_COUNT } from '../../domain/schemas/event';
import type { ImportQuery, ImportResult } from '../../domain/schemas/import';
import {
  cancelTickets,
  getRemainingCapacity,
  insertTickets,
} from '../attendees/ticket-writes';
import type { ServerContext } from '../context';
import { runInTransaction } from '../database/statements';
import { listTicketTypes } from '../events/ticket-types';
import { type AttendeeRow, readAttendeeRows } from './attendee-rows';
import { parseAttendeeTable } from './attendee-table';
import { mapColumns } from './column-mapping';
import { decodeCsvFile } from './csv-text';
import { planImport } from './import-plan';
import { normalizeTicketTypeName } from './row-identity';
import {
  createTicketTypeFinder,
  type ValidatedRow,
  validateRow,
} from './row-validation';
import { listStoredTickets } from './stored-tickets';

/** Imports a CSV file in one transaction. A dry run returns the same result. */
export function importAttendees(
  context: ServerContext,
  eventId: string,
  fileBytes: Buffer,
  query: ImportQuery,
): ImportResult {
  const table = parseAttendeeTable(decodeCsvFile(fileBytes));
  const columns = mapColumns(table, query.columns);
  const attendeeRows = readAttendeeRows(table.rows, columns);
  return runInTransaction(context.database, () => ({
    ...importRows(context, eventId, attendeeRows, query),
    columns,
  }));
}

function importRows(
  context: ServerContext,
  eventId: string,
  attendeeRows: AttendeeRow[],
  { dryRun }: ImportQuery,
): Omit<ImportResult, 'columns'> {
  const { database } = context;
  const ticketTypes = listTicketTypes(database, eventId);
  const findTicketType = createTicketTypeFinder(ticketTypes);
  const rows = attendeeRows.map(row => validateRow(row, findTicketType));
  const storedTickets = listStoredTickets(
    database,
    eventId,
    ticketTypes.length,
  );
  const remainingCapacities = Object.fromEntries(
    ticketTypes.map(({ id }) => [id, getRemainingCapacity(database, id)]),
  );
  const plan = planImport(rows, storedTickets, remainingCapacities);

  if (!dryRun) {
    const ticketIds = plan.ticketsToCancel.map(ticket => ticket.id);
    cancelTickets(context, eventId, ticketIds);
    insertTickets(context, eventId, plan.newTickets);
  }
  return {
    importedCount: plan.newTickets.length,
    unchangedCount: plan.unchangedCount,
    cancelledCount: plan.ticketsToCancel.length,
    skippedRows: plan.skippedRows,
    warnings: plan.warnings,
    unknownTicketTypes: listUnknownTicketTypes(rows),
  };
}

/** Returns the first spelling of each name, and no more names than an event allows. */
function listUnknownTicketTypes(rows: ValidatedRow[]): string[] {
  const nameByKey = new Map<string, string>();
  for (const { skipReason, ticketTypeName } of rows) {
    if (skipReason === 'unknown_ticket_type' && ticketTypeName !== '') {
      const key = normalizeTicketTypeName(ticketTypeName);
      nameByKey.set(key, nameByKey.get(key) ?? ticketTypeName);
    }
  }
  return [...nameByKey.values()].slice(0, MAX_TICKET_TYPE_COUNT);
}
