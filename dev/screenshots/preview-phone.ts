import path from 'node:path';
import type { TFunction } from 'i18next';
import type { FrameLocator, Locator, Page } from 'playwright-core';
import type { DemoLogin } from '../demo-logins';

const ANIMATION_DELAY_MS = 450;

type AriaRole = Parameters<Page['getByRole']>[0];

/** Drives one phone of the browser preview, and the controls beside it. */
export class PreviewPhone {
  constructor(
    readonly page: Page,
    readonly t: TFunction,
    private readonly outputDirectory: string,
  ) {}

  getByRole(role: AriaRole, name: string): Locator {
    return this.selectTopmost(this.getScreen().getByRole(role, { name }));
  }

  getByText(text: string): Locator {
    return this.selectTopmost(
      this.getScreen().getByText(text, { exact: true }),
    );
  }

  pressText(text: string): Promise<void> {
    return this.getByText(text).click();
  }

  pressButton(name: string): Promise<void> {
    return this.getByRole('button', name).click();
  }

  pressTab(name: string): Promise<void> {
    return this.getByRole('tab', name).click();
  }

  pressBack(): Promise<void> {
    return this.pressButton(this.t('common.back'));
  }

  fillField(label: string, text: string): Promise<void> {
    const fields = this.getScreen().getByLabel(label, { exact: true });
    return this.selectTopmost(fields).fill(text);
  }

  scrollToText(text: string): Promise<void> {
    return this.getByText(text).evaluate(element =>
      element.scrollIntoView({ block: 'center' }),
    );
  }

  async signIn({ email, password }: DemoLogin): Promise<void> {
    await this.fillField(this.t('fields.email'), email);
    await this.fillField(this.t('common.password'), password);
    await this.pressButton(this.t('signIn.submit'));
  }

  /** Signs out from Event List. */
  async signOut(): Promise<void> {
    await this.pressButton(this.t('settings.title'));
    await this.pressButton(this.t('signOut.label'));
  }

  setSwitch(label: string, isOn: boolean): Promise<void> {
    return this.page.getByLabel(label, { exact: true }).setChecked(isOn);
  }

  pressControl(name: string): Promise<void> {
    return this.page.getByRole('button', { name }).click();
  }

  async captureScreen(name: string): Promise<void> {
    await this.page.waitForTimeout(ANIMATION_DELAY_MS);
    await this.getScreen()
      .owner()
      .screenshot({ path: path.join(this.outputDirectory, `${name}.png`) });
  }

  getScreen(): FrameLocator {
    return this.page.getByTitle('Phone').contentFrame();
  }

  /** Skips screens in the background. A dialog is last in the document. */
  private selectTopmost(matches: Locator): Locator {
    return matches
      .and(this.getScreen().locator(':visible:not([aria-hidden="true"] *)'))
      .last();
  }
}
