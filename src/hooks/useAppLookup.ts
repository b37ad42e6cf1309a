import type { UseQueryResult } from '@tanstack/react-query';
import type { AppLookup } from '../probe/apps/appLookup';
import { useProbeQuery } from './useProbeQuery';
import { useRefetchOnPackageChange } from './useRefetchOnPackageChange';

const ROOT_KEY = 'appLookup';

export function useAppLookup(packageName: string): UseQueryResult<AppLookup> {
  useRefetchOnPackageChange(ROOT_KEY);
  return useProbeQuery({
    queryKey: [ROOT_KEY, packageName],
    readData: probe => probe.getApp(packageName),
    // A cached result could show a grant that was revoked since.
    gcTime: 0,
  });
}
