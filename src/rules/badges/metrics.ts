import { sumBy } from 'es-toolkit';
import type { DailySummary } from '../../model/history';
import type { Records } from '../../model/records';
import { keptSessions } from '../history/lookup';
import { focusSecOf } from '../session/finished';
import { SESSION_TYPES } from '../session/plans';

type Reader = (data: Records, day: DailySummary) => number;

const total =
  (figure: keyof Records['progress']['totals']): Reader =>
  data =>
    data.progress.totals[figure];

/** What a badge can measure. Those named "day…" look at a single day. */
export const METRICS = {
  sessionsCompleted: total('sessionsCompleted'),
  quick: total('quick'),
  pad: total('pad'),
  street: total('street'),
  endOfDay: total('endOfDay'),
  breaks: total('breaks'),
  steps: total('steps'),
  distanceM: total('distanceM'),
  goalDays: total('goalDays'),
  early: total('early'),
  lunch: total('lunch'),
  evening: total('evening'),
  weekend: total('weekend'),
  typesCompleted: ({ progress }) => SESSION_TYPES.filter(type => progress.totals[type] > 0).length,
  focusMinutes: ({ progress }) => Math.floor(progress.totals.focusSec / 60),
  focusHours: ({ progress }) => Math.floor(progress.totals.focusSec / 3600),
  streak: ({ progress }) => progress.streakDays,
  level: ({ progress }) => progress.level,
  shares: ({ progress }) => progress.shareCount,
  daySessions: (_, day) => day.sessionsCompleted,
  daySteps: (_, day) => day.steps,
  dayGoal: (_, day) => day.steps,
  dayFocusMinutes: (data, day) => Math.floor(sumBy(keptSessions(data, day.date), focusSecOf) / 60),
} satisfies Record<string, Reader>;

export type Metric = keyof typeof METRICS;
