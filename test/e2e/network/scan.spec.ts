import { expect, test } from '../support/fixtures';
import {
  cancelScan,
  getHostRow,
  getScanHero,
  openNetworkScan,
  runScanToEnd,
  startStalledScan,
} from '../support/networkScan';

test.beforeEach(async ({ preview }) => {
  await preview.open();
  await openNetworkScan(preview);
});

test('acceptance 9: on mobile data the scan is disabled until Wi-Fi returns', async ({
  preview,
}) => {
  const connection = preview.panel.getByLabel('Connection', { exact: true });
  await preview.goBack();
  await connection.selectOption('mobile');
  await openNetworkScan(preview);
  await expect(preview.getText('Connect to Wi-Fi to scan')).toBeVisible();
  await expect(preview.getButton('Scan')).toBeDisabled();

  await connection.selectOption('wifi');
  await expect(preview.getButton('Scan')).toBeEnabled();
  expect(await preview.readCallCounts()).not.toHaveProperty('runNetworkScan');
});

test('acceptance 10: a label is shown again in the next scan', async ({
  preview,
}) => {
  const row = getHostRow(preview, '192.168.1.12');
  await runScanToEnd(preview);
  await expect(row).toHaveAccessibleName(/^Study LaserWorks/);
  await row.click();
  await preview.app.getByRole('textbox', { name: 'Label' }).fill('Printer');
  await preview.getButton('Save').click();

  await preview.restart();
  await openNetworkScan(preview);
  await runScanToEnd(preview);
  await expect(row).toHaveAccessibleName(/^Printer.*Study LaserWorks/);
});

test('the second scan marks the new device and lists the one that left', async ({
  preview,
}) => {
  await runScanToEnd(preview);
  await preview.panel.getByLabel('A guest’s phone has joined').check();
  await preview.panel.getByLabel('The kitchen speaker is on').uncheck();
  await runScanToEnd(preview);

  await getScanHero(preview).hover();
  await preview.page.mouse.wheel(0, 3000);
  await expect(preview.app.getByTestId('gone-host-row')).toContainText(
    'Kitchen',
  );
  await preview.app.getByRole('radio', { name: 'New 1' }).click();
  await expect(getHostRow(preview, '192.168.1.')).toHaveText([
    /Galaxy-A55.*New/,
  ]);
});

test('a scan continues while another tab is open', async ({ preview }) => {
  await startStalledScan(preview);
  await preview.goBack();
  await preview.openTab('Settings');
  await preview.panel.getByLabel('The sweep stalls halfway').uncheck();
  await openNetworkScan(preview);
  await expect(preview.getButton('Scan')).toBeVisible();
  await expect(getScanHero(preview)).toContainText('11 devices');
});

test('cancelling keeps the hosts and marks the result as partial', async ({
  preview,
}) => {
  await startStalledScan(preview);
  await cancelScan(preview);
  await expect(getScanHero(preview)).toContainText(/10 devices.*Partial/);
});

test('losing Wi-Fi keeps the hosts and names the cause', async ({
  preview,
}) => {
  await startStalledScan(preview);
  await preview.panel
    .getByLabel('Connection', { exact: true })
    .selectOption('mobile');
  await expect(
    preview.getText(preview.translate('network:endings.wifiLost.title')),
  ).toBeVisible();
  await expect(getScanHero(preview)).toContainText(/10 devices.*Partial/);
});

test('a blocking VPN is named as the cause', async ({ preview }) => {
  await preview.panel.getByLabel('A VPN blocks local traffic').check();
  await runScanToEnd(preview);
  await expect(preview.getText('A VPN is blocking the scan')).toBeVisible();
});

test('the range follows the subnet', async ({ preview }) => {
  const subnet = preview.panel.getByLabel('Subnet');
  await subnet.selectOption('slash16');
  await expect(getScanHero(preview)).toContainText('172.20.7.1 – 172.20.7.254');
  await expect(preview.getText('This network is wider (/16)')).toBeVisible();
  await subnet.selectOption('slash28');
  await expect(getScanHero(preview)).toContainText(
    '192.168.1.33 – 192.168.1.46',
  );
  await subnet.selectOption('noIpv4');
  await expect(preview.getText('No IPv4 address on this Wi-Fi')).toBeVisible();
});

test('with location denied, a nameless host is not shown as trusted', async ({
  preview,
}) => {
  await preview.panel.getByLabel('Precise location').selectOption('denied');
  await expect(getScanHero(preview)).toContainText('Wi-Fi network');
  await runScanToEnd(preview);
  const row = getHostRow(preview, '192.168.1.17');
  await row.click();
  await preview.app.getByRole('switch', { name: 'Trusted' }).click();
  await preview.getButton('Save').click();
  await expect(row).toContainText('Not shown as trusted');
  await expect(
    preview.app.getByRole('radio', { name: 'Trusted 0' }),
  ).toBeVisible();
});

test('the dialog leads from a fresh install to trusting a nameless host', async ({
  preview,
}) => {
  const row = getHostRow(preview, '192.168.1.17');
  await runScanToEnd(preview);
  await row.click();
  await preview.app.getByRole('switch', { name: 'Trusted' }).click();
  await preview.getButton('Save and set up').click();
  const grantButton = preview.getButton(preview.translate('grantPermission'));
  await grantButton.click();
  await expect(grantButton).toHaveCount(0);
  await preview.goBack();

  await runScanToEnd(preview);
  await row.click();
  await preview.getButton('Save').click();
  await expect(
    preview.app.getByRole('radio', { name: 'Trusted 1' }),
  ).toBeVisible();
});

test('a label that cannot be saved stays in its dialog', async ({
  preview,
}) => {
  await runScanToEnd(preview);
  await preview.panel.getByLabel('Storage is full').check();
  await getHostRow(preview, '192.168.1.12').click();
  const input = preview.app.getByRole('textbox', { name: 'Label' });
  await input.fill('Study');
  await preview.getButton('Save').click();
  await expect(preview.getText('Could not save')).toBeVisible();
  await expect(input).toHaveValue('Study');
});
