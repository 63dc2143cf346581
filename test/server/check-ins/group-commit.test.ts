import { MAX_BATCH_SIZE } from '../../../domain/limits';
import { GroupCommitter } from '../../../server/check-ins/group-commit';
import { buildCheckIn, fetchTicket } from '../../support/server-fixtures';
import { getTimeAt, startScenario } from '../support/scenario';

let scenario;
let committer;

beforeEach(async () => {
  scenario = await startScenario();
  committer = new GroupCommitter(scenario.server.context);
});

function buildRecord(overrides = {}) {
  return buildCheckIn(scenario.ticket, scenario.mainHall, overrides);
}

function storeUpload(checkIns, userId = scenario.owner.user.id) {
  const access = {
    eventId: scenario.event.id,
    role: 'owner',
    sessionIds: null,
    userId,
  };
  return committer.storeUpload({ access, checkIns });
}

/** The unknown staff member violates a foreign key. */
function storeFailingUpload() {
  return storeUpload([buildRecord()], 'unknown-user');
}

async function getStatuses(uploads) {
  return (await Promise.allSettled(uploads)).map(({ status }) => status);
}

test('each upload of a group gets its own results', async () => {
  const firstRecord = buildRecord({ at: getTimeAt(-2) });
  const secondRecord = buildRecord({ at: getTimeAt(-1) });

  const responses = await Promise.all([
    storeUpload([firstRecord]),
    storeUpload([secondRecord]),
  ]);

  expect(responses.map(({ results }) => results)).toEqual([
    [{ id: firstRecord.id, outcome: 'applied' }],
    [{ id: secondRecord.id, outcome: 'duplicate' }],
  ]);
});

test('a failed group acknowledges and stores nothing', async () => {
  const { owner, event, ticket } = scenario;

  const statuses = await getStatuses([
    storeUpload([buildRecord()]),
    storeFailingUpload(),
  ]);

  expect(statuses).toEqual(['rejected', 'rejected']);
  expect((await fetchTicket(owner, event, ticket)).checkIns).toEqual([]);
});

test('a full batch has a transaction of its own', async () => {
  const fullBatch = Array.from({ length: MAX_BATCH_SIZE }, () => buildRecord());

  const statuses = await getStatuses([
    storeUpload(fullBatch),
    storeFailingUpload(),
  ]);

  expect(statuses).toEqual(['fulfilled', 'rejected']);
});
