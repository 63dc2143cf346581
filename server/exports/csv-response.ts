import { pipeline } from 'node:stream/promises';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Response } from 'express';
import Papa from 'papaparse';
import { UNSAFE_CELL_PATTERN } from './cell-escape';

/** A page takes less time to read and format than a full batch of check-ins. */
export const EXPORT_PAGE_SIZE = 250;

/** Without it, Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_ENDING = '\r\n';

type Cell = string | null;

export interface CsvExport<Row> {
  fileName: string;
  /** Runs one complete query, so that no statement stays open between pages. */
  readPageAfter(lastRow: Row | undefined): Row[];
  /** For each header, in order, the function that returns a row's cell. */
  columns: Record<string, (row: Row) => Cell>;
}

/** Streams csvExport one page at a time, with backpressure. */
export async function sendCsvExport<Row>(
  response: Response,
  csvExport: CsvExport<Row>,
): Promise<void> {
  response.attachment(csvExport.fileName);
  try {
    await pipeline(generateCsvText(csvExport), response);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const isClientDisconnect = code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!isClientDisconnect) {
      throw error;
    }
  }
}

async function* generateCsvText<Row>({
  columns,
  readPageAfter,
}: CsvExport<Row>) {
  const cellGetters = Object.values(columns);
  yield BYTE_ORDER_MARK + formatRows([Object.keys(columns)]);

  let rows = readPageAfter(undefined);
  while (rows.length > 0) {
    yield formatRows(rows.map(row => cellGetters.map(getCell => getCell(row))));
    await yieldToEventLoop();
    rows = readPageAfter(rows.at(-1));
  }
}

function formatRows(rows: Cell[][]): string {
  const text = Papa.unparse(rows, {
    newline: LINE_ENDING,
    escapeFormulae: UNSAFE_CELL_PATTERN,
    // Spreadsheets can also split an unquoted cell at these characters.
    quotes: value => /[;\t]/.test(value),
  });
  return text + LINE_ENDING;
}
