import type { Preview } from '../support/Preview';
import type { ScreenEntry } from '../support/screenCatalog';

async function searchCategories(preview: Preview, query: string) {
  await preview.openTab('Device');
  await preview.app
    .getByPlaceholder(preview.translate('device:search.placeholder'))
    .fill(query);
  await preview.app
    .getByTestId('category-security')
    .waitFor({ state: 'detached' });
}

function waitForDashboard(preview: Preview) {
  return preview.app.getByTestId('dashboard').waitFor();
}

async function openCategoryList(preview: Preview) {
  await preview.openTab('Device');
  await preview.app.getByTestId('category-cpu').waitFor();
}

export const SCREENS: ScreenEntry[] = [
  { name: 'device-dashboard', navigate: waitForDashboard },
  {
    name: 'device-dashboard-silent',
    phone: 'silent',
    navigate: waitForDashboard,
  },
  {
    name: 'device-dashboard-empty',
    settings: { dashboardCards: [] },
    navigate: preview => preview.waitUntilLoaded(),
  },
  { name: 'device-list', navigate: openCategoryList },
  { name: 'device-list-silent', phone: 'silent', navigate: openCategoryList },
  {
    name: 'device-search',
    navigate: preview => searchCategories(preview, 'dns'),
  },
  {
    name: 'device-search-empty',
    navigate: preview => searchCategories(preview, 'zzz'),
  },
  {
    name: 'device-share-dialog',
    async navigate(preview) {
      await openCategoryList(preview);
      await preview
        .getButton(preview.translate('device:shareAll.action'))
        .click();
    },
  },
];
