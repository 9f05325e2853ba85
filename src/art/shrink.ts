import { DRAWING_SIZE, type Drawing, type Paint, type Point } from './drawing';

/** Scales a drawing about its middle, to leave room around it. */
export function shrink<Role extends string>(drawing: Drawing<Role>, scale: number): Drawing<Role> {
  const middle = DRAWING_SIZE / 2;
  const move = (coordinate: number): number => middle + (coordinate - middle) * scale;
  const movePoint = ([x, y]: Point): Point => [move(x), move(y)];
  const movePaint = (paint: Paint): Paint => {
    switch (paint.kind) {
      case 'solid':
        return paint;
      case 'linear':
        return { ...paint, from: movePoint(paint.from), to: movePoint(paint.to) };
      case 'radial':
        return { ...paint, center: movePoint(paint.center), radius: paint.radius * scale };
    }
  };
  return drawing.map(shape => ({
    ...shape,
    path: shape.path.replace(/-?[\d.]+/g, number => move(Number(number)).toFixed(2)),
    paint: movePaint(shape.paint),
  }));
}
