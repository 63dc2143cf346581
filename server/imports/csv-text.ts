import { isUtf8 } from 'node:buffer';
import { createInvalidCsvError, createTooLargeError } from './import-errors';

/** Allows for Excel, which can save all 1,048,576 rows of a nearly empty sheet. */
const MAX_LINE_COUNT = 2_000_000;

/** The first four bytes, in hex, of formats that are mistaken for CSV. */
const FORMAT_BY_SIGNATURE = new Map([
  ['504b0304', 'an .xlsx, .ods, .numbers or .zip file'],
  ['d0cf11e0', 'an .xls file'],
  ['25504446', 'a PDF file'],
  ['7b5c7274', 'an RTF file'],
]);

/** Excel reads a first line such as `sep=;` as a setting and shows no row for it. */
const SEPARATOR_LINE_PATTERN = /^"?sep=.+\n/i;

/** Returns the text of a CSV file with LF line endings and no byte order mark. */
export function decodeCsvFile(fileBytes: Buffer): string {
  const signature = fileBytes.subarray(0, 4);
  const format = FORMAT_BY_SIGNATURE.get(signature.toString('hex'));
  if (format) {
    throw createInvalidCsvError(
      'not_csv',
      `The body is ${format}. Save it as "CSV UTF-8".`,
    );
  }
  // ASCII text in UTF-16 without a byte order mark is valid UTF-8 with NULs.
  if (!isUtf8(fileBytes) || signature.includes(0)) {
    throw createInvalidCsvError(
      'not_utf8',
      'The body is not UTF-8 text. Save the file as "CSV UTF-8".',
    );
  }
  const text = normalizeLineEndings(new TextDecoder().decode(fileBytes));
  return text.replace(SEPARATOR_LINE_PATTERN, '');
}

function normalizeLineEndings(text: string): string {
  const lines = text.split(/\r\n?|\n/, MAX_LINE_COUNT + 1);
  if (lines.length > MAX_LINE_COUNT) {
    throw createTooLargeError(MAX_LINE_COUNT, 'lines');
  }
  return lines.join('\n');
}
