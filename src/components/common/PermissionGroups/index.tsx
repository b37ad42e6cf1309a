import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { groupPermissions } from '../../../domain/apps/permissionGroups';
import type { AppPermission } from '../../../domain/apps/permissions';
import { Notice } from '../Notice';
import { Section } from '../Section';
import { PermissionGroupCard } from './PermissionGroupCard';
import { hasGrantStates } from './permissionText';

interface PermissionGroupsProps {
  /** `null` when they could not be read. */
  permissions: readonly AppPermission[] | null;
}

/** The "Permissions" section of an installed app or an APK file. */
export function PermissionGroups({
  permissions,
}: PermissionGroupsProps): ReactElement {
  const { t } = useTranslation('permissions');
  const groups = useMemo(
    () => groupPermissions(permissions ?? []),
    [permissions],
  );
  const showsGrants = hasGrantStates(permissions ?? []);
  return (
    <Section label={t('title')}>
      {groups.length === 0 && (
        <Notice message={t(permissions === null ? 'unread' : 'empty')} />
      )}
      {groups.map(group => (
        <PermissionGroupCard
          key={group.risk}
          group={group}
          showsGrants={showsGrants}
        />
      ))}
    </Section>
  );
}
