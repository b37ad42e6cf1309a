import type { Localization } from '../../../categories/CategoryDefinition';
import {
  getLongVersionCode,
  type SdkVersion,
} from '../../../domain/apk/manifest/packageInfo';
import type { ApkFile } from '../../../domain/apk/readApkFile';
import type { ApkSigning } from '../../../domain/apk/signing/apkSigning';
import { listFingerprints } from '../../../domain/apk/signing/fingerprints';
import { formatSdkLevel } from '../../../domain/apps/androidVersions';
import { sanitizeText } from '../../../domain/text/sanitizeText';
import type { ValueRowProps } from '../../common/ValueRow';

const MAX_NAME_LENGTH = 255;

export function createSignerRows(
  { signers, lineageSha256, schemes }: ApkSigning,
  isVerified: boolean,
  { t, formatter }: Localization,
): ValueRowProps[] {
  const formatDate = (timestamp: number | null) =>
    timestamp === null ? null : formatter.formatDate(timestamp);
  const earlierKeys = lineageSha256.filter(
    sha256 => !listFingerprints(signers).includes(sha256),
  );
  return [
    ...signers.flatMap(signer => [
      {
        label: t(
          isVerified ? 'apk:signature.signer' : 'apk:signature.claimedSigner',
        ),
        value: sanitizeText(signer.subject, MAX_NAME_LENGTH),
        note: t('apk:signature.signerNote'),
      },
      {
        label: t('apk:signature.sha256'),
        value: signer.sha256,
        isCode: true,
      },
      {
        label: t('apk:signature.validFrom'),
        value: formatDate(signer.validFrom),
      },
      {
        label: t('apk:signature.validUntil'),
        value: formatDate(signer.validUntil),
      },
    ]),
    ...earlierKeys.map(sha256 => ({
      label: t('apk:signature.earlierKey'),
      value: sha256,
      isCode: true,
    })),
    { label: t('apk:signature.schemes'), value: schemes.join(', ') },
  ];
}

export function createDetailRows(
  { apk, sizeBytes }: ApkFile,
  fileName: string | null,
  { t, formatter }: Localization,
): ValueRowProps[] {
  const { flags, splitName } = apk;
  const notDeclared = t('apk:fields.notDeclared');

  function formatSdk(version: SdkVersion | null): string {
    if (version === null) return notDeclared;
    return typeof version === 'number'
      ? formatSdkLevel(version)
      : sanitizeText(version);
  }

  function formatFlag(flag: boolean | null): string | null {
    return flag === null ? null : t(flag ? 'yes' : 'no');
  }

  return [
    {
      label: t('apk:fields.packageName'),
      value: sanitizeText(apk.packageName, MAX_NAME_LENGTH),
      isCode: true,
    },
    ...(splitName === null
      ? []
      : [{ label: t('apk:fields.splitName'), value: sanitizeText(splitName) }]),
    {
      label: t('apk:fields.versionName'),
      value: apk.versionName && sanitizeText(apk.versionName),
    },
    {
      label: t('apk:fields.versionCode'),
      value: apk.versionCode === null ? null : String(getLongVersionCode(apk)),
    },
    { label: t('apk:fields.minSdk'), value: formatSdk(apk.minSdk) },
    { label: t('apk:fields.targetSdk'), value: formatSdk(apk.targetSdk) },
    {
      label: t('apk:fields.abis'),
      value: sanitizeText(apk.abis.join(', ')) || t('none'),
    },
    {
      label: t('apk:fields.debuggable'),
      value: formatFlag(flags.isDebuggable),
      valueColor: flags.isDebuggable ? 'warn' : 'text',
    },
    {
      label: t('apk:fields.cleartext'),
      value: flags.hasNetworkSecurityConfig
        ? t('apk:fields.cleartextConfigured')
        : formatFlag(flags.usesCleartextTraffic),
    },
    {
      label: t('apk:fields.fileName'),
      value: fileName && sanitizeText(fileName),
    },
    {
      label: t('apk:fields.fileSize'),
      value: formatter.formatBytes(sizeBytes),
    },
  ];
}
