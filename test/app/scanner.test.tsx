import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  advanceTime,
  openEventList,
  openScanner,
  waitForTimers,
} from './support/launch-app';
import { createScenario, type Scenario } from './support/scenario';
import {
  chooseOption,
  getOverlay,
  pressButton,
  pressControl,
  pressTab,
  scanAndDismiss,
  scanCode,
} from './support/user-actions';

let scenario: Scenario;

describe('a scan', () => {
  beforeEach(async () => {
    scenario = await createScenario('supervisor');
  });

  test('goes from sign-in to green, to the server, and to amber for the same ticket', async () => {
    await openScanner(scenario);
    await screen.findByText('0/1');

    await scanCode(scenario.ticket.qrPayload);
    expect(screen.getByTestId('scan-overlay')).toHaveTextContent(
      'Valid – checked inAda LovelaceGeneral',
    );
    expect(await screen.findByText('1/1')).toBeOnTheScreen();
    await waitFor(async () =>
      expect((await scenario.fetchTicket()).checkIns).toMatchObject([
        { outcome: 'applied', source: 'scan' },
      ]),
    );

    await advanceTime(scenario, 3_000);
    await scanCode(scenario.ticket.qrPayload);
    expect(getOverlay().getByText(/^Already checked in/)).toBeOnTheScreen();
  });

  test("of a used ticket shows the time in the event's zone, not the phone's", async () => {
    scenario.clock.advanceTime(50 * 60_000);
    await scenario.checkInElsewhere(scenario.ticket, {
      at: '2027-02-10T15:42:00.000Z',
    });
    await openScanner(scenario);

    await scanCode(scenario.ticket.qrPayload);

    expect(
      getOverlay().getByText('Already checked in at 10:42 by Olivia Owner'),
    ).toBeOnTheScreen();
  });

  test('of a used ticket shows the elapsed time, the name and the ticket type', async () => {
    const ticketTypeId = scenario.event.ticketTypes[1].id;
    const vipTicket = await scenario.createTicket({
      name: 'Grace Hopper',
      ticketTypeId,
    });
    await scenario.checkInElsewhere(vipTicket);
    await openScanner(scenario);

    await scanCode(vipTicket.qrPayload);

    expect(screen.getByTestId('scan-overlay')).toHaveTextContent(
      /1 minute agoGrace HopperVIP$/,
    );
  });

  test.each([
    'not a ticket',
    'wrong event',
    'not found',
    'cancelled',
    'not valid for this session',
  ] as const)('is green after the red result "%s"', async reason => {
    const { event, ticket } = scenario;
    const vipTicket = await scenario.createTicket({
      ticketTypeId: event.ticketTypes[1].id,
    });
    const payloads = {
      'not a ticket': 'https://example.com',
      'wrong event': `EVT1:${randomUUID()}:${vipTicket.code}`,
      'not found': `EVT1:${event.id}:${'x'.repeat(22)}`,
      cancelled: ticket.qrPayload,
      'not valid for this session': (await scenario.createTicket({})).qrPayload,
    };
    await scenario.updateTicket({ ticketStatus: 'cancelled' });
    await openScanner(scenario, 'VIP lounge');

    await scanCode(payloads[reason]);
    expect(getOverlay().getByText(`Invalid ${reason}`)).toBeOnTheScreen();
    await advanceTime(scenario, 1_500);
    await scanCode(vipTicket.qrPayload);

    expect(getOverlay().getByText('Valid – checked in')).toBeOnTheScreen();
  });

  test('of one ticket leaves the rest of its order valid', async () => {
    const secondTicket = await scenario.createTicket({ orderRef: 'A-1001' });
    await openScanner(scenario);
    await scanAndDismiss(scenario.ticket.qrPayload);

    await scanCode(secondTicket.qrPayload);

    expect(getOverlay().getByText('Valid – checked in')).toBeOnTheScreen();
  });

  test('of an unknown code while offline says how old the list is', async () => {
    await openScanner(scenario);
    scenario.server.setFault('offline');
    await advanceTime(scenario, 5 * 60_000);
    await screen.findByText('Offline – 0 pending');

    await scanCode(`EVT1:${scenario.event.id}:${'x'.repeat(22)}`);

    expect(
      getOverlay().getByText(
        'Offline. The guest list was updated 5 minutes ago.',
      ),
    ).toBeOnTheScreen();
  });

  test('before the first download is complete shows progress, not "not found"', async () => {
    await openEventList(scenario);
    await screen.findByText('Harbor Summit');
    scenario.server.setFault('offline');
    await pressButton('Harbor Summit');
    await chooseOption('Main hall');

    await scanCode(scenario.ticket.qrPayload);

    expect(
      getOverlay().getByText('Still downloading tickets'),
    ).toBeOnTheScreen();
  });

  test('that cannot be stored shows an error that is none of the three results', async () => {
    await openScanner(scenario);
    scenario.adapters.storage.failWrites(/^queue/);

    await scanCode(scenario.ticket.qrPayload);

    expect(getOverlay().getByText('Not saved')).toBeOnTheScreen();
    expect(screen.getByText('0/1')).toBeOnTheScreen();
  });
});

describe('a result', () => {
  beforeEach(async () => {
    scenario = await createScenario('supervisor');
    await openScanner(scenario);
  });

  async function scanEachResultKind() {
    await scanCode(scenario.ticket.qrPayload);
    await advanceTime(scenario, 3_000);
    await scanAndDismiss(scenario.ticket.qrPayload);
    await scanCode('https://example.com');
  }

  test('stays on the overlay for 1.5 s', async () => {
    await scanCode(scenario.ticket.qrPayload);

    await advanceTime(scenario, 1_499);
    expect(screen.getByTestId('scan-overlay')).toBeOnTheScreen();
    await advanceTime(scenario, 1);
    expect(screen.queryByTestId('scan-overlay')).not.toBeOnTheScreen();
  });

  test('has its own vibration', async () => {
    await scanEachResultKind();

    expect(scenario.adapters.vibrator.playVibration.mock.calls.flat()).toEqual([
      'valid',
      'duplicate',
      'invalid',
    ]);
  });

  test('has its own sound', async () => {
    await scanEachResultKind();

    expect(scenario.adapters.soundPlayer.playSound.mock.calls.flat()).toEqual([
      'valid',
      'duplicate',
      'invalid',
    ]);
  });

  test('is silent when Settings turns sounds off', async () => {
    await pressTab('Settings');
    await pressControl('switch', 'Scan sounds');
    await pressTab('Scan');

    await scanAndDismiss(scenario.ticket.qrPayload);

    expect(scenario.adapters.soundPlayer.playSound).not.toHaveBeenCalled();
  });

  test('is announced to screen readers', async () => {
    const announceText = jest
      .mocked(AccessibilityInfo.announceForAccessibility)
      .mockClear();

    await scanCode(scenario.ticket.qrPayload);

    expect(announceText).toHaveBeenCalledWith(
      'Valid – checked in. Ada Lovelace. General',
    );
  });

  test('re-renders neither the camera nor the navigator', async () => {
    await waitForTimers();
    const renderCamera = scenario.adapters.camera.CameraView.mockClear();
    const tabProps = screen.getByRole('tab', { name: 'Scan' }).props;

    await scanCode(scenario.ticket.qrPayload);
    await screen.findByText('1/1');

    expect(renderCamera.mock.calls).toHaveLength(0);
    expect(screen.getByRole('tab', { name: 'Scan' }).props.style).toBe(
      tabProps.style,
    );
  });

  test('is two taps from a check-out through the last-result strip', async () => {
    await scanAndDismiss(scenario.ticket.qrPayload);

    await pressButton(/^Last scan: Ada Lovelace/);
    await pressButton('Check out');

    await waitFor(async () =>
      expect((await scenario.fetchTicket()).checkIns).toMatchObject([
        { action: 'in' },
        { action: 'out', outcome: 'applied' },
      ]),
    );
  });
});
