import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useFormats';
import { useRecords, useToday } from '../../hooks/useRecords';
import { goalIsFixed } from '../../rules/history/day';
import { dayOf } from '../../rules/history/lookup';
import { Type } from '../Text/Type';

/** Draws nothing while a new goal would apply today. */
export function GoalNote(): ReactElement | null {
  const { t } = useTranslation();
  const { number } = useFormats();
  const data = useRecords();
  const today = dayOf(data, useToday());
  if (!goalIsFixed(today)) return null;
  const { dailyStepGoal } = data.settings;
  return (
    <Type variant="caption" color="gold" aria-live="polite" testID="goal-note">
      {t(dailyStepGoal === today.goal ? 'settings.goalMet.same' : 'settings.goalMet.changed', {
        met: number(today.goal),
        next: number(dailyStepGoal),
      })}
    </Type>
  );
}
