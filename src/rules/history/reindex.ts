/** Works out again all that follows from the sessions and the outside steps. */
import { isEqual, mapValues, pickBy, sortBy, union, uniq } from 'es-toolkit';
import type { Month, MonthDigest, Run, Totals, Year } from '../../model/history';
import type { AppData } from '../../model/records';
import { withStanding } from '../awards/grantRewards';
import { milestonesWith } from '../awards/milestones';
import { datesTouched } from '../session/finished';
import { countedRuns, isCounted, markDay, withRuns } from '../streak/runs';
import { datesOfMonth, dayNumber, monthOf } from '../time/calendar';
import { recomputeDay } from './day';
import { digestOf } from './digest';
import { dayOf, EMPTY_MONTH } from './lookup';
import { NO_TOTALS, sumTotals } from './totals';

/** The figures that are kept beside the months, so that a launch need not read them all. */
interface HistoryIndex {
  digests: Year;
  runs: Run[];
  firstDate: string | null;
}

/** As much of an earlier index as can be believed. It stands in for history that was lost. */
export interface KeptIndex extends HistoryIndex {
  totals: Totals;
  damagedMonths: string[];
}

/** Puts a month in order, and works out each of its days. */
export function withDaysRebuilt(data: AppData, name: string, month: Month): Month {
  const sessions = sortBy(month.sessions, ['startedAt', 'endedAt', 'id']);
  const dates = uniq([...month.days.map(day => day.date), ...sessions.flatMap(datesTouched)]);
  const stored = { ...data, months: { [name]: month } };
  const days = dates
    .filter(date => monthOf(date) === name)
    .sort()
    .map(date => recomputeDay(dayOf(stored, date), sessions, null));
  return { sessions, days };
}

/** Whether kept totals tell of history that the records no longer hold. */
export const holdMore = (kept: Totals, rebuilt: Totals = NO_TOTALS): boolean =>
  kept.xp > rebuilt.xp || kept.steps > rebuilt.steps || kept.sessionsKept > rebuilt.sessionsKept;

const greaterOf = (kept: Totals, rebuilt: Totals): Totals =>
  mapValues(kept, (total, figure) => Math.max(total, rebuilt[figure]));

const countedDays = (runs: Run[], month: string): number[] =>
  datesOfMonth(month)
    .map(dayNumber)
    .filter(day => isCounted(runs, day));

function standingDigest(name: string, kept: MonthDigest, index: HistoryIndex): MonthDigest {
  const rebuilt = index.digests[name] ?? digestOf(name, EMPTY_MONTH, NO_TOTALS);
  const daysCounted = countedDays(index.runs, name).length;
  return {
    ...kept,
    totals: { ...greaterOf(kept.totals, rebuilt.totals), daysCounted },
    stepsByDay: rebuilt.stepsByDay.map((steps, day) => Math.max(steps, kept.stepsByDay[day] ?? 0)),
    goalByDay: rebuilt.goalByDay.map((goal, day) => goal ?? kept.goalByDay[day] ?? null),
  };
}

/** A month whose record was lost keeps its totals and its counted days. */
function withLostMonths(rebuilt: HistoryIndex, kept: KeptIndex): HistoryIndex {
  const lost = pickBy(kept.digests, ({ totals }, name) =>
    holdMore(totals, rebuilt.digests[name]?.totals),
  ) as Year;
  const names = Object.keys(lost);
  const runs = union(names, kept.damagedMonths)
    .flatMap(name => countedDays(kept.runs, name))
    .reduce((marked, day) => markDay(marked, day, true), rebuilt.runs);
  const standing = mapValues(lost, (digest, name) =>
    standingDigest(name, digest, { ...rebuilt, runs }),
  );
  const starts = names.map(name =>
    kept.firstDate?.startsWith(name) ? kept.firstDate : `${name}-01`,
  );
  const [firstDate = null] = starts.concat(rebuilt.firstDate ?? []).sort();
  return { digests: { ...rebuilt.digests, ...standing }, runs, firstDate };
}

/** Gives the data a rebuilt index, and the level, streak and milestones that follow from it. */
export function reindex(
  data: AppData,
  rebuilt: HistoryIndex,
  kept: KeptIndex,
  today: string,
): { data: AppData; digests: Year } {
  const { digests, runs, firstDate } = withLostMonths(rebuilt, kept);
  const sum = sumTotals(Object.values(digests).map(digest => digest.totals));
  const totals = holdMore(kept.totals, sum) ? greaterOf(kept.totals, sum) : sum;
  const totalled = { ...data, progress: { ...data.progress, totals, firstDate } };
  const counted = isEqual(runs, countedRuns(data)) ? totalled : withRuns(totalled, runs);
  const standing = withStanding(counted, today);
  const milestones = milestonesWith([], standing, today);
  return { data: { ...standing, awards: { ...standing.awards, milestones } }, digests };
}
