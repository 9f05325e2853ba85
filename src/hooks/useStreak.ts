import { useMemo } from 'react';
import { type Streak, streakOf } from '../rules/streak/streak';
import { useRecords, useToday } from './useRecords';

export function useStreak(): Streak {
  const [data, today] = [useRecords(), useToday()];
  return useMemo(() => streakOf(data, today), [data, today]);
}
