import { memo, useId, type ReactElement } from 'react';
import { DRAWING_SIZE, type Drawing, type Gradient } from '../../art/drawing';
import { Defs, LinearGradient, Path, RadialGradient, Stop, Svg } from '../Graphics/svg';

const ROUND_LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

function gradientElement(gradient: Gradient, id: string): ReactElement {
  const stops = gradient.stops.map(({ offset, color, opacity = 1 }) => (
    <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
  ));
  const shared = { id, gradientUnits: 'userSpaceOnUse', children: stops } as const;
  if (gradient.kind === 'radial') {
    const [cx, cy] = gradient.center;
    return <RadialGradient key={id} {...shared} cx={cx} cy={cy} r={gradient.radius} />;
  }
  const { from, to } = gradient;
  return <LinearGradient key={id} {...shared} x1={from[0]} y1={from[1]} x2={to[0]} y2={to[1]} />;
}

/** A drawing as a part of a larger SVG. */
export function Shapes({ drawing }: { drawing: Drawing }): ReactElement {
  // A browser resolves an id across the whole page, and a gradient in a hidden screen paints nothing.
  const instance = useId().replace(/\W/g, '');
  const gradientId = (index: number): string => `art${instance}-${index}`;
  return (
    <>
      <Defs>
        {drawing.map(
          ({ paint }, index) => paint.kind !== 'solid' && gradientElement(paint, gradientId(index)),
        )}
      </Defs>
      {drawing.map(({ path, paint, opacity, lineWidth }, index) => {
        const ink = paint.kind === 'solid' ? paint.color : `url(#${gradientId(index)})`;
        const look = lineWidth
          ? { ...ROUND_LINE, stroke: ink, strokeOpacity: opacity, strokeWidth: lineWidth }
          : { fill: ink, fillOpacity: opacity };
        return <Path key={index} d={path} {...look} />;
      })}
    </>
  );
}

/** Draws shapes as a still SVG. */
export const Picture = memo(function Picture({
  drawing,
  size,
}: {
  drawing: Drawing;
  size: number;
}): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${DRAWING_SIZE} ${DRAWING_SIZE}`}>
      <Shapes drawing={drawing} />
    </Svg>
  );
});
