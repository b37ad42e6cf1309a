import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useId, useMemo, useState } from 'react';
import type { ApkDocument, ApkListing } from '../probe/apk/ApkListing';
import { useIsScreenActive } from './useIsScreenActive';

type ListingStatus = 'listing' | 'complete' | 'cancelled' | 'failed';

interface ApkListingState {
  status: ListingStatus;
  documents: ApkDocument[];
  skippedDirectoryCount: number;
  cancelListing(): void;
}

/** Reads `listing` page by page while the screen is active, and closes it. */
export function useApkListing(listing: ApkListing): ApkListingState {
  const [isCancelled, setIsCancelled] = useState(false);
  const isReading = useIsScreenActive() && !isCancelled;
  const { data, isPending, isError, isFetching, hasNextPage, fetchNextPage } =
    useInfiniteQuery({
      queryKey: ['apkListing', useId()],
      queryFn: () => listing.readNextPage(),
      initialPageParam: 0,
      getNextPageParam: (page, pages) =>
        page.hasNextPage ? pages.length : null,
      enabled: isReading,
      staleTime: 'static',
      gcTime: 0,
      structuralSharing: false,
    });

  // `data` is a dependency because a fast page can skip the `isFetching` render.
  useEffect(() => {
    if (isReading && hasNextPage && !isFetching && !isError)
      fetchNextPage({ cancelRefetch: false });
  }, [data, isReading, hasNextPage, isFetching, isError, fetchNextPage]);
  useEffect(() => () => listing.close(), [listing]);

  function getStatus(): ListingStatus {
    if (isCancelled) return 'cancelled';
    if (isError) return 'failed';
    return isPending || hasNextPage ? 'listing' : 'complete';
  }

  return {
    status: getStatus(),
    documents: useMemo(
      () => data?.pages.flatMap(page => page.documents) ?? [],
      [data],
    ),
    skippedDirectoryCount:
      data?.pages.reduce(
        (count, page) => count + page.skippedDirectoryCount,
        0,
      ) ?? 0,
    cancelListing: () => setIsCancelled(true),
  };
}
