import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AuditRun } from '../../../../domain/audit/judgeAudit';
import { CapsuleButton } from '../../../common/CapsuleButton';
import { WrapRow } from '../../../common/WrapRow';
import { SaveReportDialog } from './SaveReportDialog';

interface AuditActionsProps {
  audit: AuditRun | null;
  isRunning: boolean;
  onRun(): void;
}

export function AuditActions({
  audit,
  isRunning,
  onRun,
}: AuditActionsProps): ReactElement {
  const { t } = useTranslation('audit');
  const [isSaving, setIsSaving] = useState(false);
  return (
    <WrapRow>
      <CapsuleButton
        icon="arrows-rotate"
        label={t('run')}
        isBusy={isRunning}
        style={styles.button}
        onPress={onRun}
      />
      {audit !== null && (
        <CapsuleButton
          variant="outlined"
          icon="floppy-disk"
          label={t('saveReport')}
          disabled={isRunning}
          style={styles.button}
          onPress={() => setIsSaving(true)}
        />
      )}
      {audit !== null && isSaving && (
        <SaveReportDialog audit={audit} onClose={() => setIsSaving(false)} />
      )}
    </WrapRow>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
