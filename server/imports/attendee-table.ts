import { MAX_IMPORT_TICKET_COUNT } from '../../domain/limits';
import { emailSchema } from '../../domain/schemas/common';
import { MAX_IMPORT_COLUMN_COUNT } from '../../domain/schemas/import';
import { type CsvRow, parseCsvRows } from './csv-rows';
import { isExplicitNameHeader, recognizeHeader } from './header-recognition';
import { createInvalidCsvError, createTooLargeError } from './import-errors';

/** The comma is last, so that a one-column file keeps `Okafor, Ada` whole. */
const DELIMITERS = ['\t', ';', ','];
const VALUE_CHARACTER_PATTERN = /[^\s;,"]/;
const PREVIEW_ROW_COUNT = 50;
const PREVIEW_LENGTH = 128 * 1024;

export interface AttendeeTable {
  headers: string[];
  /** The rows below the header row that are not empty. */
  rows: CsvRow[];
}

interface Layout {
  delimiter: string;
  headers: string[];
  /** 0 for a file without a header row. */
  headerRowNumber: number;
  recognizedFieldCount: number;
}

export function parseAttendeeTable(text: string): AttendeeTable {
  if (!VALUE_CHARACTER_PATTERN.test(text)) {
    throw createInvalidCsvError('empty_file', 'The file has no values.');
  }
  const { delimiter, headers, headerRowNumber } = detectLayout(text);
  if (headers.length > MAX_IMPORT_COLUMN_COUNT) {
    throw createTooLargeError(MAX_IMPORT_COLUMN_COUNT, 'columns');
  }
  const maxRowCount = PREVIEW_ROW_COUNT + MAX_IMPORT_TICKET_COUNT + 1;
  const rows = parseCsvRows(text, delimiter, maxRowCount);
  assertQuotesClosed(rows);
  const dataRows = rows.filter(row => row.rowNumber > headerRowNumber);
  if (dataRows.length > MAX_IMPORT_TICKET_COUNT) {
    throw createTooLargeError(MAX_IMPORT_TICKET_COUNT, 'tickets');
  }
  return {
    headers,
    rows: dataRows.filter(row => !isRepeatedHeaderRow(row, headers)),
  };
}

function assertQuotesClosed(rows: CsvRow[]): void {
  const rowNumber = rows.find(row => row.hasUnclosedQuote)?.rowNumber;
  if (rowNumber) {
    throw createInvalidCsvError(
      'unclosed_quote',
      `A cell in row ${rowNumber} starts with a quote that is not closed at its end.`,
      { rowNumber },
    );
  }
}

/** Lists that were pasted together have the header row more than once. */
function isRepeatedHeaderRow({ cells }: CsvRow, headers: string[]): boolean {
  return cells.every((cell, index) => cell.trim() === headers[index]);
}

/** Returns the layout of the delimiter that yields the most recognized fields. */
function detectLayout(text: string): Layout {
  const preview = text.slice(0, PREVIEW_LENGTH);
  const layouts = DELIMITERS.map(delimiter => readLayout(preview, delimiter));
  return layouts.sort(
    (left, right) =>
      right.recognizedFieldCount - left.recognizedFieldCount ||
      right.headers.length - left.headers.length,
  )[0];
}

function readLayout(preview: string, delimiter: string): Layout {
  const rows = parseCsvRows(preview, delimiter, PREVIEW_ROW_COUNT);
  const { cells = [], rowNumber = 0 } =
    findRecognizedHeaderRow(rows) ?? findFirstTableRow(rows) ?? {};
  const hasHeaderRow = !hasEmailAddress(cells);
  return {
    delimiter,
    headers: cells.map(cell => (hasHeaderRow ? cell.trim() : '')),
    headerRowNumber: hasHeaderRow ? rowNumber : 0,
    recognizedFieldCount: countRecognizedFields(cells),
  };
}

function findRecognizedHeaderRow(rows: CsvRow[]): CsvRow | undefined {
  const fieldCounts = rows.map(row => countRecognizedFields(row.cells));
  const maxFieldCount = Math.max(...fieldCounts);
  const tiedRows = rows.filter(
    (_, index) => fieldCounts[index] === maxFieldCount,
  );
  return maxFieldCount > 0 ? selectHeaderRow(tiedRows, rows) : undefined;
}

/**
 * A title such as `Guest names` has as many recognized fields as the header row
 * `Name,Company`. The title has fewer values, or is directly above the header row.
 */
function selectHeaderRow(tiedRows: CsvRow[], rows: CsvRow[]): CsvRow {
  const nameRows = tiedRows.filter(row => row.cells.some(isExplicitNameHeader));
  const maxValueCount = Math.max(...nameRows.map(countValues));
  const widestRows = nameRows.filter(row => countValues(row) === maxValueCount);
  const isTitleRow = (row: CsvRow) =>
    widestRows.includes(rows[rows.indexOf(row) + 1]);
  return widestRows.find(row => !isTitleRow(row)) ?? tiedRows[0];
}

function countValues({ cells }: CsvRow): number {
  return cells.filter(cell => cell.trim() !== '').length;
}

/** Skips title rows, which have one value where most rows have several. */
function findFirstTableRow(rows: CsvRow[]): CsvRow | undefined {
  const multiValueRows = rows.filter(row => countValues(row) > 1);
  return multiValueRows.length > rows.length / 2 ? multiValueRows[0] : rows[0];
}

function countRecognizedFields(cells: string[]): number {
  if (hasEmailAddress(cells)) {
    return 0;
  }
  const fields = cells.flatMap(cell => recognizeHeader(cell)?.field ?? []);
  return new Set(fields).size;
}

/** Distinguishes a data row from a header row, even if its ticket type is `Guest`. */
function hasEmailAddress(cells: string[]): boolean {
  return cells.some(
    cell => cell.includes('@') && emailSchema.safeParse(cell).success,
  );
}
