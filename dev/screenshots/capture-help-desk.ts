import { RUNNING_SESSION_NAME } from '../demo-data/events';
import { UNUSUAL_NAMES } from '../demo-data/names';
import type { PreviewPhone } from './preview-phone';

const [LONG_NAME] = UNUSUAL_NAMES;
const GROUP_ORDER_REF = 'ORD-10400';
const LONG_PRESS_MS = 800;

export async function captureSearch(phone: PreviewPhone) {
  const { t } = phone;
  await phone.pressTab(t('tabs.Search'));
  await phone.captureScreen('search-empty');
  await phone.fillField(t('search.placeholder'), 'zzz');
  await phone.captureScreen('search-no-match');
  await phone.fillField(t('search.placeholder'), 'de');
  await phone.captureScreen('search');

  await phone.getByText(LONG_NAME).click({ delay: LONG_PRESS_MS });
  await phone.captureScreen('search-multi-select');
  await phone.pressButton(t('bulk.selectAll'));
  await phone.pressText(t('attendee.actions.in'));
  await phone.captureScreen('bulk-confirmation');
  await phone.pressButton(t('attendee.actions.in'));
  await phone.getByText(t('common.done')).waitFor();
  await phone.captureScreen('bulk-result');
  await phone.pressText(t('common.done'));
}

export async function captureAttendee(phone: PreviewPhone) {
  const { t } = phone;
  await phone.pressText(LONG_NAME);
  await phone.captureScreen('attendee-long-name');
  await phone.pressButton(t('ticket.show'));
  await phone.captureScreen('ticket');
  await phone.pressBack();
  await phone.pressButton(t('attendeeEditor.editTitle'));
  await phone.scrollToText(t('attendeeEditor.cancelTicket'));
  await phone.captureScreen('attendee-editor-actions');
  await phone.pressBack();
  await phone.pressBack();

  await phone.fillField(t('search.placeholder'), GROUP_ORDER_REF);
  await phone.pressButton(GROUP_ORDER_REF);
  await phone.captureScreen('attendee');
  await phone.scrollToText(t('history.title'));
  await phone.captureScreen('attendee-history');
  await phone.scrollToText(t('attendee.checkInOrder'));
  await phone.captureScreen('attendee-order');
  await phone.setSwitch('Out of paper', true);
  await phone.pressButton(t('printer.printBadge'));
  await phone.captureScreen('badge-out-of-paper');
  await phone
    .getByText(t('printer.faults.out_of_paper'))
    .waitFor({ state: 'detached' });
  await phone.pressBack();
  await phone.pressBack();
}

export async function captureDashboard(phone: PreviewPhone) {
  const { t } = phone;
  await phone.setSwitch('Offline', true);
  await phone.pressTab(t('tabs.Dashboard'));
  await phone.captureScreen('dashboard-failed');
  await phone.setSwitch('Offline', false);
  await phone.pressButton(t('common.retry'));
  await phone.captureScreen('dashboard');
  await phone.scrollToText(t('conflicts.title'));
  await phone.captureScreen('dashboard-sessions');
  await phone.pressText(t('conflicts.title'));
  await phone.captureScreen('conflicts');
  await phone.pressBack();
  await phone.pressButton(`% ${RUNNING_SESSION_NAME}`);
  await phone.captureScreen('session-attendees');
  await phone.setSwitch('Offline', true);
  await phone.pressBack();
  await phone.scrollToText(t('dashboard.arrivals'));
  await phone.captureScreen('dashboard-offline');
  await phone.setSwitch('Offline', false);
}

export async function captureSettings(phone: PreviewPhone) {
  const { t } = phone;
  await phone.pressTab(t('tabs.EventSettings'));
  await phone.captureScreen('settings');
  await phone.pressText(t('settings.language'));
  await phone.captureScreen('settings-language');
  await phone.pressButton(t('common.cancel'));
  await phone.scrollToText(t('signOut.label'));
  await phone.captureScreen('settings-printer');
  await phone.pressText(t('password.title'));
  await phone.captureScreen('password');
  await phone.pressBack();
}
