import { uniq } from 'es-toolkit';
import type { RouteId } from '../../rules/journey/routes';
import { landscapeColors } from '../../theme';
import { type ColorStop, type Paint, type Shape, solid } from '../drawing';
import { type Ink, SCENE } from './marks';
import { scenes } from './scenes';
import type { Layer, Stage } from './stage';

const GROUND = 'M-2 110C40 100 80 98 120 102S210 116 260 112S330 102 362 98V152H-2Z';

/** The overlap of the land and its mirror image, in points. */
const SEAM = 2;
/** Enough of the night sky to give white text 4.5:1 over snow. */
const VEIL_OPACITY = 0.72;
const VEIL_FADE = 28;
/** The horizon's glow sets in so gently that it can begin a little above the text's foot. */
const GLOW_LEAD = 0.25;

const downward = (from: number, to: number, stops: ColorStop[]): Paint => ({
  kind: 'linear',
  from: [0, from],
  to: [0, to],
  stops,
});

/** A route's sky, land and landmark, from back to front. */
export function scenery(route: RouteId, { width, height, textDepth, scale, top }: Stage): Layer[] {
  const {
    sky: [zenith, dusk, glow, sun],
    land: [far, ridge, middle, ground],
    details: [landmark, trim],
  } = landscapeColors[route];
  const paints: Record<Ink, Paint> = {
    sun: solid(sun),
    far: solid(far),
    // Mist gathers at its foot.
    ridge: downward(40, SCENE.height, [
      { offset: 0, color: ridge },
      { offset: 1, color: far },
    ]),
    middle: solid(middle),
    ground: solid(ground),
    landmark: solid(landmark),
    trim: solid(trim),
  };
  const scene = scenes[route]().map(({ ink, ...mark }): Shape => ({ ...mark, paint: paints[ink] }));
  const wash = (role: string, paint: Paint): Layer => ({
    drawing: [{ role, paint, path: `M0 0H${width}V${height - 20 * scale}H0Z` }],
  });

  const horizon = Math.max(top + SCENE.horizon * scale * 0.85, textDepth + 1);
  const glowStart = Math.max(0.3 * horizon, textDepth - GLOW_LEAD * (horizon - textDepth));
  const sky = downward(0, (glowStart + horizon) / 2, [
    { offset: 0, color: zenith },
    { offset: 1, color: dusk },
  ]);
  const afterglow = downward(
    glowStart,
    horizon,
    [0, 0.2, 0.4, 0.7, 1].map(offset => ({ offset, color: glow, opacity: offset ** 1.6 })),
  );
  const veil = downward(textDepth, textDepth + VEIL_FADE, [
    { offset: 0, color: zenith, opacity: VEIL_OPACITY },
    { offset: 1, color: zenith, opacity: 0 },
  ]);
  const left = width - SCENE.width * scale;
  // The land's mirror image fills the room to its left. Each ridge meets its own before the next
  // is drawn, or the soft edges of those behind would show through as a seam.
  const ridges = scene.flatMap(({ role }, index) => (role === 'land' && left > 0 ? index : []));
  const land = uniq([0, ...ridges]).flatMap((from, index, starts): Layer[] => [
    {
      drawing: ridges.includes(from) ? scene.slice(from, from + 1) : [],
      transform: `translate(${left + SEAM} ${top}) scale(${-scale * 1.02} ${scale})`,
    },
    {
      drawing: scene.slice(from, starts[index + 1]),
      transform: `translate(${left} ${top}) scale(${scale})`,
    },
  ]);

  return [
    wash('sky', sky),
    wash('afterglow', afterglow),
    ...land,
    {
      drawing: [{ role: 'ground', path: GROUND, paint: paints.ground }],
      transform: `translate(0 ${top}) scale(${width / SCENE.width} ${scale})`,
    },
    ...(textDepth - top > 0.5 ? [wash('veil', veil)] : []),
  ];
}
