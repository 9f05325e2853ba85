import { range } from 'es-toolkit';
import type { MarkedDay } from '../rules/streak/dayMarks';
import { artColors, darkTheme } from '../theme';
import { type Drawing, type Point, type Shape, solid } from './drawing';

const LABEL_ROOM = 14;
const STUB = 2;
/** The opacity of a day's cell: with no steps, then in each quarter of the year's walked days. */
const HEAT = [0.1, 0.28, 0.5, 0.75, 1];

interface Frame {
  width: number;
  height: number;
}

/** Like marks share one path, which keeps a year's 365 cells as cheap as a week's bars. */
export interface Chart {
  drawing: Drawing;
  /** The centre of each label. */
  labelsAt: Point[];
}

const marks = (paths: string[], color: string, opacity?: number): Shape => ({
  role: 'marks',
  path: paths.join(''),
  paint: solid(color),
  opacity,
});

function roundedBox([x, y]: Point, width: number, height: number, rounding = Infinity): string {
  const r = Math.min(rounding, width / 2, height / 2);
  const [across, down] = [width - 2 * r, height - 2 * r];
  const corner = (right: number, below: number): string =>
    `a${r} ${r} 0 0 1 ${right * r} ${below * r}`;
  const right = `h${across}${corner(1, 1)}v${down}${corner(-1, 1)}`;
  const left = `h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}`;
  return `M${x + r} ${y}${right}${left}z`.replace(/(\.\d\d)\d+/g, '$1');
}

/** The tallest bar is gold. */
export function bars(steps: number[], { width, height }: Frame, color: string): Chart {
  const pitch = width / (steps.length - 0.25);
  const [barWidth, floor, most] = [0.75 * pitch, height - LABEL_ROOM, Math.max(1, ...steps)];
  const best = steps.indexOf(most);
  const barsWhere = (includes: (count: number, index: number) => boolean): string[] =>
    steps.flatMap((count, index) => {
      const tall = STUB + ((floor - STUB) * count) / most;
      const rounding = Math.min(6, barWidth / 3);
      return includes(count, index)
        ? roundedBox([index * pitch, floor - tall], barWidth, tall, rounding)
        : [];
    });
  const empty = barsWhere(count => count === 0);
  const walked = barsWhere((count, index) => count > 0 && index !== best);
  const tallest = barsWhere((_, index) => index === best);
  return {
    drawing: [
      marks(empty, artColors.onLandscape, 0.3),
      marks(walked, color, 0.85),
      marks(tallest, artColors.flag),
    ],
    labelsAt: steps.map((_, index) => [index * pitch + barWidth / 2, floor + 0.65 * LABEL_ROOM]),
  };
}

/** A row for each month. In a frame too low for twelve, a column for each seven days. */
export function heatMap(months: number[][], { width, height }: Frame): Chart {
  const days = months.flat();
  const isLow = height < width / 4;
  const left = isLow ? 0 : LABEL_ROOM;
  const [columns, rows] = isLow ? [Math.ceil(days.length / 7), 7] : [31, months.length];
  const [across, down] = [(width - left) / columns, height / rows];
  const cells = isLow
    ? days.map((_, day): Point => [Math.floor(day / 7), day % 7])
    : months.flatMap((month, row) => month.map((_, column): Point => [column, row]));

  const walked = days.filter(steps => steps > 0).sort((a, b) => a - b);
  const quartiles = range(4).map(quarter => walked[Math.floor((quarter * walked.length) / 4)] ?? 1);
  const heats = days.map(steps => quartiles.filter(least => steps >= least).length);
  const cell = ([column, row]: Point): string =>
    roundedBox(
      [left + column * across, row * down],
      0.82 * across,
      down - 0.18 * across,
      across / 4,
    );
  return {
    drawing: HEAT.map((opacity, heat) =>
      marks(
        cells.filter((_, day) => heats[day] === heat).map(cell),
        heat > 0 ? artColors.trail : artColors.onLandscape,
        opacity,
      ),
    ),
    labelsAt: isLow ? [] : months.map((_, row) => [4, (row + 0.41) * down]),
  };
}

/** As in the streak's calendar: a disc for each counted day, on a band that runs across days off. */
export function band(days: MarkedDay[], { width, height }: Frame): Chart {
  const pitch = (width - height) / (days.length - 1);
  const inset = 0.08 * height;
  const discsWhere = (includes: (day: MarkedDay) => boolean): string[] =>
    days.flatMap((day, index) =>
      includes(day)
        ? roundedBox([index * pitch + inset, inset], height - 2 * inset, height - 2 * inset)
        : [],
    );
  const bands = days.map(day => day.band);
  const [first, last] = [bands.indexOf('live'), bands.lastIndexOf('live')];
  const ribbon = roundedBox([first * pitch, 0], (last - first) * pitch + height, height);
  const counted = discsWhere(day => day.mark === 'counted');
  const others = discsWhere(day => day.mark !== 'counted' && day.band !== 'live');
  return {
    drawing: [
      marks(first < 0 ? [] : [ribbon], darkTheme.ember),
      marks(counted, darkTheme.streak),
      { ...marks(others, artColors.onLandscape, 0.35), lineWidth: 1 },
    ],
    labelsAt: days.map((_, index) => [index * pitch + height / 2, height / 2]),
  };
}

export function meter(fraction: number, { width, height }: Frame): Chart {
  const thickness = Math.min(height, 7);
  const filled = roundedBox([0, 0], Math.max(thickness, fraction * width), thickness);
  return {
    drawing: [
      marks([roundedBox([0, 0], width, thickness)], artColors.onLandscape, 0.2),
      marks([filled], artColors.trail),
    ],
    labelsAt: height > LABEL_ROOM ? [[width / 2, height - LABEL_ROOM / 2]] : [],
  };
}
