import type { InstallTarget } from '../../domain/apk/install/installImpact';
import { getValueOrNull } from '../../domain/facts';
import { type AppLookup, lookUpApp } from '../apps/appLookup';
import type { FactReader } from '../factReader';
import { installSupportSchema } from '../schemas/apk/packages';
import { readDeviceBasics } from '../system/systemFacts';

function getInstalledAppFact(lookup: AppLookup): InstallTarget['installedApp'] {
  if (lookup.status === 'unreadable') return { missing: lookup.reason };
  return { value: lookup.status === 'found' ? lookup.app : null };
}

export async function readInstallTarget(
  reader: FactReader,
  packageName: string,
): Promise<InstallTarget> {
  const [{ sdk }, support, lookup] = await Promise.all([
    readDeviceBasics(reader),
    reader.readFields({
      method: 'readInstallSupport',
      schema: installSupportSchema,
    }),
    lookUpApp(reader, packageName),
  ]);
  return {
    sdk: getValueOrNull(sdk),
    supportedAbis: getValueOrNull(support.supportedAbis),
    canRequestInstalls: getValueOrNull(support.canRequestInstalls),
    installedApp: getInstalledAppFact(lookup),
  };
}
