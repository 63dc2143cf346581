import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { enterEvent, openScanner, waitForSync } from './support/launch-app';
import { createScenario, type Scenario } from './support/scenario';
import {
  chooseOption,
  getOverlay,
  pressButton,
  pressTab,
  scanCode,
} from './support/user-actions';

let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario('supervisor');
});

describe('modes', () => {
  test('Check out checks a ticket out', async () => {
    await scenario.checkInElsewhere();
    await openScanner(scenario);
    await chooseOption('Check out');

    await scanCode(scenario.ticket.qrPayload);

    expect(getOverlay().getByText('Checked out')).toBeOnTheScreen();
    expect(await screen.findByText('0/1')).toBeOnTheScreen();
  });

  test('Look up opens Attendee Detail without using the ticket', async () => {
    await openScanner(scenario);
    await chooseOption('Look up');

    await scanCode(scenario.ticket.qrPayload);

    expect(
      screen.getByRole('heading', { name: 'Ada Lovelace' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('No check-ins yet.')).toBeOnTheScreen();
  });

  test('the mode returns to Check in when the user leaves the event', async () => {
    await openScanner(scenario);
    await chooseOption('Check out');
    await pressButton('Back');
    await pressButton('Back');

    await enterEvent();
    await pressTab('Scan');

    expect(screen.getByRole('radio', { name: 'Check in' })).toBeChecked();
  });

  test('a demotion to volunteer ends Check out mode', async () => {
    await openScanner(scenario);
    await chooseOption('Check out');

    await scenario.reassignUser({
      role: 'volunteer',
      eventIds: [scenario.event.id],
    });

    await waitForSync(scenario, () =>
      expect(screen.getByRole('radio', { name: 'Check in' })).toBeChecked(),
    );
    expect(
      screen.queryByRole('radio', { name: 'Check out' }),
    ).not.toBeOnTheScreen();
  });
});

describe('camera', () => {
  test('the torch button turns the torch on', async () => {
    await openScanner(scenario);

    await pressButton('Turn the torch on');

    expect(screen.getByTestId('camera')).toHaveProp('isTorchOn', true);
  });

  test('stops in the background', async () => {
    await openScanner(scenario);

    act(() => scenario.adapters.lifecycle.setForeground(false));

    expect(screen.getByTestId('camera')).toHaveProp('isActive', false);
  });

  test('stops while the session switcher is open', async () => {
    await openScanner(scenario);

    await pressButton(/Switch session:/);

    expect(
      screen.getByTestId('camera', { includeHiddenElements: true }),
    ).toHaveProp('isActive', false);
  });

  test('keeps the screen awake only on the Scanner', async () => {
    await openScanner(scenario);

    await pressTab('Search');

    expect(scenario.adapters.systemUi.setKeepAwake.mock.calls.flat()).toEqual([
      true,
      false,
    ]);
  });

  test('a refused prompt leads to the system settings', async () => {
    const { camera, systemUi } = scenario.adapters;
    camera.getPermission.mockResolvedValue('undetermined');
    camera.requestPermission.mockResolvedValue('denied');
    await openScanner(scenario);

    await pressButton('Open Settings');

    expect(systemUi.openAppSettings).toHaveBeenCalledTimes(1);
  });

  test('starts when the permission was granted in the system settings', async () => {
    const { camera, lifecycle } = scenario.adapters;
    camera.getPermission.mockResolvedValueOnce('denied');
    await openScanner(scenario);
    await screen.findByText('Camera access is off');

    act(() => lifecycle.setForeground(true));

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });

  test('a camera that fails to start is explained', async () => {
    await openScanner(scenario);

    fireEvent(await screen.findByTestId('camera'), 'unavailable');

    expect(screen.getByText("The camera didn't start")).toBeOnTheScreen();
  });
});

describe('hardware scanner', () => {
  test('works while the camera is denied', async () => {
    scenario.adapters.camera.getPermission.mockResolvedValue('denied');
    await openScanner(scenario);

    await scanCode(scenario.ticket.qrPayload, 'hardware-scanner');

    expect(getOverlay().getByText('Valid – checked in')).toBeOnTheScreen();
  });

  test('is not dropped during an overlay', async () => {
    const [guest] = await scenario.createGuests(1);
    await openScanner(scenario);
    await scanCode(scenario.ticket.qrPayload);

    await scanCode(guest.qrPayload, 'hardware-scanner');

    expect(await screen.findByText('2/2')).toBeOnTheScreen();
  });
});

describe('sessions', () => {
  test('the scanner offers a one-tap switch to the session that is running', async () => {
    const { owner, event } = scenario;
    await owner.request(
      'PATCH',
      `/events/${event.id}/sessions/${event.sessions[1].id}`,
      {
        startsAt: '2027-02-10T20:00:00.000Z',
      },
    );
    await openScanner(scenario, 'VIP lounge');

    await pressButton("This session isn't running. On now: Main hall");

    expect(
      screen.getByLabelText(/Switch session: Main hall/),
    ).toBeOnTheScreen();
  });

  test('the Android back button closes the switcher', async () => {
    await openScanner(scenario);
    await pressButton(/Switch session:/);
    expect(
      screen.getByRole('heading', { name: 'Switch session' }),
    ).toBeOnTheScreen();

    act(() => scenario.adapters.systemUi.emitBackPress());

    expect(
      screen.queryByRole('heading', { name: 'Switch session' }),
    ).not.toBeOnTheScreen();
  });

  test('opening the scanner stores one coarse location', async () => {
    await openScanner(scenario);

    await waitFor(() =>
      expect(
        scenario.server.database
          .prepare('SELECT latitude, longitude FROM gate_locations')
          .all(),
      ).toEqual([{ latitude: 40.71, longitude: -73.99 }]),
    );
  });
});
