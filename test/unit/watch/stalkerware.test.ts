import { createSigning } from '../../../dev/phones/apps/simulatedApp';
import {
  createSimulatedPhone,
  type SimulatedPhone,
} from '../../../dev/phones/simulatedPhone';
import { APPLICATION_FLAGS } from '../../../src/domain/apps/applicationFlags';
import { checkStalkerware } from '../../../src/domain/watch/findings/stalkerware';
import { matchIndicators } from '../../../src/domain/watch/indicators/matchIndicators';
import {
  createEntry,
  createTestIndex,
  LISTED_PACKAGE,
  LISTED_SHA1,
} from '../../support/watch/indicatorFixtures';
import {
  createPhoneWithApp,
  createSigningWithSha1,
  surveyPhone,
} from './surveySupport';

const INDEX = createTestIndex(createEntry());
const LISTED_SIGNING = createSigningWithSha1(LISTED_SHA1);
const SYSTEM_APP = {
  flags: APPLICATION_FLAGS.system,
  sourceDir: '/system/app/Tools/Tools.apk',
};

async function readVerdict(phone: SimulatedPhone, index = INDEX) {
  const { status, detail } = checkStalkerware(
    await surveyPhone(phone, index),
    index.stalkerwareList,
  );
  return `${status}: ${detail}`;
}

describe('matchIndicators', () => {
  test.each([
    ['name', LISTED_PACKAGE, []],
    ['certificate', 'com.example.renamed', [LISTED_SHA1]],
    ['both', LISTED_PACKAGE, ['0'.repeat(40), LISTED_SHA1]],
  ])('reports a match by %s', (matchedBy, packageName, sha1s) => {
    expect(matchIndicators(INDEX, packageName, sha1s)).toEqual({
      matchedBy,
      type: 'stalkerware',
      familyNames: ['NightOwl'],
    });
  });

  test.each([
    `${LISTED_PACKAGE}core`,
    'com.example.night',
    'com.example.NightOwl',
  ])('does not match the similar name %s', packageName => {
    expect(matchIndicators(INDEX, packageName, [])).toBeNull();
  });

  test('names each family that lists a value once', () => {
    const index = createTestIndex(
      createEntry(),
      createEntry({ type: 'watchware' }),
      createEntry({ name: 'Lark' }),
    );
    expect(matchIndicators(index, LISTED_PACKAGE, [])?.familyNames).toEqual([
      'NightOwl',
      'Lark',
    ]);
  });
});

describe('checkStalkerware', () => {
  test.each([
    ['a listed certificate', { signing: LISTED_SIGNING }, 'fail: strongMatch'],
    [
      'a listed certificate on a disabled app',
      { signing: LISTED_SIGNING, enabled: false },
      'fail: strongMatch',
    ],
    [
      'a listed certificate on a system app',
      { ...SYSTEM_APP, signing: LISTED_SIGNING },
      'fail: strongMatch',
    ],
    ['a listed name', { packageName: LISTED_PACKAGE }, 'warn: possibleMatch'],
    [
      'a listed name on a system app',
      { ...SYSTEM_APP, packageName: LISTED_PACKAGE },
      'pass: noMatch',
    ],
    [
      'a listed name on a fake system app',
      { flags: APPLICATION_FLAGS.system, packageName: LISTED_PACKAGE },
      'warn: possibleMatch',
    ],
    ['a label equal to a family name', { label: 'NightOwl' }, 'pass: noMatch'],
  ])('judges %s', async (_description, app, expectedVerdict) => {
    expect(await readVerdict(createPhoneWithApp(app))).toBe(expectedVerdict);
  });

  test('matches a listed certificate that key rotation replaced', async () => {
    const { signers } = createSigning('new key');
    const signing = {
      signers,
      history: [...LISTED_SIGNING.signers, ...signers],
    };
    expect(await readVerdict(createPhoneWithApp({ signing }))).toBe(
      'fail: strongMatch',
    );
  });

  test('a listed platform key does not flag the system apps', async () => {
    const certificateSha1s = [createSigning('platform').signers[0].sha1];
    const index = createTestIndex(createEntry({ certificateSha1s }));
    expect(await readVerdict(createSimulatedPhone('stock'), index)).toBe(
      'pass: noMatch',
    );
  });

  test('an overt monitoring app warns', async () => {
    const index = createTestIndex(createEntry({ type: 'watchware' }));
    expect(
      await readVerdict(createPhoneWithApp({ signing: LISTED_SIGNING }), index),
    ).toBe('warn: overtMatch');
  });

  test('never passes without a list', async () => {
    expect(
      await readVerdict(createSimulatedPhone('stock'), createTestIndex()),
    ).toBe('unknown: noList');
  });

  test('never passes with only the list of overt apps', async () => {
    const index = createTestIndex(createEntry({ type: 'watchware' }));
    expect(await readVerdict(createSimulatedPhone('stock'), index)).toBe(
      'unknown: noList',
    );
  });

  test('never passes when the signers were not read', async () => {
    const phone = createSimulatedPhone('stock');
    phone.system.setState({ faults: { readPackageDetails: 'throw' } });
    expect(await readVerdict(phone)).toBe('unknown: unreadApps');
  });

  test('never passes on a filtered app list', async () => {
    const phone = createSimulatedPhone('stock');
    phone.apps.setState({ hasVendorFilter: true });
    expect(await readVerdict(phone)).toBe('unknown: incompleteAppList');
  });
});
