import { PACKAGE_NAMES } from '../../../dev/phones/apps/packageNames';
import { runAudit } from '../audit/auditSteps';
import { seedReports } from '../audit/seedReports';
import type { Preview } from '../support/Preview';
import type { ScreenEntry } from '../support/screenCatalog';
import {
  compareFirstTwoReports,
  importList,
  openKnownStalkerware,
  openWhoCanWatch,
  pickListFile,
} from '../watch/watchSteps';

async function openPower(preview: Preview, power: 'screen' | 'install') {
  await openWhoCanWatch(preview);
  await preview.app.getByTestId(`power-${power}`).click();
  await preview
    .getText(preview.translate(`watch:powers.${power}.explanation`))
    .waitFor();
}

export const SCREENS: ScreenEntry[] = [
  { name: 'watch-security-tab', phone: 'watched', navigate: runAudit },
  { name: 'watch-overview', navigate: openWhoCanWatch },
  {
    name: 'watch-overview-watched',
    phone: 'watched',
    navigate: openWhoCanWatch,
  },
  { name: 'watch-overview-silent', phone: 'silent', navigate: openWhoCanWatch },
  {
    name: 'watch-power',
    phone: 'watched',
    navigate: preview => openPower(preview, 'screen'),
  },
  {
    name: 'watch-power-empty',
    navigate: preview => openPower(preview, 'install'),
  },
  {
    name: 'watch-app-access',
    phone: 'watched',
    async navigate(preview) {
      await openWhoCanWatch(preview);
      await preview.app
        .getByTestId(`flagged-${PACKAGE_NAMES.monitoringApp}`)
        .click();
      await preview.app.getByTestId('revoke-screen').waitFor();
    },
  },
  {
    name: 'watch-list-rejected',
    async navigate(preview) {
      await openKnownStalkerware(preview);
      await pickListFile(preview, '- name: Untyped\n');
      await preview
        .getText(preview.translate('watch:list.rejectedTitle'))
        .waitFor();
    },
  },
  {
    name: 'watch-list-match',
    phone: 'watched',
    navigate: preview => importList(preview),
  },
  {
    name: 'watch-comparison',
    async navigate(preview) {
      await seedReports(preview, ['managed', 'watched']);
      await compareFirstTwoReports(preview);
    },
  },
];
