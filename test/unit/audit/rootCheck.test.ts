import { installApp } from '../../../dev/phones/apps/appsState';
import { createSimulatedApp } from '../../../dev/phones/apps/simulatedApp';
import { createSimulatedPhone } from '../../../dev/phones/simulatedPhone';
import { checkRoot } from '../../../src/domain/audit/checks/root';
import {
  DENIED_FACT,
  formatVerdict,
  readPhoneFacts,
} from './support/auditFixtures';

function createSuPaths(path: string, errno: number) {
  return { suPaths: { value: [{ path, errno }] } };
}

test.each([
  ['an su binary', createSuPaths('/sbin/su', 0), 'fail suBinary'],
  ['test keys', { buildTags: { value: 'dev,test-keys' } }, 'fail testKeys'],
  ['dev keys', { buildTags: { value: 'dev-keys' } }, 'pass noRootSigns'],
  [
    'EACCES on /system/bin/su',
    createSuPaths('/system/bin/su', 13),
    'unknown unrecognizedValue',
  ],
  ['unread mounts', { mountTable: DENIED_FACT }, 'unknown denied'],
  [
    'a sign beside an unread fact',
    { mountTable: DENIED_FACT, buildTags: { value: 'test-keys' } },
    'fail testKeys',
  ],
])('evaluates %s', async (_name, overrides, expected) => {
  const facts = { ...(await readPhoneFacts()), ...overrides };
  expect(formatVerdict(checkRoot(facts))).toBe(expected);
});

test.each([
  ['/dev/root / ext4 rw,seclabel 0 0', 'fail'],
  ['/dev/sda /system ext4 rw 0 0', 'fail'],
  ['overlay /vendor overlay rw,lowerdir=/vendor 0 0', 'fail'],
  ['/dev/sda /product ext4 rw,errors=remount-ro 0 0', 'fail'],
  ['rootfs / rootfs rw 0 0\n/dev/sda /system ext4 ro 0 0', 'pass'],
  ['tmpfs / tmpfs rw 0 0\n/dev/sda /system ext4 ro 0 0', 'pass'],
  ['/dev/root / erofs ro 0 0\n/dev/sdb /vendor/efs ext4 rw 0 0', 'pass'],
  ['not a mount table', 'unknown'],
])('the mount table %j gives %s', async (value, expected) => {
  const facts = { ...(await readPhoneFacts()), mountTable: { value } };
  expect(checkRoot(facts).status).toBe(expected);
});

test('a root manager fails and is listed', async () => {
  const phone = createSimulatedPhone('stock');
  installApp(phone, createSimulatedApp({ packageName: 'me.weishu.kernelsu' }));
  expect(checkRoot(await readPhoneFacts(phone))).toMatchObject({
    status: 'fail',
    detail: 'rootManager',
    items: ['me.weishu.kernelsu'],
  });
});
