import { compareFindings } from '../../../src/domain/watch/findings/compareFindings';
import { checkProxy } from '../../../src/domain/watch/findings/proxy';
import { checkScreenLock } from '../../../src/domain/watch/findings/screenLock';
import { checkSecurityPatch } from '../../../src/domain/watch/findings/securityPatch';
import { checkUserCertificates } from '../../../src/domain/watch/findings/userCertificates';
import { checkVpn } from '../../../src/domain/watch/findings/vpn';

const AUDIT_TIME = '2026-10-20T12:00:00.000Z';

test.each([
  ['2026-11-01', { status: 'pass', detail: 'patchCurrent' }],
  ['2026-10-05', { status: 'pass', detail: 'patchCurrent' }],
  ['2026-04-01', { status: 'pass', detail: 'patchRecent', count: 6 }],
  ['2026-03-05', { status: 'warn', detail: 'patchOld', count: 7 }],
  ['2027-06-01', { status: 'unknown', detail: 'patchInFuture' }],
  ['2026-02-31', { status: 'unknown', detail: 'patchInvalid' }],
  ['Invalid Date', { status: 'unknown', detail: 'patchInvalid' }],
])('judges the security patch level %s', (value, expectedVerdict) => {
  expect(checkSecurityPatch({ value }, AUDIT_TIME)).toMatchObject(
    expectedVerdict,
  );
});

test.each([
  [{ value: 'O=Example,CN=Example\\, Inc. CA,C=US' }, 'Example, Inc. CA'],
  [{ value: 'O=Example\\,CN=Forged' }, 'O=Example\\,CN=Forged'],
  [{ missing: 'error' as const }, 'user:1.0'],
])(
  'names the certificate authority with subject %j',
  (subject, expectedName) => {
    expect(
      checkUserCertificates({ value: [{ alias: 'user:1.0', subject }] }),
    ).toMatchObject({ status: 'warn', items: [expectedName] });
  },
);

describe('checkProxy', () => {
  test('names the script of a PAC proxy', () => {
    const proxy = {
      host: 'localhost',
      port: 40123,
      pacUrl: 'http://example.com/proxy.pac',
    };
    expect(checkProxy({ value: [proxy] }, false).items).toEqual([proxy.pacUrl]);
  });

  test('passes a cleared proxy', () => {
    expect(
      checkProxy({ value: [{ host: '', port: 0, pacUrl: '' }] }, false).status,
    ).toBe('pass');
  });

  test('is unknown offline', () => {
    expect(checkProxy({ value: [] }, true).status).toBe('unknown');
  });
});

test.each([
  [[false], 'pass'],
  [[false, true], 'warn'],
  [[], 'unknown'],
])('judges the VPN transport flags %j', (value, expectedStatus) => {
  expect(checkVpn({ value }).status).toBe(expectedStatus);
});

describe('compareFindings', () => {
  const locked = checkScreenLock({ value: true });
  const unlocked = checkScreenLock({ value: false });

  test('reports a changed status', () => {
    expect(compareFindings([locked], [unlocked])).toEqual([
      { before: locked, after: unlocked },
    ]);
  });

  test('does not report an unread finding', () => {
    expect(
      compareFindings([checkScreenLock({ missing: 'denied' })], [unlocked]),
    ).toEqual([]);
  });

  test('does not report a patch level that only aged', () => {
    const patch = { value: '2026-10-05' };
    expect(
      compareFindings(
        [checkSecurityPatch(patch, AUDIT_TIME)],
        [checkSecurityPatch(patch, '2027-01-20T12:00:00.000Z')],
      ),
    ).toEqual([]);
  });
});
