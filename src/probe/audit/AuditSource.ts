import type { FactJson } from '../sourceTypes';

export interface AuditSource {
  readEncryptionStatus(): FactJson;
  /** The text of `/sys/fs/selinux/enforce`, or the errno of reading it. */
  readSelinuxEnforceFile(): FactJson;
  readDebugSettings(): FactJson;
  readManagementState(): FactJson;
  readMountTable(): FactJson;
  /** The errno of `stat` for each of `paths`. No file is opened or executed. */
  statSuPaths(paths: string[]): FactJson;
}
