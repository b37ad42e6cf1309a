import { type ApkProbe, createApkProbe } from './apk/apkProbe';
import { type AppsProbe, createAppsProbe } from './apps/appsProbe';
import {
  type AttestationProbe,
  createAttestationProbe,
} from './attestation/attestationProbe';
import { type AuditProbe, createAuditProbe } from './audit/auditProbe';
import { type CaptureProbe, createCaptureProbe } from './capture/captureProbe';
import {
  type HardwareProbe,
  createHardwareProbe,
} from './hardware/hardwareProbe';
import { type NetworkProbe, createNetworkProbe } from './network/networkProbe';
import { type RadiosProbe, createRadiosProbe } from './radios/radiosProbe';
import { type SystemProbe, createSystemProbe } from './system/systemProbe';
import { type WatchProbe, createWatchProbe } from './watch/watchProbe';
import { createPackageReader } from './apps/packageReader';
import { FactReader } from './factReader';
import type { FactSource } from './FactSource';

/**
 * The only source of phone data for hooks and screens. A field that could not
 * be read is `null`; one whose permission is denied is `{ denied: true }`.
 */
export type DeviceProbe = ApkProbe &
  AppsProbe &
  AttestationProbe &
  AuditProbe &
  CaptureProbe &
  HardwareProbe &
  NetworkProbe &
  RadiosProbe &
  SystemProbe &
  WatchProbe;

export function createDeviceProbe(source: FactSource): DeviceProbe {
  const reader = new FactReader(source);
  const context = { reader, packageReader: createPackageReader(reader) };
  return {
    ...createApkProbe(context),
    ...createAppsProbe(context),
    ...createAttestationProbe(context),
    ...createAuditProbe(context),
    ...createCaptureProbe(context),
    ...createHardwareProbe(context),
    ...createNetworkProbe(context),
    ...createRadiosProbe(context),
    ...createSystemProbe(context),
    ...createWatchProbe(context),
  };
}
