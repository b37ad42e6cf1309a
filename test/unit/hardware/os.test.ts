import { createFact } from '../../../dev/phones/responses';
import {
  calculatePatchAgeDays,
  createUptime,
} from '../../../src/domain/hardware/os';
import { createOsProperties } from '../../../src/domain/hardware/osProperties';
import { createTestPhone } from './testPhone';

function readOs(properties: Record<string, string>) {
  const { phone, probe } = createTestPhone();
  phone.system.setState({ properties });
  return probe.getOs();
}

test.each([
  ['2026-03-05', '2026-03-05'],
  ['2026-02-31', null],
  ['2026', null],
  ['Invalid Date', null],
])('reads the patch level %j as %j', async (patchLevel, expectedPatch) => {
  const os = await readOs({ 'ro.build.version.security_patch': patchLevel });

  expect(os.securityPatch).toBe(expectedPatch);
});

test.each([
  ['2026-03-05', 36],
  ['2026-04-10', 0],
  ['2026-04-11', null],
])(
  'on 10 April 2026, the patch of %s is %j days old',
  (patchLevel, expectedDays) => {
    const nowMs = new Date(2026, 3, 10, 23, 30).getTime();

    expect(calculatePatchAgeDays(patchLevel, nowMs)).toBe(expectedDays);
  },
);

test('shows a dual-SIM phone’s baseband once', async () => {
  expect((await readOs({ 'gsm.version.baseband': 'M_V3,M_V3' })).baseband).toBe(
    'M_V3',
  );
});

test('does not show Build.UNKNOWN as a value', async () => {
  expect((await readOs({ 'ro.product.device': 'unknown' })).device).toBeNull();
});

test.each([
  [
    { 'ro.build.ab_update': 'true', 'ro.virtual_ab.enabled': 'true' },
    'virtualAb',
  ],
  [{ 'ro.boot.slot_suffix': '_b' }, 'ab'],
  [{ 'ro.build.ab_update': 'false' }, 'singleSlot'],
  [{}, null],
])('the update scheme of %j is %j', (properties, expectedScheme) => {
  const { updateScheme } = createOsProperties(
    new Map(Object.entries(properties)),
  );

  expect(updateScheme).toBe(expectedScheme);
});

test('deep sleep is the uptime that was not spent awake', () => {
  const uptime = createUptime({
    elapsedRealtimeMs: createFact(5000),
    awakeTimeMs: createFact(2000),
  });

  expect(uptime).toEqual({ uptimeMs: 5000, deepSleepMs: 3000 });
});
