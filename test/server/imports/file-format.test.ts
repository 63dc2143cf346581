import { MAX_CSV_BYTES } from '../../../domain/limits';
import { buildTicketType } from '../../support/server-fixtures';
import { setUpEventFactory } from './import-fixtures';

const createEmptyEvent = setUpEventFactory();
const createOneTypeEvent = () =>
  createEmptyEvent({ ticketTypes: [buildTicketType()] });

test.each([
  ['semicolons', 'name;email\nAda;a@example.com\nBo;'],
  ['tabs', 'name\temail\nAda\ta@example.com\nBo\t'],
  ['CR line endings', 'name,email\rAda,a@example.com\rBo,\r'],
  ['mixed line endings', 'name,email\r\n"Ada","a@example.com"\nBo,\r'],
  [
    'a byte order mark before a quote',
    '\uFEFF"name","email"\nAda,a@example.com\nBo,',
  ],
  [
    'a title with another delimiter',
    'Gala, 2027, final\nname;email\nAda;a@example.com\nBo;',
  ],
  [
    'a title that is also a header',
    'Name:,Spring gala\nname,email\nAda,a@example.com\nBo,',
  ],
  [
    'empty rows and columns',
    '\n,,\n,name,email,\n,Ada,a@example.com,\n , ,\n,Bo,,',
  ],
  ['spaces around cells', 'name, email\n Ada , "a@example.com" \n\u00A0Bo,'],
  ['rows of unequal length', 'name,email\nAda,a@example.com,extra\nBo'],
  ['a repeated header row', 'name,email\nAda,a@example.com\nname,email\nBo,'],
  [
    'a second file and its byte order mark appended',
    '\uFEFFname,email\nAda,a@example.com\n\uFEFFname,email\nBo,',
  ],
])('reads a file with %s like a clean file', async (_kind, file) => {
  const { importFile, listTickets } = await createOneTypeEvent();

  const { skippedRows } = await importFile(file);

  expect(skippedRows).toEqual([]);
  expect(listTickets()).toMatchObject([
    { name: 'Ada', email: 'a@example.com' },
    { name: 'Bo', email: null },
  ]);
});

test.each(['Dwayne "Rock" Lee', 'Tom 6" Tall', '"Big Al" Jones', "'t Hart"])(
  'keeps the quotes in the unquoted cell %s',
  async name => {
    const { importFile, listNames } = await createOneTypeEvent();

    await importFile(`name,email\r\n${name},\n"Okafor, Ada",\r\n`);

    expect(listNames()).toEqual([name, 'Okafor, Ada']);
  },
);

test.each([
  'Guest names\n12 March\nName,Company\nAda,Acme\nBo,',
  'Teilnehmer;\nName;Firma\nAda;Acme\nBo;',
  'RSVP\n12 March\nName\nAda\nBo',
  'Guest names\n\nName\nAda\nBo',
  'Name:,Spring gala\nName,Company\nAda,Acme\nBo,',
])(
  'skips a title with as many known headers as the header row in %j',
  async file => {
    const { importFile, listNames } = await createOneTypeEvent();

    await importFile(file);

    expect(listNames()).toEqual(['Ada', 'Bo']);
  },
);

test('does not read a row with the value Guest as the header row', async () => {
  const { importFile, listNames } = await createOneTypeEvent();

  await importFile('Name,\nAda,Guest\nBo,Speaker');

  expect(listNames()).toEqual(['Ada', 'Bo']);
});

test('keeps an unquoted comma in a file with one column', async () => {
  const { importFile, listNames } = await createOneTypeEvent();

  await importFile('Name\nOkafor, Ada\nBo');

  expect(listNames()).toEqual(['Okafor, Ada', 'Bo']);
});

test.each([
  ['title and empty rows', 'Guest list\n\nname,email\n\nAda,invalid', 5],
  ['a multi-line cell', 'name,email,note\nBo,,"a\r\nb\nc"\nAda,invalid,', 3],
  ["Excel's hidden sep= line", 'sep=;\r\nname;email\r\nAda;invalid', 2],
])(
  'reports the spreadsheet row number after %s',
  async (_kind, file, rowNumber) => {
    const { importFile } = await createOneTypeEvent();

    const { skippedRows } = await importFile(file);

    expect(skippedRows).toEqual([{ rowNumber, reason: 'invalid_email' }]);
  },
);

test('imports nothing from a file with only a header row', async () => {
  const { importRows } = await createEmptyEvent();

  expect(await importRows()).toMatchObject({
    importedCount: 0,
    skippedRows: [],
  });
});

test.each([
  ['an .xlsx file', 'not_csv', Buffer.from('504b03041400060008a1ff', 'hex')],
  ['an .xls file', 'not_csv', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['UTF-16', 'not_utf8', Buffer.from('\uFEFFname\nAda', 'utf16le')],
  [
    'UTF-16 without a byte order mark',
    'not_utf8',
    Buffer.from('name\nAda', 'utf16le'),
  ],
  ['an empty body', 'empty_file', ''],
  ['empty rows', 'empty_file', '\uFEFF\r\n;;;\r\n'],
  [
    'a file without a name column',
    'missing_name_column',
    'email\na@example.com',
  ],
  [
    'a file without a header row',
    'missing_name_column',
    'Ada,a@example.com,Guest',
  ],
  ['a quote that is never closed', 'unclosed_quote', 'name\nAda\n"Bo\nCy'],
])('refuses %s as %s', async (_kind, reason, file) => {
  const { postFile, listTickets } = await createOneTypeEvent();

  const { status, body } = await postFile(file);

  expect(status).toBe(400);
  expect(body.error).toMatchObject({ code: 'invalid_csv', reason });
  expect(listTickets()).toEqual([]);
});

test('reports the row of an unclosed quote that a later quoted cell would close', async () => {
  const { postFile } = await createOneTypeEvent();

  const { body } = await postFile('name,email\nAda,\n"Bo,\nCy,\n"Lee, Di",');

  expect(body.error).toMatchObject({ reason: 'unclosed_quote', rowNumber: 3 });
});

test.each([
  ['32 MiB', () => Buffer.alloc(MAX_CSV_BYTES + 1, 'a')],
  ['100,000 attendee rows', () => `name\n${'Ada\n'.repeat(100_001)}`],
  [
    '100,000 tickets by quantity',
    () => `name,quantity\n${'Ada,100\n'.repeat(1001)}`,
  ],
  ['1,000 columns', () => `name${',note'.repeat(1000)}\nAda`],
  ['2,000,000 lines', () => `name\nAda${'\n'.repeat(2_000_000)}`],
])('refuses a file over %s with 413', async (_limit, buildFile) => {
  const { postFile, listTickets } = await createOneTypeEvent();

  const { status, body } = await postFile(buildFile());

  expect([status, body.error.code]).toEqual([413, 'payload_too_large']);
  expect(listTickets()).toEqual([]);
});

test('accepts a file with exactly 100,000 tickets', async () => {
  const { importFile } = await createOneTypeEvent();

  const result = await importFile(
    `Title\nname\n${'Ada\n'.repeat(100_000)}`,
    '?dryRun=true',
  );

  expect(result.importedCount).toBe(100_000);
});
