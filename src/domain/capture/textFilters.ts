import { parseGetpropEntries } from '../system/getprop';
import { mapText, REDACTED_TEXT, type ValueFilter } from './valueFilters';

const LINE_BREAK = /\r\n|\r|\n/;
const ACCESS_MODES = ['ro', 'rw'];
// AOSP stamps a local build as `eng.<login name>.<date>.<time>`.
const LOCAL_BUILD_STAMP = /\beng\.[^\s:/]+/g;
// A version, a commit, a build number or a common variant. Any other segment is
// the builder's own CONFIG_LOCALVERSION, which is often a person's name.
const STANDARD_KERNEL_SEGMENT =
  /^(?:[\d.]+|android\d+|g[\da-f]{7,}|ab[\dA-Z]+|\d+k|q?gki|perf|dirty|lineageos)\+?$/;
const SYSTEM_APK_PATH =
  /^\/(?:apex|odm|oem|product|system|system_ext|vendor)\//;
const INSTALLED_APK_ROOT = /^\/(?:data\/app|mnt\/expand)\//;

/** Keeps the `getprop` entries whose key is in `allowedKeys`. */
export function keepProperties(allowedKeys: readonly string[]): ValueFilter {
  return mapText(text =>
    parseGetpropEntries(text)
      .filter(([key]) => allowedKeys.includes(key))
      .map(([key, value]) => `[${key}]: [${redactBuildStamp(value)}]\n`)
      .join(''),
  );
}

/** Keeps, unchanged, the `key: value` lines whose key is in `allowedKeys`. */
export function keepLines(allowedKeys: readonly string[]): ValueFilter {
  const isAllowed = (line: string) => {
    const [key = ''] = line.split(':', 1);
    return allowedKeys.includes(key.trim());
  };
  return mapText(text => text.split(LINE_BREAK).filter(isAllowed).join('\n'));
}

/**
 * Keeps the file system and access mode of each mount at `allowedMountPoints`.
 * The device and the other options can hold a volume UUID or a path.
 */
export function keepMounts(allowedMountPoints: readonly string[]): ValueFilter {
  function filterLine(line: string): string {
    const [, mountPoint = '', fileSystem = '', options = ''] = line.split(' ');
    if (!allowedMountPoints.includes(mountPoint)) return '';
    const accessModes = options
      .split(',')
      .filter(option => ACCESS_MODES.includes(option));
    return `${REDACTED_TEXT} ${mountPoint} ${fileSystem} ${accessModes.join()} 0 0\n`;
  }
  return mapText(text => text.split(LINE_BREAK).map(filterLine).join(''));
}

function redactBuildStamp(text: string): string {
  return text.replace(LOCAL_BUILD_STAMP, `eng.${REDACTED_TEXT}`);
}

export const keepBuildText = mapText(redactBuildStamp);

export const keepKernelRelease = mapText(release =>
  release
    .split('-')
    .map(segment =>
      STANDARD_KERNEL_SEGMENT.test(segment) ? segment : REDACTED_TEXT,
    )
    .join('-'),
);

/** Outside the system image, a path holds a per-install token or a volume UUID. */
export const keepApkPath = mapText(path => {
  if (SYSTEM_APK_PATH.test(path)) return path;
  return `${INSTALLED_APK_ROOT.exec(path)?.[0] ?? ''}${REDACTED_TEXT}`;
});
