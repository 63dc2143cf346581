import { rmSync } from 'node:fs';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import { createI18n } from '../../src/i18n/create-i18n';
import { CONFERENCE_NAME } from '../demo-data/events';
import { DEMO_LOGINS, type DemoLogin } from '../demo-logins';
import { launchBrowser } from '../launch-browser';
import { launchDev } from '../launch-dev';
import { PROJECT_ROOT } from '../project-root';
import {
  captureJoin,
  captureSignIn,
  captureStartupFailure,
} from './capture-auth';
import {
  captureCameraDenied,
  captureFirstDownload,
  captureOfflineGate,
  captureScanner,
  openScanner,
  queueOfflineCheckIn,
} from './capture-gate';
import {
  captureAttendee,
  captureDashboard,
  captureSearch,
  captureSettings,
} from './capture-help-desk';
import { captureEventEditor, captureImport } from './capture-organizer';
import { captureRevocation, captureTeam } from './capture-team';
import { PreviewPhone } from './preview-phone';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dist', 'screenshots');

const VARIANTS = [
  { theme: 'dark', language: 'en' },
  { theme: 'light', language: 'es' },
] as const;

type Variant = (typeof VARIANTS)[number];

/** Opens a 360x640 phone in the variant's language and theme, on Event List. */
async function openPhone(
  browser: Browser,
  previewUrl: string,
  { theme, language }: Variant,
  login: DemoLogin,
) {
  const page = await browser.newPage({
    locale: language,
    deviceScaleFactor: 2,
    viewport: { width: 1280, height: 1000 },
  });
  page.on('pageerror', error => console.error(error));
  await page.goto(`${previewUrl}?width=360&height=640`);
  const { t } = createI18n(language);
  const phone = new PreviewPhone(
    page,
    t,
    path.join(OUTPUT_DIRECTORY, `${theme}-${language}`),
  );
  await phone.signIn(login);
  await phone.pressButton(t('settings.title'));
  await phone.pressText(t('settings.theme'));
  await phone.getByRole('radio', t(`settings.themes.${theme}`)).click();
  await phone.pressBack();
  return phone;
}

async function captureConference(owner: PreviewPhone, volunteer: PreviewPhone) {
  await openScanner(volunteer);
  await volunteer.setSwitch('Offline', true);
  await owner.setSwitch('Handheld with printer', true);
  await owner.getByText(CONFERENCE_NAME).waitFor();
  await owner.captureScreen('events');
  await captureFirstDownload(owner);
  await captureScanner(owner);
  await captureOfflineGate(volunteer);
  await queueOfflineCheckIn(volunteer);
  await captureSearch(owner);
  await captureAttendee(owner);
  await captureDashboard(owner);
  await captureSettings(owner);
  await captureCameraDenied(owner);
  await owner.pressControl('Restart app');
  await captureTeam(owner);
  await captureRevocation(owner, volunteer);
}

async function captureNewOwner(phone: PreviewPhone) {
  await phone.signOut();
  await captureSignIn(phone);
  await captureJoin(phone);
  await phone.signIn(DEMO_LOGINS.newOwner);
  await captureEventEditor(phone);
  await captureImport(phone);
  await captureStartupFailure(phone);
}

async function captureVariant(variant: Variant) {
  const { previewUrl, close } = await launchDev();
  const browser = await launchBrowser();
  const openPhoneAs = (login: DemoLogin) =>
    openPhone(browser, previewUrl, variant, login);
  try {
    await captureNewOwner(await openPhoneAs(DEMO_LOGINS.newOwner));
    await captureConference(
      await openPhoneAs(DEMO_LOGINS.owner),
      await openPhoneAs(DEMO_LOGINS.volunteer),
    );
  } finally {
    await browser.close();
    await close();
  }
}

async function main() {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  for (const variant of VARIANTS) {
    await captureVariant(variant);
  }
  console.log(`Screenshots are in ${OUTPUT_DIRECTORY}`);
}

main();
