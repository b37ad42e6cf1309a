import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { fromEvent, lastValueFrom, takeUntil, tap } from 'rxjs';
import type { AppListSnapshot } from '../probe/apps/packageReader';
import { useServices } from '../services/ServicesContext';
import { useForegroundStore } from '../store/foregroundStore';
import { useIsScreenActive } from './useIsScreenActive';
import { useRefetchOnPackageChange } from './useRefetchOnPackageChange';

const ROOT_KEY = 'appList';
const QUERY_KEY = [ROOT_KEY];
const STALE_TIME_MS = 300_000;

interface AppListQuery {
  /** `null` until the partial list has been read. */
  snapshot: AppListSnapshot | null;
  refreshList(): void;
}

/**
 * Streams the app list while the screen is active. A full read takes seconds,
 * so it is repeated after a visit to another app, not to another screen.
 */
export function useAppList(): AppListQuery {
  const { probe } = useServices();
  const queryClient = useQueryClient();
  const isScreenActive = useIsScreenActive();
  const isForeground = useForegroundStore(state => state.isForeground);
  const [snapshot, setSnapshot] = useState<AppListSnapshot | null>(null);

  const { data, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: ({ signal }) =>
      lastValueFrom(
        probe
          .observeApps()
          .pipe(
            takeUntil(fromEvent(signal, 'abort')),
            tap<AppListSnapshot>(setSnapshot),
          ),
      ),
    enabled: isScreenActive,
    staleTime: STALE_TIME_MS,
    structuralSharing: false,
  });
  useRefetchOnPackageChange(ROOT_KEY);

  useEffect(() => {
    if (isScreenActive) return;
    const wasInterrupted = queryClient.isFetching({ queryKey: QUERY_KEY }) > 0;
    queryClient.cancelQueries({ queryKey: QUERY_KEY });
    // Android sends no event when a grant changes in its settings.
    if (wasInterrupted || !isForeground) {
      queryClient.invalidateQueries({
        queryKey: QUERY_KEY,
        refetchType: 'none',
      });
    }
  }, [queryClient, isScreenActive, isForeground]);

  return { snapshot: snapshot ?? data ?? null, refreshList: () => refetch() };
}
