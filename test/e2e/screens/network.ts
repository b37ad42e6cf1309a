import { expect } from '@playwright/test';
import { GUEST_PHONE, PRINTER } from '../../../dev/phones/network/homeDevices';
import {
  cancelScan,
  getHostRow,
  openNetworkScan,
  restartWithSavedScans,
  runScanToEnd,
  startStalledScan,
} from '../support/networkScan';
import type { Preview } from '../support/Preview';
import type { ScreenEntry } from '../support/screenCatalog';

function prepareSavedScans(preview: Preview) {
  return restartWithSavedScans(preview, 3);
}

async function openSavedScans(preview: Preview) {
  await openNetworkScan(preview);
  await preview.getButton(preview.translate('network:saved.title')).click();
  await expect(preview.app.getByTestId('saved-scan-row')).toHaveCount(3);
}

export const SCREENS: ScreenEntry[] = [
  { name: 'network-ready-wide', phone: 'managed', navigate: openNetworkScan },
  { name: 'network-silent', phone: 'silent', navigate: openNetworkScan },
  {
    name: 'network-off-wifi',
    async navigate(preview) {
      await preview.page.evaluate(() =>
        window.sondaPreview.phone.radios.setState({ connectionType: 'mobile' }),
      );
      await openNetworkScan(preview);
    },
  },
  {
    name: 'network-scanning',
    async navigate(preview) {
      await openNetworkScan(preview);
      await startStalledScan(preview);
    },
  },
  {
    name: 'network-crowded',
    phone: 'crowded',
    async navigate(preview) {
      await openNetworkScan(preview);
      await runScanToEnd(preview);
    },
  },
  {
    name: 'network-changes',
    async navigate(preview) {
      await openNetworkScan(preview);
      await runScanToEnd(preview);
      await preview.page.evaluate(
        devices => window.sondaPreview.phone.network.setState({ devices }),
        [GUEST_PHONE, PRINTER],
      );
      await runScanToEnd(preview);
    },
  },
  {
    name: 'network-label-dialog',
    async navigate(preview) {
      await openNetworkScan(preview);
      await startStalledScan(preview);
      await cancelScan(preview);
      await getHostRow(preview, '192.168.1.12').click();
      await expect(preview.app.getByRole('dialog')).toBeVisible();
    },
  },
  {
    name: 'network-trust-dialog',
    async navigate(preview) {
      await openNetworkScan(preview);
      await startStalledScan(preview);
      await cancelScan(preview);
      await getHostRow(preview, '192.168.1.17').click();
      await preview.app.getByRole('switch').click();
    },
  },
  {
    name: 'network-vpn-blocked',
    async navigate(preview) {
      await preview.page.evaluate(() => {
        window.sondaPreview.phone.radios.setState({ isVpnActive: true });
        window.sondaPreview.phone.network.setState({ allowsVpnBypass: false });
      });
      await openNetworkScan(preview);
      await runScanToEnd(preview);
    },
  },
  {
    name: 'network-saved-scans',
    prepareSavedData: prepareSavedScans,
    navigate: openSavedScans,
  },
  {
    name: 'network-saved-scan',
    prepareSavedData: prepareSavedScans,
    async navigate(preview) {
      await openSavedScans(preview);
      await preview.app.getByTestId('saved-scan-row').first().click();
      await expect(getHostRow(preview, '192.168.1.12')).toBeVisible();
    },
  },
];
