import { PACKAGE_NAMES } from '../../../dev/phones/apps/packageNames';
import { runAudit } from '../audit/auditSteps';
import { expect, test } from '../support/fixtures';
import { openWhoCanWatch } from './watchSteps';

const FLAGGED_CARD_ID = `flagged-${PACKAGE_NAMES.monitoringApp}`;
const SERIOUS_HEADLINE = '1 app may be watching this phone';

test('the audit of a watched phone shows the app first, with its reasons', async ({
  preview,
}) => {
  await preview.open({ phone: 'watched' });
  await runAudit(preview);

  await expect(preview.app.getByTestId('audit-score')).toContainText(
    SERIOUS_HEADLINE,
  );
  const firstResult = preview.app
    .getByTestId(/^(flagged-com|check-|finding-)/)
    .first();
  await expect(firstResult).toHaveAttribute('data-testid', FLAGGED_CARD_ID);
  await expect(firstResult).toBeInViewport();
  await expect(firstResult).toContainText(
    /Installed from a file.*looks like part of the system.*several sensitive powers/,
  );
  await expect(
    preview.app
      .getByTestId(/^check-/)
      .filter({ hasText: PACKAGE_NAMES.monitoringApp }),
  ).toHaveCount(0);
});

test('the page that revokes it is two taps from the audit, after a warning', async ({
  preview,
}) => {
  await preview.open({ phone: 'watched' });
  await runAudit(preview);

  await preview.app.getByTestId(FLAGGED_CARD_ID).click();
  await expect(preview.screenTitle).toHaveText('App access');
  await expect(
    preview.getText(/can alert whoever installed it/),
  ).toBeInViewport();
  await preview.app.getByTestId('revoke-screen').click();
  await expect(preview.lastActivity).toContainText(
    'android.settings.ACCESSIBILITY_SETTINGS',
  );
});

test('the dashboard leads with the serious finding after a restart', async ({
  preview,
}) => {
  await preview.open({ phone: 'watched' });
  await runAudit(preview);
  await preview.restart();
  await expect(preview.getText(SERIOUS_HEADLINE)).toBeVisible();
});

test('the stock phone raises no new warning', async ({ preview }) => {
  await preview.open();
  await runAudit(preview);
  await expect(preview.app.getByTestId('finding-watchers')).toContainText(
    'No app stands out',
  );
  await expect(preview.app.getByTestId('findings')).not.toContainText(
    /Warn|Fail/,
  );
});

test('a password manager and a screen reader are listed, not flagged', async ({
  preview,
}) => {
  await preview.open();
  await openWhoCanWatch(preview);
  await preview.app.getByTestId('power-screen').click();
  await expect(preview.getButton(/VaultKey Passwords/)).toBeVisible();
  await expect(preview.getButton(/ClearVoice Screen Reader/)).toBeVisible();
  await expect(preview.getText(/Worth a look|Look at this first/)).toHaveCount(
    0,
  );
});

test('a power revoked in Android’s settings disappears on return', async ({
  preview,
}) => {
  await preview.open({ phone: 'watched' });
  await openWhoCanWatch(preview);
  await preview.app.getByTestId(FLAGGED_CARD_ID).click();
  await expect(preview.app.getByTestId('revoke-screen')).toBeVisible();

  await preview.panel.getByLabel('Accessibility service').uncheck();
  await expect(preview.app.getByTestId('revoke-screen')).toHaveCount(0);
  await expect(preview.app.getByTestId('revoke-notifications')).toBeVisible();
});

test('a phone that reveals nothing shows no zero counts', async ({
  preview,
}) => {
  await preview.open({ phone: 'silent' });
  await openWhoCanWatch(preview);
  await expect(preview.getText('The apps could not be read')).toBeVisible();
  await expect(
    preview.app.getByTestId(/^power-/).filter({ hasText: /\d/ }),
  ).toHaveCount(0);
});

test('the apps list filters by power and by install source', async ({
  preview,
}) => {
  await preview.open({ phone: 'watched' });
  await preview.openTab('Apps');
  await preview.app
    .getByRole('checkbox', { name: 'Read the screen 4' })
    .click();
  await expect(preview.getButton(/VaultKey Passwords/)).toBeVisible();

  await preview.app
    .getByRole('checkbox', { name: 'Installed from a file 1' })
    .click();
  await expect(
    preview.app.getByRole('radio', { name: 'All 1', exact: true }),
  ).toBeVisible();
  await expect(preview.getButton(/System Update Service/)).toBeVisible();
});

test('App detail shows why an app is flagged', async ({ preview }) => {
  await preview.open({ phone: 'watched' });
  await preview.openTab('Apps');
  await preview.app
    .getByPlaceholder(preview.translate('apps:searchPlaceholder'))
    .fill(PACKAGE_NAMES.monitoringApp);
  await preview.getButton(/System Update Service/).click();
  await expect(preview.app.getByTestId(FLAGGED_CARD_ID)).toContainText(
    'looks like part of the system',
  );
});

test('App detail lists the powers of an app that is not flagged', async ({
  preview,
}) => {
  await preview.open();
  await preview.openTab('Apps');
  await preview.app
    .getByPlaceholder(preview.translate('apps:searchPlaceholder'))
    .fill('VaultKey');
  await preview.getButton(/VaultKey Passwords/).click();
  await preview.app.getByTestId('app-powers').click();
  await expect(preview.app.getByTestId('revoke-screen')).toBeVisible();
});

test('the Security tab leads to the tag scan', async ({ preview }) => {
  await preview.open();
  await preview.openTab('Security');
  await preview.app.getByTestId('open-tag-scan').click();
  await expect(preview.screenTitle).toHaveText(['Tags nearby']);
});
