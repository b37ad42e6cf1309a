import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { SettingsPage } from '../domain/system/settingsPages';
import { useServices } from '../services/ServicesContext';
import type { SharedFile, SharedText } from '../services/types';
import { useSnackbar } from './useSnackbar';

interface SystemActions {
  openSettings(page: SettingsPage, packageName?: string): Promise<void>;
  shareText(content: SharedText): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  copyValue(label: string, value: string): void;
}

/** Actions that delegate to Android. Each reports its outcome in a snackbar. */
export function useSystemActions(): SystemActions {
  const services = useServices();
  const showSnackbar = useSnackbar();
  const { t } = useTranslation();

  return useMemo(() => {
    const showShareFailure = () => showSnackbar({ text: t('shareFailed') });
    return {
      async openSettings(page, packageName) {
        const isOpened = await services.probe.openSettings(page, packageName);
        if (!isOpened) showSnackbar({ text: t('openFailed') });
      },
      shareText: content => services.shareText(content).catch(showShareFailure),
      shareFile: file => services.shareFile(file).catch(showShareFailure),
      copyValue(label, value) {
        services.copyText(value);
        showSnackbar({ text: t('copied', { label }) });
      },
    };
  }, [services, showSnackbar, t]);
}
