import dayjs from 'dayjs';
import type { DeviceBasics } from '../../probe/schemas/deviceBasics';
import type { RawOsBuild, RawUptime } from '../../probe/schemas/hardware/os';
import { type Fact, getValueOrNull } from '../facts';
import type { SystemProperties } from '../system/getprop';
import { isValidPatchLevel } from '../system/patchLevel';
import { listDistinct } from './collections';
import {
  getValueInRange,
  getVendorText,
  normalizeVendorText,
} from './factValues';
import { createOsProperties, type OsProperties } from './osProperties';

export interface OsSummary {
  manufacturer: string | null;
  model: string | null;
  marketingName: string | null;
  release: string | null;
  uptimeMs: number | null;
}

export interface Uptime {
  uptimeMs: number | null;
  deepSleepMs: number | null;
}

export interface Os extends OsProperties {
  manufacturer: string | null;
  brand: string | null;
  model: string | null;
  device: string | null;
  board: string | null;
  release: string | null;
  sdk: number | null;
  /** YYYY-MM-DD. */
  securityPatch: string | null;
  buildNumber: string | null;
  buildType: string | null;
  buildTags: string | null;
  buildTimeMs: number | null;
  fingerprint: string | null;
  bootloaderVersion: string | null;
  baseband: string | null;
  kernelRelease: string | null;
  kernelMachine: string | null;
  runtimeVersion: string | null;
  webViewVersion: string | null;
  widevineLevel: string | null;
  timeZone: string | null;
}

interface OsFacts {
  basics: DeviceBasics;
  build: RawOsBuild;
  properties: SystemProperties | null;
  widevineLevel: Fact<string>;
}

// Reproducible builds are stamped 1970 or 2009.
const MIN_BUILD_TIME_MS = Date.UTC(2017, 0);
const MAX_BUILD_TIME_MS = Date.UTC(2100, 0);

function parsePatchDate(patchLevel: Fact<string>): string | null {
  const text = getValueOrNull(patchLevel);
  return text !== null && isValidPatchLevel(text) ? text : null;
}

/** Returns null if the patch date is after `nowMs`: one of the two is wrong. */
export function calculatePatchAgeDays(
  securityPatch: string,
  nowMs: number,
): number | null {
  const ageDays = dayjs(nowMs).startOf('day').diff(securityPatch, 'day');
  return ageDays < 0 ? null : ageDays;
}

// A dual-SIM phone repeats the version once per modem.
function normalizeBaseband(versions: string | null): string | null {
  const distinctVersions = listDistinct(
    (versions ?? '').split(',').map(normalizeVendorText),
  );
  return distinctVersions.join(', ') || null;
}

export function createUptime(uptime: RawUptime): Uptime {
  const uptimeMs = getValueOrNull(uptime.elapsedRealtimeMs);
  if (uptimeMs === null) return { uptimeMs, deepSleepMs: null };
  const awakeMs = getValueInRange(uptime.awakeTimeMs, 0, uptimeMs);
  return {
    uptimeMs,
    deepSleepMs: awakeMs === null ? null : uptimeMs - awakeMs,
  };
}

export function createOsSummary(
  basics: DeviceBasics,
  properties: SystemProperties | null,
  { uptimeMs }: Uptime,
): OsSummary {
  return {
    manufacturer: getVendorText(basics.manufacturer),
    model: getVendorText(basics.model),
    marketingName: properties && createOsProperties(properties).marketingName,
    release: getVendorText(basics.release),
    uptimeMs,
  };
}

export function createOs({
  basics,
  build,
  properties,
  widevineLevel,
}: OsFacts): Os {
  const getBuildField = (field: Fact<string>, propertyKey: string) =>
    getVendorText(field) ?? normalizeVendorText(properties?.get(propertyKey));
  return {
    ...createOsProperties(properties ?? new Map()),
    manufacturer: getVendorText(basics.manufacturer),
    brand: getVendorText(basics.brand),
    model: getVendorText(basics.model),
    device: getBuildField(build.device, 'ro.product.device'),
    board: getBuildField(build.board, 'ro.product.board'),
    release: getVendorText(basics.release),
    sdk: getValueOrNull(basics.sdk),
    securityPatch: parsePatchDate(basics.securityPatch),
    buildNumber:
      getBuildField(build.displayId, 'ro.build.display.id') ??
      getVendorText(basics.buildId),
    buildType: getBuildField(build.buildType, 'ro.build.type'),
    buildTags: getVendorText(basics.buildTags),
    buildTimeMs: getValueInRange(
      build.buildTimeMs,
      MIN_BUILD_TIME_MS,
      MAX_BUILD_TIME_MS,
    ),
    fingerprint: getVendorText(basics.fingerprint),
    bootloaderVersion: getBuildField(build.bootloader, 'ro.bootloader'),
    baseband: normalizeBaseband(
      getBuildField(build.radioVersion, 'gsm.version.baseband'),
    ),
    kernelRelease: getVendorText(build.kernelRelease),
    kernelMachine: getVendorText(build.kernelMachine),
    runtimeVersion: getVendorText(build.vmVersion),
    webViewVersion: getVendorText(build.webViewVersion),
    widevineLevel: getValueOrNull(widevineLevel),
    timeZone: getBuildField(build.timeZone, 'persist.sys.timezone'),
  };
}
