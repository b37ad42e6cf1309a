import {
  getListType,
  type IndicatorEntry,
  type IndicatorList,
  type IndicatorType,
} from './indicatorList';

export interface IndicatorIndex {
  /** `null` without a stalkerware list: the absence of a match then means nothing. */
  stalkerwareList: IndicatorList | null;
  entriesByPackage: Map<string, IndicatorEntry[]>;
  entriesByCertificate: Map<string, IndicatorEntry[]>;
}

export interface IndicatorMatch {
  /** `name` alone is a possible match. The other two are strong. */
  matchedBy: 'name' | 'certificate' | 'both';
  type: IndicatorType;
  familyNames: string[];
}

function indexEntries(
  entries: readonly IndicatorEntry[],
  field: 'packageNames' | 'certificateSha1s',
): Map<string, IndicatorEntry[]> {
  const entriesByValue = new Map<string, IndicatorEntry[]>();
  for (const entry of entries) {
    for (const value of entry[field]) {
      const indexedEntries = entriesByValue.get(value);
      if (indexedEntries === undefined) entriesByValue.set(value, [entry]);
      else indexedEntries.push(entry);
    }
  }
  return entriesByValue;
}

export function createIndicatorIndex(
  lists: readonly IndicatorList[],
): IndicatorIndex {
  const entries = lists.flatMap(list => list.entries);
  return {
    stalkerwareList:
      lists.find(list => getListType(list) === 'stalkerware') ?? null,
    entriesByPackage: indexEntries(entries, 'packageNames'),
    entriesByCertificate: indexEntries(entries, 'certificateSha1s'),
  };
}

function createMatch(
  matchedBy: IndicatorMatch['matchedBy'],
  entries: readonly IndicatorEntry[],
): IndicatorMatch {
  const isCovert = entries.some(entry => entry.type === 'stalkerware');
  return {
    matchedBy,
    type: isCovert ? 'stalkerware' : 'watchware',
    familyNames: [...new Set(entries.map(entry => entry.name))],
  };
}

/**
 * Matches `packageName` exactly, with its case: listed names extend and shorten
 * the names of real packages.
 */
export function matchIndicators(
  index: IndicatorIndex,
  packageName: string,
  certificateSha1s: readonly string[],
): IndicatorMatch | null {
  const nameEntries = index.entriesByPackage.get(packageName);
  const certificateEntries = certificateSha1s.flatMap(
    sha1 => index.entriesByCertificate.get(sha1.toLowerCase()) ?? [],
  );
  if (certificateEntries.length === 0) {
    return nameEntries === undefined ? null : createMatch('name', nameEntries);
  }
  // The certificate is the stronger evidence, so its entries name the family.
  return createMatch(
    nameEntries === undefined ? 'certificate' : 'both',
    certificateEntries,
  );
}

export function getMatchSeverity(match: IndicatorMatch): 'fail' | 'warn' {
  const isStrong = match.matchedBy !== 'name';
  return isStrong && match.type === 'stalkerware' ? 'fail' : 'warn';
}
