import { uniqBy } from 'es-toolkit';
import type { LabelFocus } from '../../model/history';
import type { AppData } from '../../model/records';
import { withOpen, withTimer } from './withTimer';

const RECENT_LABELS_KEPT = 8;

/** Labels that differ only in letter case are one. */
export const labelKey = (label: string): string => label.toUpperCase();

export const labelOrNone = (text: string | null): string | null => text?.trim() || null;

export function rememberLabel(data: AppData, label: string | null): AppData {
  if (label === null) return data;
  const labels = uniqBy([label, ...data.timer.recentLabels], labelKey);
  return withTimer(data, { recentLabels: labels.slice(0, RECENT_LABELS_KEPT) });
}

/** Labels the round under way, and every session from now on. */
export function chooseLabel(data: AppData, text: string | null): AppData {
  const label = labelOrNone(text);
  const chosen = withTimer(rememberLabel(data, label), { label });
  return withOpen(chosen, open => (open.isBreak ? open : { ...open, label }));
}

/** Adds up each label's time under its latest spelling, with the longest first. */
export function sumByLabel(parts: LabelFocus[]): LabelFocus[] {
  const sums = new Map<string, LabelFocus>();
  for (const { label, focusSec } of parts) {
    const earlierSec = sums.get(labelKey(label))?.focusSec ?? 0;
    sums.set(labelKey(label), { label, focusSec: earlierSec + focusSec });
  }
  return [...sums.values()].sort((a, b) => b.focusSec - a.focusSec);
}
