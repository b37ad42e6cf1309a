// `/dev/cpuset` is writable and names `/sbin`, which misleads substring matching.
const COMMON_MOUNTS = `tmpfs /dev tmpfs rw,seclabel,nosuid,relatime,mode=755 0 0
proc /proc proc rw,relatime,gid=3009,hidepid=invisible 0 0
sysfs /sys sysfs rw,seclabel,relatime 0 0
selinuxfs /sys/fs/selinux selinuxfs rw,relatime 0 0
/dev/block/dm-8 /system_ext ext4 ro,seclabel,relatime 0 0
/dev/block/dm-9 /product ext4 ro,seclabel,relatime 0 0
/dev/block/dm-10 /vendor ext4 ro,seclabel,relatime 0 0
none /dev/cpuset cgroup rw,nosuid,nodev,noexec,relatime,cpuset,noprefix,release_agent=/sbin/cpuset_release_agent 0 0
/dev/block/sda1 /mnt/vendor/persist ext4 rw,seclabel,nosuid,nodev,noatime 0 0
/dev/block/dm-52 /data f2fs rw,lazytime,seclabel,nosuid,nodev,noatime,inlinecrypt 0 0
/dev/fuse /storage/emulated fuse rw,lazytime,nosuid,nodev,noexec,noatime 0 0
`;

export function createMountTable(rootAccessMode: 'ro' | 'rw'): string {
  return `/dev/block/dm-7 / ext4 ${rootAccessMode},seclabel,relatime 0 0\n${COMMON_MOUNTS}`;
}
