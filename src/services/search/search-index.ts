import { matchesTerm, type SearchTerm } from './search-text';

const MAX_BLOCK_SIZE = 128;

export interface SearchEntry {
  codeHash: string;
  searchText: string;
}

function isOrderedBefore(a: SearchEntry, b: SearchEntry): boolean {
  return a.searchText === b.searchText
    ? a.codeHash < b.codeHash
    : a.searchText < b.searchText;
}

/** Returns the first index below `length` for which isBefore is false, or `length`. */
function findLowerBound(length: number, isBefore: (index: number) => boolean) {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isBefore(middle)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/**
 * Entries in name order. They are held in small sorted blocks, so an insertion
 * moves few entries and no search has to sort its results.
 */
export class SearchIndex<Entry extends SearchEntry> {
  /** Only the last block can be empty. */
  private readonly blocks: Entry[][] = [[]];

  addEntry(entry: Entry): void {
    const { block, blockIndex, entryIndex } = this.locateEntry(entry);
    block.splice(entryIndex, 0, entry);
    if (block.length > MAX_BLOCK_SIZE) {
      this.blocks.splice(blockIndex + 1, 0, block.splice(MAX_BLOCK_SIZE / 2));
    }
  }

  removeEntry(entry: Entry): void {
    const { block, blockIndex, entryIndex } = this.locateEntry(entry);
    block.splice(entryIndex, 1);
    if (block.length === 0 && blockIndex < this.blocks.length - 1) {
      this.blocks.splice(blockIndex, 1);
    }
  }

  /** Returns the entries that match every term, in name order. */
  findEntries(terms: readonly SearchTerm[]): Entry[] {
    return this.blocks.flatMap(block =>
      terms.reduce(
        (entries, term) =>
          entries.filter(entry => matchesTerm(entry.searchText, term)),
        block,
      ),
    );
  }

  private locateEntry(entry: Entry) {
    const { blocks } = this;
    const blockIndex = findLowerBound(blocks.length - 1, index =>
      isOrderedBefore(blocks[index][blocks[index].length - 1], entry),
    );
    const block = blocks[blockIndex];
    const entryIndex = findLowerBound(block.length, index =>
      isOrderedBefore(block[index], entry),
    );
    return { block, blockIndex, entryIndex };
  }
}
