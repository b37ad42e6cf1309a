import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CheckChange } from '../../../../domain/audit/compareChecks';
import { spacing } from '../../../../theme';
import { Card } from '../../../common/Card';
import { ICON_BY_CHECK } from '../../../common/CheckList/checkListModel';
import { IconTile } from '../../../common/IconTile';
import { ReportedApps } from '../../../common/ReportedApps';
import { Section } from '../../../common/Section';
import { Typography } from '../../../common/Typography';
import { VerdictRow } from './VerdictRow';

export function CheckChangeCard({
  change,
}: {
  change: CheckChange;
}): ReactElement {
  const { t } = useTranslation(['history', 'audit']);
  const { before, after, addedApps, removedApps } = change;
  return (
    <Card testID={`change-${after.id}`}>
      <View style={styles.header}>
        <IconTile name={ICON_BY_CHECK[after.id]} />
        <Typography role="heading" variant="subheading" style={styles.title}>
          {t(`audit:checks.${after.id}.title`)}
        </Typography>
      </View>
      <VerdictRow label={t('compare.earlier')} check={before} />
      <VerdictRow label={t('compare.later')} check={after} />
      {addedApps.length > 0 && (
        <Section label={t('compare.added')} testID="added-apps">
          <ReportedApps apps={addedApps} />
        </Section>
      )}
      {removedApps.length > 0 && (
        <Section label={t('compare.removed')} testID="removed-apps">
          <ReportedApps apps={removedApps} />
        </Section>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
