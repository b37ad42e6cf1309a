import { useTranslation } from 'react-i18next';
import { type Settings, useSettingsStore } from '../store/settingsStore';
import { useSnackbar } from './useSnackbar';

/** Returns a function that applies settings and reports a failed write. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const updateSettings = useSettingsStore(state => state.updateSettings);
  return changes => {
    const isSaved = updateSettings(changes);
    if (!isSaved) showSnackbar({ text: t('saveFailed') });
  };
}
