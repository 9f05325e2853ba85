export interface Range {
  min: number;
  max: number;
}

export const LIMITS = {
  dailyStepGoal: { min: 1000, max: 50_000 },
  durationMin: { min: 5, max: 45 },
  reminderIntervalMin: { min: 30, max: 180 },
  strideCm: { min: 30, max: 150 },
  beltKmh: { min: 1, max: 6.5 },
  nameLength: { min: 1, max: 30 },
  level: { min: 1, max: 12 },
} satisfies Record<string, Range>;
