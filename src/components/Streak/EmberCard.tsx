import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { useColors } from '../../contexts/ThemeContext';
import { space } from '../../theme';
import { Glow } from '../Graphics/Glow';
import { Card } from '../Layout/Card';

/** A card lit from one corner, on which the streak asks something. */
export function EmberCard({ children, ...rest }: Omit<ViewProps, 'style'>): ReactElement {
  return (
    <Card style={[styles.card, { borderColor: useColors().ember }]} {...rest}>
      <Glow color="warmGlow" x={0} y={0} reach={120} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { overflow: 'hidden', gap: space.tight, padding: 14 } });
