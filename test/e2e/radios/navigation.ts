import type { RadiosState } from '../../../dev/phones/radios/radiosState';
import { openCategory } from '../support/openCategory';
import type { Preview } from '../support/Preview';

export function grantRadioPermissions(preview: Preview) {
  return preview.page.evaluate(() =>
    window.sondaPreview.phone.system.setState(({ permissions }) => ({
      permissions: {
        ...permissions,
        'android.permission.ACCESS_COARSE_LOCATION': 'granted',
        'android.permission.ACCESS_FINE_LOCATION': 'granted',
        'android.permission.BLUETOOTH_CONNECT': 'granted',
        'android.permission.BLUETOOTH_SCAN': 'granted',
        'android.permission.READ_PHONE_STATE': 'granted',
      },
    })),
  );
}

export function setRadiosState(preview: Preview, state: Partial<RadiosState>) {
  return preview.page.evaluate(
    changes => window.sondaPreview.phone.radios.setState(changes),
    state,
  );
}

export async function openTagsNearby(preview: Preview) {
  await openCategory(preview, 'bluetooth');
  await preview.app.getByTestId('category-item').first().click();
}

/** Locates the row whose label or title is exactly `label`. */
export function getRow(preview: Preview, label: string) {
  return preview.app
    .getByRole('button')
    .filter({ has: preview.page.getByText(label, { exact: true }) });
}
