import { useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import type { ApkFile } from '../domain/apk/readApkFile';
import type { Verification } from '../domain/apk/signing/verification';
import type { ApkResult } from '../probe/apk/apkFiles';
import { useServices } from '../services/ServicesContext';
import { useIsScreenActive } from './useIsScreenActive';

// The content of a URI can change, so each screen reads it once and shares nothing.
const READ_ONCE = { staleTime: 'static', gcTime: 0 } as const;

interface ApkFileState {
  /** `null` while the file is being read. */
  result: ApkResult<ApkFile> | null;
  isUnpacking: boolean;
  retryRead(): void;
}

/** Reads `uri`. Leaving the screen cancels the read. */
export function useApkFile(uri: string): ApkFileState {
  const { probe } = useServices();
  const [isUnpacking, setIsUnpacking] = useState(false);
  const query = useQuery({
    ...READ_ONCE,
    queryKey: ['apkFile', uri, useId()],
    queryFn({ signal }) {
      setIsUnpacking(false);
      return probe.parseApk(uri, {
        signal,
        onUnpackStart: () => setIsUnpacking(true),
      });
    },
    enabled: useIsScreenActive(),
    throwOnError: true,
  });
  return {
    result: query.isFetching ? null : (query.data ?? null),
    isUnpacking,
    retryRead: () => query.refetch(),
  };
}

export type VerificationState = Verification | 'pending';

export function useApkVerification(
  uri: string,
  file: ApkFile,
): VerificationState {
  const { probe } = useServices();
  const query = useQuery({
    ...READ_ONCE,
    queryKey: ['apkVerification', uri, useId()],
    queryFn: ({ signal }) => probe.verifyApk(uri, file, signal),
    enabled: useIsScreenActive(),
  });
  return query.data ?? (query.isError ? 'notChecked' : 'pending');
}
