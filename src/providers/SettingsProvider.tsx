import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useLayoutEffect,
  useState,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { createI18n } from '../i18n/createI18n';
import { useServices } from '../services/ServicesContext';
import { useSetting } from '../store/settingsStore';
import { ThemeProvider } from '../theme/ThemeProvider';

/** Applies the language and the theme. */
export function SettingsProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const services = useServices();
  const language = useSetting('language');
  const themeMode = useSetting('themeMode');
  const accent = useSetting('accent');
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [i18n] = useState(() => createI18n(language));

  useLayoutEffect(() => {
    if (i18n.language !== language) i18n.changeLanguage(language);
  }, [i18n, language]);
  useEffect(() => {
    services.setNativeThemeMode(themeMode);
  }, [services, themeMode]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider
        mode={themeMode === 'system' ? systemMode : themeMode}
        accent={accent}
      >
        {children}
      </ThemeProvider>
    </I18nextProvider>
  );
}
