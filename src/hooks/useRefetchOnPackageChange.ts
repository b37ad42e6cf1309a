import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { debounceTime } from 'rxjs';
import { useServices } from '../services/ServicesContext';

// One update sends a removal and an addition in quick succession.
const BROADCAST_DEBOUNCE_MS = 300;

/** Invalidates the queries under `rootKey` when a package is added or removed. */
export function useRefetchOnPackageChange(rootKey: string): void {
  const { probe } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    const subscription = probe
      .observePackageChanges()
      .pipe(debounceTime(BROADCAST_DEBOUNCE_MS))
      .subscribe(async () => {
        // Invalidation alone would join a first read that predates the change.
        await queryClient.cancelQueries({ queryKey: [rootKey] });
        await queryClient.invalidateQueries({ queryKey: [rootKey] });
      });
    return () => subscription.unsubscribe();
  }, [probe, queryClient, rootKey]);
}
