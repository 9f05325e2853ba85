import { sumBy } from 'es-toolkit';
import type { LabelFocus } from '../../model/history';
import type { Records } from '../../model/records';
import { focusByLabel } from '../history/digest';
import { keptSessions } from '../history/lookup';
import {
  digestAt,
  holdsDate,
  isWholeMonths,
  monthsOfPeriod,
  type Period,
  totalsOfPeriod,
} from '../history/periods';
import { sumByLabel } from '../session/labels';

export interface FocusShare {
  label: string | null;
  focusSec: number;
}

function labelledFocus(data: Records, period: Period): LabelFocus[] {
  const months = monthsOfPeriod(period);
  if (isWholeMonths(period)) {
    return sumByLabel(months.flatMap(month => digestAt(data, month)?.labels ?? []));
  }
  const sessions = months.flatMap(month => keptSessions(data, month).reverse());
  return focusByLabel(sessions.filter(({ date }) => holdsDate(period, date)));
}

/** A period's focus time by label, longest first, and then the rest. Empty if none has a label. */
export function focusShares(data: Records, period: Period): FocusShare[] {
  const labelled = labelledFocus(data, period).filter(({ focusSec }) => focusSec > 0);
  if (labelled.length === 0) return [];
  const focusSec = totalsOfPeriod(data, period).focusSec - sumBy(labelled, each => each.focusSec);
  return focusSec > 0 ? [...labelled, { label: null, focusSec }] : labelled;
}
