import type { GrantFacts } from '../../domain/watch/appSurvey';
import type { ProtectionFacts } from '../../domain/watch/findings/evaluateFindings';
import type { FactReader } from '../factReader';
import { enabledServicesSchema } from '../schemas/watch/enabledServices';
import { protectionSettingsSchema } from '../schemas/watch/protectionSettings';
import { readDeviceBasics } from '../system/systemFacts';

export async function readGrantFacts(reader: FactReader): Promise<GrantFacts> {
  const [services, { sdk }] = await Promise.all([
    // Not readFields: an absent field means "no holder", but an absent call does not.
    reader.readFact({
      method: 'readEnabledServices',
      schema: enabledServicesSchema,
    }),
    readDeviceBasics(reader),
  ]);
  return { services, sdk };
}

export async function readProtectionFacts(
  reader: FactReader,
): Promise<ProtectionFacts> {
  const [settings, { securityPatch }] = await Promise.all([
    reader.readFields({
      method: 'readProtectionSettings',
      schema: protectionSettingsSchema,
    }),
    readDeviceBasics(reader),
  ]);
  return { ...settings, securityPatch };
}
