import type { AppData, Records } from '../../model/records';
import type { Run } from '../../model/history';

const RECENT_RUNS_KEPT = 2;
const RECENT_RUNS_LIMIT = 8;

export const countedRuns = (data: Records): Run[] => data.pastRuns.concat(data.progress.recentRuns);

/** Searches from the end, since nearly every day that is asked about is recent. */
export function isCounted(runs: Run[], day: number): boolean {
  const run = runs.findLast(([first]) => first <= day);
  return run !== undefined && day <= run[1];
}

/** Adds a day to the runs or takes it out, joining or splitting its neighbours. */
export function markDay(runs: Run[], day: number, counted: boolean): Run[] {
  if (isCounted(runs, day) === counted) return runs;
  const touching = runs.filter(([first, last]) => first <= day + 1 && day - 1 <= last).flat();
  const [first, last] = [Math.min(day, ...touching), Math.max(day, ...touching)];
  const pieces: Run[] = counted
    ? [[first, last]]
    : [
        [first, day - 1],
        [day + 1, last],
      ];
  return [
    ...runs.filter(run => run[1] < first),
    ...pieces.filter(piece => piece[0] <= piece[1]),
    ...runs.filter(run => run[0] > last),
  ];
}

function splitAt<Data extends Records>(data: Data, runs: Run[], pastRuns: Run[]): Data {
  const progress = { ...data.progress, recentRuns: runs.slice(pastRuns.length) };
  return { ...data, pastRuns, progress };
}

/** Old runs have a record of their own, which is left alone unless one of them changed. */
export function withRuns<Data extends Records>(data: Data, runs: Run[]): Data {
  const pastHolds = data.pastRuns.every((run, index) => run === runs[index]);
  return splitAt(data, runs, pastHolds ? data.pastRuns : runs.slice(0, -RECENT_RUNS_KEPT));
}

/** Keeps the progress record small, so that a finish writes as little in year ten as in year one. */
export function archiveOldRuns(data: AppData): AppData {
  if (data.progress.recentRuns.length <= RECENT_RUNS_LIMIT) return data;
  const runs = countedRuns(data);
  return splitAt(data, runs, runs.slice(0, -RECENT_RUNS_KEPT));
}
