/** A spreadsheet can drop the whitespace and control characters before a formula. */
const FORMULA_PATTERN = /[\t\r]|[\s\p{Cc}]*[=+\-@＝＋－＠]/u;
/** Excel turns 00417 into 417, and 12E3 or 12 and more digits into a float. */
const LOSSY_NUMBER_PATTERN = /(0\d+|\d{12,}|\d+[eE]\d+)$/;
/** Excel turns 2027-01 or 3/14 into a date. */
const DATE_PATTERN = /(\d{4}|\d\d?)([-/.]\d\d?){1,2}$/;

/**
 * Matches a value that a spreadsheet would evaluate or alter. An export puts an
 * apostrophe before it. Leading apostrophes match too, so that the escape is
 * reversible.
 */
export const UNSAFE_CELL_PATTERN = new RegExp(
  `^'*(${FORMULA_PATTERN.source}|${LOSSY_NUMBER_PATTERN.source}|${DATE_PATTERN.source})`,
  'u',
);

/** Removes the apostrophe that an export added, and keeps the one in 't Hart. */
export function unescapeCell(cell: string): string {
  const isEscaped = cell.startsWith("'") && UNSAFE_CELL_PATTERN.test(cell);
  return isEscaped ? cell.slice(1) : cell;
}
