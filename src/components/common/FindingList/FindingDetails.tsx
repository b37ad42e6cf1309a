import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Finding } from '../../../domain/watch/findings/finding';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatFindingItems } from '../../../i18n/watchText';
import { radii, spacing, useTheme } from '../../../theme';
import { VerdictDetails } from '../CheckList/VerdictDetails';
import { PagedItems } from '../PagedItems';
import { Typography } from '../Typography';
import { useFindingAction } from './useFindingAction';

const INITIAL_ITEM_COUNT = 5;

export function FindingDetails({
  finding,
}: {
  finding: Finding;
}): ReactElement {
  const { t } = useTranslation(['watch', 'audit']);
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { id, status, evidence } = finding;
  const action = useFindingAction(id);
  return (
    <VerdictDetails
      explanation={t(`findings.${id}.explanation`)}
      advice={t(
        status === 'pass' ? 'audit:advice.pass' : `findings.${id}.advice`,
      )}
      action={action}
      evidence={evidence}
    >
      <PagedItems
        items={formatFindingItems(formatter, finding)}
        initialCount={INITIAL_ITEM_COUNT}
        renderItem={(item, itemIndex) => (
          <Typography
            key={itemIndex}
            variant="bodyStrong"
            style={[styles.item, { backgroundColor: colors.muted }]}
          >
            {item}
          </Typography>
        )}
      />
    </VerdictDetails>
  );
}

const styles = StyleSheet.create({
  item: { padding: spacing.md, borderRadius: radii.medium },
});
