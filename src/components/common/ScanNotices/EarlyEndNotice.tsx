import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScanEndReason } from '../../../domain/network/scanEvent';
import type { SettingsPage } from '../../../domain/system/settingsPages';
import { useSystemActions } from '../../../hooks/useSystemActions';
import { useServices } from '../../../services/ServicesContext';
import { Notice } from '../Notice';

const SETTINGS_PAGES: Partial<Record<ScanEndReason, SettingsPage>> = {
  vpnBlocked: 'vpn',
  accessDenied: 'appDetails',
};

export function EarlyEndNotice({
  reason,
}: {
  reason: ScanEndReason | null;
}): ReactElement | null {
  const { t } = useTranslation(['network', 'common']);
  const { appPackageName } = useServices();
  const { openSettings } = useSystemActions();
  if (reason === null || reason === 'completed') return null;

  const settingsPage = SETTINGS_PAGES[reason];
  return (
    <Notice
      tone="warn"
      icon="triangle-exclamation"
      title={t(`endings.${reason}.title`)}
      message={t(`endings.${reason}.message`)}
      action={
        settingsPage && {
          label: t('common:openSettings'),
          onPress: () => openSettings(settingsPage, appPackageName),
        }
      }
    />
  );
}
