import { expandPermissions } from '../../../dev/phones/apps/simulatedApp';
import {
  findDescriptionKey,
  groupPermissions,
} from '../../../src/domain/apps/permissionGroups';
import {
  createDeclaredPermissions,
  createInstalledPermissions,
} from '../../../src/domain/apps/permissions';
import { resolveAppOp } from '../../../src/domain/apps/specialAccess';
import { type Fact, getValueOrNull } from '../../../src/domain/facts';

const OVERLAY = 'android.permission.SYSTEM_ALERT_WINDOW';

function createOverlayRequest(isGranted: boolean, mode: Fact<number>) {
  return {
    grantedNames: isGranted ? [OVERLAY] : [],
    deniedNames: isGranted ? [] : [OVERLAY],
    appOpModes: { [OVERLAY]: mode },
  };
}

test.each([
  [0, false, true],
  [1, true, false],
  [2, true, false],
  [3, true, true],
  [3, false, false],
  [9, true, undefined],
])(
  'app op mode %d with grant %s gives isAllowed %s',
  (mode, isGranted, expected) => {
    const access = resolveAppOp(
      OVERLAY,
      createOverlayRequest(isGranted, { value: mode }),
      {},
    );
    expect(getValueOrNull(access)?.isAllowed).toBe(expected);
  },
);

test('a refused app op stays missing', () => {
  const request = createOverlayRequest(false, { missing: 'denied' });
  expect(resolveAppOp(OVERLAY, request, {})).toEqual({ missing: 'denied' });
});

test('an allowed app op counts only when the permission is requested', () => {
  const request = {
    grantedNames: [],
    deniedNames: [],
    appOpModes: { [OVERLAY]: { value: 0 } },
  };
  expect(resolveAppOp(OVERLAY, request, {})).toMatchObject({
    value: { isAllowed: false },
  });
});

test('a permission that this Android version lacks is not allowed', () => {
  const request = createOverlayRequest(false, { missing: 'error' });
  expect(
    resolveAppOp(OVERLAY, request, { [OVERLAY]: { missing: 'absent' } }),
  ).toMatchObject({ value: { isAllowed: false } });
});

test('a special permission whose app op is unread has no grant state', () => {
  const request = createOverlayRequest(false, { missing: 'denied' });
  expect(createInstalledPermissions(request, {})).toMatchObject([
    { granted: null },
  ]);
});

test.each([
  [0x0, 'normal'],
  [0x1001, 'dangerous'],
  [0x12, 'signature'],
  [0x4, 'signature'],
  [0x42, 'special'],
])('protection level %d is %s', (level, risk) => {
  const name = 'com.example.permission.CUSTOM';
  const request = { grantedNames: [name], deniedNames: [], appOpModes: {} };
  expect(
    createInstalledPermissions(request, { [name]: { value: level } }),
  ).toMatchObject([{ risk }]);
});

test.each([
  ['android.permission.CAMERA', 'dangerous', 'CAMERA'],
  ['android.permission.health.READ_SLEEP', 'dangerous', 'healthData'],
  [OVERLAY, 'special', 'SYSTEM_ALERT_WINDOW'],
  ['android.permission.READ_LOGS', 'signature', null],
  ['android.permission.FOREGROUND_SERVICE_CAMERA', 'normal', null],
  ['com.example.permission.CAMERA', 'unknown', null],
  ['constructor', 'unknown', null],
])(
  'declared permission %s is %s, described by %s',
  (name, risk, descriptionKey) => {
    const permission = createDeclaredPermissions([name])[0]!;
    expect([permission.risk, findDescriptionKey(permission)]).toEqual([
      risk,
      descriptionKey,
    ]);
  },
);

test('groups are ordered by risk with granted permissions first', () => {
  const permissions = createInstalledPermissions(
    {
      grantedNames: expandPermissions('INTERNET READ_SMS'),
      deniedNames: expandPermissions('CAMERA'),
      appOpModes: {},
    },
    {},
  );
  const names = groupPermissions(permissions.reverse()).map(group =>
    group.permissions.map(({ name }) => name),
  );
  expect(names).toEqual([
    expandPermissions('READ_SMS CAMERA'),
    expandPermissions('INTERNET'),
  ]);
});
