import type { DateRange } from '../rules/history/periods';
import { dismissGap, markGapOff } from '../rules/streak/gap';
import { setTimeOff } from '../rules/streak/timeOff';
import { dateOf } from '../rules/time/calendar';
import type { StateKeeper } from './StateKeeper';

/** Each resolves to whether its change was stored. */
export interface StreakActions {
  setTimeOff(range: DateRange, isOff: boolean): Promise<boolean>;
  /** Answers the question after a miss with "I was off". */
  markGapOff(): Promise<boolean>;
  dismissGap(): Promise<boolean>;
}

export const streakActions = (keeper: StateKeeper): StreakActions => ({
  setTimeOff: (range, isOff) =>
    keeper.change((data, now) => setTimeOff(data, range, isOff, dateOf(now))),
  markGapOff: () => keeper.change((data, now) => markGapOff(data, dateOf(now))),
  dismissGap: () => keeper.change((data, now) => dismissGap(data, dateOf(now))),
});
