import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { THEME_MODES } from '../../../../store/settingsStore';
import { SettingChoice } from './SettingChoice';

export function ThemeChoice(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <SettingChoice
      settingKey="themeMode"
      label={t('theme')}
      options={THEME_MODES}
      getOptionLabel={themeMode => t(`themeModes.${themeMode}`)}
    />
  );
}
