import type { SimulatedApp } from '../../../dev/phones/apps/simulatedApp';
import { formatAccessLines } from '../../../src/components/screens/AppDetail/accessReport';
import { createAppReport } from '../../../src/components/screens/AppDetail/appReport';
import { createI18n } from '../../../src/i18n/createI18n';
import { getFormatter } from '../../../src/i18n/formatter';
import { readTestApp } from './appFixtures';

async function createReportLines(overrides: Partial<SimulatedApp>) {
  const i18n = createI18n('en');
  const context = {
    ...getFormatter('en'),
    t: i18n.getFixedT(null, 'apps'),
    translateCommon: i18n.getFixedT(null, 'common'),
  };
  const report = createAppReport(
    await readTestApp(overrides),
    context,
    i18n.getFixedT(null, 'permissions'),
    formatAccessLines(null, i18n.getFixedT(null, 'watch')),
  );
  return report.text.split('\n');
}

test('an app cannot forge a report line', async () => {
  const forgedText = 'x\nSource: Forged';
  const lines = await createReportLines({
    label: forgedText,
    versionName: forgedText,
    sourceDir: forgedText,
    grantedPermissions: [forgedText],
    installSource: {
      installer: forgedText,
      initiator: null,
      packageSource: null,
    },
  });
  expect(lines.filter(line => line.startsWith('Source: Forged'))).toEqual([]);
});

test('an unread flag is reported as not available instead of "No"', async () => {
  expect(await createReportLines({ flags: null })).toContain(
    'Debuggable: Not available',
  );
});

test('an app with no permissions is reported as having none', async () => {
  expect(await createReportLines({})).toContain(
    'This app asks for no permissions.',
  );
});
