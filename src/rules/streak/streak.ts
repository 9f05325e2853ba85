import { maxBy, sumBy } from 'es-toolkit';
import type { Run } from '../../model/history';
import type { Records } from '../../model/records';
import type { DaysOff } from '../../model/daysOff';
import { dayNumber } from '../time/calendar';
import { isDayOff } from './daysOff';
import { countedRuns, isCounted, markDay, withRuns } from './runs';

/** Zones lie up to 26 hours apart, so flying west can put a counted date two days ahead. */
const DATE_LINE_DAYS = 2;

/** Counted days with nothing between them but days off. */
export interface Chain {
  first: number;
  last: number;
  days: number;
}

export interface Streak {
  days: number;
  chain: Chain | null;
  todayCounts: boolean;
  best: number;
  /** The best of the other chains: what this one has to beat. */
  bestBefore: number;
  daysCounted: number;
}

function onlyDaysOffBetween(daysOff: DaysOff, after: number, before: number): boolean {
  for (let day = after + 1; day < before; day++) if (!isDayOff(daysOff, day)) return false;
  return true;
}

export function chainsOf(data: Records): Chain[] {
  const chains: Chain[] = [];
  for (const [first, last] of countedRuns(data)) {
    const days = last - first + 1;
    const previous = chains.at(-1);
    if (previous && onlyDaysOffBetween(data.daysOff, previous.last, first)) {
      previous.last = last;
      previous.days += days;
    } else {
      chains.push({ first, last, days });
    }
  }
  return chains;
}

const longest = (chains: Chain[]): Chain | null => maxBy(chains, chain => chain.days) ?? null;

export function streakOf(data: Records, date: string): Streak {
  const runs = countedRuns(data);
  const chains = chainsOf(data);
  const today = dayNumber(date);
  // An open session can still make the day on which it started count.
  const firstUndecided = Math.min(today, dayNumber(data.timer.open?.date ?? date));
  const chain = longest(
    chains.filter(
      ({ first, last }) =>
        first <= today + DATE_LINE_DAYS && onlyDaysOffBetween(data.daysOff, last, firstUndecided),
    ),
  );
  const days = chain?.days ?? 0;
  const bestBefore = longest(chains.filter(other => other !== chain))?.days ?? 0;
  return {
    days,
    chain,
    todayCounts: isCounted(runs, today),
    best: Math.max(days, bestBefore),
    bestBefore,
    daysCounted: sumBy(chains, each => each.days),
  };
}

/** What one completed session today would make the streak. */
export const streakIfCounted = (data: Records, today: string): number =>
  streakOf(withRuns(data, markDay(countedRuns(data), dayNumber(today), true)), today).days;

/** The streak as it stood on a past date. */
export function streakAsOf(data: Records, date: string): Streak {
  const day = dayNumber(date);
  const runs = countedRuns(data)
    .filter(([first]) => first <= day)
    .map(([first, last]): Run => [first, Math.min(last, day)]);
  return streakOf(withRuns(data, runs), date);
}
