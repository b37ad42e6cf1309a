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
    name: 'settings-about',
    async navigate(preview) {
      await preview.openTab('Settings');
      await preview.app.getByTestId('open-about').click();
    },
  },
];
