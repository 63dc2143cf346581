import fc from 'fast-check';
import { SearchIndex } from '../../../src/services/search/search-index';
import {
  matchesTerm,
  parseQuery,
} from '../../../src/services/search/search-terms';

function createTextArbitrary(alphabet, maxLength) {
  return fc.string({ unit: fc.constantFrom(...alphabet), maxLength });
}

/** Removes a range of neighbours, which empties whole blocks, then adds entries, which splits blocks. */
const changeArbitrary = fc.record({
  removalIndex: fc.nat(100),
  removalCount: fc.nat(100),
  addedTexts: fc.array(createTextArbitrary('ab12- \n', 8), {
    maxLength: 150,
    size: 'max',
  }),
});

/** Returns the index, and the entries that it must hold as a sorted array. */
function applyChanges(changes) {
  const index = new SearchIndex();
  const entries = [];
  let entryCount = 0;
  const getSortKey = ({ searchText, codeHash }) => `${searchText}\0${codeHash}`;
  for (const { removalIndex, removalCount, addedTexts } of changes) {
    entries
      .splice(removalIndex, removalCount)
      .forEach(entry => index.removeEntry(entry));
    for (const searchText of addedTexts) {
      const entry = { codeHash: String(entryCount++), searchText };
      entries.push(entry);
      index.addEntry(entry);
    }
    entries.sort((a, b) => (getSortKey(a) < getSortKey(b) ? -1 : 1));
  }
  return { index, entries };
}

test('finds what a filter over a sorted array finds, after any changes', () => {
  fc.assert(
    fc.property(
      fc.array(changeArbitrary),
      createTextArbitrary('ab12- ', 4),
      (changes, query) => {
        const { index, entries } = applyChanges(changes);
        const terms = parseQuery(query);

        expect(index.findEntries(terms)).toEqual(
          entries.filter(({ searchText }) =>
            terms.every(term => matchesTerm(searchText, term)),
          ),
        );
      },
    ),
    { seed: 20270108, numRuns: 200 },
  );
});
