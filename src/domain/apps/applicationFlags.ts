// The FLAG_ constants of android.content.pm.ApplicationInfo.
export const APPLICATION_FLAGS = {
  system: 0x1,
  debuggable: 0x2,
  persistent: 0x8,
  updatedSystem: 0x80,
  testOnly: 0x100,
  allowBackup: 0x8000,
  externalStorage: 0x40000,
  largeHeap: 0x100000,
  stopped: 0x200000,
  cleartextTraffic: 0x8000000,
  suspended: 0x40000000,
} as const;

export type ApplicationFlag = keyof typeof APPLICATION_FLAGS;

export function hasFlag(
  flags: number | null,
  flag: ApplicationFlag,
): boolean | null {
  return flags === null ? null : (flags & APPLICATION_FLAGS[flag]) !== 0;
}
