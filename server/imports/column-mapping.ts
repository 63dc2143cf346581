import type {
  ColumnMapping,
  ImportColumn,
  ImportField,
} from '../../domain/schemas/import';
import type { AttendeeTable } from './attendee-table';
import { type CsvRow, readCell } from './csv-rows';
import {
  getSubject,
  ORDER_FIELDS,
  recognizeHeader,
  sortByPreference,
  Subject,
} from './header-recognition';
import { createInvalidCsvError } from './import-errors';
import { ATTENDEE_TERMS, normalizeTerm } from './vocabulary';

const NAME_FIELDS: (ImportField | null)[] = ['name', 'firstName', 'lastName'];
const SAMPLE_ROW_COUNT = 100;
const MAX_SAMPLE_LENGTH = 100;

/** Assigns each column its field: from columnMapping, or else by its header. */
export function mapColumns(
  { headers, rows }: AttendeeTable,
  columnMapping?: ColumnMapping,
): ImportColumn[] {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const fields =
    columnMapping ?? headers.map(header => recognizeHeader(header)?.field);
  const columns = headers.map((header, index) => ({
    index,
    header,
    sampleValue: findSampleValue(sampleRows, index),
    field: fields[index] ?? null,
  }));
  if (!columnMapping) {
    unassignRedundantColumns(columns);
    reassignPartialNameColumns(columns, sampleRows);
  }
  if (!columns.some(column => NAME_FIELDS.includes(column.field))) {
    throw createInvalidCsvError(
      'missing_name_column',
      'No column has the field name, firstName or lastName. Add the header "name", or pass the columns parameter.',
      { columns },
    );
  }
  return columns;
}

/** Returns the columns of `field`, the preferred one first. */
export function listFieldColumns(
  columns: ImportColumn[],
  field: ImportField,
): ImportColumn[] {
  return sortByPreference(columns.filter(column => column.field === field));
}

function findSampleValue(sampleRows: CsvRow[], index: number): string {
  const value = sampleRows.map(row => readCell(row, index)).find(Boolean);
  return value?.slice(0, MAX_SAMPLE_LENGTH) ?? '';
}

/** Ignores `Category` beside `Ticket type`, and a `Guest` flag beside `Name`. */
function unassignRedundantColumns(columns: ImportColumn[]): void {
  const redundantColumns = ORDER_FIELDS.flatMap(field =>
    listFieldColumns(columns, field).slice(1),
  );
  const nameColumns = columns.filter(
    ({ field, header }) =>
      NAME_FIELDS.includes(field) && getSubject(header) !== Subject.buyer,
  );
  const implicitNameColumns = nameColumns.filter(({ header }) =>
    ATTENDEE_TERMS.includes(normalizeTerm(header)),
  );
  if (implicitNameColumns.length < nameColumns.length) {
    redundantColumns.push(...implicitNameColumns);
  }
  for (const column of redundantColumns) {
    column.field = null;
  }
}

/** `Nombre` beside `Apellidos` is the first name; `Name` beside `Vorname` the last. */
function reassignPartialNameColumns(
  columns: ImportColumn[],
  sampleRows: CsvRow[],
): void {
  for (const nameColumn of listFieldColumns(columns, 'name')) {
    const partColumns = columns.filter(
      ({ field, header }) =>
        (field === 'firstName' || field === 'lastName') &&
        getSubject(header) === getSubject(nameColumn.header),
    );
    const [partColumn] = partColumns;
    if (
      partColumns.length === 1 &&
      !containsNamePart(nameColumn, partColumn, sampleRows)
    ) {
      nameColumn.field =
        partColumn.field === 'firstName' ? 'lastName' : 'firstName';
    }
  }
}

/** Returns whether nameColumn contains the value of partColumn in most rows. */
function containsNamePart(
  nameColumn: ImportColumn,
  partColumn: ImportColumn,
  sampleRows: CsvRow[],
): boolean {
  const readWords = (row: CsvRow, { index }: ImportColumn) =>
    ` ${readCell(row, index).toLowerCase().replaceAll(',', ' ')} `;
  const filledRows = sampleRows.filter(row => readCell(row, partColumn.index));
  const matchingRows = filledRows.filter(row =>
    readWords(row, nameColumn).includes(readWords(row, partColumn)),
  );
  return matchingRows.length > filledRows.length / 2;
}
