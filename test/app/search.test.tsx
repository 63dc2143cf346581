import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  openScanner,
  openSessionPicker,
  waitForSync,
} from './support/launch-app';
import { createScenario, type Scenario } from './support/scenario';
import {
  chooseOption,
  longPressRow,
  pressButton,
  pressControl,
  pressTab,
  searchAttendees,
} from './support/user-actions';

let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario('supervisor');
});

describe('Manual Search', () => {
  test('shows no rows for a single character', async () => {
    await openScanner(scenario);

    await searchAttendees('a ');

    expect(await screen.findByText('Find an attendee')).toBeOnTheScreen();
    expect(screen.queryByText('Ada Lovelace')).not.toBeOnTheScreen();
  });

  test.each(['LOVELACE ada', 'ada@example', '(202) 555-0143', 'a-1001'])(
    'finds an attendee offline by "%s"',
    async query => {
      await openScanner(scenario);
      scenario.server.setFault('offline');

      await searchAttendees(query);

      expect(
        screen.getByRole('button', { name: 'Ada Lovelace' }),
      ).toHaveTextContent(/General · A-1001Not checked in$/);
    },
  );

  test('three quick taps on "Check in" change the row at once and store one record', async () => {
    await openScanner(scenario);
    await searchAttendees('ada');
    scenario.server.setLatency(300);
    const button = screen.getByRole('button', {
      name: 'Check in Ada Lovelace',
    });

    act(() => [1, 2, 3].forEach(() => fireEvent.press(button)));

    expect(screen.getByText('Checked in')).toBeOnTheScreen();
    await pressTab('Settings');
    await screen.findByText('Nothing waiting to be sent');
    expect((await scenario.fetchTicket()).checkIns).toMatchObject([
      { source: 'manual' },
    ]);
  });

  test('a row updates when another gate scans its ticket', async () => {
    await openScanner(scenario);
    await searchAttendees('ada');

    await scenario.checkInElsewhere();

    expect(
      await waitForSync(scenario, () => screen.getByText('Checked in')),
    ).toBeOnTheScreen();
  });
});

describe("a session's attendee list", () => {
  test.each([
    ['Checked in', 'Ada Lovelace'],
    ['Not yet', 'Guest 1'],
  ])('shows under "%s" only %s', async (filter, expectedName) => {
    await scenario.createGuests(1);
    await scenario.checkInElsewhere();
    await openSessionPicker(scenario);
    await pressButton(/^Attendees of Main hall/);

    await chooseOption(filter);

    expect(await screen.findByText(/^1 attendee/)).toBeOnTheScreen();
    expect(screen.getByText(expectedName)).toBeOnTheScreen();
  });

  describe('under "Not yet", after a check-in', () => {
    beforeEach(async () => {
      await scenario.createGuests(1);
      await openSessionPicker(scenario);
      await pressButton(/^Attendees of Main hall/);
      await chooseOption('Not yet');
      await pressButton('Check in Ada Lovelace');
    });

    test('a double tap does not check in the next row', async () => {
      await pressButton('Check in Guest 1');

      expect(screen.getByText('Guest 1')).toBeOnTheScreen();
    });

    test('a later tap checks in the next row', async () => {
      await advanceTime(scenario, 400);

      await pressButton('Check in Guest 1');

      expect(screen.getByText('Guest 1 is checked in')).toBeOnTheScreen();
    });
  });

  test('does not change the session that the gate scans for', async () => {
    await openScanner(scenario);
    await pressTab('Sessions');

    await pressButton(/^Attendees of VIP lounge/);
    await pressButton('Back');

    expect(screen.getByRole('radio', { name: 'Main hall' })).toBeChecked();
  });
});

describe('multi-select', () => {
  async function selectAllGuests(firstGuest: { codeHash: string }) {
    await searchAttendees('guest');
    await longPressRow(firstGuest);
    await pressButton('Select all results');
  }

  test('survives a change of query', async () => {
    await scenario.createGuests(1);
    await openScanner(scenario);
    await searchAttendees('ada');
    await longPressRow(scenario.ticket);

    await searchAttendees('guest');
    await pressControl('checkbox', 'Guest 1');

    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  test('ends with the Android back button', async () => {
    await openScanner(scenario);
    await searchAttendees('ada');
    await longPressRow(scenario.ticket);
    expect(screen.getByText('1 selected')).toBeOnTheScreen();

    act(() => scenario.adapters.systemUi.emitBackPress());

    expect(screen.queryByText('1 selected')).not.toBeOnTheScreen();
  });

  test('checking out 14 of whom 7 are checked in gives 7 successes, 7 skips and the count 0', async () => {
    const guests = await scenario.createGuests(14);
    await Promise.all(
      guests.slice(0, 7).map(guest => scenario.checkInElsewhere(guest)),
    );
    await openScanner(scenario);
    await screen.findByText('7/15');
    await selectAllGuests(guests[0]);

    await pressButton('Check out');
    await pressButton('Check out 14');

    expect(
      await screen.findByText('7 checked out, 7 skipped'),
    ).toBeOnTheScreen();
    expect(screen.getAllByText("Wasn't checked in")).toHaveLength(7);
    await pressButton('Done');
    await pressTab('Scan');
    expect(screen.getByText('0/15')).toBeOnTheScreen();
  });

  test('a bulk action works offline', async () => {
    const guests = await scenario.createGuests(3);
    await openScanner(scenario);
    scenario.server.setFault('offline');
    await selectAllGuests(guests[0]);

    await pressButton('Check in');
    await pressButton('Check in 3');
    await pressButton('Done');

    await waitForSync(scenario, () =>
      expect(screen.getByText('Offline – 3 pending')).toBeOnTheScreen(),
    );
  });

  test('more than 500 attendees get a message that names the limit', async () => {
    const guests = await scenario.createGuests(501);
    await openScanner(scenario);
    await selectAllGuests(guests[0]);

    await pressButton('Check in');

    expect(
      screen.getByText(/up to 500 attendees, and this one has 501/),
    ).toBeOnTheScreen();
  });
});
