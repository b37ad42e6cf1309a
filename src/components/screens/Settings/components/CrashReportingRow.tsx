import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateSettings } from '../../../../hooks/useUpdateSettings';
import { useServices } from '../../../../services/ServicesContext';
import { useSetting } from '../../../../store/settingsStore';
import { SwitchRow } from '../../../common/SwitchRow';

export function CrashReportingRow(): ReactElement {
  const { t } = useTranslation('settings');
  const hasReporter = useServices().crashReporter !== null;
  const isOptedIn = useSetting('crashReportingOptIn');
  const updateSettings = useUpdateSettings();
  return (
    <SwitchRow
      icon="bug"
      title={t('crashReporting.title')}
      description={t(
        hasReporter ? 'crashReporting.available' : 'crashReporting.unavailable',
      )}
      disabled={!hasReporter}
      value={hasReporter && isOptedIn}
      onValueChange={crashReportingOptIn =>
        updateSettings({ crashReportingOptIn })
      }
    />
  );
}
