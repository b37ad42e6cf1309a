import fc from 'fast-check';
import { calculateScore } from '../../../src/domain/audit/auditSummary';
import {
  CHECK_IDS,
  CHECK_STATUSES,
} from '../../../src/domain/audit/securityCheck';
import { EMPTY_FINDING_SUMMARY } from '../../../src/domain/watch/findings/findingSummary';
import { formatHeadline } from '../../../src/i18n/auditText';
import { createI18n } from '../../../src/i18n/createI18n';
import { audit } from '../../../src/i18n/en/audit';

const FAIL_PENALTIES = {
  admin: 10,
  overlay: 10,
  hidden: 10,
  bootloader: 20,
  mdm: 10,
  encryption: 20,
  selinux: 20,
  usbDebug: 10,
  root: 20,
};

test('the score follows the formula for any nine statuses', () => {
  const statusesArbitrary = fc.array(fc.constantFrom(...CHECK_STATUSES), {
    minLength: 9,
    maxLength: 9,
  });
  fc.assert(
    fc.property(statusesArbitrary, statuses => {
      const checks = CHECK_IDS.map((id, index) => ({
        id,
        status: statuses[index],
      }));
      let expectedScore = 100;
      for (const { id, status } of checks) {
        if (status === 'fail') expectedScore -= FAIL_PENALTIES[id];
        if (status === 'warn') expectedScore -= 5;
      }
      expect(calculateScore(checks)).toBe(Math.max(expectedScore, 0));
    }),
  );
});

test('nine failures score 0, not less', () => {
  expect(calculateScore(CHECK_IDS.map(id => ({ id, status: 'fail' })))).toBe(0);
});

test.each([
  [{ fail: 1, warn: 3, unknown: 2, pass: 3 }, '1 serious finding'],
  [{ fail: 0, warn: 2, unknown: 1, pass: 6 }, '2 things to review'],
  [{ fail: 0, warn: 0, unknown: 8, pass: 1 }, '8 checks could not be read'],
  [{ fail: 0, warn: 0, unknown: 9, pass: 0 }, 'Nothing could be read'],
  [{ fail: 0, warn: 0, unknown: 0, pass: 9 }, 'These checks found nothing'],
])('the headline of %j is "%s"', (statusCounts, expected) => {
  const translate = createI18n('en').getFixedT(null, 'audit');
  expect(
    formatHeadline(translate, {
      statusCounts,
      findingSummary: EMPTY_FINDING_SUMMARY,
    }),
  ).toBe(expected);
});

test('no audit string calls a phone safe or clean', () => {
  expect(JSON.stringify(audit)).not.toMatch(/\b(safe|clean)\b/i);
});
