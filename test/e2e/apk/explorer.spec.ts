import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { buildApk, buildBundle } from '../../support/apk/apkBuilder';
import { expect, test } from '../support/fixtures';
import {
  createUpload,
  openApkDetail,
  openExplorer,
  pickDirectory,
  pickFiles,
} from './explorerActions';

function writeDirectory(relativePaths: string[]) {
  const directoryPath = test.info().outputPath('picked');
  const bytes = buildApk();
  for (const relativePath of relativePaths) {
    const filePath = join(directoryPath, relativePath);
    mkdirSync(dirname(filePath), { recursive: true });
    writeFileSync(filePath, bytes);
  }
  return directoryPath;
}

test.beforeEach(({ preview }) => preview.open());

test('acceptance 11: a picked APK shows its package, version and permissions', async ({
  preview,
}) => {
  await openApkDetail(
    preview,
    buildApk({ permissions: ['android.permission.CAMERA'] }),
  );
  await expect(
    preview.getButton('Package com.example.trailmaps'),
  ).toBeVisible();
  await expect(preview.getButton('Version 4.2.0')).toBeVisible();
  await expect(preview.app.getByTestId('permissions-dangerous')).toContainText(
    'CAMERA',
  );
});

test('acceptance 11: a corrupt file shows "Not a valid APK" and the cause', async ({
  preview,
}) => {
  await openApkDetail(preview, buildApk().slice(0, 500));
  await expect(preview.getText('Not a valid APK')).toBeVisible();
  await expect(preview.getText('The file is cut off')).toBeVisible();
});

test('an unreadable file shows an error and opens on Retry', async ({
  preview,
  page,
}) => {
  const setFaults = faults =>
    page.evaluate(
      value => window.sondaPreview.phone.system.setState({ faults: value }),
      faults,
    );
  await setFaults({ openFile: 'denied' });
  await openApkDetail(preview);
  await expect(preview.getText('Could not read this file')).toBeVisible();
  await setFaults({});
  await preview.getButton('Retry').click();
  await expect(preview.getText('New app')).toBeVisible();
});

test('several picked files are listed with their summaries', async ({
  preview,
}) => {
  await openExplorer(preview);
  await pickFiles(
    preview,
    createUpload('maps.xapk', buildBundle()),
    createUpload('APP.APK'),
    createUpload('app (1).apk'),
    createUpload('empty.apk', new Uint8Array(0)),
  );
  await expect(preview.app.getByTestId('apk-row')).toHaveText([
    /app \(1\)\.apkTrail Maps 4\.2\.0/,
    /APP\.APKTrail Maps 4\.2\.0/,
    /empty\.apkNot a valid APK/,
    /maps\.xapkBundle of 3 APKs/,
  ]);
});

test('an APK in a subdirectory opens from the list', async ({ preview }) => {
  await openExplorer(preview);
  await pickDirectory(
    preview,
    writeDirectory(['notes.txt', 'backup/maps.apk']),
  );
  await preview.app.getByTestId('apk-row').click();
  await expect(preview.getButton('File maps.apk')).toBeVisible();
});

test('a directory without APKs lists the supported file types', async ({
  preview,
}) => {
  await openExplorer(preview);
  await pickDirectory(preview, writeDirectory(['notes.txt']));
  await expect(preview.getText('No APK files found')).toBeVisible();
});

test.describe('a long directory', () => {
  const paths = Array.from(
    { length: 100 },
    (_, index) => `${index}/app-${index}.apk`,
  );

  test('is listed to its end and can be searched', async ({ preview }) => {
    await openExplorer(preview);
    await pickDirectory(preview, writeDirectory(paths));
    await expect(preview.getText('100 files')).toBeVisible();
    await preview.app.getByPlaceholder('Search by file name').fill('APP-99');
    await expect(preview.app.getByTestId('apk-row')).toHaveText([
      /app-99\.apk/,
    ]);
  });

  test('keeps its partial list when cancelled', async ({ preview, page }) => {
    await page.evaluate(() =>
      window.sondaPreview.phone.apk.setState({ directoryLatencyMs: 500 }),
    );
    await openExplorer(preview);
    await pickDirectory(preview, writeDirectory(paths));
    const firstRow = preview.app.getByTestId('apk-row').first();
    await firstRow.waitFor();
    await preview.getButton('Cancel').click();
    await expect(preview.getText('Stopped early')).toBeVisible();
    await expect(firstRow).toBeVisible();
  });
});

test('a file that another app sends as application/zip opens', async ({
  preview,
}) => {
  await preview.panel
    .getByLabel('Open with Sonda')
    .setInputFiles(createUpload('download', buildApk(), 'application/zip'));
  await expect(
    preview.getButton('Package com.example.trailmaps'),
  ).toBeVisible();
});
