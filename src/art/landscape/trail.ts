import { range } from 'es-toolkit';
import { artColors } from '../../theme';
import { type Point, type Shape, solid } from '../drawing';
import { skinAt, tomato } from '../tomato';
import type { Layer, Stage } from './stage';

const DOTS = 44;
/** Room for the tomato at the start, and for the flag at the end. */
const MARGIN = { left: 24, right: 42 };
/** Below this scale the tomato would be too small to make out, so it stops shrinking. */
const SMALLEST_FIGURES = 0.72;

const stroke = (role: string, color: string, lineWidth: number, path: string): Shape => ({
  role,
  path,
  lineWidth,
  paint: solid(color),
});

const figureScale = ({ scale }: Stage): number => Math.max(scale, SMALLEST_FIGURES);

export function pointAt(stage: Stage, fraction: number): Point {
  const { width, scale, top } = stage;
  const start = MARGIN.left * figureScale(stage);
  const end = width - MARGIN.right * figureScale(stage);
  const rise = 9 * Math.sin(fraction * 2 * Math.PI);
  return [start + (end - start) * fraction, top + (126 - rise) * scale];
}

const standingAt = (stage: Stage, fraction: number): string =>
  `translate(${pointAt(stage, fraction).join(' ')}) scale(${figureScale(stage)})`;

/** Mint as far as it has been walked, then dotted up to a flag. */
export function trail(stage: Stage, fraction: number): Layer[] {
  const at = (share: number): string =>
    pointAt(stage, share)
      .map(each => each.toFixed(1))
      .join(' ');
  const shares = range(DOTS + 1).map(dot => dot / DOTS);
  const dots = shares.filter(share => share > fraction).map(share => `M${at(share)}h.1`);
  const walked = [0, ...shares.filter(share => share < fraction), fraction].map(at);
  const size = figureScale(stage);
  return [
    {
      drawing: [
        { ...stroke('ahead', artColors.onLandscape, 2.4 * size, dots.join('')), opacity: 0.55 },
        stroke('walked', artColors.trail, 4.2 * size, `M${walked.join('L')}`),
      ],
    },
    {
      // It stands past the trail's end, so that the tomato arrives beside it.
      drawing: [
        stroke('pole', artColors.flag, 1.8, 'M16 -2V-25'),
        { role: 'flag', path: 'M16 -26l15 6.5-15 6.5z', paint: solid(artColors.flag) },
      ],
      transform: standingAt(stage, 1),
    },
  ];
}

/** The tomato on the trail. At a whole number of `paces` both of its feet are down. */
export function walker(stage: Stage, fraction: number, level: number, paces: number): Layer[] {
  const spread = Math.cos(paces * Math.PI);
  const bob = 1.6 * (1 - Math.abs(spread));
  const leg = (reach: number): string => `M${3 * reach} -13L${7 * reach - 1} -2.5h3.4`;
  const transform = standingAt(stage, fraction);
  return [
    {
      drawing: [stroke('legs', artColors.onLandscape, 2.6, leg(spread) + leg(-spread))],
      transform,
    },
    {
      drawing: tomato(skinAt(level)),
      transform: `${transform} translate(-16 ${-39 - bob}) scale(0.32)`,
    },
  ];
}
