import { registerGateFixture } from './gate-fixture';
import type { TestPhone } from './test-phone';

const gate = registerGateFixture();
let phone: TestPhone;

beforeEach(async () => {
  phone = await gate.signInPhone();
});

function recordLocation(sessionIndex = 0) {
  return phone.account.gateLocationRecorder.recordLocation(
    gate.event.sessions[sessionIndex],
  );
}

function countStoredLocations() {
  return gate.server.database
    .prepare('SELECT count(*) FROM gate_locations')
    .pluck()
    .get();
}

test('sends only the session and coordinates rounded to 2 decimals', async () => {
  await recordLocation();

  const [{ data }] = phone.getRequests('gate-locations');
  expect(JSON.parse(data)).toEqual({
    sessionId: gate.event.sessions[0].id,
    latitude: 40.71,
    longitude: -73.99,
  });
});

test('sends one location per session, also across a restart', async () => {
  await recordLocation(0);
  await phone.restartApp();
  await recordLocation(0);
  await recordLocation(1);

  expect(phone.getRequests('gate-locations')).toHaveLength(2);
});

test('prompts once and sends nothing if the permission is denied', async () => {
  phone.adapters.locationProvider.isPermissionGranted = false;

  await recordLocation(0);
  await recordLocation(1);

  expect(phone.adapters.locationProvider.promptCount).toBe(1);
  expect(phone.getRequests('gate-locations')).toEqual([]);
});

test('sends nothing without a location fix', async () => {
  phone.adapters.locationProvider.location = null;

  await recordLocation();

  expect(phone.getRequests('gate-locations')).toEqual([]);
});

test('tries again after an attempt with no network', async () => {
  phone.isInAirplaneMode = true;
  await recordLocation();
  phone.isInAirplaneMode = false;

  await recordLocation();

  expect(countStoredLocations()).toBe(1);
});
