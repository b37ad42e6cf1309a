import { expect } from '@playwright/test';
import {
  grantRadioPermissions,
  openTagsNearby,
  setRadiosState,
} from '../radios/navigation';
import { openCategory } from '../support/openCategory';
import type { ScreenEntry } from '../support/screenCatalog';

const CATEGORY_IDS = ['cellular', 'wifi', 'bluetooth', 'sim'] as const;

export const SCREENS: ScreenEntry[] = [
  ...CATEGORY_IDS.map((categoryId): ScreenEntry => ({
    name: `radios-${categoryId}`,
    phone: categoryId === 'sim' ? 'managed' : 'stock',
    async navigate(preview) {
      await grantRadioPermissions(preview);
      await openCategory(preview, categoryId);
    },
  })),
  {
    name: 'radios-wifi-denied',
    navigate: preview => openCategory(preview, 'wifi'),
  },
  {
    name: 'radios-cellular-silent',
    phone: 'silent',
    navigate: preview => openCategory(preview, 'cellular'),
  },
  {
    name: 'radios-bluetooth-off',
    async navigate(preview) {
      await setRadiosState(preview, { isBluetoothEnabled: false });
      await openCategory(preview, 'bluetooth');
    },
  },
  {
    name: 'radios-tags-denied',
    async navigate(preview) {
      await openTagsNearby(preview);
      await expect(preview.app.getByTestId('tag-scan-hero')).toBeVisible();
    },
  },
  {
    name: 'radios-tags-silent',
    phone: 'silent',
    async navigate(preview) {
      await openTagsNearby(preview);
      await expect(preview.getButton(preview.translate('retry'))).toBeVisible();
    },
  },
  {
    name: 'radios-tags-watched',
    phone: 'watched',
    async navigate(preview) {
      await grantRadioPermissions(preview);
      await openTagsNearby(preview);
      await expect(preview.getButton(/Apple AirTag/)).toBeVisible();
    },
  },
  {
    name: 'radios-tag-finder',
    phone: 'watched',
    async navigate(preview) {
      await grantRadioPermissions(preview);
      await openTagsNearby(preview);
      await preview.getButton(/Apple AirTag/).click();
      await expect(preview.app.getByTestId('tag-signal-hero')).toContainText(
        'dBm',
      );
    },
  },
];
