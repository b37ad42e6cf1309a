import { useQuery } from '@tanstack/react-query';
import type { ApkFileSummary } from '../domain/apk/readApkFile';
import type { ApkResult } from '../probe/apk/apkFiles';
import type { ApkDocument } from '../probe/apk/ApkListing';
import { useServices } from '../services/ServicesContext';
import { useIsScreenActive } from './useIsScreenActive';

const SUMMARY_GC_TIME_MS = 30_000;

/** Reads the summary of a visible row. Scrolling the row away cancels the read. */
export function useApkSummary({
  uri,
  sizeBytes,
}: ApkDocument): ApkResult<ApkFileSummary | null> | undefined {
  const { probe } = useServices();
  return useQuery({
    queryKey: ['apkSummary', uri, sizeBytes],
    queryFn: ({ signal }) => probe.summarizeApk(uri, signal),
    enabled: useIsScreenActive(),
    staleTime: ({ state }) =>
      state.data?.status === 'unreadable' ? 0 : Infinity,
    gcTime: SUMMARY_GC_TIME_MS,
  }).data;
}
