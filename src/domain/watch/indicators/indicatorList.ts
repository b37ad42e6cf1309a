/** Echap types covert apps `stalkerware` and overt ones `watchware`. */
export const INDICATOR_TYPES = ['stalkerware', 'watchware'] as const;

export type IndicatorType = (typeof INDICATOR_TYPES)[number];

/** Parsing blocks the JavaScript thread. This is ten times today's `ioc.yaml`. */
export const MAX_INDICATOR_FILE_BYTES = 1_000_000;

/** One app family of the list. */
export interface IndicatorEntry {
  name: string;
  type: IndicatorType;
  packageNames: string[];
  /** Lower-case hexadecimal, without separators. */
  certificateSha1s: string[];
}

export interface ParsedIndicators {
  entries: IndicatorEntry[];
  /** Malformed values and public test keys that were left out. */
  skippedValueCount: number;
}

export interface IndicatorList extends ParsedIndicators {
  origin: 'imported' | 'bundled';
  /** ISO 8601. */
  addedAt: string;
}

export interface IndicatorFileError {
  cause:
    | 'unreadable'
    | 'tooLarge'
    | 'empty'
    | 'notText'
    | 'webPage'
    | 'notList'
    | 'invalidYaml'
    | 'invalidEntry'
    | 'noIndicators';
  /** Set for `invalidYaml` and `invalidEntry`. */
  lineNumber?: number;
}

export type IndicatorParseResult =
  ParsedIndicators | { error: IndicatorFileError };

interface IndicatorCounts {
  entryCount: number;
  packageCount: number;
  certificateCount: number;
}

/** Counts the entries and their distinct packages and certificates. */
export function countIndicators(
  entries: readonly IndicatorEntry[],
): IndicatorCounts {
  return {
    entryCount: entries.length,
    packageCount: new Set(entries.flatMap(entry => entry.packageNames)).size,
    certificateCount: new Set(entries.flatMap(entry => entry.certificateSha1s))
      .size,
  };
}

/** A list of only overt apps supplements the stalkerware list. */
export function getListType({ entries }: ParsedIndicators): IndicatorType {
  return entries.some(entry => entry.type === 'stalkerware')
    ? 'stalkerware'
    : 'watchware';
}
