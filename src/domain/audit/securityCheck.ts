import type { Fact } from '../facts';
import type { CheckReason } from './checkReasons';

export const CHECK_IDS = [
  'admin',
  'overlay',
  'hidden',
  'bootloader',
  'mdm',
  'encryption',
  'selinux',
  'usbDebug',
  'root',
] as const;

/** Ordered from the most severe to the least. */
export const CHECK_STATUSES = ['fail', 'warn', 'unknown', 'pass'] as const;

/** Why an app is listed under a check, where its name alone would mislead. */
export const APP_NOTES = [
  'system',
  'unlisted',
  'keyboard',
  'wallpaper',
  'widget',
  'playService',
  'makerApp',
  'disabledApp',
  'disabledIcon',
  'misplacedSystemApp',
  'deviceOwner',
  'profileOwner',
] as const;

export type CheckId = (typeof CHECK_IDS)[number];
export type CheckStatus = (typeof CHECK_STATUSES)[number];
export type AppNote = (typeof APP_NOTES)[number];

export interface ReportedApp {
  packageName: string;
  label: string | null;
  note: AppNote | null;
  /** `null` when the install source was not read. */
  isSideloaded: boolean | null;
}

/** One raw fact that a verdict rests on. `source` is never translated. */
export interface Evidence {
  source: string;
  fact: Fact<string>;
}

export interface Verdict {
  status: CheckStatus;
  /** A key, not a sentence, so that a saved report follows the language setting. */
  detail: CheckReason;
}

export interface SecurityCheck extends Verdict {
  id: CheckId;
  /** The package names behind the finding. */
  items: string[];
  /** The apps of `items`, then the system apps that are listed as information. */
  apps: ReportedApp[];
  evidence: Evidence[];
}

export function isFinding(status: CheckStatus): boolean {
  return status === 'fail' || status === 'warn';
}
