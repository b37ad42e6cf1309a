import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { HostEntry } from '../../../domain/network/hostEntries';
import {
  isValidLabel,
  MAX_LABEL_LENGTH,
} from '../../../domain/network/hostLabels';
import { sanitizeText } from '../../../domain/text/sanitizeText';
import { formatHostName } from '../../../i18n/networkText';
import { useStackNavigation } from '../../../routes/navigationHooks';
import { useHostLabelsStore } from '../../../store/hostLabelsStore';
import { ConfirmDialog } from '../ConfirmDialog';
import { LabeledInput } from '../LabeledInput';
import { Notice } from '../Notice';
import { SwitchRow } from '../SwitchRow';
import { HostDetails } from './HostDetails';

interface HostDialogProps {
  entry: HostEntry;
  ssidHash: string | null;
  onClose(): void;
}

export function HostDialog({
  entry: { host, record, suggestedLabel, trust },
  ssidHash,
  onClose,
}: HostDialogProps): ReactElement {
  const { t } = useTranslation('network');
  const { t: translateCommon } = useTranslation();
  const navigation = useStackNavigation();
  const saveLabel = useHostLabelsStore(state => state.saveLabel);
  const initialValues = record ?? { label: '', trusted: false };
  const [label, setLabel] = useState(initialValues.label);
  const [trusted, setTrusted] = useState(initialValues.trusted);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const isValid = isValidLabel(label.trim());
  const needsSsid = trusted && host.hostname === null && ssidHash === null;

  function getErrorMessage(): string | undefined {
    if (!isValid) return t('label.tooLong', { maxLength: MAX_LABEL_LENGTH });
    return hasSaveFailed ? translateCommon('saveFailed') : undefined;
  }

  /** Returns whether the label was saved. */
  function submitLabel(): boolean {
    if (!isValid) return false;
    const isSaved = saveLabel({
      ip: host.ip,
      hostname: host.hostname,
      // An edit made while the SSID is unreadable stays in the label's network.
      ssidHash: ssidHash ?? record?.ssidHash ?? null,
      label: label.trim(),
      trusted,
    });
    if (isSaved) onClose();
    else setHasSaveFailed(true);
    return isSaved;
  }

  function saveAndOpenWifi(): void {
    if (submitLabel())
      navigation.navigate('CategoryDetail', { categoryId: 'wifi' });
  }

  return (
    <ConfirmDialog
      title={formatHostName(host, t)}
      confirmLabel={translateCommon('save')}
      hasUnsavedInput={
        label !== initialValues.label || trusted !== initialValues.trusted
      }
      onConfirm={submitLabel}
      onCancel={onClose}
    >
      {suggestedLabel !== null && (
        <Notice
          message={t('label.suggestionReason')}
          action={{
            label: t('label.useSuggestion', {
              label: sanitizeText(suggestedLabel),
            }),
            onPress: () => setLabel(suggestedLabel),
          }}
        />
      )}
      <LabeledInput
        label={t('label.field')}
        value={label}
        errorMessage={getErrorMessage()}
        onChangeText={setLabel}
        onSubmitEditing={submitLabel}
      />
      <SwitchRow
        title={t('badges.trusted')}
        description={t('label.trustedDescription')}
        value={trusted}
        onValueChange={setTrusted}
      />
      {needsSsid && (
        <Notice
          message={t('label.needsWifiName')}
          action={{ label: t('label.openWifi'), onPress: saveAndOpenWifi }}
        />
      )}
      {trust === 'unverified' && ssidHash !== null && (
        <Notice message={t('label.saveAgain')} />
      )}
      <HostDetails host={host} />
    </ConfirmDialog>
  );
}
