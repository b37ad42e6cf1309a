import { expect } from '@playwright/test';
import { createSavedScanEntries } from '../../support/networkScans';
import type { Preview } from './Preview';

export async function openNetworkScan(preview: Preview) {
  await preview.openTab('Device');
  await preview.app.getByTestId('category-networkScan').click();
  await expect(preview.screenTitle).toHaveText(
    preview.translate('network:title'),
  );
}

export async function runScanToEnd(preview: Preview) {
  const { runNetworkScan: previousCount = 0 } = await preview.readCallCounts();
  const scanButton = preview.getButton(preview.translate('network:scan'));
  await scanButton.click();
  await expect
    .poll(() => preview.readCallCounts())
    .toMatchObject({ runNetworkScan: previousCount + 1 });
  await expect(scanButton).toBeVisible();
}

/** Starts a scan that stops advancing halfway through its first pass. */
export async function startStalledScan(preview: Preview) {
  await preview.page.evaluate(() =>
    window.sondaPreview.phone.network.setState({ isScanStalled: true }),
  );
  await preview.getButton(preview.translate('network:scan')).click();
  await expect(getScanHero(preview)).toContainText(
    preview.translate('network:progress.firstPass', {
      completedCount: 130,
      totalCount: 253,
    }),
  );
}

export async function cancelScan(preview: Preview) {
  await preview.getButton(preview.translate('network:cancelScan')).click();
}

export function getScanHero(preview: Preview) {
  return preview.app.getByTestId('scan-hero').filter({ visible: true });
}

export function getHostRow(preview: Preview, text: string) {
  return preview.app
    .getByTestId('host-row')
    .filter({ visible: true, hasText: text });
}

export async function restartWithSavedScans(preview: Preview, count: number) {
  await preview.page.evaluate(entries => {
    for (const [key, value] of Object.entries(entries))
      localStorage.setItem(`sonda:${key}`, value);
  }, createSavedScanEntries(count));
  await preview.restart();
}
