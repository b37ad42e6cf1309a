import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PermissionGroup } from '../../../domain/apps/permissionGroups';
import type { PermissionRisk } from '../../../domain/apps/permissions';
import { useFormatter } from '../../../hooks/useFormatter';
import { sizes } from '../../../theme';
import { CapsuleButton } from '../CapsuleButton';
import { Icon, type IconName } from '../Icon';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { PermissionRow } from './PermissionRow';

// A system app can request hundreds of permissions.
const ROWS_PER_PAGE = 30;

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
  const [rowLimit, setRowLimit] = useState(isHighRisk ? ROWS_PER_PAGE : 0);
  const isExpanded = rowLimit > 0;
  const counts = t(showsGrants ? 'grantCounts' : 'requestCount', {
    requested: formatNumber(permissions.length),
    granted: formatNumber(grantedCount),
  });

  return (
    <ListCard testID={`permissions-${risk}`}>
      <ListRow
        icon={ICON_BY_RISK[risk]}
        iconTone={isHighRisk ? 'warn' : undefined}
        title={t(`risk.${risk}.title`)}
        description={
          isExpanded ? `${counts}\n${t(`risk.${risk}.explanation`)}` : counts
        }
        trailing={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={sizes.iconSmall}
          />
        }
        isExpanded={isExpanded}
        onPress={() => setRowLimit(isExpanded ? 0 : ROWS_PER_PAGE)}
      />
      {permissions.slice(0, rowLimit).map(permission => (
        <PermissionRow
          key={permission.name}
          permission={permission}
          showsGrant={showsGrants}
        />
      ))}
      {isExpanded && rowLimit < permissions.length && (
        <CapsuleButton
          variant="text"
          label={t('showMore')}
          onPress={() => setRowLimit(rowLimit + ROWS_PER_PAGE)}
        />
      )}
    </ListCard>
  );
}
