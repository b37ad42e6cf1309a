import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_ENDONYMS, LANGUAGES } from '../../../../i18n/languages';
import { SettingChoice } from './SettingChoice';

export function LanguageChoice(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <SettingChoice
      settingKey="language"
      label={t('language')}
      options={LANGUAGES}
      getOptionLabel={language => LANGUAGE_ENDONYMS[language]}
    />
  );
}
