export interface Range {
  min: number;
  max: number;
}

export const LIMITS = {
  dailyStepGoal: { min: 1000, max: 50_000 },
  durationMin: { min: 5, max: 45 },
  rounds: { min: 1, max: 8 },
  breakMin: { min: 5, max: 30 },
  walkMin: { min: 5, max: 240 },
  reminderIntervalMin: { min: 30, max: 180 },
  strideCm: { min: 30, max: 150 },
  beltKmh: { min: 1, max: 6.5 },
  nameLength: { min: 1, max: 30 },
  labelLength: { min: 0, max: 40 },
  level: { min: 1, max: 12 },
} satisfies Record<string, Range>;

/** How many days back a walk can be added, or a day marked as time off. */
export const MENDABLE_DAYS = 14;

export const isWithin = (value: number, { min, max }: Range): boolean =>
  min <= value && value <= max;
