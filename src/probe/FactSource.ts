import type { ApkSource } from './apk/ApkSource';
import type { AppsSource } from './apps/AppsSource';
import type { AttestationSource } from './attestation/AttestationSource';
import type { AuditSource } from './audit/AuditSource';
import type { HardwareSource } from './hardware/HardwareSource';
import type { NetworkSource } from './network/NetworkSource';
import type { RadiosSource } from './radios/RadiosSource';
import type { SystemSource } from './system/SystemSource';
import type { WatchSource } from './watch/WatchSource';

/**
 * Supplies raw facts and makes no decision. Kotlin implements it on the phone,
 * and the simulated phones implement it in the preview.
 */
export type FactSource = ApkSource &
  AppsSource &
  AttestationSource &
  AuditSource &
  HardwareSource &
  NetworkSource &
  RadiosSource &
  SystemSource &
  WatchSource;

export type SourceEventName = Extract<keyof FactSource, `on${string}`>;
export type SourceMethod = Exclude<keyof FactSource, SourceEventName>;
