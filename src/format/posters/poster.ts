import { compact } from 'es-toolkit';
import type { Badge } from '../../rules/badges/catalog';
import type { RouteId } from '../../rules/journey/routes';
import type { MarkedDay } from '../../rules/streak/dayMarks';
import type { FlameTier } from '../../rules/streak/tiers';

export interface PosterFigure {
  value: string;
  label: string;
  flame?: FlameTier;
}

export type PosterEmblem =
  | { kind: 'level'; level: number }
  | { kind: 'goldenTomato' }
  | { kind: 'flame'; tier: FlameTier }
  | { kind: 'badge'; badge: Badge };

/** A label is given for each bar, month or day, and may be empty. */
export type PosterChart = { labels: string[] } & (
  | { kind: 'bars'; steps: number[] }
  | { kind: 'heatMap'; months: number[][] }
  | { kind: 'band'; days: MarkedDay[] }
  | { kind: 'meter'; fraction: number }
);

/** What a card says: one sentence around one large figure, and at most three small ones. */
export interface PosterBody {
  lead: string;
  headline: string;
  unit?: string;
  tail?: string;
  /** Small print under the sentence. */
  detail?: string;
  figures: PosterFigure[];
  emblem?: PosterEmblem;
  chart?: PosterChart;
}

export interface Poster extends PosterBody {
  when: string;
  /** The route, and how far along it. */
  place: string;
  /** "Estimated", "Partly estimated" or nothing. */
  note: string;
  scene: { route: RouteId; fraction: number; level: number };
}

/** The card in words, for screen readers. */
export function posterSentences(poster: Poster): string[] {
  const { when, lead, headline, unit, tail, detail, figures, place, note } = poster;
  return compact([
    when,
    compact([lead, headline, unit, tail]).join(' '),
    detail?.replace(/\.$/, ''),
    figures.map(({ value, label }) => `${value} ${label}`).join(', '),
    note,
    place,
  ]);
}
