import type { DaysOff } from '../../model/daysOff';
import type { AppData } from '../../model/records';
import { type Outcome, outcome } from '../events';
import { dateOf, datesBetween, dayNumber, type Moment, wallClock } from '../time/calendar';
import { lacksSession } from './streak';
import { withDaysOff, withTimeOff } from './timeOff';

/** A jump forward of this much can carry a traveller over a whole date. */
const DATE_LOSING_JUMP_MIN = 12 * 60;

type Look = NonNullable<DaysOff['lastLook']>;

/** One date, or none. */
function lostInTheAir(data: AppData, lastLook: Look, now: Moment): string[] {
  const jumpMin = wallClock(now).offset - wallClock({ ...now, zone: lastLook.zone }).offset;
  if (jumpMin < DATE_LOSING_JUMP_MIN) return [];
  const unseen = datesBetween(lastLook.date, dateOf(now)).slice(1, -1);
  return unseen.filter(date => lacksSession(data, dayNumber(date))).slice(-1);
}

/** Notes that the app is in view, and marks a date lost in the air since it last was as time off. */
export function noteLook(data: AppData, now: Moment): Outcome {
  const { lastLook, dismissedUpTo } = data.daysOff;
  const today = dateOf(now);
  if (lastLook?.date === today && lastLook.zone === now.zone) return outcome(data);
  const seen = withDaysOff(data, {
    lastLook: { date: today, zone: now.zone },
    // A question dismissed while the clock was fast must not silence the true ones.
    dismissedUpTo: dismissedUpTo && dismissedUpTo > today ? null : dismissedUpTo,
  });
  return withTimeOff(seen, lastLook ? lostInTheAir(data, lastLook, now) : [], true);
}
