import { openHistory, openSaveDialog, runAudit } from '../audit/auditSteps';
import { seedReports } from '../audit/seedReports';
import type { Preview } from '../support/Preview';
import type { ScreenEntry } from '../support/screenCatalog';

async function openFilledHistory(preview: Preview) {
  await seedReports(preview, ['stock', 'silent', 'managed', 'rooted']);
  await openHistory(preview);
  await preview.app.getByTestId('report-row').first().waitFor();
}

async function selectTwoReports(preview: Preview) {
  await openFilledHistory(preview);
  await preview.getButton(preview.translate('history:compare.start')).click();
  await preview.app.getByRole('checkbox', { name: 'Report 4' }).click();
  await preview.app.getByRole('checkbox', { name: 'Report 3' }).click();
}

export const SCREENS: ScreenEntry[] = [
  {
    name: 'audit-empty',
    async navigate(preview) {
      await preview.openTab('Security');
      await preview.app.getByTestId('audit-score').waitFor();
    },
  },
  { name: 'audit-stock', navigate: runAudit },
  { name: 'audit-silent', phone: 'silent', navigate: runAudit },
  {
    name: 'audit-rooted-evidence',
    phone: 'rooted',
    async navigate(preview) {
      await runAudit(preview);
      await preview.app
        .getByTestId('check-bootloader')
        .getByText(preview.translate('audit:showEvidence'))
        .click();
    },
  },
  {
    name: 'audit-save-dialog',
    async navigate(preview) {
      await seedReports(preview, Array(50).fill('silent'));
      await runAudit(preview);
      await openSaveDialog(preview);
    },
  },
  { name: 'audit-history-empty', navigate: openHistory },
  { name: 'audit-history', navigate: openFilledHistory },
  { name: 'audit-history-selection', navigate: selectTwoReports },
  {
    name: 'audit-report',
    async navigate(preview) {
      await openFilledHistory(preview);
      await preview.getText('Report 3').click();
      await preview.app.getByTestId('report-score').waitFor();
    },
  },
  {
    name: 'audit-comparison',
    async navigate(preview) {
      await selectTwoReports(preview);
      await preview
        .getButton(preview.translate('history:compare.confirm'))
        .click();
      await preview.app.getByTestId('change-admin').waitFor();
    },
  },
];
