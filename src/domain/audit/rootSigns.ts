/** Any app may `stat` this path; some of the others give EACCES on every phone. */
export const PRIMARY_SU_PATH = '/system/bin/su';

export const SU_PATHS = [
  PRIMARY_SU_PATH,
  '/system/xbin/su',
  '/sbin/su',
  '/data/local/su',
  '/data/local/bin/su',
  '/data/local/xbin/su',
  '/su/bin/su',
  '/vendor/bin/su',
  '/product/bin/su',
  '/system_ext/bin/su',
  '/debug_ramdisk/su',
];

export const ROOT_MANAGER_PACKAGES = [
  'com.topjohnwu.magisk',
  'io.github.huskydg.magisk',
  'io.github.vvb2060.magisk',
  'eu.chainfire.supersu',
  'com.koushikdutta.superuser',
  'me.weishu.kernelsu',
  'com.rifsxd.ksunext',
  'com.sukisu.ultra',
  'me.bmax.apatch',
];

const SYSTEM_MOUNT_POINTS = ['/', '/system', '/vendor', '/product'];
const RAM_FILE_SYSTEMS = ['rootfs', 'tmpfs'];

export interface Mount {
  mountPoint: string;
  fileSystem: string;
  accessMode: string;
}

export function hasTestKeys(buildTags: string): boolean {
  return buildTags.toLowerCase().includes('test-keys');
}

/** Parses the system partitions' entries of `/proc/self/mounts`. */
export function parseSystemMounts(mountTable: string): Mount[] {
  return mountTable.split('\n').flatMap(line => {
    const [, mountPoint = '', fileSystem = '', options = ''] = line.split(
      ' ',
      4,
    );
    if (!SYSTEM_MOUNT_POINTS.includes(mountPoint)) return [];
    const accessMode = options
      .split(',')
      .find(option => option === 'ro' || option === 'rw');
    return accessMode === undefined
      ? []
      : [{ mountPoint, fileSystem, accessMode }];
  });
}

export function isWritablePartition(mount: Mount): boolean {
  // Without system-as-root, `/` is a RAM disk and not the system partition.
  const isRamDisk =
    mount.mountPoint === '/' && RAM_FILE_SYSTEMS.includes(mount.fileSystem);
  return mount.accessMode === 'rw' && !isRamDisk;
}
