import { range } from 'es-toolkit';
import type { RouteId } from '../rules/journey/routes';
import { darkTheme, landscapeColors } from '../theme';
import { type Point, type Shape, solid } from './drawing';
import { discs } from './landscape/marks';
import { scenery } from './landscape/scenery';
import type { Layer, Stage } from './landscape/stage';

const GLOW_STEPS = 56;
const GLOW_REACH = 330;
/** Over a white photo, white text keeps 5.3:1. */
const SCRIM_OPACITY = 0.58;

/** The stage may end above the card's foot. The ground then carries on, for a line of text. */
export function landscapeBackdrop(route: RouteId, stage: Stage, height: number): Layer[] {
  const [, , , ground] = landscapeColors[route].land;
  const path = `M0 ${stage.height - 1}H${stage.width}V${height}H0Z`;
  return [...scenery(route, stage), { drawing: [{ role: 'ground', path, paint: solid(ground) }] }];
}

/** Flat discs, since a true gradient is dithered, and its noise takes the PNG past 1 MB. */
export function glowBackdrop([x, y]: Point, color: string): Layer[] {
  const dimmed = (share: number): string =>
    `rgb(${color.match(/\w\w/g)?.map(hex => Math.round(parseInt(hex, 16) * share))})`;
  const drawing = range(1, GLOW_STEPS).map((step): Shape => ({
    role: 'glow',
    path: discs(x, y, GLOW_REACH * (1 - step / GLOW_STEPS)),
    paint: solid(dimmed((step / GLOW_STEPS) ** 1.3)),
  }));
  return [{ drawing }];
}

/** Darkens a photo down to where its text ends, and lets it brighten from there. */
export function photoScrim(width: number, height: number, textDepth: number): Layer[] {
  const stops = [SCRIM_OPACITY, 0.25].map((opacity, offset) => ({
    offset,
    color: darkTheme.background,
    opacity,
  }));
  const paint = { kind: 'linear', from: [0, textDepth], to: [0, height + 1], stops } as const;
  return [{ drawing: [{ role: 'scrim', path: `M0 0H${width}V${height}H0Z`, paint }] }];
}
