import type { InstallerSource } from '../../../src/probe/apk/ApkSource';
import type {
  ArchiveParse,
  InstallSupport,
} from '../../../src/probe/schemas/apk/packages';
import { createFact, respondWithMissing, respondWithValue } from '../responses';
import type { SimulatedPhone } from '../simulatedPhone';
import { getSdkLevel, logActivity } from '../system/systemState';
import { type OpenHandles, requireHandle } from './fileSource';

async function readClaimedFingerprints(
  file: File,
  sdk: number,
): Promise<string[]> {
  const { openArchive, readApk } =
    await import('../../../src/domain/apk/readApk');
  const archive = await openArchive({
    size: file.size,
    readRange: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  });
  const { signing } = await readApk(archive, sdk);
  return signing.signers.map(({ sha256 }) => sha256);
}

export function createInstallerSource(
  phone: SimulatedPhone,
  { files }: OpenHandles,
): InstallerSource {
  return {
    readInstallSupport() {
      const abiList =
        phone.system.getState().properties['ro.product.cpu.abilist'];
      return respondWithValue<InstallSupport>({
        supportedAbis: createFact(abiList?.split(',')),
        canRequestInstalls: createFact(phone.apk.getState().canRequestInstalls),
      });
    },
    async parseArchive(handle) {
      const file = requireHandle(files, handle);
      const { archiveParserResult } = phone.apk.getState();
      const isVerified = archiveParserResult === 'always';
      return respondWithValue<ArchiveParse>({
        isParsedWithoutCertificates: archiveParserResult !== 'never',
        isParsedWithCertificates: isVerified,
        signerSha256: isVerified
          ? await readClaimedFingerprints(file, getSdkLevel(phone))
          : null,
      });
    },
    async startInstaller(handle) {
      const file = requireHandle(files, handle);
      if (phone.apk.getState().areLaunchesRefused)
        return respondWithMissing('error', 'ActivityNotFoundException');
      logActivity(phone, { title: 'Opened the installer', text: file.name });
      return respondWithValue(true);
    },
  };
}
