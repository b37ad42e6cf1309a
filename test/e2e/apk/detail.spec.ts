import {
  buildApk,
  buildBundle,
  DEFAULT_CERTIFICATE,
} from '../../support/apk/apkBuilder';
import { expect, test } from '../support/fixtures';
import {
  CHAT_UPDATE,
  installEarlierChatVersion,
  openApkDetail,
} from './explorerActions';

test.beforeEach(({ preview }) => preview.open());

test('an update shows its versions and permission changes', async ({
  preview,
}) => {
  await installEarlierChatVersion(preview);
  await openApkDetail(preview, buildApk(CHAT_UPDATE));
  await expect(preview.app.getByTestId('apk-impact')).toContainText(
    'UpdateFrom 4.1.0 (41) to 4.2.0 (42)1 permission added1 permission removed',
  );
  await expect(preview.app.getByTestId('apk-permissions-added')).toContainText(
    'READ_SMS',
  );
});

test('a file with another signer is shown as refused', async ({ preview }) => {
  await openApkDetail(preview, buildApk(CHAT_UPDATE));
  await expect(preview.app.getByTestId('apk-impact')).toContainText(
    'Unlikely to install',
  );
  await expect(preview.app.getByTestId('apk-findings')).toContainText(
    'Another signer',
  );
});

for (const [parserResult, expectedStatus, expectedFinding] of [
  ['never', 'Not checked', 'Claims the same signer'],
  ['always', 'Verified', 'Same signer'],
  ['withoutCertificates', 'Does not verify', 'The signature does not verify'],
]) {
  test(`"${expectedStatus}" comes with the finding "${expectedFinding}"`, async ({
    preview,
  }) => {
    await preview.panel
      .getByLabel('Android’s signature check')
      .selectOption(parserResult);
    await installEarlierChatVersion(preview);
    await openApkDetail(preview, buildApk(CHAT_UPDATE));
    await expect(preview.app.getByTestId('apk-signature')).toContainText(
      expectedStatus,
    );
    await expect(preview.app.getByTestId('apk-findings')).toContainText(
      expectedFinding,
    );
  });
}

test('verification does not delay the screen', async ({ preview, page }) => {
  await page.evaluate(() =>
    window.sondaPreview.phone.system.setState({
      faults: { parseArchive: 'hang' },
    }),
  );
  await openApkDetail(preview);
  await expect(preview.getText('New app')).toBeVisible();
  await expect(preview.getText('Checking…')).toBeVisible();
});

test('a pasted fingerprint is compared with the claimed signer', async ({
  preview,
}) => {
  await openApkDetail(preview);
  const pastedText = DEFAULT_CERTIFICATE.sha256
    .toUpperCase()
    .replace(/../g, '$&: ');
  await preview.app
    .getByLabel('Compare with a SHA-256 fingerprint')
    .fill(pastedText);
  await expect(preview.getText('Matches the claimed signer')).toBeVisible();
});

test('components are listed with the exported ones first', async ({
  preview,
}) => {
  await openApkDetail(preview, buildApk(CHAT_UPDATE));
  await preview.getButton('Activities 1 of 2 exported').click();
  await expect(preview.app.getByTestId('apk-components-activity')).toHaveText(
    /MainActivity.Exported.*AccountActivity$/,
  );
});

test('a direction override in the label is made visible', async ({
  preview,
}) => {
  await openApkDetail(
    preview,
    buildApk({ application: { label: 'Maps\u202eknab' } }),
  );
  await expect(preview.getText('Maps<U+202E>knab')).toBeVisible();
});

test('a compressed bundle lists its splits and offers no Install', async ({
  preview,
}) => {
  await openApkDetail(preview, buildBundle({ isDeflated: true }), 'maps.apkm');
  await expect(preview.app.getByTestId('apk-bundle')).toContainText(
    'split_config.arm64_v8a.apk',
  );
  await expect(preview.getButton('Install')).toHaveCount(0);
});

test('cancelling the unpacking closes its native handles', async ({
  preview,
  page,
}) => {
  await page.evaluate(() =>
    window.sondaPreview.phone.system.setState({
      faults: { inflateRangeToCache: 'hang' },
    }),
  );
  await openApkDetail(preview, buildBundle({ isDeflated: true }), 'maps.apkm');
  await preview.getButton('Cancel').click();
  await expect(preview.getText('Bundle of 3 APKs')).toBeVisible();
  const { openFile, inflateRangeToCache, closeHandle } =
    await preview.readCallCounts();
  expect(closeHandle).toBe(openFile + inflateRangeToCache);
});
