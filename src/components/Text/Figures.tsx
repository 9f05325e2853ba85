import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '../../contexts/TextScaleContext';
import { figureWidth } from '../../format/figureWidth';
import { radius } from '../../theme';
import { useCardStyle } from '../Layout/Card';
import { Icon } from './Icon';
import { layout } from '../Layout/layout';
import { Tappable, type TappableProps } from '../Controls/Tappable';
import { Type, useFontSize } from './Type';

const PADDING = 4;
const NARROWEST = 84;

export interface Figure {
  value: string;
  label: string;
  /** "estimated" or "edited". */
  note?: string;
  testID?: string;
}

interface TileProps extends Figure {
  /** The widest value in its row, in ems. */
  widthEm?: number;
  /** Makes the tile a button, with a pencil. */
  edit?: TappableProps;
}

export function FigureTile(props: TileProps): ReactElement {
  const { value, label, note, testID, widthEm = 0, edit } = props;
  const needed = widthEm * useFontSize('figure') + 2 * (PADDING + 1);
  const flexBasis = Math.max(NARROWEST * useTextScale(), needed);
  const Tile = edit ? Tappable : View;
  return (
    <Tile accessible style={[useCardStyle(), styles.tile, { flexBasis }]} {...(edit as object)}>
      <Type variant="figure" testID={testID} centred>
        {value}
      </Type>
      <View style={styles.label}>
        <Type variant="label" centred style={layout.shrink}>
          {label}
        </Type>
        {edit && <Icon name="pencil" size={13} color="accent" />}
      </View>
      <FigureNote note={note} />
    </Tile>
  );
}

export function FigureNote({ note }: Pick<Figure, 'note'>): ReactElement | null {
  const size = useFontSize('label');
  return note ? (
    <Type variant="caption" size={size} centred>
      {note}
    </Type>
  ) : null;
}

/** Equal tiles, which wrap onto more rows before any figure is cut. */
export function FigureRow({ figures }: { figures: TileProps[] }): ReactElement {
  const widthEm = Math.max(...figures.map(figure => figureWidth(figure.value)));
  return (
    <View style={layout.tiles}>
      {figures.map(figure => (
        <FigureTile key={figure.label} widthEm={widthEm} {...figure} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    borderRadius: radius.pill,
    paddingVertical: 12,
    paddingHorizontal: PADDING,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%' },
});
