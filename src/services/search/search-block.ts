import { FIELD_SEPARATOR } from './search-text';

export interface SearchEntry {
  codeHash: string;
  searchText: string;
}

/**
 * Consecutive entries and their joined text. On Hermes, one indexOf over the
 * joined text is several times faster than one call for each entry.
 */
export interface SearchBlock<Entry extends SearchEntry> {
  entries: Entry[];
  joinedText: string;
  /** For each entry, the offset in joinedText at which the next entry starts. */
  endOffsets: number[];
}

export function createBlock<Entry extends SearchEntry>(
  entries: Entry[],
): SearchBlock<Entry> {
  const texts = entries.map(entry => entry.searchText);
  let offset = 0;
  const endOffsets = texts.map(text => {
    offset += text.length + FIELD_SEPARATOR.length;
    return offset;
  });
  return { entries, joinedText: texts.join(FIELD_SEPARATOR), endOffsets };
}

/** Appends to `matches` each entry of the block whose searchText contains `text`. */
export function collectMatches<Entry extends SearchEntry>(
  { entries, joinedText, endOffsets }: SearchBlock<Entry>,
  text: string,
  matches: Entry[],
): void {
  if (text === '') {
    matches.push(...entries);
    return;
  }
  let entryIndex = 0;
  let matchOffset = joinedText.indexOf(text);
  while (matchOffset !== -1) {
    while (endOffsets[entryIndex] <= matchOffset) {
      entryIndex += 1;
    }
    matches.push(entries[entryIndex]);
    matchOffset = joinedText.indexOf(text, endOffsets[entryIndex]);
  }
}
