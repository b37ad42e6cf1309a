import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useMemo,
} from 'react';
import { StatusBar } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { createTheme, type Theme } from './createTheme';
import { createPaperTheme } from './libraryThemes';
import type { AccentName, ColorMode } from './palette';

const ThemeContext = createContext(createTheme('light', 'emerald'));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

interface ThemeProviderProps {
  mode: ColorMode;
  accent: AccentName;
  children: ReactNode;
}

export function ThemeProvider({
  mode,
  accent,
  children,
}: ThemeProviderProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(() => createTheme(mode, accent), [mode, accent]);
  const paperTheme = useMemo(() => {
    const inverseTheme = createTheme(
      mode === 'dark' ? 'light' : 'dark',
      accent,
    );
    return {
      ...createPaperTheme(theme, inverseTheme),
      animation: { scale: isMotionReduced ? 0 : 1 },
    };
  }, [theme, mode, accent, isMotionReduced]);

  return (
    <ThemeContext value={theme}>
      <StatusBar
        barStyle={mode === 'dark' ? 'light-content' : 'dark-content'}
      />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
