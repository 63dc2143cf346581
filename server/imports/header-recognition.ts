import { IMPORT_FIELDS, type ImportField } from '../../domain/schemas/import';
import {
  ATTENDEE_TERMS,
  BUYER_TERMS,
  CANCELLATION_FLAG_TERMS,
  HEADER_TERMS_BY_FIELD,
  normalizeTerm,
  ORDER_TERMS,
} from './vocabulary';

const MAX_HEADER_LENGTH = 100;

/** Whom a column describes. A lower value wins. */
export const Subject = { attendee: 0, unspecified: 1, buyer: 2 } as const;

export const ORDER_FIELDS: ImportField[] = [
  'ticketType',
  'orderRef',
  'quantity',
];

/** Fields that a file can state for both the attendee and the buyer. */
const PERSONAL_FIELDS = IMPORT_FIELDS.filter(
  field => !ORDER_FIELDS.includes(field),
);

interface HeaderMatch {
  field: ImportField;
  subject: (typeof Subject)[keyof typeof Subject];
  /** The index of the header among its field's terms. A lower value wins. */
  termIndex: number;
}

const MATCH_BY_TERM = buildMatchIndex();

export function recognizeHeader(header: string): HeaderMatch | undefined {
  if (header.length > MAX_HEADER_LENGTH) {
    return undefined;
  }
  return (
    MATCH_BY_TERM.get(normalizeTerm(header)) ??
    recognizeHeaderWithRemark(header)
  );
}

/** Accepts `Email (required)`, and ranks `Name (next of kin)` below `Name`. */
function recognizeHeaderWithRemark(header: string): HeaderMatch | undefined {
  const match = MATCH_BY_TERM.get(normalizeTerm(header.replace(/\(.*\)/s, '')));
  return match && { ...match, termIndex: Number.MAX_SAFE_INTEGER };
}

/** Unlike `Name`, a word such as `Guest` or `Customer` can also be a row's value. */
export function isExplicitNameHeader(header: string): boolean {
  return (
    recognizeHeader(header)?.field === 'name' &&
    ![...ATTENDEE_TERMS, ...BUYER_TERMS].includes(normalizeTerm(header))
  );
}

/** Orders the columns of one field so that the preferred column is first. */
export function sortByPreference<Column extends { header: string }>(
  columns: Column[],
): Column[] {
  const getTermIndex = ({ header }: Column) =>
    recognizeHeader(header)?.termIndex ?? 0;
  return columns.toSorted(
    (left, right) =>
      getSubject(left.header) - getSubject(right.header) ||
      getTermIndex(left) - getTermIndex(right),
  );
}

export function getSubject(header: string): HeaderMatch['subject'] {
  return recognizeHeader(header)?.subject ?? Subject.unspecified;
}

/** A later entry replaces an earlier one, so `Ticket name` is the ticket type. */
function buildMatchIndex(): Map<string, HeaderMatch> {
  const attendeeQualifiers = [...ATTENDEE_TERMS, 'ticket'];
  const buyerQualifiers = [...BUYER_TERMS, ...ORDER_TERMS];
  return new Map([
    ...listMatches(PERSONAL_FIELDS, buyerQualifiers, Subject.buyer),
    ...listMatches(ORDER_FIELDS, attendeeQualifiers, Subject.unspecified),
    ...listMatches(PERSONAL_FIELDS, attendeeQualifiers, Subject.attendee),
    ...listMatches(IMPORT_FIELDS, [''], Subject.unspecified),
    ...listExactMatches('name', BUYER_TERMS, Subject.buyer),
    ...listExactMatches('name', ATTENDEE_TERMS, Subject.unspecified),
    ...listExactMatches('status', CANCELLATION_FLAG_TERMS, Subject.unspecified),
  ]);
}

/** Combines each term of `fields` with each qualifier, before and after it. */
function listMatches(
  fields: readonly ImportField[],
  qualifiers: string[],
  subject: HeaderMatch['subject'],
): [string, HeaderMatch][] {
  return fields.flatMap(field =>
    HEADER_TERMS_BY_FIELD[field].flatMap((term, termIndex) =>
      qualifiers.flatMap((qualifier): [string, HeaderMatch][] => [
        [qualifier + term, { field, subject, termIndex }],
        [term + qualifier, { field, subject, termIndex }],
      ]),
    ),
  );
}

function listExactMatches(
  field: ImportField,
  terms: string[],
  subject: HeaderMatch['subject'],
): [string, HeaderMatch][] {
  return terms.map((term, termIndex) => [term, { field, subject, termIndex }]);
}
