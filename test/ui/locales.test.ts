import en from '../../src/i18n/locales/en.json';
import es from '../../src/i18n/locales/es.json';

/** Replaces each text with the sorted list of its placeholders. */
function extractPlaceholders(texts: object): object {
  return Object.fromEntries(
    Object.entries(texts).map(([key, value]) => [
      key,
      typeof value === 'string'
        ? (value.match(/{{.*?}}/g) ?? []).sort()
        : extractPlaceholders(value),
    ]),
  );
}

test('Spanish has the same keys and placeholders as English', () => {
  expect(extractPlaceholders(es)).toEqual(extractPlaceholders(en));
});
