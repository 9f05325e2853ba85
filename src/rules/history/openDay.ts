import type { AppData } from '../../model/records';
import { type Outcome, outcome } from '../events';
import { logDaysOff } from '../streak/daysOff';
import { archiveOldRuns } from '../streak/runs';
import { dateOf, type Moment } from '../time/calendar';
import { applySettingsToToday } from './ledger';

/** Runs at launch and whenever the date changes, forwards or back. */
export function openDay(data: AppData, now: Moment): Outcome {
  const today = dateOf(now);
  // What was set up while the clock was fast holds from today.
  const { profile } = data;
  const present = {
    ...data,
    profile: profile.createdAt > now.at ? { ...profile, createdAt: now.at } : profile,
    daysOff: logDaysOff(data, today),
  };
  return outcome(archiveOldRuns(applySettingsToToday(present, today)), { kind: 'dayOpened' });
}
