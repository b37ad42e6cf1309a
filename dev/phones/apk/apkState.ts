import type { IncomingFile } from '../../../src/probe/schemas/apk/files';
import type { PhoneProfile } from '../profiles';

/** Which calls of `getPackageArchiveInfo` return a package. */
export type ArchiveParserResult = 'never' | 'withoutCertificates' | 'always';

export interface ApkState {
  /** The preview verifies no signature, so the panel chooses the result. */
  archiveParserResult: ArchiveParserResult;
  /** Documents open as pipes, as those of some cloud providers do. */
  areDocumentsPipes: boolean;
  canRequestInstalls: boolean;
  areLaunchesRefused: boolean;
  /** A file that another app has opened with Sonda. */
  incomingFile: IncomingFile | null;
}

export const createApkState: (profile: PhoneProfile) => ApkState = () => ({
  archiveParserResult: 'never',
  areDocumentsPipes: false,
  canRequestInstalls: false,
  areLaunchesRefused: false,
  incomingFile: null,
});
