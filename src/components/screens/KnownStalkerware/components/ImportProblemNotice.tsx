import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  MAX_INDICATOR_FILE_BYTES,
  type ParsedIndicators,
} from '../../../../domain/watch/indicators/indicatorList';
import { useFormatter } from '../../../../hooks/useFormatter';
import type { ImportProblem } from '../../../../hooks/useIndicatorImport';
import { ConfirmDialog } from '../../../common/ConfirmDialog';
import { Notice } from '../../../common/Notice';

interface ImportProblemNoticeProps {
  problem: ImportProblem;
  onReplace(indicators: ParsedIndicators): void;
  onDismiss(): void;
}

export function ImportProblemNotice({
  problem,
  onReplace,
  onDismiss,
}: ImportProblemNoticeProps): ReactElement {
  const { t } = useTranslation(['watch', 'common']);
  const { formatBytes, formatNumber } = useFormatter();
  if (problem.kind === 'shorter') {
    return (
      <ConfirmDialog
        title={t('list.shorterQuestion')}
        message={t('list.shorterWarning', {
          fileCount: formatNumber(problem.indicators.entries.length),
          activeCount: formatNumber(problem.activeEntryCount),
        })}
        confirmLabel={t('list.replace')}
        onConfirm={() => onReplace(problem.indicators)}
        onCancel={onDismiss}
      />
    );
  }

  const causeText =
    problem.kind === 'writeFailed'
      ? t('common:saveFailed')
      : t(`list.errors.${problem.error.cause}`, {
          lineNumber: problem.error.lineNumber ?? 1,
          maxSize: formatBytes(MAX_INDICATOR_FILE_BYTES),
        });
  return (
    <View role="alert" aria-live="polite">
      <Notice
        icon="file-circle-exclamation"
        tone="warn"
        title={t('list.rejectedTitle')}
        message={`${causeText} ${t('list.unchanged')}`}
      />
    </View>
  );
}
