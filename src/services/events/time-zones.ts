import moment from 'moment-timezone';
import { normalizeSearchText } from '../search/search-text';

export function formatTimeZoneName(timeZone: string): string {
  return timeZone.replace(/_/g, ' ');
}

/** Returns the IANA zone names that contain `query`, ignoring case, accents and underscores. */
export function searchTimeZones(query: string): string[] {
  const searchText = normalizeSearchText(formatTimeZoneName(query.trim()));
  return moment.tz
    .names()
    .filter(name =>
      formatTimeZoneName(name).toLowerCase().includes(searchText),
    );
}
