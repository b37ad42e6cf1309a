import type { AuditFacts } from '../../domain/audit/auditFacts';
import { SU_PATHS } from '../../domain/audit/rootSigns';
import type { ProbeContext } from '../ProbeContext';
import { managementStateSchema } from '../schemas/audit/managementState';
import {
  encryptionStatusSchema,
  mountTableSchema,
  pathStatusesSchema,
} from '../schemas/audit/securityFacts';
import { readDeviceBasics, readSystemProperties } from '../system/systemFacts';
import {
  readEnabledServices,
  readProtectionSettings,
} from '../watch/watchFacts';
import { readDebugSettings, readSelinuxEnforceFile } from './securityFacts';

/** Rereads every fact concurrently. Never rejects. */
export async function readAuditFacts({
  reader,
  packageReader,
}: ProbeContext): Promise<AuditFacts> {
  const deviceBasics = readDeviceBasics(reader);
  const properties = readSystemProperties(reader);
  const debugSettings = readDebugSettings(reader);
  const selinuxEnforceFile = readSelinuxEnforceFile(reader);
  const management = reader.readFields({
    method: 'readManagementState',
    schema: managementStateSchema,
  });
  const encryptionStatus = reader.readFact({
    method: 'readEncryptionStatus',
    schema: encryptionStatusSchema,
  });
  const mountTable = reader.readFact({
    method: 'readMountTable',
    schema: mountTableSchema,
  });
  const suPaths = reader.readFact({
    method: 'statSuPaths',
    args: [SU_PATHS],
    schema: pathStatusesSchema,
  });
  const services = readEnabledServices(reader);
  const protectionSettings = readProtectionSettings(reader);
  const appList = packageReader.readAppList();

  const { model, sdk, buildTags, securityPatch } = await deviceBasics;
  return {
    model,
    sdk,
    buildTags,
    properties: await properties,
    debugSettings: await debugSettings,
    selinuxEnforceFile: await selinuxEnforceFile,
    management: await management,
    encryptionStatus: await encryptionStatus,
    mountTable: await mountTable,
    suPaths: await suPaths,
    services: await services,
    protection: { ...(await protectionSettings), securityPatch },
    appList: await appList,
  };
}
