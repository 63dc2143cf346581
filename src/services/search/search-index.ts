import {
  createBlock,
  collectMatches,
  type SearchBlock,
  type SearchEntry,
} from './search-block';
import { getRequiredText, matchesTerm, type SearchTerm } from './search-terms';

const MAX_BLOCK_SIZE = 32;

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
 * Entries in name order. They are held in small sorted blocks, so a change
 * rebuilds one block and no search has to sort its results.
 */
export class SearchIndex<Entry extends SearchEntry> {
  /** Only the last block can be empty. */
  private readonly blocks: SearchBlock<Entry>[] = [createBlock([])];

  addEntry(entry: Entry): void {
    const { entries, blockIndex, entryIndex } = this.locateEntry(entry);
    entries.splice(entryIndex, 0, entry);
    if (entries.length > MAX_BLOCK_SIZE) {
      const nextBlock = createBlock(entries.splice(MAX_BLOCK_SIZE / 2));
      this.blocks.splice(blockIndex + 1, 0, nextBlock);
    }
    this.blocks[blockIndex] = createBlock(entries);
  }

  /** `entry` must be in the index. */
  removeEntry(entry: Entry): void {
    const { entries, blockIndex, entryIndex } = this.locateEntry(entry);
    entries.splice(entryIndex, 1);
    if (entries.length === 0 && blockIndex < this.blocks.length - 1) {
      this.blocks.splice(blockIndex, 1);
    } else {
      this.blocks[blockIndex] = createBlock(entries);
    }
  }

  /** Returns the entries that match every term, in name order. */
  findEntries(terms: readonly SearchTerm[]): Entry[] {
    const requiredText = getRequiredText(terms);
    const uncheckedTerms = terms.filter(term => term.text !== requiredText);
    const candidates: Entry[] = [];
    for (const block of this.findCandidateBlocks(uncheckedTerms)) {
      collectMatches(block, requiredText, candidates);
    }
    return uncheckedTerms.reduce(
      (entries, term) =>
        entries.filter(entry => matchesTerm(entry.searchText, term)),
      candidates,
    );
  }

  /** Omits the blocks in which one of `terms` cannot match. */
  private findCandidateBlocks(terms: readonly SearchTerm[]) {
    return terms.reduce((blocks, term) => {
      const text = getRequiredText([term]);
      return blocks.filter(block => block.joinedText.includes(text));
    }, this.blocks);
  }

  private locateEntry(entry: Entry) {
    const { blocks } = this;
    const blockIndex = findLowerBound(blocks.length - 1, index => {
      const block = blocks[index];
      return isOrderedBefore(block.entries[block.entries.length - 1], entry);
    });
    const { entries } = blocks[blockIndex];
    const entryIndex = findLowerBound(entries.length, index =>
      isOrderedBefore(entries[index], entry),
    );
    return { entries, blockIndex, entryIndex };
  }
}
