import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findDescriptionKey } from '../../../domain/apps/permissionGroups';
import type { AppPermission } from '../../../domain/apps/permissions';
import { spacing } from '../../../theme';
import { Badge } from '../Badge';
import type { IconName } from '../Icon';
import { Typography } from '../Typography';
import { WrapRow } from '../WrapRow';
import { formatGrantState, formatShortName } from './permissionText';

const MIN_TEXT_WIDTH = 160;

interface PermissionRowProps {
  permission: AppPermission;
  showsGrant: boolean;
}

function getGrantIcon({ granted }: AppPermission): IconName {
  if (granted === null) return 'question';
  return granted ? 'check' : 'minus';
}

export function PermissionRow({
  permission,
  showsGrant,
}: PermissionRowProps): ReactElement {
  const { t } = useTranslation('permissions');
  const descriptionKey = findDescriptionKey(permission);
  return (
    <WrapRow accessible style={styles.row} testID="permission-row">
      <View style={styles.text}>
        {descriptionKey !== null && (
          <Typography>{t(`description.${descriptionKey}`)}</Typography>
        )}
        <Typography variant="caption" color="secondaryText">
          {formatShortName(permission)}
        </Typography>
      </View>
      {showsGrant && (
        <Badge
          label={formatGrantState(permission, t)}
          icon={getGrantIcon(permission)}
          tone={
            permission.granted && descriptionKey !== null ? 'warn' : 'unknown'
          }
        />
      )}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  text: { flexGrow: 1, flexBasis: MIN_TEXT_WIDTH, maxWidth: '100%' },
});
