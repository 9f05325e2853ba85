import { DRAWING_SIZE, type Gradient, type Point } from '../../src/art/drawing';
import type { Pose, PosedShape } from './choreography';
import type { RiveObject } from './format';
import { outlineOf, warpOutline, type Vertex } from './outline';

/** Appends a component and gives its index, by which its children name it. */
type Add = (component: RiveObject) => number;

const argb = (color: string, opacity = 1): number =>
  Math.round(opacity * 255) * 2 ** 24 + parseInt(color.slice(1), 16);

function vertexComponent({ before, at: [x, y], after }: Vertex, parent: number): RiveObject {
  const polar = (handle: Point): Point => [
    Math.atan2(handle[1] - y, handle[0] - x),
    Math.hypot(handle[0] - x, handle[1] - y),
  ];
  const [inRotation, inDistance] = polar(before);
  const [outRotation, outDistance] = polar(after);
  return {
    type: 'cubicVertex',
    parent,
    vertexX: x,
    vertexY: y,
    inRotation,
    inDistance,
    outRotation,
    outDistance,
  };
}

function gradientComponent(gradient: Gradient, [x, y]: Point, parent: number): RiveObject {
  const [start, end]: [Point, Point] =
    gradient.kind === 'linear'
      ? [gradient.from, gradient.to]
      : [gradient.center, [gradient.center[0] + gradient.radius, gradient.center[1]]];
  return {
    type: `${gradient.kind}Gradient`,
    parent,
    startX: start[0] - x,
    startY: start[1] - y,
    endX: end[0] - x,
    endY: end[1] - y,
  };
}

/** A Rive shape turns about its origin, so that sits on the pivot, with the rest set back from it. */
function addShape(add: Add, posed: PosedShape, bleed: number): void {
  const { paint, warp, pivot = [0, 0], shift = [0, 0], scale = [1, 1] } = posed;
  const shape = add({
    type: 'shape',
    parent: 0,
    x: bleed + pivot[0] + shift[0],
    y: bleed + pivot[1] + shift[1],
    scaleX: scale[0],
    scaleY: scale[1],
    rotation: posed.rotation ?? 0,
    opacity: posed.opacity ?? 1,
  });

  const path = add({ type: 'path', parent: shape, closed: 1, x: -pivot[0], y: -pivot[1] });
  const outline = outlineOf(posed.path);
  for (const vertex of warp ? warpOutline(outline, warp) : outline) {
    add(vertexComponent(vertex, path));
  }

  const fill = add({ type: 'fill', parent: shape });
  if (paint.kind === 'solid') {
    add({ type: 'solidColor', parent: fill, solidColor: argb(paint.color) });
    return;
  }
  const parent = add(gradientComponent(paint, pivot, fill));
  for (const { offset, color, opacity } of paint.stops) {
    add({ type: 'gradientStop', parent, stopPosition: offset, stopColor: argb(color, opacity) });
  }
}

/** An artboard and its components, standing in one pose. */
export function artboardOf(pose: Pose, bleed: number): RiveObject[] {
  const side = DRAWING_SIZE + 2 * bleed;
  const components: RiveObject[] = [
    { type: 'artboard', componentName: 'art', width: side, height: side },
  ];
  const add: Add = component => components.push(component) - 1;
  // Rive lists shapes from front to back.
  for (const shape of [...pose].reverse()) addShape(add, shape, bleed);
  return components;
}
