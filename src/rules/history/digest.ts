import type { Month, MonthDigest, Totals } from '../../model/history';
import type { Session } from '../../model/session';
import { focusSecOf, isKept } from '../session/finished';
import { sumByLabel } from '../session/labels';
import { datesOfMonth, monthOf } from '../time/calendar';

export const focusByLabel = (sessions: Session[]): MonthDigest['labels'] =>
  sumByLabel(
    sessions.flatMap(session =>
      session.label === null ? [] : { label: session.label, focusSec: focusSecOf(session) },
    ),
  );

/** `totals` are given, since a damaged month's kept ones hold more than its record does. */
export function digestOf(name: string, month: Month, totals: Totals): MonthDigest {
  const own = month.sessions.filter(each => isKept(each) && monthOf(each.date) === name);
  const days = datesOfMonth(name).map(date => month.days.find(day => day.date === date));
  return {
    totals,
    labels: focusByLabel(own),
    stepsByDay: days.map(day => day?.steps ?? 0),
    goalByDay: days.map(day => day?.goal ?? null),
  };
}
