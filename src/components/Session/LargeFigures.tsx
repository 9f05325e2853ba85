import { clamp } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizeToFit } from '../../format/figureWidth';
import { space } from '../../theme';
import { type Figure, FigureNote } from '../Text/Figures';
import { Type, useFontSize } from '../Text/Type';
import { LiveFigure } from './LiveFigure';

interface Cell {
  width: number;
  largest: number;
}

const Caption = memo(function Caption({
  label,
  note,
  largest,
}: Pick<Figure, 'label' | 'note'> & Pick<Cell, 'largest'>): ReactElement {
  return (
    <>
      <Type variant="label" size={clamp(largest * 0.3, useFontSize('label'), 22)} centred>
        {label}
      </Type>
      <FigureNote note={note} />
    </>
  );
});

function LargeFigure({ value, label, note, testID, width, largest }: Figure & Cell): ReactElement {
  const size = sizeToFit(value, width - space.gap, largest);
  return (
    <View accessible style={{ width }}>
      <Type
        variant="figure"
        size={size}
        testID={testID}
        centred
        style={{ lineHeight: largest * 1.2 }}
      >
        {value}
      </Type>
      <Caption label={label} note={note} largest={largest} />
    </View>
  );
}

/** The four figures in large print, in as many rows as `columns` leaves. */
export function LargeFigures({
  width,
  largest,
  columns,
}: Cell & { columns: number }): ReactElement {
  const cell = { width: Math.floor(width / columns), largest };
  return (
    <View style={styles.grid}>
      {(['steps', 'distance', 'speed', 'xp'] as const).map(kind => (
        <LiveFigure key={kind} kind={kind} as={LargeFigure} extra={cell} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: space.tight,
    marginHorizontal: -space.gutter,
  },
});
