import { artColors } from '../theme';
import { type Drawing, type Point, type Shape, solid } from './drawing';
import { glow, sparkle } from './lights';
import { shrink } from './shrink';
import { goldenSkin, tomato, type TomatoRole } from './tomato';

export type GoldenTomatoRole = TomatoRole | 'digit' | 'ray' | 'glow' | 'sparkle';

export const RAY_CENTER: Point = [50, 51];
const RAY_LENGTH = 49;
/** Wide and narrow rays take turns, so the pattern repeats this many times in a circle. */
export const RAY_PAIRS = 8;

function ray(index: number): Shape<'ray'> {
  const halfWidth = index % 2 === 0 ? 0.12 : 0.055;
  const corner = (side: number): string => {
    const angle = (index * Math.PI) / RAY_PAIRS + side * halfWidth;
    const x = RAY_CENTER[0] + RAY_LENGTH * Math.cos(angle);
    const y = RAY_CENTER[1] + RAY_LENGTH * Math.sin(angle);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  };
  const stops = [
    { offset: 0.45, color: artColors.gold, opacity: 0.62 },
    { offset: 0.8, color: artColors.gold, opacity: 0.16 },
    { offset: 0.99, color: artColors.gold, opacity: 0 },
  ];
  return {
    role: 'ray',
    path: `M${RAY_CENTER.join(' ')} L${corner(-1)} L${corner(1)}Z`,
    paint: { kind: 'radial', center: RAY_CENTER, radius: RAY_LENGTH, stops },
  };
}

/** Drawn and not typeset, so that the number bounces with the tomato. */
const twelve = [
  'M39 53 L44 53 L44 79 L39 79 L39 58.4 L33.6 61.6 L33.6 56.3Z',
  'M49.2 59.6 C50.4 55.3 53.9 52.5 58.5 52.5 C63.6 52.5 67.4 56 67.4 61 ' +
    'C67.4 64.2 66 66.3 63.4 68.5 L56.6 74.4 L67.6 74.4 L67.6 79 L49.4 79 L49.4 74.6 ' +
    'L60.4 65 C61.8 63.8 62.4 62.6 62.4 61.1 C62.4 58.7 60.8 57.1 58.4 57.1 ' +
    'C56.2 57.1 54.6 58.5 53.9 61Z',
].map((path): Shape<'digit'> => ({
  role: 'digit',
  path,
  paint: solid(goldenSkin.ink),
}));

/** Level 12's emblem in a sunburst. */
export const goldenTomato: Drawing<GoldenTomatoRole> = [
  glow(RAY_CENTER, RAY_LENGTH, artColors.gold, 0.42),
  ...Array.from({ length: RAY_PAIRS * 2 }, (_, index) => ray(index)),
  ...shrink<GoldenTomatoRole>([...tomato(goldenSkin), ...twelve], 0.66),
  sparkle([80, 23], 8, artColors.gold),
  sparkle([14, 68], 5.5, artColors.gold),
  sparkle([21, 24], 4.5, artColors.gold),
  sparkle([85, 75], 4, artColors.gold),
];
