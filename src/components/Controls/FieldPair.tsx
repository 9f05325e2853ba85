import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../contexts/TextScaleContext';
import { space } from '../../theme';
import { layout } from '../Layout/layout';

/** Two fields side by side, or stacked for large text. */
export function FieldPair({ children }: { children: ReactNode }): ReactElement {
  const isStacked = useLargeText();
  return (
    <View style={isStacked ? layout.stack : styles.pair}>
      {Children.map(
        children,
        field => field && <View style={!isStacked && layout.fill}>{field}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', gap: space.tight } });
