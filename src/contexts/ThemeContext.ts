import { createContext, useContext } from 'react';
import { darkTheme, type Theme } from '../theme';

export const ThemeContext = createContext<Theme>(darkTheme);

export const useColors = (): Theme => useContext(ThemeContext);
