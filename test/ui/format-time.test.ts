import { createI18n } from '../../src/i18n/create-i18n';
import { createTimeFormatter } from '../../src/i18n/format-time';

/** 22:00 on February 10 in New York. */
const NOW = '2027-02-11T03:00:00.000Z';

function createFormatter(language = 'en') {
  return createTimeFormatter(createI18n(language).t, 'America/New_York', () =>
    Date.parse(NOW),
  );
}

test("omits the date of a time that is today in the event's zone", () => {
  expect(createFormatter().formatTime('2027-02-10T15:42:00.000Z')).toBe(
    '10:42',
  );
});

test("adds the date of a time that is not today in the event's zone", () => {
  expect(createFormatter().formatTime('2027-02-10T04:30:00.000Z')).toBe(
    '23:30 (Feb 9)',
  );
});

test('adds the year of a date in another year', () => {
  expect(createFormatter().formatDate('2026-12-31T15:00:00.000Z')).toBe(
    'Dec 31, 2026',
  );
});

test('names the month in the selected language', () => {
  expect(createFormatter('es').formatDate('2027-01-05T15:00:00.000Z')).toBe(
    '5 ene',
  );
});

test.each([
  ['2027-02-10T22:00:00.000Z', 'Feb 10, 09:00 – 17:00'],
  ['2027-02-12T22:00:00.000Z', 'Feb 10, 09:00 – Feb 12, 17:00'],
])('formats a range that ends at %s as %s', (endsAt, expectedText) => {
  expect(
    createFormatter().formatRange({
      startsAt: '2027-02-10T14:00:00.000Z',
      endsAt,
    }),
  ).toBe(expectedText);
});

test.each([
  ['2027-02-11T03:00:00.005Z', '1 second ago'],
  ['2027-02-11T02:59:01.000Z', '59 seconds ago'],
  ['2027-02-11T02:59:00.000Z', '1 minute ago'],
  ['2027-02-11T00:30:00.000Z', '2 hours ago'],
  ['2027-02-08T03:00:00.000Z', '3 days ago'],
])('formats the time since %s as %s', (timestamp, expectedText) => {
  expect(createFormatter().formatElapsedTime(timestamp)).toBe(expectedText);
});
