import {
  type Permission,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import type { PermissionResult, RuntimePermission } from '../services/types';

export async function requestPermissions(
  permissions: readonly RuntimePermission[],
): Promise<PermissionResult> {
  // The library's type omits vendor permissions; its native side accepts any name.
  const statuses = Object.values(
    await requestMultiple(permissions as Permission[]),
  );
  if (statuses.every(status => status === RESULTS.GRANTED)) return 'granted';
  return statuses.includes(RESULTS.DENIED) ? 'denied' : 'blocked';
}
