import { type Drawing, type Paint, solid } from './drawing';
import { shrink } from './shrink';

type Metal = readonly [light: string, shade: string];

const HEXAGON =
  'M46 2.3 Q50 0 54 2.3 L89.3 22.7 Q93.3 25 93.3 29.6 L93.3 70.4 Q93.3 75 89.3 77.3 L54 97.7 ' +
  'Q50 100 46 97.7 L10.7 77.3 Q6.7 75 6.7 70.4 L6.7 29.6 Q6.7 25 10.7 22.7Z';

const sheen = (...colors: string[]): Paint => ({
  kind: 'linear',
  from: [25, 5],
  to: [75, 95],
  stops: colors.map((color, offset) => ({ offset, color })),
});

const plate = (role: string, scale: number, paint: Paint, opacity?: number): Drawing =>
  shrink([{ role, path: HEXAGON, paint, opacity }], scale);

/** The bevel is lit from the other side, which sinks the face into the rim. */
export const medal = ([light, shade]: Metal): Drawing => [
  ...plate('rim', 1, sheen(light, shade)),
  ...plate('bevel', 0.86, sheen(shade, light)),
  ...plate('face', 0.8, sheen(light, shade)),
];

/** The place for a medal that is not yet won, with a trace of its metal. */
export const emptyMedal = ([, shade]: Metal, face: string): Drawing => [
  ...plate('rim', 1, solid(shade), 0.5),
  ...plate('face', 0.94, solid(face)),
];
