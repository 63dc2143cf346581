import { readFileSync } from 'node:fs';
import path from 'node:path';
import expectedByFileName from '../../fixtures/attendee-files/expected.json';
import { setUpEventFactory } from './import-fixtures';

const createEmptyEvent = setUpEventFactory();
const { 'windows-1252.csv': unreadableSample, ...readableSamples } =
  expectedByFileName;

function readSample(fileName: string) {
  return readFileSync(
    path.join(__dirname, '../../fixtures/attendee-files', fileName),
  );
}

describe.each(Object.entries(readableSamples))('%s', (fileName, expected) => {
  test('gives the expected tickets and skipped rows', async () => {
    const { importFile, listTickets } = await createEmptyEvent();

    const result = await importFile(readSample(fileName));

    expect(listTickets()).toMatchObject(expected.tickets);
    expect(result).toMatchObject({
      importedCount: expected.tickets.length,
      skippedRows: expected.skippedRows,
      warnings: [],
    });
  });

  test('changes nothing when imported again', async () => {
    const { importFile } = await createEmptyEvent();
    await importFile(readSample(fileName));

    expect(await importFile(readSample(fileName))).toMatchObject({
      importedCount: 0,
      unchangedCount: expected.tickets.length,
      cancelledCount: 0,
      warnings: [],
    });
  });
});

test('refuses windows-1252.csv and names the required format', async () => {
  const { postFile } = await createEmptyEvent();

  const { body } = await postFile(readSample('windows-1252.csv'));

  expect(body.error).toEqual({
    code: 'invalid_csv',
    reason: unreadableSample.error,
    message: expect.stringContaining('CSV UTF-8'),
  });
});
