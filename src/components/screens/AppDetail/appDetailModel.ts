import type { TFunction } from 'i18next';
import { formatSdkLevel } from '../../../domain/apps/androidVersions';
import {
  type ApplicationFlag,
  hasFlag,
} from '../../../domain/apps/applicationFlags';
import type { InstalledApp } from '../../../domain/apps/installedApp';
import { findClaimedStore } from '../../../domain/apps/installSource';
import { getValueOrNull } from '../../../domain/facts';
import { sanitizeText } from '../../../domain/text/sanitizeText';
import type { Formatter } from '../../../i18n/formatter';
import type { FoundApp } from '../../../probe/apps/appLookup';
import type { ValueRowProps } from '../../common/ValueRow';
import { formatInstallerName } from './formatInstallerName';

const MAX_PATH_LENGTH = 400;
const COMPONENT_KINDS = [
  'activities',
  'services',
  'receivers',
  'providers',
] as const;
const ALWAYS_SHOWN_FLAGS: ApplicationFlag[] = [
  'system',
  'debuggable',
  'allowBackup',
];
const FLAGS_SHOWN_WHEN_SET: ApplicationFlag[] = [
  'updatedSystem',
  'cleartextTraffic',
  'persistent',
  'testOnly',
  'externalStorage',
  'largeHeap',
  'stopped',
  'suspended',
];

export interface DetailContext extends Formatter {
  t: TFunction<'apps'>;
  translateCommon: TFunction<'common'>;
}

export interface DetailSection {
  title: string;
  rows: ValueRowProps[];
}

type DetailSections = Record<
  'package' | 'installation' | 'storage' | 'components' | 'signing' | 'flags',
  DetailSection
>;

function formatNullable<Value>(
  value: Value | null,
  formatValue: (value: Value) => string,
): string | null {
  return value === null ? null : formatValue(value);
}

function createPackageRows(
  app: InstalledApp,
  { t }: DetailContext,
): ValueRowProps[] {
  return [
    { label: t('field.packageName'), value: app.packageName, isCode: true },
    { label: t('field.version'), value: app.versionName },
    {
      label: t('field.versionCode'),
      value: formatNullable(app.versionCode, String),
    },
    {
      label: t('field.targetSdk'),
      value: formatNullable(app.targetSdk, formatSdkLevel),
    },
    {
      label: t('field.minSdk'),
      value: formatNullable(app.minSdk, formatSdkLevel),
    },
    { label: t('field.uid'), value: formatNullable(app.uid, String) },
    {
      label: t('field.sourceDir'),
      value: formatNullable(app.sourceDir, path =>
        sanitizeText(path, MAX_PATH_LENGTH),
      ),
      isCode: true,
    },
  ];
}

function createInstallationRows(
  app: InstalledApp,
  { t, formatDateTime }: DetailContext,
): ValueRowProps[] {
  const installSource = getValueOrNull(app.installSource);
  const storeName = installSource && findClaimedStore(installSource);
  return [
    {
      label: t('field.installer'),
      value: installSource && formatInstallerName(installSource, t),
      note:
        storeName === null ? undefined : t('note.claimedStore', { storeName }),
    },
    {
      label: t('field.installedAt'),
      value: formatNullable(app.installedAt, formatDateTime),
    },
    {
      label: t('field.updatedAt'),
      value: formatNullable(app.updatedAt, formatDateTime),
    },
  ];
}

function createStorageRows(
  { sizeB, storage }: InstalledApp,
  { t, formatBytes }: DetailContext,
): ValueRowProps[] {
  const sizeRow = {
    label: t('field.size'),
    value: formatNullable(sizeB, formatBytes),
  };
  if (sizeB === null) return [sizeRow];
  if (storage === null) return [{ ...sizeRow, note: t('note.apkSize') }];
  const { appBytes, dataBytes, cacheBytes } = storage;
  return [
    sizeRow,
    { label: t('field.appBytes'), value: formatBytes(appBytes) },
    {
      label: t('field.dataBytes'),
      value: formatBytes(Math.max(dataBytes - cacheBytes, 0)),
    },
    { label: t('field.cacheBytes'), value: formatBytes(cacheBytes) },
  ];
}

function createSigningRows(
  app: InstalledApp,
  { t }: DetailContext,
): ValueRowProps[] {
  const signing = getValueOrNull(app.signing);
  if (signing === null) return [{ label: t('field.signer'), value: null }];
  return [
    ...signing.signers.map(({ sha256 }) => ({
      label: t('field.signer'),
      value: sha256,
      isCode: true,
    })),
    ...signing.pastSigners.map(({ sha256 }) => ({
      label: t('field.pastSigner'),
      value: sha256,
      isCode: true,
    })),
  ];
}

function createFlagRows(
  app: InstalledApp,
  { t, translateCommon }: DetailContext,
): ValueRowProps[] {
  const formatFlag = (isSet: boolean | null) =>
    isSet === null ? null : translateCommon(isSet ? 'yes' : 'no');
  const shownFlags = [
    ...ALWAYS_SHOWN_FLAGS,
    ...FLAGS_SHOWN_WHEN_SET.filter(flag => hasFlag(app.flags, flag)),
  ];
  return [
    { label: t('flag.enabled'), value: formatFlag(app.isEnabled) },
    { label: t('flag.admin'), value: formatFlag(app.isAdmin) },
    { label: t('flag.overlay'), value: formatFlag(app.hasOverlay) },
    { label: t('flag.hidden'), value: formatFlag(app.isHidden) },
    ...shownFlags.map(flag => ({
      label: t(`flag.${flag}`),
      value: formatFlag(hasFlag(app.flags, flag)),
    })),
  ];
}

/** The label and value rows that both the screen and the shared report show. */
export function createDetailSections(
  { app, componentCounts }: FoundApp,
  context: DetailContext,
): DetailSections {
  const { t, formatNumber } = context;
  const componentRows = COMPONENT_KINDS.map(kind => ({
    label: t(`field.${kind}`),
    value: formatNullable(getValueOrNull(componentCounts[kind]), formatNumber),
  }));
  return {
    package: {
      title: t('section.package'),
      rows: createPackageRows(app, context),
    },
    installation: {
      title: t('section.installation'),
      rows: createInstallationRows(app, context),
    },
    storage: {
      title: t('section.storage'),
      rows: createStorageRows(app, context),
    },
    components: { title: t('section.components'), rows: componentRows },
    signing: {
      title: t('section.signing'),
      rows: createSigningRows(app, context),
    },
    flags: { title: t('section.flags'), rows: createFlagRows(app, context) },
  };
}
