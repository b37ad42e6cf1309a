import { useProbeQuery } from './useProbeQuery';

/** Whether Sonda has usage access; `null` while that is not known. */
export function useUsageAccess(): boolean | null {
  const { data } = useProbeQuery({
    queryKey: ['usageAccess'],
    readData: probe => probe.getUsageAccess(),
  });
  return data ?? null;
}
