import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openEventList, openSessionPicker } from './support/launch-app';
import {
  createEmptyScenario,
  createScenario,
  type EmptyScenario,
  type Scenario,
} from './support/scenario';
import {
  chooseOption,
  fillField,
  pressButton,
  pressControl,
} from './support/user-actions';

async function saveAndFetchEvent({ owner }: EmptyScenario) {
  await pressButton('Save');
  await waitFor(() =>
    expect(screen.queryByLabelText('Event name')).not.toBeOnTheScreen(),
  );
  return (await owner.request('GET', '/events')).body.events[0];
}

async function pickTime(fieldLabel: RegExp, timestamp: string) {
  await pressButton(fieldLabel);
  fireEvent(
    screen.getByTestId('date-time-picker'),
    'change',
    new Date(timestamp),
  );
  fireEvent(screen.getByTestId('date-time-picker'), 'close');
}

describe('a new event', () => {
  let scenario: EmptyScenario;

  beforeEach(async () => {
    scenario = await createEmptyScenario();
    await openEventList(scenario);
    await pressButton('New event');
    await fillField('Event name', 'Spring Gala');
  });

  test('starts with one session that accepts its one ticket type', async () => {
    const { sessions, ticketTypes } = await saveAndFetchEvent(scenario);

    expect(ticketTypes).toMatchObject([{ name: 'General', priceMinor: 0 }]);
    expect(sessions).toMatchObject([{ ticketTypeIds: [ticketTypes[0].id] }]);
  });

  test('moves its end and its session with its start', async () => {
    const expectedRange = {
      startsAt: '2027-05-01T18:00:00.000Z',
      endsAt: '2027-05-01T22:00:00.000Z',
    };

    await pickTime(/^Starts/, expectedRange.startsAt);

    expect(await saveAndFetchEvent(scenario)).toMatchObject({
      ...expectedRange,
      sessions: [expectedRange],
    });
  });

  test('keeps the wall-clock time when the time zone changes', async () => {
    await pressButton('Time zone: Europe/Berlin');
    await fillField('City or region', 'são paulo');

    await chooseOption('America/Sao Paulo');

    expect(screen.getByLabelText('Starts: Feb 10, 17:00')).toBeOnTheScreen();
    expect(await saveAndFetchEvent(scenario)).toMatchObject({
      timezone: 'America/Sao_Paulo',
      startsAt: '2027-02-10T20:00:00.000Z',
    });
  });

  test("shows a session's end before its start at that field", async () => {
    await pressButton('Main entrance');

    await pickTime(/^Ends/, '2027-01-01T00:00:00.000Z');

    expect(
      await screen.findByText('The end must be after the start'),
    ).toBeOnTheScreen();
  });

  test.each(['12.5', '12,50'])(
    'stores the price %s in minor units',
    async price => {
      await pressButton('General');

      await fillField('Price', price);

      expect(
        (await saveAndFetchEvent(scenario)).ticketTypes[0].priceMinor,
      ).toBe(1250);
    },
  );

  test('refuses a price with a thousands separator', async () => {
    await pressButton('General');
    await fillField('Price', '1,200');

    await pressButton('Save');

    expect(
      await screen.findByText(/with no thousands separator/),
    ).toBeOnTheScreen();
  });

  test('keeps its input when the server is unreachable', async () => {
    scenario.server.setFault('offline');
    await pressButton('Save');
    await screen.findByText(/^Can't reach the server/);

    scenario.server.setFault(null);

    expect((await saveAndFetchEvent(scenario)).name).toBe('Spring Gala');
  });

  test('asks before unsaved changes are discarded', async () => {
    await pressButton('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();

    await pressButton('Discard');

    expect(await screen.findByText('No events yet')).toBeOnTheScreen();
  });
});

describe('an existing event', () => {
  let scenario: Scenario;

  beforeEach(async () => {
    scenario = await createScenario();
  });

  async function openEditor() {
    await openSessionPicker(scenario);
    await pressButton('Manage event');
    await pressButton('Edit event');
  }

  test('adds a ticket type only to the sessions that were chosen', async () => {
    await openEditor();
    await pressButton('Add ticket type');
    await pressControl('checkbox', 'VIP lounge');
    await pressButton('Continue');
    await fillField('Ticket type name', 'Student');

    const { sessions, ticketTypes } = await saveAndFetchEvent(scenario);

    expect(ticketTypes[2].name).toBe('Student');
    expect(sessions[0].ticketTypeIds).toContain(ticketTypes[2].id);
    expect(sessions[1].ticketTypeIds).not.toContain(ticketTypes[2].id);
  });

  test('adds a session', async () => {
    await openEditor();
    await pressButton('Add session');
    await fillField('Session name', 'Workshop');

    const { sessions } = await saveAndFetchEvent(scenario);

    expect(sessions).toContainEqual(
      expect.objectContaining({ name: 'Workshop' }),
    );
  });

  test.each([
    ['Main hall', 'VIP lounge'],
    ['VIP lounge', 'Main hall'],
  ])(
    'removes the session %s and keeps %s',
    async (removedName, expectedName) => {
      await openEditor();
      await pressButton(removedName);
      await pressButton('Remove session');

      expect((await saveAndFetchEvent(scenario)).sessions).toMatchObject([
        { name: expectedName },
      ]);
    },
  );

  test('removes a ticket type that nobody holds', async () => {
    await openEditor();
    await pressButton('VIP');
    await pressButton('Remove ticket type');

    expect((await saveAndFetchEvent(scenario)).ticketTypes).toMatchObject([
      { name: 'General' },
    ]);
  });

  test('a refused removal of a ticket type leaves its sessions accepting it', async () => {
    const { owner, event } = scenario;
    await openEditor();
    await pressButton('General');
    await pressButton('Remove ticket type');

    await pressButton('Save');

    await screen.findByText(
      /^A ticket type that attendees hold can't be removed/,
    );
    const { body } = await owner.request('GET', `/events/${event.id}`);
    expect(body.sessions[0].ticketTypeIds).toContain(event.ticketTypes[0].id);
  });

  test('a session with check-ins returns to the form with the reason', async () => {
    await scenario.checkInElsewhere();
    await openEditor();
    await pressButton('Main hall');
    await pressButton('Remove session');

    await pressButton('Save');

    expect(
      await screen.findByText(/^A session with check-ins can't be removed/),
    ).toBeOnTheScreen();
    expect(screen.getByText('Main hall')).toBeOnTheScreen();
  });

  test('is deleted after confirmation, even with unsaved changes', async () => {
    await openEditor();
    await fillField('Venue', 'Pier 40');

    await pressButton('Delete event');
    await pressButton('Delete');

    expect(await screen.findByText('No events yet')).toBeOnTheScreen();
  });

  test('says why it cannot be deleted once a check-in exists', async () => {
    await scenario.checkInElsewhere();

    await openEditor();

    expect(
      screen.getByText(/can't be deleted because it has check-ins/),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Delete event')).not.toBeOnTheScreen();
  });
});
