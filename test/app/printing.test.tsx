import { screen } from '@testing-library/react-native';
import { type Role } from '../../domain/permissions';
import { openScanner, waitForSync } from './support/launch-app';
import { createScenario } from './support/scenario';
import {
  getOverlay,
  openAttendee,
  pressButton,
  pressControl,
  pressTab,
  scanAndDismiss,
  scanCode,
} from './support/user-actions';

async function openHandheld(role: Role = 'supervisor') {
  const scenario = await createScenario(role);
  scenario.adapters.badgePrinter.isSupported.mockResolvedValue(true);
  await openScanner(scenario);
  return { ...scenario, printBadge: scenario.adapters.badgePrinter.printBadge };
}

async function toggleSetting(name: string) {
  await pressTab('Settings');
  await pressControl('switch', name);
  await pressTab('Scan');
}

async function expectNoPrintingControls() {
  await pressTab('Settings');
  expect(screen.queryByText('Printer')).not.toBeOnTheScreen();
  await openAttendee('Ada Lovelace');
  expect(screen.queryByText('Print badge')).not.toBeOnTheScreen();
}

test('"Print badge" prints the four fields and shows the badge', async () => {
  const { printBadge, ticket } = await openHandheld();
  await openAttendee('Ada Lovelace');

  await pressButton('Print badge');

  expect(printBadge).toHaveBeenCalledWith({
    attendeeName: 'Ada Lovelace',
    ticketTypeName: 'General',
    eventName: 'Harbor Summit',
    qrPayload: ticket.qrPayload,
  });
  expect(screen.getByLabelText('QR code')).toBeOnTheScreen();
});

test('a demotion to volunteer closes the badge', async () => {
  const scenario = await openHandheld();
  await openAttendee('Ada Lovelace');
  await pressButton('Print badge');

  await scenario.reassignUser({
    role: 'volunteer',
    eventIds: [scenario.event.id],
  });

  await waitForSync(scenario, () =>
    expect(screen.queryByLabelText('QR code')).not.toBeOnTheScreen(),
  );
});

test('"Test print" prints one badge', async () => {
  const { printBadge } = await openHandheld();
  await pressTab('Settings');

  await pressButton('Test print');

  expect(printBadge).toHaveBeenCalledTimes(1);
});

test('a scan prints nothing by default', async () => {
  const { printBadge, ticket } = await openHandheld();

  await scanAndDismiss(ticket.qrPayload);

  expect(printBadge).not.toHaveBeenCalled();
});

test.each([
  ['out_of_paper', /out of paper/],
  ['cover_open', /cover open/],
])(
  'the fault %s shows a toast and keeps the check-in',
  async (fault, expectedText) => {
    const { printBadge, ticket } = await openHandheld();
    printBadge.mockResolvedValue(fault);
    await toggleSetting('Print on check-in');

    await scanCode(ticket.qrPayload);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(await screen.findByText('1/1')).toBeOnTheScreen();
  },
);

test('a print that never ends does not delay the next scan', async () => {
  const { printBadge, ticket } = await openHandheld();
  printBadge.mockReturnValue(new Promise(() => {}));
  await toggleSetting('Print on check-in');
  await scanAndDismiss(ticket.qrPayload);

  await scanCode('https://example.com');

  expect(printBadge).toHaveBeenCalledTimes(1);
  expect(getOverlay().getByText('Invalid not a ticket')).toBeOnTheScreen();
});

test('turning the printer off hides "Print badge"', async () => {
  await openHandheld();
  await toggleSetting('Built-in printer');

  await openAttendee('Ada Lovelace');

  expect(screen.queryByText('Print badge')).not.toBeOnTheScreen();
});

test('a volunteer has no printing controls', async () => {
  await openHandheld('volunteer');

  await expectNoPrintingControls();
});

test('a phone without a printer has no printing controls', async () => {
  await openScanner(await createScenario());

  await expectNoPrintingControls();
});
