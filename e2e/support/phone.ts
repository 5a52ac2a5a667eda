import { expect, test, type Locator, type Page } from '@playwright/test';
import { resolve } from 'node:path';

import type { FakePosition } from '../../dev/fakes/location.fake';
import logins from '../../dev/logins.json';
import type {} from '../../dev/preview/preview.interface';
import type {
  Language,
  PermissionName,
  PermissionStatus,
} from '../../src/platform';

const SCREENSHOT_DIRECTORY = resolve(__dirname, '../../screenshots');
const SAFE_AREA_INSETS = { top: 24, bottom: 16 };

export interface Display {
  language: Language;
  /** The system's text size, applied to screenshots. */
  fontScale: number;
}

/** Runs in the page. A browser has no system text size, so this enlarges each text element. */
function scaleText(fontScale: number): void {
  const selector = '[dir=auto]:not([data-scaled])';
  for (const element of document.querySelectorAll<HTMLElement>(selector)) {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    if (fontFamily.includes('IBMPlex')) {
      element.dataset.scaled = '';
      element.style.fontSize = `${parseFloat(fontSize) * fontScale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * fontScale}px`;
    }
  }
}

/** One running app, operated as its user and the control panel would. */
export class Phone {
  constructor(readonly page: Page, readonly display: Display) {}

  async launchApp(serverUrl: string): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: SAFE_AREA_INSETS,
    });
    await this.page.goto(`${process.env.PREVIEW_URL}?server=${serverUrl}`);
    await expect(this.getButton('Sign in')).toBeVisible();
    if (this.display.language === 'ar') {
      await this.getButton('العربية').click();
    }
  }

  /** Signs in without typing, and waits for the tab bar. */
  async signIn(staffId: string): Promise<void> {
    await this.page.evaluate(
      ([id, password]) => window.preview.signIn(id, password),
      [staffId, logins.password] as const,
    );
    await expect(this.page.getByRole('tablist')).toBeVisible();
  }

  async restartApp(): Promise<void> {
    await this.page.reload();
    await expect(this.page.getByRole('tablist')).toBeVisible();
  }

  /** The text of `key`, such as `fare:addFare`, in the app's language. */
  translateKey(key: string, values: object = {}): Promise<string> {
    return this.page.evaluate(
      ([name, options]) =>
        String(window.preview.services.i18n.t(name as never, options as never)),
      [key, values] as const,
    );
  }

  /** Presses the button whose label is the text of `key`. */
  async pressKey(key: string, values?: object): Promise<void> {
    await this.getButton(await this.translateKey(key, values))
      .last()
      .click();
  }

  async selectKey(key: string): Promise<void> {
    const name = await this.translateKey(key);
    await this.page.getByRole('radio', { name }).first().click();
  }

  async fillKey(key: string, text: string): Promise<void> {
    await this.getField(await this.translateKey(key)).fill(text);
  }

  async waitForKey(key: string, values?: object): Promise<void> {
    await this.getText(await this.translateKey(key, values))
      .first()
      .waitFor();
  }

  /** Matches a string exactly. Screens under the top one are ignored. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  getField(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  openTab(label: string): Promise<void> {
    return this.page.getByRole('tab', { name: label }).click();
  }

  setAirplaneMode(isOn: boolean): Promise<void> {
    return this.page.evaluate(
      value => window.preview.setAirplaneMode(value),
      isOn,
    );
  }

  setPermission(name: PermissionName, status: PermissionStatus): Promise<void> {
    return this.page.evaluate(
      values => window.preview.setPermission(...values),
      [name, status] as const,
    );
  }

  setPosition(position: FakePosition | null): Promise<void> {
    return this.page.evaluate(
      value => window.preview.adapters.location.setPosition(value),
      position,
    );
  }

  /** Writes screenshots/<project>/<name>.png once the screen has settled. */
  async saveScreenshot(name: string): Promise<void> {
    await this.page.evaluate(() => document.fonts.ready);
    await this.page.waitForTimeout(400);
    if (this.display.fontScale !== 1) {
      await this.page.evaluate(scaleText, this.display.fontScale);
      await this.page.waitForTimeout(300);
    }
    const directory = resolve(SCREENSHOT_DIRECTORY, test.info().project.name);
    await this.page.screenshot({ path: resolve(directory, `${name}.png`) });
  }
}
