import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PermissionGroup } from '../../../domain/apps/permissionGroups';
import type { PermissionRisk } from '../../../domain/apps/permissions';
import { useFormatter } from '../../../hooks/useFormatter';
import { ExpandableList } from '../ExpandableList';
import type { IconName } from '../Icon';
import { PermissionRow } from './PermissionRow';

const ICON_BY_RISK: Record<PermissionRisk, IconName> = {
  dangerous: 'user-lock',
  special: 'key',
  signature: 'gear',
  normal: 'list',
  unknown: 'puzzle-piece',
};

interface PermissionGroupCardProps {
  group: PermissionGroup;
  showsGrants: boolean;
}

export function PermissionGroupCard({
  group: { risk, permissions, grantedCount },
  showsGrants,
}: PermissionGroupCardProps): ReactElement {
  const { t } = useTranslation('permissions');
  const { formatNumber } = useFormatter();
  const isHighRisk = risk === 'dangerous' || risk === 'special';
  const counts = t(showsGrants ? 'grantCounts' : 'requestCount', {
    requested: formatNumber(permissions.length),
    granted: formatNumber(grantedCount),
  });

  return (
    <ExpandableList
      testID={`permissions-${risk}`}
      icon={ICON_BY_RISK[risk]}
      iconTone={isHighRisk ? 'warn' : undefined}
      title={t(`risk.${risk}.title`)}
      description={`${t(`risk.${risk}.explanation`)}\n${counts}`}
      isInitiallyExpanded={isHighRisk}
      items={permissions}
      renderItem={permission => (
        <PermissionRow permission={permission} showsGrant={showsGrants} />
      )}
    />
  );
}
