import type {
  IndicatorEntry,
  IndicatorList,
} from '../../../src/domain/watch/indicators/indicatorList';
import { createIndicatorIndex } from '../../../src/domain/watch/indicators/matchIndicators';

export const LISTED_PACKAGE = 'com.example.nightowl';
export const LISTED_SHA1 = 'a1'.repeat(20);

/** Invented entries in the format of Echap's `ioc.yaml`. */
export const SAMPLE_YAML = `- name: NightOwl
  names:
  - System Framework
  type: stalkerware
  packages:
  - ${LISTED_PACKAGE}
  - com.example.android.syncservice
  certificates:
  - ${LISTED_SHA1.toUpperCase()}
  c2:
    domains:
    - upload.example.com
- name: SiteOnly
  type: stalkerware
  websites:
  - example.net
`;

export function createEntry(
  overrides: Partial<IndicatorEntry> = {},
): IndicatorEntry {
  return {
    name: 'NightOwl',
    type: 'stalkerware',
    packageNames: [LISTED_PACKAGE],
    certificateSha1s: [LISTED_SHA1],
    ...overrides,
  };
}

/** Indexes one list of `entries`, or no list if there are none. */
export function createTestIndex(...entries: IndicatorEntry[]) {
  const list: IndicatorList = {
    entries,
    skippedValueCount: 0,
    origin: 'imported',
    addedAt: '2026-06-21T00:00:00.000Z',
  };
  return createIndicatorIndex(entries.length === 0 ? [] : [list]);
}
