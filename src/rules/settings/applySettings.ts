import type { AppData } from '../../model/records';
import type { Settings } from '../../model/settings';
import { settleToday } from '../history/ledger';
import { withOpen } from '../session/lifecycle';
import { followBelt } from '../steps/belt';
import { logDaysOff } from '../streak/daysOff';
import { dateOf, type Moment } from '../time/calendar';

/** Changes settings, with effect from now on today and on the open session. */
export function applySettings(data: AppData, change: Partial<Settings>, now: Moment): AppData {
  const today = dateOf(now);
  const changed = { ...data.settings, ...change };
  const settings = {
    ...changed,
    daysOffLog: logDaysOff(changed, today),
    // Someone who has found the option needs no offer of it.
    daysOffOffered: changed.daysOffOffered || changed.daysOff,
  };
  const following = withOpen({ ...data, settings }, open => followBelt(open, settings, now.at));
  return settleToday(following, today);
}
