import type { ImportColumn, ImportField } from '../../domain/schemas/import';
import { listFieldColumns } from './column-mapping';
import { type CsvRow, readCell } from './csv-rows';
import { getSubject } from './header-recognition';
import {
  AFFIRMATIVE_TERMS,
  CANCELLATION_FLAG_TERMS,
  INACTIVE_STATUS_TERMS,
  normalizeTerm,
} from './vocabulary';

type RowReader<Value> = (row: CsvRow) => Value;

/** The reader returns the value of the most preferred column that has one. */
export function createFieldReader(
  columns: ImportColumn[],
  field: ImportField,
): RowReader<string> {
  const fieldColumns = listFieldColumns(columns, field);
  return row => readValues(row, fieldColumns)[0] ?? '';
}

/** The reader never joins the attendee's first name with the buyer's last name. */
export function createNameReader(columns: ImportColumn[]): RowReader<string> {
  const getGroupSubject = (group: ImportColumn[]) =>
    Math.min(...group.map(column => getSubject(column.header)));
  const columnGroups = [
    ...listFieldColumns(columns, 'name').map(column => [column]),
    ...pairNameColumns(columns),
  ].sort((left, right) => getGroupSubject(left) - getGroupSubject(right));

  return row =>
    columnGroups.map(group => readValues(row, group).join(' ')).find(Boolean) ??
    '';
}

export function createInactiveStatusReader(
  columns: ImportColumn[],
): RowReader<boolean> {
  const flagColumns = listFieldColumns(columns, 'status').filter(column =>
    CANCELLATION_FLAG_TERMS.includes(normalizeTerm(column.header)),
  );
  const readStatus = createFieldReader(
    columns.filter(column => !flagColumns.includes(column)),
    'status',
  );
  return row =>
    isInactiveStatus(readStatus(row)) ||
    readValues(row, flagColumns).some(isFlagSet);
}

function isInactiveStatus(status: string): boolean {
  return status !== '' && INACTIVE_STATUS_TERMS.includes(normalizeTerm(status));
}

function isFlagSet(flag: string): boolean {
  return (
    AFFIRMATIVE_TERMS.includes(flag.toLowerCase()) || isInactiveStatus(flag)
  );
}

/** Pairs the first and last name columns in order of preference. */
function pairNameColumns(columns: ImportColumn[]): ImportColumn[][] {
  const firstNameColumns = listFieldColumns(columns, 'firstName');
  const lastNameColumns = listFieldColumns(columns, 'lastName');
  const pairCount = Math.max(firstNameColumns.length, lastNameColumns.length);
  return Array.from({ length: pairCount }, (_, index) =>
    [firstNameColumns[index], lastNameColumns[index]].filter(Boolean),
  );
}

/** Returns the values of `columns` in `row` that are not blank. */
function readValues(row: CsvRow, columns: ImportColumn[]): string[] {
  return columns.map(column => readCell(row, column.index)).filter(Boolean);
}
