/** Normalized values contain no line break. */
const KEY_SEPARATOR = '\n';

interface IdentityValues {
  name: string;
  email: string | null;
  phone: string | null;
  /** Not the id: a file keeps the old name of a renamed ticket type. */
  ticketTypeName: string;
  orderRef: string;
}

/** Removes differences in case, spacing and Unicode form. */
export function normalizeText(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');
}

/** Also equates `Early Bird` and `EarlyBird`, which would be wrong for people's names. */
export function normalizeTicketTypeName(name: string): string {
  return normalizeText(name).replaceAll(' ', '');
}

/** Keys are stored with imported attendees, so a new format needs a migration. */
export function getIdentityKey(values: IdentityValues): string {
  return [
    normalizeText(values.name),
    normalizeText(values.email ?? ''),
    (values.phone ?? '').replace(/\D/g, ''),
    normalizeTicketTypeName(values.ticketTypeName),
    normalizeText(values.orderRef),
  ].join(KEY_SEPARATOR);
}

/**
 * Returns the keys that identify a ticket: as now stored, then as first imported.
 * A row can omit a generated order reference, and the event's only ticket type.
 */
export function listIdentityKeys(
  storedValues: IdentityValues,
  importKey: string | null,
  isOnlyTicketType: boolean,
): string[] {
  const variants = [storedValues];
  const hasGeneratedOrderRef = importKey?.endsWith(KEY_SEPARATOR);
  if (hasGeneratedOrderRef) {
    variants.push({ ...storedValues, orderRef: '' });
  }
  if (isOnlyTicketType) {
    variants.push(
      ...variants.map(values => ({ ...values, ticketTypeName: '' })),
    );
  }
  const keys = new Set(variants.map(getIdentityKey));
  if (importKey !== null) {
    keys.add(importKey);
  }
  return [...keys];
}
