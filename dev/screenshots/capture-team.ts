import { CONFERENCE_NAME } from '../demo-data/events';
import { DEMO_LOGINS } from '../demo-logins';
import type { PreviewPhone } from './preview-phone';

export async function captureTeam(phone: PreviewPhone) {
  const { t, page } = phone;
  await page.route(
    '**/members',
    async route => {
      await phone.captureScreen('team-loading');
      await route.continue();
    },
    { times: 1 },
  );
  await phone.pressButton(t('team.title'));
  await phone.getByText(t('team.members')).waitFor();
  await phone.captureScreen('team');
  await phone.pressButton(t('team.invite'));
  await phone.fillField(
    t('fields.email'),
    'alexandra.papadopoulou@volunteers.example.com',
  );
  await phone.captureScreen('member-editor');
  await phone.getByRole('checkbox', CONFERENCE_NAME).click();
  await phone.pressText(t('team.allSessions'));
  await phone.getByRole('checkbox', 'Day 1').click();
  await phone.scrollToText(t('team.allSessions'));
  await phone.captureScreen('member-editor-sessions');
  await phone.pressButton(t('team.createInvite'));
  await phone.captureScreen('invite');
  await phone.pressButton(t('common.done'));
}

/** Revokes the volunteer while that phone holds an unsent scan. */
/** Expects `volunteer` to be offline with a pending check-in, which becomes blocked. */
export async function captureRevocation(
  owner: PreviewPhone,
  volunteer: PreviewPhone,
) {
  const { t } = owner;
  await owner.pressText(DEMO_LOGINS.volunteer.displayName);
  await owner.pressButton(t('team.revoke.label'));
  await owner.captureScreen('member-revoke');
  await owner.pressText(t('team.revoke.confirm'));
  await owner.getByText(t('team.members')).waitFor();

  await volunteer.setSwitch('Offline', false);
  await volunteer.getByText(t('events.revokedTitle')).waitFor();
  await volunteer.captureScreen('events-revoked');
  await volunteer.pressText(t('common.ok'));
  await volunteer.captureScreen('events-no-access');
  await volunteer.pressButton(t('settings.title'));
  await volunteer.pressText(t('blocked.title'));
  await volunteer.captureScreen('blocked-records');
}
