import { sumBy } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useColors } from '../../contexts/ThemeContext';
import { figureWidth } from '../../format/figureWidth';
import { radius } from '../../theme';
import type { Figure } from '../Text/Figures';
import { Type, type TypeProps } from '../Text/Type';
import { useCard } from './cardGrid';

/** The units that three tiles leave for their figures. */
const FIGURES_WIDTH = 246;
/** A short figure still needs a tile as wide as its label. */
const NARROWEST_EM = 3.7;

/** Text whose size is in design units. */
export function CardText({ size, style, ...rest }: TypeProps & { size: number }): ReactElement {
  const { unit } = useCard();
  const spacing = rest.variant === 'label' && { letterSpacing: 0.6 * unit };
  // A browser's capture lays text out with tabular digits, but draws it without them.
  return (
    <Type
      size={size * unit}
      style={[{ fontVariant: ['proportional-nums'] }, spacing, style]}
      {...rest}
    />
  );
}

interface RowProps {
  gap: number;
  style?: ViewStyle;
  children: ReactNode;
}

export function CardRow({ gap, style, children }: RowProps): ReactElement {
  const row: ViewStyle = { flexDirection: 'row', alignItems: 'center', gap: gap * useCard().unit };
  return <View style={[row, style]}>{children}</View>;
}

/** Three tiles. A long figure gets a wider tile, and all three shrink together until they fit. */
export function CardTiles({
  period,
  figures,
}: {
  period?: string;
  figures: Figure[];
}): ReactElement {
  const { unit, isStory } = useCard();
  const colors = useColors();
  const widthOf = (figure: Figure): number => Math.max(NARROWEST_EM, figureWidth(figure.value));
  const size = Math.min(21, FIGURES_WIDTH / sumBy(figures, widthOf));
  const tile: ViewStyle = {
    flexBasis: 0,
    alignItems: 'center',
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: unit,
    borderRadius: radius.pill * unit,
    paddingVertical: (isStory ? 11 : 8) * unit,
  };
  return (
    <View style={{ gap: 7 * unit }}>
      {period !== undefined && (
        <CardText variant="label" size={10} centred>
          {period}
        </CardText>
      )}
      <CardRow gap={9} style={{ alignItems: 'stretch' }}>
        {figures.map(figure => (
          <View key={figure.label} style={[tile, { flexGrow: widthOf(figure) }]}>
            <CardText variant="figure" size={size}>
              {figure.value}
            </CardText>
            <CardText variant="label" size={9.5} centred>
              {figure.label}
            </CardText>
            {Boolean(figure.note) && (
              <CardText variant="caption" size={9} centred>
                {figure.note}
              </CardText>
            )}
          </View>
        ))}
      </CardRow>
    </View>
  );
}
