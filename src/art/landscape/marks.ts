/** What a scene is drawn with. Its units run from the tallest peak down, with the horizon near 88. */
import { chunk } from 'es-toolkit';

export const SCENE = { width: 360, height: 150, horizon: 88 };

/** A colour of the route's palette. */
export type Ink = 'sun' | 'far' | 'ridge' | 'middle' | 'ground' | 'landmark' | 'trim';

export interface Mark {
  /** Land carries on in a frame that is wider than the scene. A detail is drawn once. */
  role: 'land' | 'detail';
  ink: Ink;
  path: string;
  opacity?: number;
  lineWidth?: number;
}

/** Everything below a skyline, which runs from the left edge to the right. */
export const land = (ink: Ink, skyline: string): Mark => ({
  role: 'land',
  ink,
  path: `${skyline}V${SCENE.height - 20}H0Z`,
});

export const fill = (ink: Ink, path: string, opacity?: number): Mark => ({
  role: 'detail',
  ink,
  path,
  opacity,
});

export const line = (ink: Ink, lineWidth: number, path: string, opacity?: number): Mark => ({
  ...fill(ink, path, opacity),
  lineWidth,
});

export const shade = (path: string): Mark => fill('ground', path, 0.22);

/** Makes one path of many like figures, from an x, a y and a size for each. */
const repeated =
  (figure: (x: number, y: number, size: number) => string) =>
  (...places: number[]): string =>
    chunk(places, 3)
      .map(([x = 0, y = 0, size = 0]) => figure(x, y, size))
      .join('');

/** A figure in relative commands that is ten units tall, and starts from its foot. */
const standing = (outline: string): ((...places: number[]) => string) =>
  repeated(
    (x, y, height) =>
      `M${x} ${y}${outline.replace(/[\d.]+/g, length => ((Number(length) * height) / 10).toFixed(1))}`,
  );

export const discs = repeated(
  (x, y, radius) => `M${x - radius} ${y}a1 1 0 0 0 ${2 * radius} 0a1 1 0 0 0 ${-2 * radius} 0`,
);

export const pines = standing(
  'h.3v-1h2.4l-1.5-3h.8l-1.3-2.8h.6l-1.3-3.2-1.3 3.2h.6l-1.3 2.8h.8l-1.5 3h2.4v1z',
);

export const cypresses = standing('c2.2 0 1.5-6 0-10c-1.5 4-2.2 10 0 10z');

export const sun = (x: number, y: number, radius: number): Mark[] => [
  fill('sun', discs(x, y, radius * 1.9), 0.08),
  fill('sun', discs(x, y, radius * 1.42), 0.16),
  fill('sun', discs(x, y, radius)),
];

export const clouds = (path: string): Mark => line('sun', 5, path, 0.2);
