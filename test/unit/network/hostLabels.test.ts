import {
  createLabelMatcher,
  type HostLabel,
  isValidLabel,
} from '../../../src/domain/network/hostLabels';
import { createHost } from '../../support/networkScans';

const NAMED_HOST = createHost(12, { hostname: 'laser.local' });
const NAMED_LABEL: HostLabel = {
  ip: NAMED_HOST.ip,
  hostname: NAMED_HOST.hostname,
  ssidHash: 'home',
  label: 'Printer',
  trusted: true,
  updatedAt: '2026-03-01T10:00:00.000Z',
};
const NAMELESS_LABEL = { ...NAMED_LABEL, hostname: null };
const NO_MATCH = { record: null, suggestedLabel: null, trust: 'none' };

function matchLabel(
  label: HostLabel,
  host = NAMED_HOST,
  ssidHash: string | null = 'home',
) {
  return createLabelMatcher([label], [host], ssidHash)(host);
}

test('a label matches by IP and hostname', () => {
  expect(matchLabel(NAMED_LABEL)).toEqual({
    record: NAMED_LABEL,
    suggestedLabel: null,
    trust: 'trusted',
  });
});

test('the domain and the case of a hostname are ignored', () => {
  expect(
    matchLabel(NAMED_LABEL, createHost(12, { hostname: 'LASER' })).record,
  ).toBe(NAMED_LABEL);
});

test('a label does not enter a network with another SSID', () => {
  expect(matchLabel(NAMED_LABEL, NAMED_HOST, 'cafe')).toEqual(NO_MATCH);
});

test('a named host stays trusted when the SSID is unreadable', () => {
  expect(matchLabel(NAMED_LABEL, NAMED_HOST, null).trust).toBe('trusted');
});

test('another hostname at the same address does not match', () => {
  expect(
    matchLabel(NAMED_LABEL, createHost(12, { hostname: 'other.local' })),
  ).toEqual(NO_MATCH);
});

test.each([
  ['is missing', NAMED_LABEL, createHost(12)],
  ['has moved', NAMED_LABEL, createHost(13, { hostname: 'laser.local' })],
  ['has appeared', NAMELESS_LABEL, NAMED_HOST],
])(
  'the label is offered without trust when the hostname %s',
  (_change, label, host) => {
    expect(matchLabel(label, host)).toEqual({
      ...NO_MATCH,
      suggestedLabel: 'Printer',
    });
  },
);

test('a label is not offered to a second host while its own is present', () => {
  const secondHost = createHost(13, { hostname: 'laser.local' });
  expect(
    createLabelMatcher(
      [NAMED_LABEL],
      [NAMED_HOST, secondHost],
      'home',
    )(secondHost),
  ).toEqual(NO_MATCH);
});

test.each([
  ['home', 'home', 'trusted'],
  ['home', null, 'unverified'],
  [null, 'home', 'unverified'],
  [null, null, 'unverified'],
])(
  'a nameless host trusted on SSID %s and seen on %s is %s',
  (labelSsidHash, scanSsidHash, expectedTrust) => {
    const label = { ...NAMELESS_LABEL, ssidHash: labelSsidHash };
    expect(matchLabel(label, createHost(12), scanSsidHash).trust).toBe(
      expectedTrust,
    );
  },
);

test('the newest of two matching labels takes precedence', () => {
  const newerLabel = {
    ...NAMED_LABEL,
    ssidHash: null,
    updatedAt: '2026-04-01T10:00:00.000Z',
  };
  expect(
    createLabelMatcher(
      [newerLabel, NAMED_LABEL],
      [NAMED_HOST],
      'home',
    )(NAMED_HOST).record,
  ).toBe(newerLabel);
});

test('a label holds at most 40 code points', () => {
  expect(isValidLabel('🖨'.repeat(40))).toBe(true);
  expect(isValidLabel('a'.repeat(41))).toBe(false);
});
