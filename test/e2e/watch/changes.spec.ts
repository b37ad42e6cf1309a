import { PACKAGE_NAMES } from '../../../dev/phones/apps/packageNames';
import { runAudit } from '../audit/auditSteps';
import { seedReports } from '../audit/seedReports';
import { expect, test } from '../support/fixtures';
import { compareFirstTwoReports } from './watchSteps';

test('an audit lists what changed since the previous one', async ({
  preview,
}) => {
  await preview.open();
  await runAudit(preview);
  await preview.panel.getByLabel('Access of').selectOption(PACKAGE_NAMES.chat);
  await preview.panel.getByLabel('Notification access').check();
  await preview.panel.getByLabel('Signer SHA-1').fill('b2'.repeat(20));
  await preview.panel.getByRole('button', { name: 'Remove app' }).click();
  await runAudit(preview);

  await expect(preview.app.getByTestId('changes-powersGained')).toContainText(
    /Bubble Chat.*Read notifications/,
  );
  await expect(preview.app.getByTestId('changes-signerChanged')).toContainText(
    'Bubble Chat',
  );
  await expect(preview.app.getByTestId('changes-removed')).toContainText(
    'Screen Lock Plus',
  );
});

test('a comparison lists the app that was added between two reports', async ({
  preview,
}) => {
  await preview.open();
  await seedReports(preview, ['stock', 'watched']);
  await compareFirstTwoReports(preview);
  await expect(preview.app.getByTestId('changes-added')).toContainText(
    /System Update Service.*Read the screen/,
  );
});

test('a report without a readable inventory still compares its checks', async ({
  preview,
}) => {
  await preview.open();
  await seedReports(preview, ['stock', 'managed'], {
    'report/1/inventory': '{',
  });
  await compareFirstTwoReports(preview);
  await expect(preview.getText(/apps cannot be compared/)).toBeVisible();
  await expect(preview.app.getByTestId('change-admin')).toBeVisible();
});
