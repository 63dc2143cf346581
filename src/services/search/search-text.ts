import removeAccents from 'remove-accents';
import type { Attendee } from '../../../domain/schemas/attendee';
import { getOrCreateValue } from '../cache/get-or-create-value';

const MIN_QUERY_LENGTH = 2;

/** Sorts before every printable character and never occurs in a search term. */
export const FIELD_SEPARATOR = '\n';

const NON_ASCII_CHARACTER_PATTERN = /[\u0080-\uffff][\udc00-\udfff]?/g;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
/** Zero-width and text direction characters, which pasted text can contain. */
const FORMAT_CHARACTER_PATTERN = /[\u200b-\u200f\u202a-\u202e]/g;
const NON_DIGIT_PATTERN = /\D/g;

/** removeAccents is slow on Hermes, so each character is folded once. */
const foldedTextByCharacter = new Map<string, string>();

function foldCharacter(character: string): string {
  const baseLetters = character
    .normalize('NFKD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(FORMAT_CHARACTER_PATTERN, '');
  return removeAccents(baseLetters.toLowerCase())
    .replace('ß', 'ss')
    .replace('ς', 'σ')
    .replace(/[‘’ʼ]/, "'")
    .replace(/[\u2010-\u2015]/, '-');
}

function getFoldedText(character: string): string {
  return getOrCreateValue(foldedTextByCharacter, character, foldCharacter);
}

/** Removes differences of case, accents, and the style of apostrophes and dashes. */
export function normalizeSearchText(text: string): string {
  // Hermes stores an ASCII result of replace in 1 byte a character, so it is last.
  return text.toLowerCase().replace(NON_ASCII_CHARACTER_PATTERN, getFoldedText);
}

export function extractDigits(text: string): string {
  return text.replace(NON_DIGIT_PATTERN, '');
}

/** The name is first, so the text sorts in name order. The phone number is last. */
export function buildSearchText(attendee: Attendee): string {
  const { name, email, orderRef, phone } = attendee;
  const phoneDigits = phone && extractDigits(normalizeSearchText(phone));
  return normalizeSearchText(
    [name, email, orderRef, phoneDigits].join(FIELD_SEPARATOR),
  );
}

export function isSearchableQuery(query: string): boolean {
  return query.normalize().trim().length >= MIN_QUERY_LENGTH;
}
