import type {
  ProtectionLevels,
  RawPackageDetails,
  RawPackageSize,
  RawSigning,
} from '../../probe/schemas/apps/packageDetails';
import { type Fact, getValueOrNull, mapFact, type MissingFact } from '../facts';
import { sanitizeText } from '../text/sanitizeText';
import type {
  AppDetails,
  AppSigning,
  AppSize,
  InstalledApp,
  ListedApp,
} from './installedApp';
import { classifyInstallSource } from './installSource';
import { createInstalledPermissions } from './permissions';
import { resolveSpecialAccess } from './specialAccess';

export const MISSING_SIZE: AppSize = { sizeB: null, storage: null };

function createSigning({ signers, history }: RawSigning): AppSigning {
  const currentDigests = signers.map(signer => signer.sha256);
  return {
    signers,
    pastSigners: history.filter(
      ({ sha256 }) => !currentDigests.includes(sha256),
    ),
  };
}

export function createAppLabel(
  packageName: string,
  label: Fact<string>,
): string {
  return sanitizeText(getValueOrNull(label)?.trim() ?? '') || packageName;
}

export function createAppDetails(
  rawDetails: RawPackageDetails,
  protectionLevels: ProtectionLevels,
  isSystem: boolean | null,
): AppDetails {
  const specialAccess = resolveSpecialAccess(
    rawDetails.permissions,
    protectionLevels,
  );
  return {
    permissions: mapFact(rawDetails.permissions, permissions =>
      createInstalledPermissions(permissions, protectionLevels),
    ),
    specialAccess,
    installSource: mapFact(rawDetails.installSource, installSource =>
      classifyInstallSource(installSource, isSystem),
    ),
    signing: mapFact(rawDetails.signing, createSigning),
    hasOverlay: getValueOrNull(specialAccess.overlay)?.isAllowed ?? null,
    installer: getValueOrNull(rawDetails.installSource)?.installer ?? null,
    certSha256: getValueOrNull(rawDetails.signing)?.signers[0]?.sha256 ?? null,
  };
}

export function createMissingDetails(reason: MissingFact): AppDetails {
  const rawDetails = {
    permissions: reason,
    installSource: reason,
    signing: reason,
  };
  return createAppDetails(rawDetails, {}, null);
}

export function createAppSize(rawSize: RawPackageSize): AppSize {
  const storage = getValueOrNull(rawSize.storage);
  // StorageStats.dataBytes already includes cacheBytes.
  const sizeB =
    storage === null
      ? getValueOrNull(rawSize.apkBytes)
      : storage.appBytes + storage.dataBytes;
  return { sizeB, storage };
}

const UNREAD_FIELDS = {
  ...createMissingDetails({ missing: 'absent', detail: 'Not read yet' }),
  ...MISSING_SIZE,
};

/** An app as it is known before its label, details and size are read. */
export function createPartialApp(listedApp: ListedApp): InstalledApp {
  // Without a JIT, two spreads are several times slower than Object.assign.
  return Object.assign(
    { label: listedApp.packageName },
    listedApp,
    UNREAD_FIELDS,
  );
}
