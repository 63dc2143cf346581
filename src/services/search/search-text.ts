import removeAccents from 'remove-accents';
import type { Attendee } from '../../../domain/schemas/attendee';

const MIN_QUERY_LENGTH = 2;

/** Sorts before every printable character and never occurs in a search term. */
export const FIELD_SEPARATOR = '\n';

const NON_ASCII_PATTERN = /[\u0080-\uffff]+/g;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const PHONE_NUMBER_PATTERN = /^[\d()+\-./]+$/;
const NON_DIGIT_PATTERN = /\D/g;

export interface SearchTerm {
  text: string;
  /** The digits of `text`, if it is a phone number with punctuation. */
  phoneDigits?: string;
}

function foldNonAscii(text: string): string {
  const baseLetters = text
    .normalize('NFKD')
    .replace(COMBINING_MARK_PATTERN, '');
  return removeAccents(baseLetters.toLowerCase())
    .replace(/ß/g, 'ss')
    .replace(/ς/g, 'σ')
    .replace(/[‘’]/g, "'");
}

/** Removes differences of case, accents and apostrophe style. */
export function normalizeSearchText(text: string): string {
  return text.replace(NON_ASCII_PATTERN, foldNonAscii).toLowerCase();
}

/** The name is first, so the text sorts in name order. The phone number is last. */
export function buildSearchText(attendee: Attendee): string {
  const { name, email, orderRef, phone } = attendee;
  const phoneDigits = phone?.replace(NON_DIGIT_PATTERN, '');
  return normalizeSearchText(
    [name, email, orderRef, phoneDigits].join(FIELD_SEPARATOR),
  );
}

export function isSearchableQuery(query: string): boolean {
  return query.trim().length >= MIN_QUERY_LENGTH;
}

function parseTerm(text: string): SearchTerm {
  const digits = text.replace(NON_DIGIT_PATTERN, '');
  return digits && digits !== text && PHONE_NUMBER_PATTERN.test(text)
    ? { text, phoneDigits: digits }
    : { text };
}

export function parseQuery(query: string): SearchTerm[] {
  const words = normalizeSearchText(query)
    .split(/[\s,]+/)
    .filter(Boolean);
  // Punctuation between spaces, as in `030 / 5550 101`, is not a word.
  const significantWords = words.filter(word => !/^[()+\-./]+$/.test(word));
  return significantWords.length > 0
    ? significantWords.map(parseTerm)
    : [{ text: query.trim() }];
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
