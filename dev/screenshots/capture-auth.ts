import { formatInviteLink } from '../../domain/invite-link';
import { STORAGE_FORMAT_VERSION } from '../../src/services/storage/storage-format';
import { DEMO_LOGINS } from '../demo-logins';
import type { PreviewPhone } from './preview-phone';

export async function captureSignIn(phone: PreviewPhone) {
  const { t } = phone;
  await phone.getByText(t('signIn.submit')).waitFor();
  await phone.captureScreen('sign-in');
  await phone.pressButton(t('signIn.submit'));
  await phone.captureScreen('sign-in-field-errors');
  await phone.signIn({ ...DEMO_LOGINS.newOwner, password: 'incorrect' });
  await phone.getByText(t('failures.invalid_credentials')).waitFor();
  await phone.captureScreen('sign-in-refused');
  await phone.pressButton(t('signIn.forgotPassword'));
  await phone.captureScreen('sign-in-forgot-password');
  await phone.pressButton(t('common.ok'));
  await phone.pressButton(t('signIn.server'));
  await phone.captureScreen('sign-in-server');
  await phone.pressButton(t('common.cancel'));
}

export async function captureJoin(phone: PreviewPhone) {
  const { t } = phone;
  await phone.pressButton(t('join.title'));
  await phone.captureScreen('join');
  await phone.fillField(
    t('join.pasteLabel'),
    formatInviteLink({
      serverUrl: 'https://gate.example.com',
      inviteCode: 'example',
    }),
  );
  await phone.pressButton(t('common.continue'));
  await phone.captureScreen('join-form');
  await phone.pressBack();
}

/** Restarts the app on storage from a newer version. The phone is unusable afterwards. */
export async function captureStartupFailure(phone: PreviewPhone) {
  await phone.page.evaluate(
    version => sessionStorage.setItem('store:durable:format:version', version),
    String(STORAGE_FORMAT_VERSION + 1),
  );
  await phone.pressControl('Restart app');
  await phone.getByText(phone.t('fatalError.title')).waitFor();
  await phone.captureScreen('startup-failure');
}
