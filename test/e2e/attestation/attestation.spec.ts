import { runAudit } from '../audit/auditSteps';
import { expect, test } from '../support/fixtures';
import { startAttestation, openAttestation } from './attestationActions';

test.beforeEach(async ({ preview }) => {
  await preview.open();
  await openAttestation(preview);
});

test('the keystore is called only after the consent tap', async ({
  preview,
}) => {
  await expect(preview.getText('Android may contact Google')).toBeVisible();
  expect(await preview.readCallCounts()).not.toHaveProperty(
    'requestKeyAttestation',
  );

  await startAttestation(preview);
  await expect(
    preview.getText('The hardware vouches for a locked start'),
  ).toBeVisible();
  expect(await preview.readCallCounts()).toHaveProperty(
    'requestKeyAttestation',
    1,
  );
});

test('a result states that revocation is unknown', async ({ preview }) => {
  await startAttestation(preview);
  await expect(preview.getText('Whether the key was revoked')).toBeVisible();
});

test('an unlock that the properties hide is flagged', async ({ preview }) => {
  await preview.panel.getByLabel('Attests an unlocked boot').check();
  await startAttestation(preview);
  await expect(
    preview.getText('The hardware contradicts Android'),
  ).toBeVisible();
  await expect(preview.app.getByTestId('claim-isLocked')).toContainText(
    /Different\s*Hardware says\s*Unlocked\s*Android says\s*Locked/,
  );
});

for (const [keystore, headline] of [
  ['Software only', 'This answer proves nothing'],
  ['Broken link', 'A signature does not hold'],
  ['Replayed answer', 'This answers a different request'],
  ['Foreign root', 'Sonda does not know the signer'],
]) {
  test(`"${keystore}" is never attributed to the hardware`, async ({
    preview,
  }) => {
    await preview.panel
      .getByLabel('Keystore')
      .selectOption({ label: keystore });
    await startAttestation(preview);
    await expect(preview.getText(headline)).toBeVisible();
    await expect(preview.getText(/^Not proven$/)).toHaveCount(3);
    await expect(preview.getText(/^(Hardware says|Pass)$/)).toHaveCount(0);
  });
}

test('a failed request can be retried', async ({ preview }) => {
  await preview.panel.getByLabel('Keystore').selectOption('failure');
  await startAttestation(preview);
  await expect(preview.getText('ProviderException')).toBeVisible();

  await preview.panel.getByLabel('Keystore').selectOption('genuine');
  await preview.getButton('Retry').click();
  await expect(
    preview.getText('The hardware vouches for a locked start'),
  ).toBeVisible();
});

test('a contradiction leads the headline of a later audit', async ({
  preview,
}) => {
  await preview.panel.getByLabel('Attests an unlocked boot').check();
  await startAttestation(preview);
  await expect(
    preview.getText('The hardware contradicts Android'),
  ).toBeVisible();

  await preview.restart();
  await runAudit(preview);
  await expect(preview.app.getByTestId('audit-score')).toContainText(
    /95.*This phone’s system may be modified/,
  );
});
