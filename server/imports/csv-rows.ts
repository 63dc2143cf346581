import Papa from 'papaparse';
import { unescapeCell } from '../exports/cell-escape';

/** Exceeds the limit of every field, so a truncated value is still too long. */
const MAX_CELL_LENGTH = 300;

export interface CsvRow {
  /** The row that a spreadsheet shows, counted from 1. */
  rowNumber: number;
  cells: string[];
  hasUnclosedQuote: boolean;
}

/** Truncates an oversized cell, which would take seconds to normalize. */
export function readCell({ cells }: CsvRow, index: number): string {
  const cell = cells[index]?.trim() ?? '';
  return cell.length > MAX_CELL_LENGTH
    ? `${cell.slice(0, MAX_CELL_LENGTH)}…`
    : unescapeCell(cell);
}

/** Returns the first maxRowCount rows of text that are not empty. */
export function parseCsvRows(
  text: string,
  delimiter: string,
  maxRowCount: number,
): CsvRow[] {
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(normalizeTypedQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before the first row can be counted.
    fastMode: false,
    step: ({ data: cells, errors }, parser) => {
      rowNumber += 1;
      if (cells.some(cell => cell.trim() !== '')) {
        rows.push({ rowNumber, cells, hasUnclosedQuote: errors.length > 0 });
      }
      if (rows.length === maxRowCount) {
        parser.abort();
      }
    },
  });
  return rows;
}

/**
 * The parser takes a cell as quoted exactly when its first character is a quote.
 * So this removes the space in `a, "Okafor, Ada"`, and adds one before the
 * unquoted `"Big Al" Jones`. Neither pattern occurs in well-formed CSV.
 */
function normalizeTypedQuotes(text: string, delimiter: string): string {
  const cellStart = `(^|[${delimiter}\\n])`;
  const plainCharacter = `[^"\\s${delimiter}]`;
  const paddedQuote = `${cellStart} +"(?=${plainCharacter})`;
  const literalQuote = `${cellStart}"(?=[^"\\n${delimiter}]+" *${plainCharacter})`;
  return text
    .replace(new RegExp(paddedQuote, 'g'), '$1"')
    .replace(new RegExp(literalQuote, 'g'), '$1 "');
}
