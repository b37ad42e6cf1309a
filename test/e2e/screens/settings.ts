import type { ScreenEntry } from '../support/screenCatalog';

export const SCREENS: ScreenEntry[] = [
  {
    name: 'onboarding',
    settings: { onboardingDone: false },
    navigate: preview => preview.waitUntilLoaded(),
  },
  { name: 'settings', navigate: preview => preview.openTab('Settings') },
  {
    name: 'settings-delete-dialog',
    async navigate(preview) {
      await preview.openTab('Settings');
      await preview.app.getByTestId('delete-all').click();
    },
  },
  {
    name: 'settings-capture-dialog',
    async navigate(preview) {
      await preview.openTab('Settings');
      await preview.app.getByTestId('share-capture').click();
    },
  },
  {
    name: 'settings-capture-preparing',
    phone: 'crowded',
    async navigate(preview) {
      await preview.page.evaluate(() =>
        window.sondaPreview.phone.apps.setState({ readLatencyMs: 100 }),
      );
      await preview.openTab('Settings');
      await preview.app.getByTestId('share-capture').click();
      await preview.app.getByRole('dialog').getByRole('switch').check();
      await preview.getButton(preview.translate('share')).click();
      await preview
        .getText(preview.translate('settings:capture.preparing'))
        .waitFor();
    },
  },
  {
    name: 'settings-about',
    async navigate(preview) {
      await preview.openTab('Settings');
      await preview.app.getByTestId('open-about').click();
    },
  },
];
