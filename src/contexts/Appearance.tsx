import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme, useWindowDimensions } from 'react-native';
import { useSystemTextScale } from '../hooks/useSystemTextScale';
import { darkTheme, lightTheme } from '../theme';
import { TextScaleContext } from './TextScaleContext';
import { ThemeContext } from './ThemeContext';

const NARROW_WIDTH = 350;
const NARROW_SCALE = 0.88;

/** Follows the system's theme and text size. */
export function Appearance({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'light' ? lightTheme : darkTheme;
  const scale = useSystemTextScale();
  const isCramped = useWindowDimensions().width < NARROW_WIDTH && scale === 1;
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <TextScaleContext value={isCramped ? NARROW_SCALE : scale}>{children}</TextScaleContext>
    </ThemeContext>
  );
}
