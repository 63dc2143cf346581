import { once } from 'node:events';
import { request as requestHttp } from 'node:http';
import { MAX_CSV_BYTES } from '../../../domain/limits';
import { HEADER_ROW, setUpEventFactory } from './import-fixtures';

const createEmptyEvent = setUpEventFactory();
const UPDATED_FILE = `${HEADER_ROW}\nAda,,,VIP,,refunded\nBo,,,VIP\nCy,,,VIP`;

async function createEventWithAda() {
  const fixture = await createEmptyEvent();
  await fixture.importRows('Ada,,,VIP');
  return fixture;
}

test('a dry run changes nothing', async () => {
  const { importFile, listTickets } = await createEventWithAda();

  await importFile(UPDATED_FILE, '?dryRun=true');

  expect(listTickets()).toMatchObject([{ name: 'Ada', status: 'active' }]);
});

test('a misspelled dryRun parameter is refused and imports nothing', async () => {
  const { postFile, listNames } = await createEventWithAda();

  const { body } = await postFile(UPDATED_FILE, '?dry_run=true');

  expect(listNames()).toEqual(['Ada']);
  expect(body.error.fields).toHaveProperty('dry_run');
});

test('a dry run returns the result of the import', async () => {
  const { importFile } = await createEventWithAda();

  const preview = await importFile(UPDATED_FILE, '?dryRun=true');

  expect(await importFile(UPDATED_FILE, '?dryRun=false')).toEqual(preview);
});

test('a failed write rolls back the added and cancelled tickets', async () => {
  const { server, postFile, listTickets } = await createEventWithAda();
  server.database.exec(`
    CREATE TRIGGER fail_insert BEFORE INSERT ON attendees WHEN NEW.name = 'Cy'
    BEGIN SELECT raise(ABORT, 'disk full'); END`);

  const { status } = await postFile(UPDATED_FILE);

  expect(status).toBe(500);
  expect(listTickets()).toMatchObject([{ name: 'Ada', status: 'active' }]);
});

test('added and cancelled tickets reach phones as changes', async () => {
  const { owner, event, importFile } = await createEventWithAda();
  const snapshot = await owner.request('GET', `/events/${event.id}/snapshot`);

  await importFile(UPDATED_FILE);

  const changes = await owner.request(
    'GET',
    `/events/${event.id}/changes?since=${snapshot.body.cursor}`,
  );
  expect(changes.body.tickets).toMatchObject([
    { attendee: { name: 'Ada' }, status: 'cancelled' },
    { attendee: { name: 'Bo' }, status: 'active' },
    { attendee: { name: 'Cy' }, status: 'active' },
  ]);
});

test('refuses a JSON body as not_csv', async () => {
  const { owner, event } = await createEmptyEvent();

  const { body } = await owner.request(
    'POST',
    `/events/${event.id}/attendees/import`,
    { name: 'Ada' },
  );

  expect(body.error.reason).toBe('not_csv');
});

test('refuses a request without a token before its body arrives', async () => {
  const { server, event } = await createEmptyEvent();
  const request = requestHttp(
    `${server.url}/events/${event.id}/attendees/import`,
    {
      method: 'POST',
      headers: { 'content-type': 'text/csv', 'content-length': MAX_CSV_BYTES },
    },
  );

  request.flushHeaders();
  const [response] = await once(request, 'response');
  request.destroy();

  expect(response.statusCode).toBe(401);
});
