import { createHash } from 'node:crypto';
import { buildApk, DEFAULT_CERTIFICATE } from '../../support/apk/apkBuilder';
import {
  LISTED_SHA1,
  SAMPLE_YAML,
} from '../../support/watch/indicatorFixtures';
import { openApkDetail } from '../apk/explorerActions';
import { runAudit } from '../audit/auditSteps';
import { expect, test } from '../support/fixtures';
import { importList, openKnownStalkerware, pickListFile } from './watchSteps';

test('without a list, the row reports that none is loaded and does not pass', async ({
  preview,
}) => {
  await preview.open();
  await runAudit(preview);
  await expect(preview.app.getByTestId('finding-stalkerware')).toContainText(
    /no stalkerware list was added.*Unknown/,
  );
});

test('a listed name alone is a possible match', async ({ preview }) => {
  await preview.open({ phone: 'watched' });
  await importList(preview, `\ufeff${SAMPLE_YAML.replaceAll('\n', '\r\n')}`);
  await expect(preview.app.getByTestId('hero-stalkerware')).toContainText(
    '1 possible match, by name only',
  );
});

test('a certificate on the bundled list leads the audit', async ({
  preview,
}) => {
  await preview.open({ phone: 'watched' });
  await preview.panel.getByLabel('Bundle an ioc.yaml').setInputFiles({
    name: 'ioc.yaml',
    mimeType: 'application/yaml',
    buffer: Buffer.from(SAMPLE_YAML),
  });
  await preview.panel.getByLabel('Signer SHA-1').fill(LISTED_SHA1);
  await runAudit(preview);
  await expect(preview.app.getByTestId('audit-score')).toContainText(
    '1 app matches known stalkerware',
  );
});

test('an invalid file shows an error and keeps the previous list', async ({
  preview,
}) => {
  await preview.open();
  await importList(preview);
  await pickListFile(preview, '<!DOCTYPE html><html></html>');
  await expect(preview.getText(/This is a saved web page/)).toBeVisible();

  await preview.restart();
  await openKnownStalkerware(preview);
  await expect(preview.app.getByTestId('list-stalkerware')).toContainText(
    'Entries2',
  );
});

test('a truncated list replaces the earlier one only after a question', async ({
  preview,
}) => {
  await preview.open();
  await importList(preview);
  await pickListFile(
    preview,
    SAMPLE_YAML.slice(0, SAMPLE_YAML.indexOf('  c2:')),
  );
  await expect(preview.app.getByRole('dialog')).toContainText(
    'Use a shorter list?',
  );
  await expect(preview.app.getByTestId('list-stalkerware')).toContainText(
    'Entries2',
  );
  await preview.getButton('Replace').click();
  await expect(preview.app.getByTestId('list-stalkerware')).toContainText(
    'Entries1',
  );
});

test('a list that cannot be stored is reported as not imported', async ({
  preview,
}) => {
  await preview.open();
  await preview.page.evaluate(() =>
    window.sondaPreview.phone.system.setState({ isStorageFull: true }),
  );
  await openKnownStalkerware(preview);
  await pickListFile(preview, SAMPLE_YAML);
  await expect(preview.getText(/Could not save/)).toBeVisible();
  await expect(preview.getText('No stalkerware list yet')).toBeVisible();
});

test('a picked APK is matched by its certificate', async ({ preview }) => {
  await preview.open();
  await importList(
    preview,
    SAMPLE_YAML.replace(
      LISTED_SHA1.toUpperCase(),
      createHash('sha1').update(DEFAULT_CERTIFICATE.bytes).digest('hex'),
    ),
  );
  await preview.restart();
  await openApkDetail(preview, buildApk());
  await expect(
    preview.getText(
      /Strong match: its signing certificate is listed under NightOwl/,
    ),
  ).toBeVisible();
});

test('a list without a match still points to a flagged app', async ({
  preview,
}) => {
  await preview.open({ phone: 'watched' });
  await importList(
    preview,
    '- name: Other\n  type: stalkerware\n  packages:\n  - com.example.other\n',
  );
  await expect(preview.getText(/^1 app is not on the list/)).toBeVisible();

  await preview.getButton('Who can watch').click();
  await expect(preview.app.getByTestId('hero-watchers')).toBeVisible();
});
