import type { ManagementState } from '../../probe/schemas/audit/managementState';
import type {
  PathStatus,
  SelinuxEnforceFile,
} from '../../probe/schemas/audit/securityFacts';
import type { AppList } from '../apps/appList';
import type { Fact } from '../facts';
import type { GrantFacts } from '../watch/appSurvey';
import type { ProtectionFacts } from '../watch/findings/evaluateFindings';
import type { DebuggingFacts } from './debuggingState';

/** Everything that one audit reads from the phone. */
export interface AuditFacts extends DebuggingFacts {
  model: Fact<string>;
  buildTags: Fact<string>;
  appList: AppList;
  management: ManagementState;
  encryptionStatus: Fact<number>;
  selinuxEnforceFile: Fact<SelinuxEnforceFile>;
  mountTable: Fact<string>;
  suPaths: Fact<PathStatus[]>;
  services: GrantFacts['services'];
  protection: ProtectionFacts;
}
