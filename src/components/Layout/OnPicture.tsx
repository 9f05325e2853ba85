import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { ThemeContext } from '../../contexts/ThemeContext';
import { darkTheme } from '../../theme';
import { pageMarks } from './pageMarks';

/** Artwork keeps its colours in every theme, so what is drawn over it must too. */
export function OnPicture(props: ViewProps): ReactElement {
  return (
    <ThemeContext value={darkTheme}>
      <View {...pageMarks.keepsColors} {...props} />
    </ThemeContext>
  );
}
