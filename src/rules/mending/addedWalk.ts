import type { Session } from '../../model/session';
import type { Settings } from '../../model/settings';
import { openSession } from '../session/clock';
import { finish } from '../session/finished';
import { instantOf, MINUTE_MS } from '../time/calendar';
import { edited, type SessionEdit } from './edit';

export interface WalkEntry extends Pick<SessionEdit, 'steps' | 'distanceM' | 'label'> {
  date: string;
  /** "HH:mm" on that date. */
  startTime: string;
  minutes: number;
}

/** A walk made without the timer, as a session. `problemWith` says whether it can be saved. */
export function addedWalk(id: string, entry: WalkEntry, settings: Settings, zone: string): Session {
  const { date, startTime, minutes, ...typed } = entry;
  const at = instantOf(date, startTime, zone);
  const open = openSession(
    {
      id,
      type: 'endOfDay',
      plannedMin: null,
      isBreak: false,
      isSeated: false,
      label: null,
      strideCm: settings.strideCm,
    },
    { at, zone },
  );
  const walk = finish(open, at + minutes * MINUTE_MS, settings.stepSource);
  return edited({ ...walk, state: 'ended', isAdded: true }, typed);
}
