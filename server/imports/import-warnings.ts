import type {
  ImportResult,
  ImportWarningReason,
} from '../../domain/schemas/import';
import {
  type IdentityGroup,
  isCancellationAmbiguous,
  listMatchedTickets,
} from './identity-groups';
import { normalizeText } from './row-identity';
import type { ValidatedRow } from './row-validation';
import type { StoredTicket } from './stored-tickets';

interface WarningInput {
  rows: ValidatedRow[];
  /** The rows that add a ticket. */
  newRows: ValidatedRow[];
  storedTickets: StoredTicket[];
  groupByKey: Map<string, IdentityGroup>;
}

export function listWarnings(input: WarningInput): ImportResult['warnings'] {
  const buildWarnings = (rows: ValidatedRow[], reason: ImportWarningReason) =>
    rows.map(({ rowNumber }) => ({ rowNumber, reason }));
  return [
    ...buildWarnings(findPossibleDuplicates(input), 'possible_duplicate'),
    ...buildWarnings(
      findAmbiguousCancellations(input),
      'ambiguous_cancellation',
    ),
  ].sort((left, right) => left.rowNumber - right.rowNumber);
}

/** Finds new rows with the email or order reference of a ticket that no row matches. */
function findPossibleDuplicates({
  newRows,
  storedTickets,
  groupByKey,
}: WarningInput): ValidatedRow[] {
  const matchedTickets = new Set(
    [...groupByKey.values()].flatMap(listMatchedTickets),
  );
  const unmatchedTickets = storedTickets.filter(
    ticket => !matchedTickets.has(ticket),
  );
  if (unmatchedTickets.length === 0) {
    return [];
  }
  const emails = new Set(
    unmatchedTickets.map(({ email }) => normalizeText(email ?? '')),
  );
  const orderRefs = new Set(
    unmatchedTickets.map(({ orderRef }) => normalizeText(orderRef)),
  );

  return newRows.filter(
    ({ ticket: { email, orderRef } }) =>
      (email !== null && emails.has(normalizeText(email))) ||
      (orderRef !== null && orderRefs.has(normalizeText(orderRef))),
  );
}

function findAmbiguousCancellations({
  rows,
  groupByKey,
}: WarningInput): ValidatedRow[] {
  const ambiguousGroups = new Set(
    [...groupByKey.values()].filter(isCancellationAmbiguous),
  );
  return rows.filter(
    row =>
      row.skipReason === 'inactive_status' &&
      ambiguousGroups.has(groupByKey.get(row.identityKey)!),
  );
}
