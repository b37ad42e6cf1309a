import { setSpecialAccess } from '../../../dev/phones/apps/appsState';
import { PACKAGE_NAMES } from '../../../dev/phones/apps/packageNames';
import { createSimulatedPhone } from '../../../dev/phones/simulatedPhone';
import { mapFact } from '../../../src/domain/facts';
import { createAppSurvey } from '../../../src/domain/watch/appSurvey';
import { checkWatchers } from '../../../src/domain/watch/findings/watchers';
import { findPowerHolders } from '../../../src/domain/watch/powerHolders';
import { createPowerMatcher } from '../../../src/domain/watch/powerMatcher';
import type { EnabledServices } from '../../../src/probe/schemas/watch/enabledServices';
import { createFakeDeviceProbe } from '../../support/FakeDeviceProbe';
import { createTestIndex } from '../../support/watch/indicatorFixtures';
import {
  createPhoneWithApp,
  surveyPhone,
  surveyTestApp,
  TEST_PACKAGE,
  type TestApp,
} from './surveySupport';

async function surveyAppsWithServices(overrides: Partial<EnabledServices>) {
  const facts = await createFakeDeviceProbe().getSurveyFacts();
  const services = mapFact(facts.services, value => ({
    ...value,
    ...overrides,
  }));
  return createAppSurvey({ ...facts, services }, createTestIndex());
}

describe('grants', () => {
  test.each<[string, TestApp, string[]]>([
    ['two SMS permissions', { permissions: 'READ_SMS RECEIVE_SMS' }, ['sms']],
    [
      'a denied permission',
      { deniedPermissions: ['android.permission.CAMERA'] },
      [],
    ],
    ['foreground location', { permissions: 'ACCESS_FINE_LOCATION' }, []],
    [
      'the storage permission of a current app',
      { permissions: 'READ_EXTERNAL_STORAGE' },
      [],
    ],
    [
      'the storage permission of an old app',
      { permissions: 'READ_EXTERNAL_STORAGE', targetSdk: 28 },
      ['legacyStorage'],
    ],
    ['a keyboard that is not enabled', { roles: ['keyboard'] }, []],
  ])('resolves %s', async (_description, app, expectedGrants) => {
    expect((await surveyTestApp(createPhoneWithApp(app))).grants).toEqual(
      expectedGrants,
    );
  });

  test('any location permission works in the background before Android 10', async () => {
    const phone = createPhoneWithApp({ permissions: 'ACCESS_COARSE_LOCATION' });
    phone.system.setState(({ properties }) => ({
      properties: { ...properties, 'ro.build.version.sdk': '28' },
    }));
    expect((await surveyTestApp(phone)).grants).toEqual(['backgroundLocation']);
  });

  test('foreground location is undecided without the SDK level', async () => {
    const phone = createPhoneWithApp({ permissions: 'ACCESS_COARSE_LOCATION' });
    phone.system.setState({ faults: { readDeviceBasics: 'throw' } });
    expect(await surveyTestApp(phone)).toMatchObject({
      grants: [],
      unreadGrants: ['backgroundLocation'],
    });
  });

  test.each(['allFiles', 'installApps', 'usageAccess'] as const)(
    'follows the %s app op',
    async accessName => {
      const phone = createPhoneWithApp({});
      setSpecialAccess(phone, TEST_PACKAGE, accessName, true);
      expect((await surveyTestApp(phone)).grants).toEqual([accessName]);
    },
  );
});

describe('findPowerHolders', () => {
  test('lists the flagged app before the other holders', async () => {
    const survey = await surveyPhone(createSimulatedPhone('watched'));
    expect(
      findPowerHolders(survey, 'screen').userApps.map(
        ({ app }) => app.packageName,
      ),
    ).toEqual([
      PACKAGE_NAMES.monitoringApp,
      PACKAGE_NAMES.passwordManager,
      PACKAGE_NAMES.screenReader,
    ]);
  });

  test('merges the two accessibility sources', async () => {
    const survey = await surveyAppsWithServices({
      accessibilitySetting: {
        value: `:${PACKAGE_NAMES.chat}/.First:${PACKAGE_NAMES.chat}/.Second`,
      },
      accessibilityServiceIds: {
        value: [`${PACKAGE_NAMES.screenReader}/.Reader`],
      },
    });
    expect(
      findPowerHolders(survey, 'screen').userApps.map(
        ({ app }) => app.packageName,
      ),
    ).toEqual([PACKAGE_NAMES.chat, PACKAGE_NAMES.screenReader]);
  });

  test('an unset setting means that no app holds the power', async () => {
    const survey = await surveyAppsWithServices({
      notificationListenerSetting: { missing: 'absent' },
    });
    expect(findPowerHolders(survey, 'notifications')).toMatchObject({
      userApps: [],
      isComplete: true,
    });
  });

  test('a denied setting makes only its own power incomplete', async () => {
    const survey = await surveyAppsWithServices({
      notificationListenerSetting: { missing: 'denied' },
    });
    expect(findPowerHolders(survey, 'notifications').isComplete).toBe(false);
    expect(findPowerHolders(survey, 'screen').isComplete).toBe(true);
  });

  test('ignores a setting left by an uninstalled app', async () => {
    const survey = await surveyAppsWithServices({
      accessibilitySetting: { value: `${TEST_PACKAGE}/.Service` },
    });
    expect(findPowerHolders(survey, 'screen').unlistedPackages).toEqual([]);
  });

  test('names a running service whose app is hidden from the list', async () => {
    const survey = await surveyAppsWithServices({
      accessibilityServiceIds: { value: [`${TEST_PACKAGE}/.Service`] },
    });
    expect(findPowerHolders(survey, 'screen').unlistedPackages).toEqual([
      TEST_PACKAGE,
    ]);
  });
});

test.each([
  ['camera', true],
  ['microphone', false],
  ['screen', null],
] as const)(
  'with unread services, matching %s on a camera app gives %s',
  async (power, expected) => {
    const { app } = await surveyTestApp(
      createPhoneWithApp({ permissions: 'CAMERA' }),
    );
    const matchPower = createPowerMatcher({
      services: { missing: 'denied' },
      sdk: { value: 36 },
    });
    expect(matchPower(app, power)).toBe(expected);
  },
);

describe('checkWatchers', () => {
  test.each([
    'accessibilitySetting',
    'accessibilityServiceIds',
    'notificationListenerSetting',
    'keyboardPackages',
    'defaultSmsPackage',
    'defaultDialerPackage',
  ])('does not pass when %s is denied', async field => {
    const survey = await surveyAppsWithServices({
      [field]: { missing: 'denied' },
    });
    expect(checkWatchers(survey).status).toBe('unknown');
  });

  test('does not pass when a running service is hidden from the list', async () => {
    const survey = await surveyAppsWithServices({
      accessibilityServiceIds: { value: [`${TEST_PACKAGE}/.Service`] },
    });
    expect(checkWatchers(survey).status).toBe('unknown');
  });
});
