import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import type { RuntimePermission } from '../services/types';
import { useSystemActions } from './useSystemActions';

interface PermissionRequest {
  /** Android no longer shows its dialog, so only the app's settings can grant. */
  isBlocked: boolean;
  /** Shows Android's dialog, or the app's settings when `isBlocked`. */
  requestPermission(): void;
}

/** Requests `permissions` together, then refreshes every active query. */
export function usePermissionRequest(
  permissions: readonly RuntimePermission[],
): PermissionRequest {
  const services = useServices();
  const queryClient = useQueryClient();
  const { openSettings } = useSystemActions();
  const request = useMutation({
    mutationFn: () => services.requestPermissions(permissions),
    onSettled() {
      queryClient.invalidateQueries();
    },
  });
  const isBlocked = request.data === 'blocked' || request.isError;

  return {
    isBlocked,
    requestPermission() {
      if (isBlocked) openSettings('appDetails', services.appPackageName);
      else if (!request.isPending) request.mutate();
    },
  };
}
