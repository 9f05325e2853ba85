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
export const digestOf = (name: string, { sessions, days }: Month, totals: Totals): MonthDigest => ({
  totals,
  labels: focusByLabel(sessions.filter(each => isKept(each) && monthOf(each.date) === name)),
  stepsByDay: datesOfMonth(name).map(date => days.find(day => day.date === date)?.steps ?? 0),
});
