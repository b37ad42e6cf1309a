import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  isTraitNotable,
  listAppTraits,
} from '../../../../domain/apps/appTraits';
import type { InstalledApp } from '../../../../domain/apps/installedApp';
import { useFormatter } from '../../../../hooks/useFormatter';
import type { Formatter } from '../../../../i18n/formatter';
import { useStackNavigation } from '../../../../routes/navigationHooks';
import { spacing } from '../../../../theme';
import { AppIcon } from '../../../common/AppIcon';
import { Badge } from '../../../common/Badge';
import { Card } from '../../../common/Card';
import { Typography } from '../../../common/Typography';
import { WrapRow } from '../../../common/WrapRow';
import type { SortField } from '../appSorting';

const ICON_SIZE = 44;
const MIN_LABEL_WIDTH = 112;

interface AppRowProps {
  app: InstalledApp;
  sortField: SortField;
}

/** The date that the list is sorted by, or else the size. */
function formatFigure(
  app: InstalledApp,
  sortField: SortField,
  { formatBytes, formatDate }: Formatter,
): string | null {
  if (sortField === 'name' || sortField === 'size') {
    return app.sizeB === null ? null : formatBytes(app.sizeB);
  }
  const timestamp = app[sortField];
  return timestamp === null ? null : formatDate(timestamp);
}

export const AppRow = memo(function AppRow({
  app,
  sortField,
}: AppRowProps): ReactElement {
  const { t } = useTranslation('apps');
  const navigation = useStackNavigation();
  const figure = formatFigure(app, sortField, useFormatter());
  const traits = listAppTraits(app);
  const { packageName } = app;

  return (
    <Card
      testID="app-row"
      style={styles.card}
      onPress={() => navigation.navigate('AppDetail', { packageName })}
    >
      <AppIcon packageName={packageName} size={ICON_SIZE} />
      <View style={styles.body}>
        <WrapRow style={styles.titleRow}>
          <Typography variant="bodyStrong" style={styles.label}>
            {app.label}
          </Typography>
          {figure !== null && (
            <Typography variant="caption" color="secondaryText">
              {figure}
            </Typography>
          )}
        </WrapRow>
        {app.label !== packageName && (
          <Typography variant="caption" color="secondaryText">
            {packageName}
          </Typography>
        )}
        {(traits.length > 0 || app.isSystem) && (
          <WrapRow style={styles.badges}>
            {traits.map(trait => (
              <Badge
                key={trait}
                label={t(`badge.${trait}`)}
                tone={isTraitNotable(app, trait) ? 'warn' : 'unknown'}
              />
            ))}
            {app.isSystem && <Badge label={t('badge.system')} />}
          </WrapRow>
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.lg,
    marginBottom: spacing.sm,
  },
  body: { flex: 1 },
  titleRow: { rowGap: 0, alignItems: 'baseline' },
  label: { flexGrow: 1, flexBasis: MIN_LABEL_WIDTH },
  badges: { gap: spacing.xs, marginTop: spacing.xs },
});
