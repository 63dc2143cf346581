import { isSearchableQuery } from '../../../src/services/search/search-text';
import {
  buildTicket,
  openIndexedView,
  searchNames,
} from '../cache/cache-fixtures';

async function findNames(query, attendees) {
  const { view } = await openIndexedView(
    attendees.map(attendee => buildTicket({ attendee })),
  );
  return searchNames(view, query);
}

describe('words', () => {
  const attendees = [
    { name: 'María de la Cruz', email: 'MDC@Example.com', orderRef: 'ORD-7K2' },
    { name: 'Maria Berg' },
  ];

  test.each([
    'maria de la cruz',
    'CRUZ maria',
    'cruz ',
    ' cruz \t maria',
    'Cruz, María',
    'ruz',
    'mdc@example',
    'ord-7k2',
    '7k2 maria mdc',
  ])('%j matches the one attendee who has every word', async query => {
    expect(await findNames(query, attendees)).toEqual(['María de la Cruz']);
  });

  test.each([
    ['words of different attendees', 'cruz berg'],
    ['text that spans two fields', 'cruzmdc'],
    ['regular expression syntax', 'm.*a'],
    ['punctuation only', '--'],
    ['commas only', ',,'],
    ['combining marks only', '\u0301\u0301'],
  ])('a query of %s matches nobody', async (_, query) => {
    expect(await findNames(query, attendees)).toEqual([]);
  });

  test('a missing email address or phone number is not text', async () => {
    expect(await findNames('null', attendees)).toEqual([]);
  });

  test('a blank query matches every ticket', async () => {
    expect(await findNames(' ', attendees)).toHaveLength(2);
  });

  test('an attendee who matches in several fields is listed once', async () => {
    const attendee = { name: 'Anna Annan', email: 'anna@example.com' };

    expect(await findNames('an', [attendee])).toEqual(['Anna Annan']);
  });
});

describe.each([
  ['José Muñoz', 'JOSE MUNOZ'],
  ['Łukasz Wałęsa', 'lukasz walesa'],
  ['Søren Ørsted', 'soren orsted'],
  ['Weiß', 'weiss'],
  ['WEIẞ', 'weiß'],
  ['Işıl Yılmaz', 'ISIL YILMAZ'],
  ['İpek', 'ipek'],
  ['Đức Nguyễn', 'duc nguyen'],
  ['Æbelø', 'aebelo'],
  ['Zoe\u0308 Le\u0301a', 'Zoë Léa'],
  ['Ange\u0301lique', 'angelique'],
  ['Οδυσσέας', 'ΟΔΥΣΣΕΑΣ'],
  ['Алёна', 'АЛЕНА'],
  ['O’Brien', "o'brien"],
  ['Jean\u2011Luc', 'jean-luc'],
  ['Ｙｕｋｉ', 'yuki'],
  ['𠮷田\u3000美咲', '美咲 𠮷田'],
])('%s and %s', (firstSpelling, secondSpelling) => {
  test('the second spelling finds the first', async () => {
    expect(
      await findNames(secondSpelling, [{ name: firstSpelling }, {}]),
    ).toEqual([firstSpelling]);
  });

  test('the first spelling finds the second', async () => {
    expect(
      await findNames(firstSpelling, [{ name: secondSpelling }, {}]),
    ).toEqual([secondSpelling]);
  });
});

describe('phone numbers', () => {
  const attendees = [
    { name: 'Ada', phone: '+1 (212) 555-0101' },
    { name: 'Ben', phone: '０３０ ７７７８' },
    { name: 'Cy', orderRef: '9944' },
    { name: 'Dee', orderRef: '99-44' },
  ];

  test.each([
    '2125550101',
    '+12125550101',
    '(212) 555-0101',
    '212.555.0101',
    '212 / 5550 101',
    '0101',
    '\u202a+1\u00a0212\u2011555\u20110101\u202c',
  ])('%j matches by digits', async query => {
    expect(await findNames(query, attendees)).toEqual(['Ada']);
  });

  test('a number with one different digit does not match', async () => {
    expect(await findNames('213-555-0101', attendees)).toEqual([]);
  });

  test('a number stored in full-width digits matches', async () => {
    expect(await findNames('030-7778', attendees)).toEqual(['Ben']);
  });

  test('punctuation stays significant in an order reference', async () => {
    expect(await findNames('99-44', attendees)).toEqual(['Dee']);
  });
});

describe('order of results', () => {
  test.each([
    ['ignores case', ['ada', 'Ben', 'cy']],
    ['ignores accents', ['Émile', 'Eva', 'Łucja', 'Mia', 'Øyvind', 'Zoe']],
    ['puts a name before its extensions', ['Ann', 'Ann Lee', 'Anna']],
  ])('%s', async (_, names) => {
    const attendees = names
      .map(name => ({ name, email: 'guest@example.com' }))
      .reverse();

    expect(await findNames('example', attendees)).toEqual(names);
  });
});

test.each([
  ['', false],
  [' a ', false],
  ['e\u0301', false],
  ['al', true],
  ['佐藤', true],
])('isSearchableQuery(%j) is %s', (query, expectedResult) => {
  expect(isSearchableQuery(query)).toBe(expectedResult);
});
