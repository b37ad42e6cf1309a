import type { TFunction } from 'i18next';
import { groupPermissions } from '../../../domain/apps/permissionGroups';
import {
  type AppPermission,
  PLATFORM_PREFIX,
} from '../../../domain/apps/permissions';
import { sanitizeText } from '../../../domain/text/sanitizeText';

/** False for the permissions of an APK file. */
export function hasGrantStates(permissions: readonly AppPermission[]): boolean {
  return permissions.some(permission => permission.granted !== null);
}

export function formatGrantState(
  { granted }: AppPermission,
  t: TFunction<'permissions'>,
): string {
  if (granted === null) return t('grant.unread');
  return t(granted ? 'grant.granted' : 'grant.denied');
}

export function formatShortName({ name }: AppPermission): string {
  return sanitizeText(
    name.startsWith(PLATFORM_PREFIX)
      ? name.slice(PLATFORM_PREFIX.length)
      : name,
  );
}

/** The grouped permissions as the lines of a shared report. */
export function formatPermissionLines(
  permissions: readonly AppPermission[],
  t: TFunction<'permissions'>,
): string[] {
  const showsGrants = hasGrantStates(permissions);
  return groupPermissions(permissions).flatMap(group => [
    `${t(`risk.${group.risk}.title`)}:`,
    ...group.permissions.map(permission => {
      const line = `- ${sanitizeText(permission.name)}`;
      return showsGrants
        ? `${line} (${formatGrantState(permission, t)})`
        : line;
    }),
  ]);
}
