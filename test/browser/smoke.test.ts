import type { Browser, FrameLocator, Page } from 'playwright-core';
import { logInToApi } from '../../dev/demo-data/api-client';
import {
  CONFERENCE_NAME,
  RUNNING_SESSION_NAME,
} from '../../dev/demo-data/events';
import { DEMO_LOGINS } from '../../dev/demo-logins';
import { launchBrowser } from '../../dev/launch-browser';
import {
  DEV_START_TIMEOUT_MS,
  launchDev,
  type RunningDev,
} from '../../dev/launch-dev';
import type { EventListResponse } from '../../domain/schemas/event';
import type { SyncPage } from '../../domain/schemas/sync';
import { waitUntil } from '../support/wait-until';

/** The first page load compiles the app and its dependencies. */
const STEP_TIMEOUT_MS = 120_000;
const AMBER = 'rgb(255, 176, 32)';

jest.setTimeout(DEV_START_TIMEOUT_MS + STEP_TIMEOUT_MS);

let browser: Browser;
let dev: RunningDev;
let page: Page;
let phone: FrameLocator;

beforeAll(async () => {
  browser = await launchBrowser();
  dev = await launchDev();
  page = await browser.newPage({ locale: 'en-US' });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  phone = page.getByTitle('Phone').contentFrame();
});

afterAll(() => Promise.all([browser?.close(), dev?.close()]));

async function signInWithPrintedLogin() {
  const [, email, password] = /Volunteer +(\S+).*Password +(\S+)/s.exec(
    dev.output,
  )!;
  await page.goto(dev.previewUrl);
  await phone.getByRole('textbox', { name: 'Email' }).fill(email);
  await phone.getByRole('textbox', { name: 'Password' }).fill(password);
  await phone.getByRole('button', { name: 'Sign in' }).click();
}

async function openScanner() {
  // The app polls for changes once it has downloaded every ticket.
  const pendingDownload = page.waitForRequest(/\/changes\?/);
  await Promise.all([
    pendingDownload,
    phone.getByText(CONFERENCE_NAME).click(),
  ]);
  await phone.getByRole('radio', { name: RUNNING_SESSION_NAME }).click();
  await phone.getByRole('img', { name: 'Camera on' }).waitFor();
}

function showValidTicket() {
  return page.getByRole('button', { name: 'Valid ticket' }).click();
}

/** The count shares a toolbar with the torch button. */
function getScannerToolbar() {
  return phone.getByRole('button', { name: 'torch' }).locator('..');
}

async function waitForStoredCheckIn(attendeeName: string) {
  const owner = await logInToApi(dev.serverUrl, DEMO_LOGINS.owner);
  const { events } = (await owner.get<EventListResponse>('/events')).data;
  const event = events.find(({ name }) => name === CONFERENCE_NAME)!;
  const session = event.sessions.find(
    ({ name }) => name === RUNNING_SESSION_NAME,
  )!;
  return waitUntil(async () => {
    const { data } = await owner.get<SyncPage>(`/events/${event.id}/snapshot`);
    const ticket = data.tickets.find(
      ({ attendee }) => attendee.name === attendeeName,
    )!;
    return ticket.checkIns.find(({ sessionId }) => sessionId === session.id);
  }, STEP_TIMEOUT_MS);
}

/** Shows the ticket repeatedly, because the scanner ignores a code for 3 s after a result. */
function rescanUntilOverlay(overlayText: string) {
  return waitUntil(async () => {
    await showValidTicket();
    const [overlay] = await phone
      .getByTestId('scan-overlay')
      .filter({ hasText: overlayText })
      .evaluateAll(elements =>
        elements.map(element => ({
          text: element.textContent,
          color: element.style.backgroundColor,
        })),
      );
    return overlay;
  }, STEP_TIMEOUT_MS);
}

test('npm run dev checks a ticket in once from its QR picture', async () => {
  const staffName = DEMO_LOGINS.volunteer.displayName;
  await signInWithPrintedLogin();
  await openScanner();
  const attendeeName = await page
    .getByRole('group', { name: 'Valid ticket' })
    .getByRole('note')
    .innerText();
  const initialCount = parseInt(await getScannerToolbar().innerText(), 10);

  await showValidTicket();

  await phone
    .getByRole('button', { name: `${attendeeName}. Valid – checked in` })
    .waitFor();
  await getScannerToolbar()
    .getByText(new RegExp(`^${initialCount + 1}\\b`))
    .waitFor();
  expect(await waitForStoredCheckIn(attendeeName)).toMatchObject({
    action: 'in',
    source: 'scan',
    outcome: 'applied',
    staffName,
  });
  expect(await rescanUntilOverlay('Already checked in')).toEqual({
    text: expect.stringContaining(`by ${staffName}`),
    color: AMBER,
  });
  expect(await page.pageErrors()).toHaveLength(0);
});
