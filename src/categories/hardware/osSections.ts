import type { DebuggingState } from '../../domain/audit/debuggingState';
import type { SelinuxMode } from '../../domain/audit/selinuxMode';
import type { Os, Uptime } from '../../domain/hardware/os';
import type { CategorySection, Localization } from '../CategoryDefinition';
import { createRow } from '../rows';
import {
  createBooleanValue,
  createCodeValue,
  createDateValue,
  createNumberValue,
  createTextValue,
} from '../values';
import { createSwitchValue, joinKnownParts } from './formatters';

export interface OsData {
  os: Os;
  uptime: Uptime;
  patchAgeDays: number | null;
  selinuxMode: SelinuxMode | null;
  debugging: DebuggingState;
}

const DAY_MS = 86_400_000;

/** For example "3 d 04:05:06". The symbol "d" is the same in all languages. */
function formatElapsedTime(durationMs: number | null): string | null {
  if (durationMs === null) return null;
  const dayCount = Math.floor(durationMs / DAY_MS);
  const time = new Date(durationMs % DAY_MS).toISOString().slice(11, 19);
  return dayCount === 0 ? time : `${dayCount} d ${time}`;
}

function createDeviceSection(
  { os }: OsData,
  { t }: Localization,
): CategorySection {
  return {
    title: t('hardware:os.device'),
    rows: [
      createRow(t('hardware:manufacturer'), createTextValue(os.manufacturer)),
      createRow(t('hardware:os.brand'), createTextValue(os.brand)),
      createRow(
        t('hardware:os.model'),
        createTextValue(
          joinKnownParts(...new Set([os.marketingName, os.model])),
        ),
      ),
      createRow(t('hardware:os.codeName'), createTextValue(os.device)),
      createRow(t('hardware:os.board'), createTextValue(os.board)),
    ],
  };
}

function createAndroidSection(
  { os, patchAgeDays }: OsData,
  { t, formatter }: Localization,
): CategorySection {
  const patchAge =
    patchAgeDays === null
      ? null
      : t('hardware:os.days', {
          count: patchAgeDays,
          days: formatter.formatNumber(patchAgeDays),
        });
  return {
    title: 'Android',
    rows: [
      createRow(t('hardware:os.release'), createTextValue(os.release)),
      createRow(t('hardware:os.sdk'), createNumberValue(os.sdk), {
        keywords: 'sdk',
      }),
      createRow(t('hardware:os.firstSdk'), createNumberValue(os.firstSdk)),
      createRow(
        t('hardware:os.securityPatch'),
        createDateValue(os.securityPatch),
      ),
      createRow(t('hardware:os.patchAge'), createTextValue(patchAge)),
    ],
  };
}

function createBuildSection(
  { os }: OsData,
  { t }: Localization,
): CategorySection {
  return {
    title: t('hardware:os.build'),
    rows: [
      createRow(t('hardware:os.buildNumber'), createCodeValue(os.buildNumber)),
      createRow(
        t('hardware:os.buildType'),
        createTextValue(joinKnownParts(os.buildType, os.buildTags)),
      ),
      createRow(t('hardware:os.buildDate'), createDateValue(os.buildTimeMs)),
      createRow(t('hardware:os.fingerprint'), createCodeValue(os.fingerprint), {
        keywords: 'fingerprint',
      }),
      createRow(t('hardware:os.kernel'), createCodeValue(os.kernelRelease), {
        keywords: 'linux',
      }),
      createRow(
        t('hardware:os.architecture'),
        createTextValue(os.kernelMachine),
      ),
      createRow(t('hardware:os.baseband'), createCodeValue(os.baseband), {
        keywords: 'baseband modem radio',
      }),
      createRow(
        t('hardware:os.bootloader'),
        createCodeValue(os.bootloaderVersion),
        { keywords: 'bootloader' },
      ),
    ],
  };
}

function createSystemSection(
  { os }: OsData,
  { t }: Localization,
): CategorySection {
  const { updateScheme, runtimeVersion } = os;
  const slotRow = createRow(
    t('hardware:os.activeSlot'),
    createTextValue(os.activeSlot),
  );
  return {
    title: t('hardware:os.system'),
    rows: [
      createRow('Project Treble', createBooleanValue(os.isTrebleEnabled)),
      createRow(
        t('hardware:os.abUpdates'),
        createTextValue(
          updateScheme && t(`hardware:os.updateScheme.${updateScheme}`),
        ),
      ),
      ...(updateScheme === 'singleSlot' ? [] : [slotRow]),
      createRow(
        t('hardware:os.runtime'),
        createTextValue(runtimeVersion && `ART ${runtimeVersion}`),
        { keywords: 'java vm' },
      ),
      createRow('WebView', createTextValue(os.webViewVersion)),
      createRow(t('hardware:os.widevine'), createTextValue(os.widevineLevel), {
        keywords: 'drm',
      }),
      createRow(t('hardware:os.timeZone'), createTextValue(os.timeZone), {
        isSensitive: true,
      }),
    ],
  };
}

function createSecuritySection(
  { selinuxMode, debugging }: OsData,
  { t }: Localization,
): CategorySection {
  return {
    title: t('hardware:os.security'),
    rows: [
      createRow(
        'SELinux',
        createTextValue(
          selinuxMode && t(`hardware:os.selinuxMode.${selinuxMode}`),
        ),
      ),
      createRow(
        t('hardware:os.developerOptions'),
        createSwitchValue(debugging.areDeveloperOptionsEnabled, t),
      ),
      createRow(
        t('hardware:os.usbDebugging'),
        createSwitchValue(debugging.isUsbEnabled, t),
        { keywords: 'adb' },
      ),
      createRow(
        t('hardware:os.wirelessDebugging'),
        createSwitchValue(debugging.isWirelessEnabled, t),
        { keywords: 'adb' },
      ),
    ],
  };
}

function createUptimeSection(
  { uptime }: OsData,
  { t }: Localization,
): CategorySection {
  return {
    title: t('hardware:os.sinceRestart'),
    isLive: uptime.uptimeMs !== null,
    rows: [
      createRow(
        t('hardware:os.uptime'),
        createTextValue(formatElapsedTime(uptime.uptimeMs)),
        { keywords: 'uptime' },
      ),
      createRow(
        t('hardware:os.deepSleep'),
        createTextValue(formatElapsedTime(uptime.deepSleepMs)),
      ),
    ],
  };
}

export function createOsSections(
  data: OsData,
  localization: Localization,
): CategorySection[] {
  return [
    createAndroidSection(data, localization),
    createDeviceSection(data, localization),
    createBuildSection(data, localization),
    createSecuritySection(data, localization),
    createSystemSection(data, localization),
    createUptimeSection(data, localization),
  ];
}
