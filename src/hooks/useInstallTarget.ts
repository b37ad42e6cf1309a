import type { InstallTarget } from '../domain/apk/install/installImpact';
import { useProbeQuery } from './useProbeQuery';
import { useRefetchOnPackageChange } from './useRefetchOnPackageChange';

const ROOT_KEY = 'installTarget';

/** Returns `undefined` until the phone and the installed app have been read. */
export function useInstallTarget(
  packageName: string,
): InstallTarget | undefined {
  useRefetchOnPackageChange(ROOT_KEY);
  return useProbeQuery({
    queryKey: [ROOT_KEY, packageName],
    readData: probe => probe.getInstallTarget(packageName),
    gcTime: 0,
  }).data;
}
