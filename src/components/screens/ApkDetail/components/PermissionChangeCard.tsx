import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { groupPermissions } from '../../../../domain/apps/permissionGroups';
import { createDeclaredPermissions } from '../../../../domain/apps/permissions';
import { PermissionRow } from '../../../common/PermissionGroups/PermissionRow';
import { ExpandableList } from '../../../common/ExpandableList';

interface PermissionChangeCardProps {
  change: 'added' | 'removed';
  names: string[];
}

export function PermissionChangeCard({
  change,
  names,
}: PermissionChangeCardProps): ReactElement {
  const { t } = useTranslation('apk');
  const isAdded = change === 'added';
  const permissionsByRisk = useMemo(
    () =>
      groupPermissions(createDeclaredPermissions(names)).flatMap(
        group => group.permissions,
      ),
    [names],
  );
  return (
    <ExpandableList
      title={t(`impact.${change}`)}
      icon={isAdded ? 'plus' : 'minus'}
      iconTone={isAdded ? 'warn' : undefined}
      isInitiallyExpanded={isAdded}
      items={permissionsByRisk}
      renderItem={permission => (
        <PermissionRow permission={permission} showsGrant={false} />
      )}
      testID={`apk-permissions-${change}`}
    />
  );
}
