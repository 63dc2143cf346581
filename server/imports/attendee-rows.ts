import { MAX_IMPORT_TICKET_COUNT } from '../../domain/limits';
import {
  type ImportColumn,
  MAX_IMPORT_QUANTITY,
} from '../../domain/schemas/import';
import type { CsvRow } from './csv-rows';
import {
  createFieldReader,
  createInactiveStatusReader,
  createNameReader,
} from './field-readers';
import { createTooLargeError } from './import-errors';

/** The values of one row. A missing value is an empty string. */
export interface AttendeeRow {
  rowNumber: number;
  name: string;
  email: string;
  phone: string;
  ticketTypeName: string;
  orderRef: string;
  isInactive: boolean;
  /** Null if the quantity is invalid. */
  ticketCount: number | null;
}

export function readAttendeeRows(
  csvRows: CsvRow[],
  columns: ImportColumn[],
): AttendeeRow[] {
  const readName = createNameReader(columns);
  const readEmail = createFieldReader(columns, 'email');
  const readPhone = createFieldReader(columns, 'phone');
  const readTicketTypeName = createFieldReader(columns, 'ticketType');
  const readOrderRef = createFieldReader(columns, 'orderRef');
  const readQuantity = createFieldReader(columns, 'quantity');
  const hasInactiveStatus = createInactiveStatusReader(columns);
  const rowCountByOrderRef = countOrderRows(csvRows.map(readOrderRef));

  const rows = csvRows.map(row => {
    const orderRef = readOrderRef(row);
    const orderRowCount = rowCountByOrderRef.get(orderRef) ?? 1;
    return {
      rowNumber: row.rowNumber,
      name: readName(row),
      email: readEmail(row),
      phone: readPhone(row),
      ticketTypeName: readTicketTypeName(row),
      orderRef,
      isInactive: hasInactiveStatus(row),
      ticketCount: parseTicketCount(readQuantity(row), orderRowCount),
    };
  });
  assertTicketCountWithinLimit(rows);
  return rows;
}

function countOrderRows(orderRefs: string[]): Map<string, number> {
  const rowCounts = new Map<string, number>();
  for (const orderRef of orderRefs.filter(Boolean)) {
    rowCounts.set(orderRef, (rowCounts.get(orderRef) ?? 0) + 1);
  }
  return rowCounts;
}

function parseTicketCount(
  quantityText: string,
  orderRowCount: number,
): number | null {
  if (quantityText === '') {
    return 1;
  }
  if (!/^\d+([.,]00?)?$/.test(quantityText)) {
    return null;
  }
  const quantity = parseInt(quantityText, 10);
  // Some shops list one row per ticket and repeat the order's size in each.
  if (quantity === orderRowCount) {
    return 1;
  }
  return quantity >= 1 && quantity <= MAX_IMPORT_QUANTITY ? quantity : null;
}

function assertTicketCountWithinLimit(rows: AttendeeRow[]): void {
  const ticketCount = rows.reduce(
    (sum, row) => sum + (row.ticketCount ?? 1),
    0,
  );
  if (ticketCount > MAX_IMPORT_TICKET_COUNT) {
    throw createTooLargeError(MAX_IMPORT_TICKET_COUNT, 'tickets');
  }
}
