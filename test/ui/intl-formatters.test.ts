import { createI18n } from '../../src/i18n/create-i18n';
import { createTimeFormatter } from '../../src/i18n/format-time';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['en', '50,000'],
  ['es', '50.000'],
])('formats a count in %s as %s', (language, expectedText) => {
  expect(createI18n(language).t('counts.number', { value: 50_000 })).toBe(
    expectedText,
  );
});

test('a new count creates no Intl.NumberFormat', () => {
  const { t } = createI18n('en');
  t('counts.ratio', { checkedInCount: 1, expectedCount: 9 });
  const constructorSpy = jest.spyOn(Intl, 'NumberFormat');

  t('counts.ratio', { checkedInCount: 2, expectedCount: 9 });

  expect(constructorSpy).not.toHaveBeenCalled();
});

test('another time of the same day creates no Intl.DateTimeFormat', () => {
  const { formatDate } = createTimeFormatter(
    createI18n('en').t,
    'UTC',
    () => 0,
  );
  formatDate('2027-02-10T09:00:00.000Z');
  const constructorSpy = jest.spyOn(Intl, 'DateTimeFormat');

  formatDate('2027-02-10T09:00:01.000Z');

  expect(constructorSpy).not.toHaveBeenCalled();
});
