import { sanitizeFileName } from '../../src/platform/native/files/sanitize-file-name';

test('keeps spaces and accents', () => {
  expect(sanitizeFileName('Año Nuevo 2.0.csv')).toBe('Año Nuevo 2.0.csv');
});

test('replaces path separators and URL delimiters', () => {
  expect(sanitizeFileName('../AC/DC #1: 100%?.csv')).toBe(
    '.._AC_DC _1_ 100__.csv',
  );
});

test('shortens a long name by whole characters and keeps its extension', () => {
  expect(sanitizeFileName(`${'𠮷'.repeat(120)}.csv`)).toBe(
    `${'𠮷'.repeat(60)}.csv`,
  );
});
