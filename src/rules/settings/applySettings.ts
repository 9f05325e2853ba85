import type { AppData } from '../../model/records';
import type { Settings } from '../../model/settings';
import { type Outcome, outcome } from '../events';
import { applySettingsToToday } from '../history/ledger';
import { withOpen } from '../session/withTimer';
import { followBelt } from '../steps/belt';
import { logDaysOff } from '../streak/daysOff';
import { dateOf, type Moment } from '../time/calendar';

/** Changes settings, with effect from now on today and on the open session. */
export function applySettings(data: AppData, change: Partial<Settings>, now: Moment): Outcome {
  const today = dateOf(now);
  // Someone who has used the switch needs no offer of it.
  const answer = change.daysOff !== undefined && { daysOffAnswered: true };
  const settings = { ...data.settings, ...change, ...answer };
  const changed = { ...data, settings, daysOff: logDaysOff({ ...data, settings }, today) };
  const following = withOpen(changed, open => followBelt(open, settings, now.at));
  const applied = applySettingsToToday(following, today);
  return settings.stepSource === data.settings.stepSource
    ? outcome(applied)
    : outcome(applied, { kind: 'stepSourceChanged' });
}
