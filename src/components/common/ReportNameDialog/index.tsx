import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  findReportNameError,
  MAX_REPORT_NAME_LENGTH,
  measureReportName,
} from '../../../domain/audit/auditReport';
import { ConfirmDialog } from '../ConfirmDialog';
import { LabeledInput } from '../LabeledInput';
import { Notice } from '../Notice';

interface ReportNameDialogProps {
  title: string;
  initialName: string;
  warning?: string;
  /** Receives a valid name. Returns whether it was saved, which closes the dialog. */
  onSave(name: string): boolean;
  onClose(): void;
}

export function ReportNameDialog({
  title,
  initialName,
  warning,
  onSave,
  onClose,
}: ReportNameDialogProps): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const [name, setName] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string>();

  function submitName(): void {
    const nameError = findReportNameError(name);
    if (nameError !== null) {
      const lengths = {
        maxLength: MAX_REPORT_NAME_LENGTH,
        nameLength: measureReportName(name),
      };
      setErrorMessage(t(`nameErrors.${nameError}`, lengths));
    } else if (onSave(name)) {
      onClose();
    } else {
      setErrorMessage(t('common:saveFailed'));
    }
  }

  return (
    <ConfirmDialog
      title={title}
      confirmLabel={t('common:save')}
      hasUnsavedInput={name !== initialName}
      onConfirm={submitName}
      onCancel={onClose}
    >
      {warning !== undefined && (
        <Notice icon="triangle-exclamation" tone="warn" message={warning} />
      )}
      <LabeledInput
        label={t('nameLabel')}
        value={name}
        errorMessage={errorMessage}
        // The keyboard would scroll the warning out of view.
        autoFocus={warning === undefined}
        onChangeText={text => {
          setName(text);
          setErrorMessage(undefined);
        }}
        onSubmitEditing={submitName}
      />
    </ConfirmDialog>
  );
}
