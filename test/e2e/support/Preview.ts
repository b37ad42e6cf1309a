import { expect, type Locator, type Page } from '@playwright/test';
import type { PhoneProfile } from '../../../dev/phones/profiles';
import { createI18n } from '../../../src/i18n/createI18n';
import type { TabName } from '../../../src/routes/screenLoaders';
import {
  createDefaultSettings,
  type Settings,
} from '../../../src/store/settingsStore';

export interface OpenOptions {
  phone?: PhoneProfile;
  settings?: Partial<Settings>;
}

/** Page object for the preview: the app in its frame, and the panel beside it. */
export class Preview {
  readonly app: Locator;
  readonly panel: Locator;
  readonly screenTitle: Locator;
  /** The newest share, copy or settings shortcut in the panel. */
  readonly lastActivity: Locator;
  /** Translates with the language passed to `open`: `translate('apps:title')`. */
  translate = createI18n('en').t;

  constructor(readonly page: Page) {
    this.app = page.locator('#root');
    this.panel = page.locator('#panel');
    this.screenTitle = this.app
      .getByTestId('screen-title')
      .filter({ visible: true });
    this.lastActivity = this.panel.locator('article').first();
  }

  /** Starts the app with empty storage and onboarding completed. */
  async open({ phone = 'stock', settings }: OpenOptions = {}) {
    const data = {
      ...createDefaultSettings('en'),
      onboardingDone: true,
      ...settings,
    };
    this.translate = createI18n(data.language).t;
    await this.seedStorage({ settings: JSON.stringify({ version: 1, data }) });
    await this.page.goto(`/?phone=${phone}`);
    await expect(this.screenTitle).toBeVisible();
  }

  /** Replaces the saved data. Leaves the page on an empty document. */
  async seedStorage(entries: Record<string, string>) {
    await this.page.route(
      '/empty',
      route =>
        route.fulfill({
          contentType: 'text/html',
          body: '<link rel="icon" href="data:,">',
        }),
      { times: 1 },
    );
    await this.page.goto('/empty');
    await this.page.evaluate(savedEntries => {
      localStorage.clear();
      for (const [key, value] of Object.entries(savedEntries)) {
        localStorage.setItem(`sonda:${key}`, value);
      }
    }, entries);
  }

  /** Restarts the app. Saved data stays; the simulated phone is reset. */
  async restart() {
    await this.page.reload();
    await expect(this.screenTitle).toBeVisible();
  }

  async openTab(name: TabName) {
    await this.app.getByTestId(`tab-${name}`).click();
  }

  async goBack() {
    await this.getButton(this.translate('back')).click();
  }

  /** Matches the whole accessible name when `name` is a string. */
  getButton(name: string | RegExp) {
    return this.app.getByRole('button', { name, exact: true });
  }

  /** Matches text on the visible screen only. */
  getText(text: string | RegExp) {
    return this.app.getByText(text).filter({ visible: true });
  }

  async waitUntilLoaded() {
    await expect(this.screenTitle).toBeVisible();
    await expect(
      this.app.getByTestId('loading').filter({ visible: true }),
    ).toHaveCount(0);
  }

  async swipeLeft(row: Locator) {
    await row.hover();
    const { x, y, width, height } = (await row.boundingBox())!;
    await this.page.mouse.move(x + width * 0.75, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + 8, y + height / 2, { steps: 12 });
    await this.page.mouse.up();
  }

  readCallCounts() {
    return this.page.evaluate(() => window.sondaPreview.callCounts);
  }
}
