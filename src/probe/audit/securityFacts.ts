import {
  type DebuggingState,
  resolveDebuggingState,
} from '../../domain/audit/debuggingState';
import {
  resolveSelinuxMode,
  type SelinuxMode,
} from '../../domain/audit/selinuxMode';
import type { Fact } from '../../domain/facts';
import type { FactReader } from '../factReader';
import {
  type DebugSettings,
  debugSettingsSchema,
  type SelinuxEnforceFile,
  selinuxEnforceFileSchema,
} from '../schemas/audit/securityFacts';
import { readDeviceBasics, readSystemProperties } from '../system/systemFacts';

export function readSelinuxEnforceFile(
  reader: FactReader,
): Promise<Fact<SelinuxEnforceFile>> {
  return reader.readFact({
    method: 'readSelinuxEnforceFile',
    schema: selinuxEnforceFileSchema,
  });
}

export function readDebugSettings(reader: FactReader): Promise<DebugSettings> {
  return reader.readFields({
    method: 'readDebugSettings',
    schema: debugSettingsSchema,
  });
}

export async function readSelinuxMode(
  reader: FactReader,
): Promise<SelinuxMode | null> {
  return resolveSelinuxMode(await readSelinuxEnforceFile(reader));
}

export async function readDebuggingState(
  reader: FactReader,
): Promise<DebuggingState> {
  const [debugSettings, properties, { sdk }] = await Promise.all([
    readDebugSettings(reader),
    readSystemProperties(reader),
    readDeviceBasics(reader),
  ]);
  return resolveDebuggingState({ debugSettings, properties, sdk });
}
