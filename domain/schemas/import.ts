import { z } from 'zod';
import type { ErrorBody } from '../api-errors';

export const MAX_IMPORT_COLUMN_COUNT = 1000;
export const MAX_IMPORT_QUANTITY = 100;

export const IMPORT_FIELDS = [
  'name',
  'firstName',
  'lastName',
  'email',
  'phone',
  'ticketType',
  'orderRef',
  'status',
  'quantity',
] as const;

export type ImportField = (typeof IMPORT_FIELDS)[number];

/** The field of each column index; null ignores the column. */
export type ColumnMapping = (ImportField | null)[];

/**
 * Reads `name,,email` as ['name', null, 'email']. Several columns may have the
 * same field: a row then takes its value from the best one that is not blank.
 */
const columnMappingSchema = z
  .string()
  .transform(list => list.split(',').map(entry => entry || null))
  .pipe(z.array(z.enum(IMPORT_FIELDS).nullable()).max(MAX_IMPORT_COLUMN_COUNT));

/** Strict, because a misspelled dryRun would otherwise import the file. */
export const importQuerySchema = z.strictObject({
  dryRun: z.stringbool().default(false),
  /** Replaces the mapping that the server recognizes from the header row. */
  columns: columnMappingSchema.optional(),
});

export type ImportQuery = z.infer<typeof importQuerySchema>;

export interface ImportColumn {
  index: number;
  header: string;
  /** The first value among the column's top rows, or an empty string. */
  sampleValue: string;
  field: ImportField | null;
}

/** In order of precedence: a row is skipped for the first reason that applies. */
export type ImportSkipReason =
  | 'inactive_status'
  | 'missing_name'
  | 'invalid_email'
  | 'unknown_ticket_type'
  | 'invalid_quantity'
  | 'value_too_long'
  | 'capacity_reached';

export type ImportWarningReason =
  'possible_duplicate' | 'ambiguous_cancellation';

export type InvalidCsvReason =
  | 'not_utf8'
  | 'not_csv'
  | 'empty_file'
  | 'missing_name_column'
  | 'unclosed_quote';

export interface InvalidCsvErrorBody extends ErrorBody {
  code: 'invalid_csv';
  reason: InvalidCsvReason;
  /** For `missing_name_column`: the columns to choose the name column from. */
  columns?: ImportColumn[];
  /** For `unclosed_quote`: the row in which the quote opens. */
  rowNumber?: number;
}

export interface ImportRowReport<Reason> {
  /** The row that a spreadsheet shows, counted from 1 at the top of the file. */
  rowNumber: number;
  reason: Reason;
}

export interface ImportResult {
  importedCount: number;
  unchangedCount: number;
  cancelledCount: number;
  skippedRows: ImportRowReport<ImportSkipReason>[];
  warnings: ImportRowReport<ImportWarningReason>[];
  columns: ImportColumn[];
  /** The distinct ticket type names of the `unknown_ticket_type` rows. */
  unknownTicketTypes: string[];
}
