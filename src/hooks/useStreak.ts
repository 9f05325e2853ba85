import { useMemo } from 'react';
import { type Gap, gapOf } from '../rules/streak/gap';
import { type Streak, streakOf } from '../rules/streak/streak';
import { useRecords, useToday } from './useRecords';

export function useStreak(): Streak {
  const [data, today] = [useRecords(), useToday()];
  return useMemo(() => streakOf(data, today), [data, today]);
}

export function useGap(): Gap | null {
  const [data, today] = [useRecords(), useToday()];
  return useMemo(() => gapOf(data, today), [data, today]);
}
