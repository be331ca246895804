import { StatusBar } from 'expo-status-bar';
import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { useColorScheme } from 'react-native';

import type { Appearance } from '../domain/settings/settings';
import { darkTheme, lightTheme, type Theme } from '../theme/themes';

const ThemeContext = createContext<Theme>(lightTheme);

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
