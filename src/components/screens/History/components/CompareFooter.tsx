import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ReportSummary } from '../../../../domain/audit/auditReport';
import { useStackNavigation } from '../../../../routes/navigationHooks';
import { CapsuleButton } from '../../../common/CapsuleButton';
import { Typography } from '../../../common/Typography';
import { WrapRow } from '../../../common/WrapRow';
import { resolveComparedIds } from '../historyModel';

interface CompareFooterProps {
  reports: readonly ReportSummary[];
  selectedIds: readonly string[] | null;
  onSelectionChange(selectedIds: string[] | null): void;
}

export function CompareFooter({
  reports,
  selectedIds,
  onSelectionChange,
}: CompareFooterProps): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const navigation = useStackNavigation();
  if (selectedIds === null) {
    return (
      <CapsuleButton
        icon="code-compare"
        label={t('compare.start')}
        onPress={() => onSelectionChange([])}
      />
    );
  }

  const comparedIds = resolveComparedIds(reports, selectedIds);
  function openComparison(): void {
    if (comparedIds === null) return;
    navigation.navigate('Comparison', comparedIds);
    onSelectionChange(null);
  }

  return (
    <WrapRow>
      <Typography
        accessibilityLiveRegion="polite"
        color="secondaryText"
        style={styles.prompt}
      >
        {t('compare.prompt', { selectedCount: selectedIds.length })}
      </Typography>
      <CapsuleButton
        variant="outlined"
        label={t('common:cancel')}
        style={styles.button}
        onPress={() => onSelectionChange(null)}
      />
      <CapsuleButton
        label={t('compare.confirm')}
        disabled={comparedIds === null}
        style={styles.button}
        onPress={openComparison}
      />
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  prompt: { width: '100%', textAlign: 'center' },
  button: { flexGrow: 1 },
});
