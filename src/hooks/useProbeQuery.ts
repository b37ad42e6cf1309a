import {
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { DeviceProbe } from '../probe/DeviceProbe';
import { useServices } from '../services/ServicesContext';
import { useIsScreenActive } from './useIsScreenActive';

interface ProbeQueryOptions<Data> {
  queryKey: QueryKey;
  readData(probe: DeviceProbe): Promise<Data>;
  enabled?: boolean;
  /** `Infinity` for a fact that cannot change while the app runs. */
  staleTime?: number;
  gcTime?: number;
}

/**
 * Reads from the probe each time the screen becomes active, which includes the
 * return from Android's settings. An inactive screen makes no call.
 */
export function useProbeQuery<Data>({
  readData,
  enabled = true,
  ...queryOptions
}: ProbeQueryOptions<Data>): UseQueryResult<Data> {
  const { probe } = useServices();
  const isScreenActive = useIsScreenActive();
  return useQuery({
    ...queryOptions,
    queryFn: () => readData(probe),
    enabled: enabled && isScreenActive,
  });
}
