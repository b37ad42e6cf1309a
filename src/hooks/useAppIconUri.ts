import { queryOptions, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../services/ServicesContext';
import { useIsScreenActive } from './useIsScreenActive';

const CACHE_DURATION_MS = 120_000;

interface LoadedIcon {
  packageName: string;
  uri: string | null;
}

/**
 * Returns the icon's `data:` URI, or `null` while there is none. `useQuery`
 * would commit once for each icon of a list; state updates are batched.
 */
export function useAppIconUri(packageName: string): string | null {
  const { probe } = useServices();
  const queryClient = useQueryClient();
  const isScreenActive = useIsScreenActive();
  const [loadedIcon, setLoadedIcon] = useState<LoadedIcon | null>(null);
  // A recycled row still holds the icon of its previous app.
  const isLoaded = loadedIcon?.packageName === packageName;
  const iconQuery = useMemo(
    () =>
      queryOptions({
        queryKey: ['appIcon', packageName],
        queryFn: () => probe.getAppIcon(packageName),
        staleTime: CACHE_DURATION_MS,
        gcTime: CACHE_DURATION_MS,
      }),
    [probe, packageName],
  );

  useEffect(() => {
    if (!isScreenActive || isLoaded) return undefined;
    let isCurrent = true;
    queryClient
      .query(iconQuery)
      // The query rejects when the cache is cleared during the read.
      .catch(() => null)
      .then(uri => {
        if (isCurrent) setLoadedIcon({ packageName, uri });
      });
    return () => {
      isCurrent = false;
    };
  }, [queryClient, iconQuery, packageName, isScreenActive, isLoaded]);

  if (isLoaded) return loadedIcon.uri;
  return queryClient.getQueryData(iconQuery.queryKey) ?? null;
}
