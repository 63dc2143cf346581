import {
  extractDigits,
  FIELD_SEPARATOR,
  normalizeSearchText,
} from './search-text';

const PHONE_NUMBER_PATTERN = /^[\d()+\-./]+$/;
const PUNCTUATION_PATTERN = /^[()+\-./]*$/;

export interface SearchTerm {
  text: string;
  /** The digits of `text`, if it is a phone number with punctuation. */
  phoneDigits?: string;
}

function parseTerm(text: string): SearchTerm {
  const digits = extractDigits(text);
  return digits && digits !== text && PHONE_NUMBER_PATTERN.test(text)
    ? { text, phoneDigits: digits }
    : { text };
}

/** Returns one term for each word of `query`, and none for a blank query. */
export function parseQuery(query: string): SearchTerm[] {
  // Punctuation between spaces, as in `030 / 5550 101`, is not a word.
  const words = normalizeSearchText(query)
    .split(/[\s,]+/)
    .filter(word => !PUNCTUATION_PATTERN.test(word));
  // A query without words is matched literally, so that `--` does not match every ticket.
  return (words.length > 0 ? words : (query.match(/\S+/g) ?? [])).map(
    parseTerm,
  );
}

/** Returns the longest text that every match of `terms` contains. */
export function getRequiredText(terms: readonly SearchTerm[]): string {
  return terms
    .flatMap(({ text, phoneDigits }) => (phoneDigits ? text.split(/\D/) : text))
    .reduce(
      (longest, text) => (text.length > longest.length ? text : longest),
      '',
    );
}

export function matchesTerm(searchText: string, term: SearchTerm): boolean {
  return (
    searchText.includes(term.text) ||
    (term.phoneDigits !== undefined &&
      searchText.includes(
        term.phoneDigits,
        searchText.lastIndexOf(FIELD_SEPARATOR),
      ))
  );
}
