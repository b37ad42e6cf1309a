import { expect, test } from '../support/fixtures';

test('onboarding appears only once', async ({ preview, page }) => {
  await page.goto('/');
  await preview.getButton('Get started').click();
  await preview.restart();
  await expect(preview.app.getByRole('tablist')).toBeVisible();
});

test('the usage access row opens its settings page', async ({
  preview,
  page,
}) => {
  await page.goto('/');
  await preview.getButton(/Grant usage access/).click();
  await expect(preview.lastActivity).toContainText('USAGE_ACCESS_SETTINGS');
});

for (const [locale, expectedTitle] of [
  ['pt-BR', 'Boas-vindas ao Sonda'],
  ['es-419', 'Te presentamos Sonda'],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test('onboarding starts in the system language', async ({
      preview,
      page,
    }) => {
      await page.goto('/');
      await expect(preview.screenTitle).toHaveText(expectedTitle);
    });
  });
}
