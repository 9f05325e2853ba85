import { artColors } from '../theme';
import { type Drawing, solid } from './drawing';
import { glow, sparkle } from './lights';
import { shrink } from './shrink';

export type TomatoRole = 'body' | 'shine' | 'leaves' | 'stem';

interface Skin {
  light: string;
  shade: string;
  ink: string;
}

export const tomatoPaths: Record<TomatoRole, string> = {
  body:
    'M50 26 C54 25 57 24.4 61 24.4 C79 24.4 92 38 92 57.5 C92 78.5 74 94 50 94 ' +
    'C26 94 8 78.5 8 57.5 C8 38 21 24.4 39 24.4 C43 24.4 46 25 50 26Z',
  shine:
    'M16.7 55.6 C16.7 48.4 19.8 42.2 25.2 38.2 C27.2 36.8 29.4 39.7 27.4 41.2 ' +
    'C22.9 44.6 20.4 49.6 20.4 55.6 C20.4 58.1 16.7 58.1 16.7 55.6Z',
  stem:
    'M47.1 24 C46.9 17.5 48.6 12.6 52.6 8.6 C55.3 6 59.3 9.9 56.7 12.6 ' +
    'C53.8 15.6 52.7 19 52.9 24Z',
  leaves:
    'M50 22.6 L65 15.2 C66.5 14.5 67.8 15.8 67.1 17.3 L62.6 25.6 L76.2 29.7 ' +
    'C77.9 30.3 77.8 32.5 76 32.9 L61.2 35.4 L62.5 43 C62.7 44.6 61.3 45.4 60 44.6 ' +
    'L51.2 38.7 C50.4 38.2 49.6 38.2 48.8 38.7 L40 44.6 C38.7 45.4 37.3 44.6 37.5 43 ' +
    'L38.8 35.4 L24 32.9 C22.2 32.5 22.1 30.3 23.8 29.7 L37.4 25.6 L32.9 17.3 ' +
    'C32.2 15.8 33.5 14.5 35 15.2Z',
};

export function tomato({ light, shade }: Skin): Drawing<TomatoRole> {
  const stops = [
    { offset: 0, color: light },
    { offset: 1, color: shade },
  ];
  const green = solid(artColors.leaf);
  return [
    {
      role: 'body',
      path: tomatoPaths.body,
      paint: { kind: 'radial', center: [37, 46], radius: 60, stops },
    },
    {
      role: 'shine',
      path: tomatoPaths.shine,
      paint: solid(artColors.shine),
      opacity: 0.5,
    },
    { role: 'stem', path: tomatoPaths.stem, paint: green },
    { role: 'leaves', path: tomatoPaths.leaves, paint: green },
  ];
}

/** The red tomato of the logo. */
export const logoTomato = tomato(artColors.ripening[7]);

export const goldenSkin = artColors.ripening[11];

export const skinAt = (level: number): Skin =>
  artColors.ripening[Math.max(level, 1) - 1] ?? goldenSkin;

export interface EmblemArt {
  drawing: Drawing;
  /** The colour of the number. */
  ink: string;
}

export function emblemArt(level: number): EmblemArt {
  const skin = skinAt(level);
  const drawing =
    skin === goldenSkin
      ? [
          glow([50, 52], 48, artColors.gold, 1),
          ...shrink(tomato(skin), 0.92),
          sparkle([87, 19], 10, artColors.gold),
          sparkle([12, 22], 6, artColors.gold),
        ]
      : tomato(skin);
  return { drawing, ink: skin.ink };
}
