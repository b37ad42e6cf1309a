import type { IncomingFile } from '../../../src/probe/schemas/apk/files';
import type { PhoneProfile } from '../profiles';

/** Which calls of `getPackageArchiveInfo` return a package. */
type ArchiveParserResult = 'never' | 'withoutCertificates' | 'always';

export interface ApkState {
  /** The preview verifies no signature, so the panel chooses the result. */
  archiveParserResult: ArchiveParserResult;
  /** Documents open as pipes, as those of some cloud providers do. */
  areDocumentsPipes: boolean;
  /** The time that each read of a directory's entries takes. */
  directoryLatencyMs: number;
  canRequestInstalls: boolean;
  areLaunchesRefused: boolean;
  /** A file that another app has opened with Sonda. */
  incomingFile: IncomingFile | null;
}

export function createApkState(profile: PhoneProfile): ApkState {
  return {
    archiveParserResult: 'never',
    areDocumentsPipes: false,
    directoryLatencyMs: profile === 'crowded' ? 100 : 0,
    canRequestInstalls: false,
    areLaunchesRefused: false,
    incomingFile: null,
  };
}
