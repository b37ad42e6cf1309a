import { PACKAGE_NAMES } from '../../../dev/phones/apps/packageNames';
import { checkManagement } from '../../../src/domain/audit/checks/mdm';
import type { ManagementState } from '../../../src/probe/schemas/audit/managementState';
import {
  ABSENT_FACT,
  formatVerdict,
  readPhoneFacts,
} from './support/auditFixtures';

async function evaluateManagement(
  overrides: Partial<ManagementState>,
  sdk = 36,
) {
  const facts = await readPhoneFacts();
  return checkManagement({
    ...facts,
    sdk: { value: sdk },
    management: { ...facts.management, ...overrides },
  });
}

function createProfiles(otherUserId: number, typeName: string | null) {
  const userType =
    typeName === null
      ? ABSENT_FACT
      : { value: `android.os.usertype.profile.${typeName}` };
  return {
    value: [
      { userId: 0, isCurrentUser: true, userType: ABSENT_FACT },
      { userId: otherUserId, isCurrentUser: false, userType },
    ],
  };
}

test.each([
  [10, 'MANAGED', 35, 'warn workProfile'],
  [10, 'CLONE', 35, 'pass personalProfilesOnly'],
  [10, 'PRIVATE', 35, 'pass personalProfilesOnly'],
  [150, 'MANAGED', 35, 'pass personalProfilesOnly'],
  [999, null, 29, 'pass personalProfilesOnly'],
  [95, null, 33, 'pass personalProfilesOnly'],
  [10, null, 30, 'warn workProfile'],
  [10, null, 31, 'unknown unidentifiedProfile'],
  [10, 'COMMUNAL', 35, 'unknown unidentifiedProfile'],
])(
  'profile %i of type %s on API %i gives %s',
  async (userId, typeName, sdk, expected) => {
    const check = await evaluateManagement(
      { profiles: createProfiles(userId, typeName) },
      sdk,
    );
    expect(formatVerdict(check)).toBe(expected);
  },
);

test('an untyped profile is a work profile when intents are forwarded to it', async () => {
  const check = await evaluateManagement(
    {
      profiles: createProfiles(10, null),
      platformSendActivities: {
        value: ['com.android.internal.app.ForwardIntentToManagedProfile'],
      },
    },
    34,
  );
  expect(formatVerdict(check)).toBe('warn workProfile');
});

test('a profile owner warns and is named even when it is a system app', async () => {
  const packageName = PACKAGE_NAMES.playServices;
  const check = await evaluateManagement({
    adminRoles: {
      value: [{ packageName, isDeviceOwner: false, isProfileOwner: true }],
    },
  });
  expect(check).toMatchObject({
    status: 'warn',
    detail: 'profileOwner',
    items: [packageName],
  });
});

test('an organization-owned device warns', async () => {
  const check = await evaluateManagement({
    isOrganizationOwned: { value: true },
  });
  expect(formatVerdict(check)).toBe('warn organizationOwned');
});
