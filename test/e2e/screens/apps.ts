import { expect } from '@playwright/test';
import { PACKAGE_NAMES } from '../../../dev/phones/apps/packageNames';
import { openAppDetail, openAppList, searchApps } from '../apps/appsPage';
import type { ScreenEntry } from '../support/screenCatalog';

export const SCREENS: ScreenEntry[] = [
  { name: 'apps-list', navigate: openAppList },
  {
    name: 'apps-user-list',
    async navigate(preview) {
      await openAppList(preview);
      await preview.app
        .getByRole('radio', { name: preview.translate('apps:scope.user') })
        .click();
    },
  },
  {
    name: 'apps-sorted-by-size',
    async navigate(preview) {
      await openAppList(preview);
      await preview.getButton(preview.translate('apps:sort.name')).click();
      await preview.app
        .getByRole('menuitem', { name: preview.translate('apps:sort.size') })
        .click();
      await expect(preview.app.getByRole('menuitem')).toHaveCount(0);
    },
  },
  {
    name: 'apps-no-matches',
    async navigate(preview) {
      await openAppList(preview);
      await searchApps(preview, 'zzz');
      await expect(
        preview.getText(preview.translate('apps:noMatches.title')),
      ).toBeVisible();
    },
  },
  {
    name: 'apps-short-list',
    async navigate(preview) {
      await preview.page.evaluate(() =>
        window.sondaPreview.phone.apps.setState({ hasVendorFilter: true }),
      );
      await openAppList(preview);
    },
  },
  {
    name: 'apps-silent',
    phone: 'silent',
    navigate: preview => preview.openTab('Apps'),
  },
  {
    name: 'apps-detail',
    navigate: preview => openAppDetail(preview, PACKAGE_NAMES.chat),
  },
  {
    name: 'apps-detail-admin',
    phone: 'managed',
    navigate: preview => openAppDetail(preview, PACKAGE_NAMES.deviceManager),
  },
  {
    name: 'apps-detail-removed',
    async navigate(preview) {
      await openAppDetail(preview, PACKAGE_NAMES.chat);
      await preview.page.evaluate(
        packageName =>
          window.sondaPreview.phone.apps.setState(({ apps }) => ({
            apps: apps.filter(app => app.packageName !== packageName),
          })),
        PACKAGE_NAMES.chat,
      );
      await expect(
        preview.getText(preview.translate('apps:detail.removed.title')),
      ).toBeVisible();
    },
  },
];
