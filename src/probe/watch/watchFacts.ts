import type { Fact } from '../../domain/facts';
import type { GrantFacts } from '../../domain/watch/appSurvey';
import type { FactReader } from '../factReader';
import {
  type EnabledServices,
  enabledServicesSchema,
} from '../schemas/watch/enabledServices';
import {
  type ProtectionSettings,
  protectionSettingsSchema,
} from '../schemas/watch/protectionSettings';
import { readDeviceBasics } from '../system/systemFacts';

// Not readFields: an absent field means "no holder", but an absent response does not.
export function readEnabledServices(
  reader: FactReader,
): Promise<Fact<EnabledServices>> {
  return reader.readFact({
    method: 'readEnabledServices',
    schema: enabledServicesSchema,
  });
}

export function readProtectionSettings(
  reader: FactReader,
): Promise<ProtectionSettings> {
  return reader.readFields({
    method: 'readProtectionSettings',
    schema: protectionSettingsSchema,
  });
}

export async function readGrantFacts(reader: FactReader): Promise<GrantFacts> {
  const [services, { sdk }] = await Promise.all([
    readEnabledServices(reader),
    readDeviceBasics(reader),
  ]);
  return { services, sdk };
}
