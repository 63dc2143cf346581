import { CONFERENCE_NAME, RUNNING_SESSION_NAME } from '../demo-data/events';
import type { PreviewPhone } from './preview-phone';

const SNAPSHOT_ROUTE = '**/snapshot*';

async function captureScan(
  phone: PreviewPhone,
  sampleLabel: string,
  name: string,
) {
  const overlay = phone.getScreen().getByTestId('scan-overlay');
  await phone.pressControl(sampleLabel);
  await overlay.waitFor();
  await phone.captureScreen(name);
  await overlay.waitFor({ state: 'detached' });
}

export async function captureFirstDownload(phone: PreviewPhone) {
  const { t, page } = phone;
  await page.route(SNAPSHOT_ROUTE, route => route.abort());
  await phone.pressText(CONFERENCE_NAME);
  await phone.captureScreen('sessions-downloading');
  await phone.getByRole('radio', RUNNING_SESSION_NAME).click();
  await captureScan(phone, 'Cancelled ticket', 'scan-downloading');
  await phone.pressTab(t('tabs.Search'));
  await phone.captureScreen('search-downloading');
  await page.unroute(SNAPSHOT_ROUTE);
  const pendingChanges = page.waitForRequest('**/changes*');
  await phone.pressControl('Send push message');
  await phone.pressBack();
  await pendingChanges;
  await phone.captureScreen('sessions');
}

export async function captureScanner(phone: PreviewPhone) {
  const { t } = phone;
  await phone.pressTab(t('tabs.Scanner'));
  await captureScan(phone, 'Wrong session', 'scan-red');
  await captureScan(phone, 'Used ticket', 'scan-amber');
  await captureScan(phone, 'Valid ticket', 'scan-green');
  await phone.captureScreen('scanner');

  await phone.pressButton(t('sessions.switch'));
  await phone.captureScreen('session-switcher');
  await phone.getByRole('radio', 'Day 3').click();
  await phone.getByRole('radio', t('scanner.modes.check_out')).click();
  await phone.captureScreen('scanner-check-out-wrong-session');
  await phone.pressText(t('scanner.switchSession'));
  await captureScan(phone, 'Used ticket', 'scan-checked-out');
  await phone.getByRole('radio', t('scanner.modes.check_in')).click();
}

/** Scans, while offline, the ticket that captureScanner checks in on the other phone. */
export async function captureOfflineGate(phone: PreviewPhone) {
  const { t } = phone;
  await captureScan(phone, 'Valid ticket', 'scan-green-offline');
  await phone.captureScreen('scanner-offline');
  await phone.pressTab(t('tabs.EventSettings'));
  await phone.captureScreen('settings-offline');
  await phone.pressButton(t('signOut.label'));
  await phone.captureScreen('settings-sign-out');
  await phone.pressButton(t('common.cancel'));
  await phone.setSwitch('Offline', false);
  await phone.getByText(t('conflicts.review', { count: 1 })).waitFor();
  await phone.pressTab(t('tabs.Scanner'));
  await phone.captureScreen('scanner-conflict');
  await phone.pressText(t('conflicts.review', { count: 1 }));
  await phone.captureScreen('scanner-conflict-dialog');
  await phone.pressButton(t('common.ok'));
}

/** Call this before captureSearch, whose bulk check-in can include the same ticket. */
export async function queueOfflineCheckIn(phone: PreviewPhone) {
  await phone.setSwitch('Offline', true);
  await phone.pressControl('Next attendee');
  await phone.pressControl('Valid ticket');
  await phone.getByText(phone.t('sync.offline', { count: 1 })).waitFor();
}

export async function captureCameraDenied(phone: PreviewPhone) {
  await phone.setSwitch('Camera permission', false);
  await openScanner(phone);
  await phone.captureScreen('scanner-camera-denied');
  await phone.setSwitch('Camera permission', true);
}

export async function openScanner(phone: PreviewPhone) {
  const pendingChanges = phone.page.waitForRequest('**/changes*');
  await phone.pressText(CONFERENCE_NAME);
  await phone.getByRole('radio', RUNNING_SESSION_NAME).click();
  await pendingChanges;
}
