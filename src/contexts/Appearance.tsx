import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useSystemTextScale } from '../hooks/useSystemTextScale';
import { darkTheme, lightTheme } from '../theme';
import { TextScaleContext } from './TextScaleContext';
import { ThemeContext } from './ThemeContext';

/** Follows the system's theme and text size. */
export function Appearance({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'light' ? lightTheme : darkTheme;
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <TextScaleContext value={useSystemTextScale()}>{children}</TextScaleContext>
    </ThemeContext>
  );
}
