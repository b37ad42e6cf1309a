import { FILE_INSTALL } from '../../../dev/phones/apps/simulatedApp';
import type { SimulatedPhone } from '../../../dev/phones/simulatedPhone';
import { formatAccessLines } from '../../../src/components/screens/AppDetail/accessReport';
import { createI18n } from '../../../src/i18n/createI18n';
import { createPhoneWithApp, surveyTestApp } from './surveySupport';

const translate = createI18n('en').getFixedT(null, 'watch');

async function readAccessLines(phone: SimulatedPhone) {
  return formatAccessLines(await surveyTestApp(phone), translate);
}

test('a shared app report names an accessibility service', async () => {
  const phone = createPhoneWithApp({ services: ['accessibility'] });
  expect(await readAccessLines(phone)).toEqual([
    'What it can do now',
    '- Read the screen (Accessibility service)',
  ]);
});

test('a shared app report gives the reasons for a flag', async () => {
  const phone = createPhoneWithApp({
    services: ['accessibility'],
    installSource: FILE_INSTALL,
  });
  expect(await readAccessLines(phone)).toEqual(
    expect.arrayContaining(['Worth a look:', '- Installed from a file']),
  );
});

test('unread access is not reported as no access', async () => {
  const phone = createPhoneWithApp({});
  phone.system.setState({ faults: { readEnabledServices: 'denied' } });
  expect(await readAccessLines(phone)).toEqual([
    'What it can do now',
    translate('access.incomplete'),
  ]);
});
