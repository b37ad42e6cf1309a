import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Evidence } from '../../../domain/audit/securityCheck';
import { formatEvidence } from '../../../i18n/auditText';
import { radii, spacing, useTheme } from '../../../theme';
import { PagedItems } from '../PagedItems';
import { Typography } from '../Typography';

const INITIAL_LINE_COUNT = 30;

export function EvidenceList({
  evidence,
}: {
  evidence: readonly Evidence[];
}): ReactElement {
  const { t } = useTranslation('audit');
  const { colors } = useTheme();
  return (
    <View style={[styles.list, { backgroundColor: colors.muted }]}>
      <PagedItems
        items={evidence}
        initialCount={INITIAL_LINE_COUNT}
        renderItem={(entry, entryIndex) => (
          <Typography key={entryIndex} variant="code" selectable>
            {formatEvidence(t, entry)}
          </Typography>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.medium },
});
