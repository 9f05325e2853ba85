import type { FlameTier } from '../rules/streak/tiers';
import { artColors } from '../theme';
import type { Drawing, Shape } from './drawing';
import { glow, sparkle } from './lights';

/** Fire flickers, a hearth holds still, a sparkle twinkles and a glow breathes. */
export type FlameRole = 'fire' | 'hearth' | 'sparkle' | 'glow';

/** The units beyond each side of its square that a moving flame may reach, with its embers. */
export const FLAME_BLEED = 20;

const { fire } = artColors;

function layer(
  role: 'fire' | 'hearth',
  colors: readonly [top: string, bottom: string],
  [top, bottom]: readonly [number, number],
  path: string,
): Shape<FlameRole> {
  const stops = colors.map((color, offset) => ({ offset, color }));
  return { role, path, paint: { kind: 'linear', from: [50, top], to: [50, bottom], stops } };
}

export const flames: Record<FlameTier, Drawing<FlameRole>> = {
  spark: [
    layer(
      'fire',
      fire.spark,
      [18, 94],
      'M57 17 C52 36 76 47 76 68.5 C76 83 64.5 94 50 94 C35.5 94 24 83.5 24 69 ' +
        'C24 59.5 26.5 52 31 44 C33 50 36 53.5 40 55 C37.5 39 43.5 25 57 17Z',
    ),
    layer(
      'fire',
      fire.core,
      [58, 89],
      'M53 58 C52 67 61.5 70.5 61.5 79 C61.5 85 56.5 89.5 50 89.5 C43.5 89.5 38.5 85 38.5 79 ' +
        'C38.5 70 45 63.5 53 58Z',
    ),
    sparkle([78, 28], 9, artColors.gold),
  ],
  flame: [
    layer(
      'fire',
      fire.flame,
      [12, 95],
      'M43 10 C57 18 63.5 32 61.5 48 C66 46 69 42 70.5 36 C77 45 80.5 55 80.5 66 ' +
        'C80.5 83 67 95.5 50 95.5 C33 95.5 19.5 83 19.5 66.5 C19.5 43 47 33 43 10Z',
    ),
    layer(
      'fire',
      fire.core,
      [54, 90],
      'M49 53 C54 61 64 67 64 77 C64 85 57.5 90 50 90 C42.5 90 36 85 36 77 C36 67.5 47 64 49 53Z',
    ),
  ],
  blaze: [
    layer(
      'fire',
      fire.blaze,
      [6, 96],
      'M54 4 C53.5 20 68 28 68.5 44 C72.5 42 75.5 38.5 77 33.5 C82.5 42.5 85 53 85 63.5 ' +
        'C85 82.5 69 96.5 50 96.5 C31 96.5 15 82.5 15 64 C15 51 20 40 27.5 31 ' +
        'C28.8 37.5 32 42.5 36.6 44.5 C35.5 29 41 14 54 4Z',
    ),
    layer(
      'fire',
      fire.core,
      [51, 91],
      'M51 51 C53.5 62 65.5 66.5 65.5 77 C65.5 85.8 58.5 91.4 50 91.4 ' +
        'C41.5 91.4 34.4 85.8 34.4 77 C34.4 66.5 46 63 51 51Z',
    ),
  ],
  bonfire: [
    layer(
      'fire',
      fire.bonfire,
      [6, 86],
      'M47 5 C59 12 65.5 23 65 36 C70 33 73 27.5 73.5 21 C82 30 84.5 40 82.5 51 ' +
        'C86 49.5 88.5 47 90.5 43 C95 69 76 88 50 88 C25 88 7 72 10 49 ' +
        'C12 52.5 14.5 54.5 18 55.5 C14.5 43 18.5 31.5 27 23 C27 30 29 35 33.5 38.5 ' +
        'C35 26 49 20 47 5Z',
    ),
    layer(
      'fire',
      fire.bonfireHeart,
      [30, 86],
      'M51 29 C57.5 37 60 46 59 55 C63.5 53.5 67 50 69 45.5 C72.5 51.5 74.5 58 74.5 64 ' +
        'C74.5 77 63.5 86 50 86 C36.5 86 26 77.5 26 65 C26 59 27.5 53.5 30.5 49 ' +
        'C32 53 34.5 56 38.5 57.5 C39 46 49 41 51 29Z',
    ),
    layer(
      'fire',
      fire.core,
      [54, 82],
      'M50 53 C53 62 62 66 62 74 C62 81 56.5 85 50 85 C43.5 85 38 81 38 74 C38 66 47 62 50 53Z',
    ),
    layer(
      'hearth',
      fire.farLog,
      [77, 98],
      'M80 77 C87 75.7 89 86 82 87.3 L20 98.5 C13 99.8 11 89.5 18 88.2Z',
    ),
    layer(
      'hearth',
      fire.nearLog,
      [77, 98],
      'M20 77 L82 88.2 C89 89.5 87 99.8 80 98.5 L18 87.3 C11 86 13 75.7 20 77Z',
    ),
  ],
  beacon: [
    glow([50, 49], 49, fire.beacon[0], 0.42),
    layer(
      'fire',
      fire.beacon,
      [5, 76],
      'M52 4 C53 17 66 23 66 37 C71.5 33 75 26.5 75 18 C84 27 86 38 83 49 ' +
        'C88 47 92 43.5 94.5 38.5 C97 64 77 82 50 82 C23 82 3 64 5.5 38.5 ' +
        'C8 43.5 12 47 17 49 C14 38 16 27 25 18 C25 26.5 28.5 33 34 37 C33.5 23 41 12 52 4Z',
    ),
    layer(
      'fire',
      fire.beaconHeart,
      [26, 78],
      'M50.5 25 C53 35 62 40 61 53 C66.5 51.5 70.5 48 73 42.5 C79 63 68 80 50 80 ' +
        'C32 80 21 63 27 42.5 C29.5 48 33.5 51.5 39 53 C37.5 42 43 32.5 50.5 25Z',
    ),
    layer(
      'fire',
      fire.beaconCore,
      [47, 72],
      'M50 46 C53 55 62 59 62 68 C62 75 56.5 79 50 79 C43.5 79 38 75 38 68 C38 59 47 55 50 46Z',
    ),
    layer(
      'hearth',
      fire.bowl,
      [78, 99],
      'M24 78 L76 78 C74 85.5 66 90 56.5 91.2 C56.5 93.4 59 94.6 63 95 C65.7 95.3 65.7 99 63 99 ' +
        'L37 99 C34.3 99 34.3 95.3 37 95 C41 94.6 43.5 93.4 43.5 91.2 C34 90 26 85.5 24 78Z',
    ),
    layer(
      'hearth',
      fire.bowlRim,
      [73, 80],
      'M21 73 L79 73 C83.6 73 83.6 80 79 80 L21 80 C16.4 80 16.4 73 21 73Z',
    ),
    sparkle([89, 13], 8, artColors.gold),
    sparkle([11, 17], 6, artColors.gold),
  ],
};
