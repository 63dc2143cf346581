import { screen, waitFor } from '@testing-library/react-native';
import { createClient } from '../support/account-fixtures';
import { decodeQrPicture } from '../support/decode-qr-picture';
import {
  enterEvent,
  openEventList,
  openSessionPicker,
  waitForSync,
} from './support/launch-app';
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
  scanCode,
} from './support/user-actions';

async function chooseFile(
  { adapters }: EmptyScenario,
  content: string | Buffer,
) {
  const bytes = new Uint8Array(Buffer.from(content));
  adapters.filePicker.pickFile.mockResolvedValue({
    status: 'picked',
    fileName: 'guests.csv',
    bytes,
  });
  await pressButton('Import from CSV');
  await pressButton('Choose a file');
}

async function shareExport({ adapters }: EmptyScenario, label: string) {
  const { shareFile } = adapters.shareSheet;
  await pressButton(label);
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  return Buffer.from(shareFile.mock.lastCall[0].bytes).toString();
}

test("a new owner goes from an empty account and a file to a green scan of the server's QR picture", async () => {
  const scenario = await createEmptyScenario();
  await openEventList(scenario);
  await pressButton('New event');
  await fillField('Event name', 'Spring Gala');
  await pressButton('Save');
  await enterEvent('Spring Gala');
  await pressButton('Manage event');
  await chooseFile(scenario, 'Name;E-mail\r\nZoé Müller;zoe@example.com\r\n');
  await pressButton('Import');
  await pressButton('Done');
  await waitForSync(scenario, () => screen.getByText('1 ticket'));

  const [ticketPath] = (await shareExport(scenario, 'Export attendees')).match(
    /\/tickets\/\w+/,
  )!;
  const picture = await createClient(scenario.server).request(
    'GET',
    `${ticketPath}/qr.png`,
  );
  await pressButton('Back');
  await chooseOption('Main entrance');
  await scanCode(decodeQrPicture(picture.bytes)!);

  expect(screen.getByTestId('scan-overlay')).toHaveTextContent(
    /^Valid – checked inZoé Müller/,
  );
});

describe('in Manage event', () => {
  let scenario: Scenario;

  beforeEach(async () => {
    scenario = await createScenario();
    await openSessionPicker(scenario);
    await pressButton('Manage event');
  });

  async function fetchCounts() {
    return (await scenario.owner.request('GET', '/events')).body.events[0]
      .counts;
  }

  test('the preview changes nothing', async () => {
    await chooseFile(
      scenario,
      'name,ticket_type\nBen Ruiz,General\nEva Toth,VIP',
    );

    expect(await screen.findByLabelText('Tickets to add: 2')).toBeOnTheScreen();
    expect((await fetchCounts()).expectedCount).toBe(1);
  });

  test('the preview lists a skipped row with its number and reason', async () => {
    await chooseFile(scenario, 'name,ticket_type\nBen Ruiz,General\n,VIP');

    expect(await screen.findByText('Row 3')).toBeOnTheScreen();
    expect(screen.getByText('The name is missing')).toBeOnTheScreen();
  });

  test('a column can be reassigned in the preview', async () => {
    await chooseFile(scenario, 'name,wristband\nBen Ruiz,VIP');
    await screen.findByLabelText('Tickets to add: 0');
    await pressButton('Show 1 other column');

    await pressButton('wristband');
    await chooseOption('Ticket type');
    await pressButton('Import');

    expect(await screen.findByLabelText('Tickets added: 1')).toBeOnTheScreen();
  });

  test('an unrecognized name column can be assigned by hand', async () => {
    await chooseFile(scenario, 'paddler,ticket_type\nBen Ruiz,VIP');
    await screen.findByText(/^No name column was found/);

    await pressButton('paddler');
    await chooseOption('Name');

    expect(await screen.findByLabelText('Tickets to add: 1')).toBeOnTheScreen();
  });

  test('a missing ticket type can be created in the preview, for the chosen sessions', async () => {
    await chooseFile(scenario, 'name,ticket_type\nDev Rao,Backstage');

    await pressButton('Create ticket type');
    await pressControl('checkbox', 'VIP lounge');
    await pressButton('Continue');
    await pressButton('Import');

    await screen.findByText('Import complete');
    expect((await fetchCounts()).sessions).toMatchObject([
      { expectedCount: 2 },
      { expectedCount: 0 },
    ]);
  });

  test.each([
    [
      'a Windows-1252 file',
      Buffer.from('name\nZoé', 'latin1'),
      /text encoding.*"CSV UTF-8"/,
    ],
    [
      'an .xlsx file',
      Buffer.from('PK\x03\x04\x14\x00', 'latin1'),
      /Excel workbook.*"CSV UTF-8"/,
    ],
    ['an unclosed quote', 'name\nBen\n"Eva', /row 3 is never closed/],
  ])(
    '%s gets a message with the cause and the remedy',
    async (_kind, content, expectedText) => {
      await chooseFile(scenario, content);

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('a file over the limit gets a message that names the limit', async () => {
    scenario.adapters.filePicker.pickFile.mockResolvedValue({
      status: 'too_large',
    });
    await pressButton('Import from CSV');

    await pressButton('Choose a file');

    expect(
      await screen.findByText(/32 MB or 100,000 tickets/),
    ).toBeOnTheScreen();
  });

  test('the check-in report goes out through the share sheet', async () => {
    await scenario.checkInElsewhere();

    expect(await shareExport(scenario, 'Export check-ins')).toMatch(
      /Ada Lovelace.*Olivia Owner/,
    );
  });
});
