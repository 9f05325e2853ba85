const TIERS = [
  { name: 'beacon', fromDays: 100 },
  { name: 'bonfire', fromDays: 30 },
  { name: 'blaze', fromDays: 7 },
  { name: 'flame', fromDays: 3 },
] as const;

export type FlameTier = (typeof TIERS)[number]['name'] | 'spark';

const MILESTONES = [3, 7, 14, 30, 60, 100, 365];

export const tierOf = (days: number): FlameTier =>
  TIERS.find(tier => days >= tier.fromDays)?.name ?? 'spark';

export const nextMilestone = (days: number): number | null =>
  MILESTONES.find(milestone => milestone > days) ?? null;
