import type { PreviewPhone } from './preview-phone';

const EVENT_NAME = 'Spring Gala';
const ATTENDEE_FILE = `Order #,First Name,Last Name,Email,Ticket Type,Attendee Status,Company
1001,Ines,da Silva,ines@example.com,General,Attending,Atelier Norte
1002,Tom,O'Neil,tom@example.com,General,Refunded,
1003,Mina,Haddad,mina at example.com,General,Attending,
1004,Kofi,Mensah,kofi@example.com,Backstage,Attending,
`;

async function chooseFile(phone: PreviewPhone, buffer: Buffer) {
  const pendingChooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton(phone.t('import.chooseFile'));
  const chooser = await pendingChooser;
  await chooser.setFiles({ name: 'guests.csv', mimeType: 'text/csv', buffer });
}

export async function captureEventEditor(phone: PreviewPhone) {
  const { t } = phone;
  await phone.getByText(t('events.emptyOwnerTitle')).waitFor();
  await phone.captureScreen('events-empty');
  await phone.pressButton(t('eventEditor.newTitle'));
  await phone.pressButton(t('common.save'));
  await phone.captureScreen('event-editor-errors');
  await phone.fillField(t('eventEditor.name'), EVENT_NAME);
  await phone.pressButton(t('eventEditor.timeZone'));
  await phone.fillField(t('eventEditor.searchTimeZones'), 'europe/l');
  await phone.captureScreen('event-editor-time-zone');
  await phone.pressText('Europe/Lisbon');
  await phone.captureScreen('event-editor');

  await phone.pressButton(t('eventEditor.addTicketType'));
  await phone.captureScreen('event-editor-accepting-sessions');
  await phone.pressButton(t('common.continue'));
  await phone.fillField(t('eventEditor.ticketTypeName'), 'VIP');
  await phone.fillField(t('eventEditor.price'), '79,50');
  await phone.scrollToText(t('eventEditor.price'));
  await phone.captureScreen('event-editor-ticket-type');
  await phone.pressText(t('eventEditor.defaultSession'));
  await phone.scrollToText(t('eventEditor.end'));
  await phone.captureScreen('event-editor-session');
  await phone.pressBack();
  await phone.captureScreen('event-editor-discard');
  await phone.pressButton(t('discard.keepEditing'));
  await phone.pressButton(t('common.save'));
}

export async function captureImport(phone: PreviewPhone) {
  const { t } = phone;
  await phone.pressText(EVENT_NAME);
  await phone.pressButton(t('manage.title'));
  await phone.captureScreen('manage-event');
  await phone.pressText(t('manage.attendees'));
  await phone.captureScreen('attendees-empty');
  await phone.pressButton(t('import.title'));
  await phone.captureScreen('import');
  await chooseFile(phone, Buffer.from('name\nZoé', 'latin1'));
  await phone.captureScreen('import-refused');
  await chooseFile(phone, Buffer.from(ATTENDEE_FILE));
  await phone.captureScreen('import-preview');
  await phone.scrollToText(t('import.showIgnored', { count: 1 }));
  await phone.captureScreen('import-preview-columns');
  await phone.pressText(t('import.confirm'));
  await phone.captureScreen('import-complete');
  await phone.pressButton(t('common.done'));
  await phone.captureScreen('attendees');
  await phone.pressButton(t('attendeeEditor.addTitle'));
  await phone.captureScreen('attendee-editor');
}
