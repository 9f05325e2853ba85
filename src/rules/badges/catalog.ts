import type { Metric } from './metrics';

export type BadgeKind =
  | 'sessions'
  | 'focus'
  | 'steps'
  | 'distance'
  | 'goals'
  | 'streaks'
  | 'times'
  | 'levels'
  | 'sharing';

/** Bronze comes in the first weeks, silver takes a habit or a hard day, and gold far more. */
export const METALS = ['bronze', 'silver', 'gold'] as const;

type Metal = (typeof METALS)[number];

/** Id, icon, metric, target, kind, metal. An id is stored with the user's data, so never changes. */
const TABLE = [
  ['firstTomato', 'sprout', 'sessionsCompleted', 1, 'sessions', 'bronze'],
  ['punnet', 'basket', 'sessionsCompleted', 10, 'sessions', 'bronze'],
  ['marketStall', 'storefront', 'sessionsCompleted', 50, 'sessions', 'silver'],
  ['greenhouse', 'greenhouse', 'sessionsCompleted', 100, 'sessions', 'silver'],
  ['bumperCrop', 'tractor', 'sessionsCompleted', 500, 'sessions', 'gold'],
  ['ketchupRoyalty', 'chess-king', 'sessionsCompleted', 1000, 'sessions', 'gold'],
  ['fullSet', 'clover', 'daySessions', 4, 'sessions', 'bronze'],
  ['doubleShift', 'briefcase-check', 'daySessions', 8, 'sessions', 'silver'],
  ['quickFix', 'lightning-bolt', 'quick', 10, 'sessions', 'bronze'],
  ['padRegular', 'walk', 'pad', 25, 'sessions', 'silver'],
  ['streetSmart', 'road-variant', 'street', 10, 'sessions', 'silver'],
  ['lastOneOut', 'weather-sunset', 'endOfDay', 5, 'sessions', 'bronze'],
  ['legStretcher', 'coffee', 'breaks', 10, 'sessions', 'bronze'],
  ['allRounder', 'shape', 'typesCompleted', 4, 'sessions', 'silver'],

  ['powerHour', 'timer-sand', 'focusMinutes', 60, 'focus', 'bronze'],
  ['inTheZone', 'headphones', 'focusHours', 10, 'focus', 'bronze'],
  ['deepDiver', 'diving-scuba-mask', 'focusHours', 50, 'focus', 'silver'],
  ['clearHead', 'head-lightbulb', 'focusHours', 100, 'focus', 'silver'],
  ['walkingMonk', 'meditation', 'focusHours', 500, 'focus', 'gold'],
  ['tunnelVision', 'tunnel', 'dayFocusMinutes', 180, 'focus', 'silver'],

  ['warmedUp', 'shoe-print', 'steps', 10_000, 'steps', 'bronze'],
  ['brokenIn', 'shoe-sneaker', 'steps', 100_000, 'steps', 'silver'],
  ['soleSurvivor', 'foot-print', 'steps', 500_000, 'steps', 'silver'],
  ['stepMillionaire', 'diamond-stone', 'steps', 1_000_000, 'steps', 'gold'],
  ['beltBreaker', 'infinity', 'steps', 5_000_000, 'steps', 'gold'],
  ['bigDay', 'run-fast', 'daySteps', 15_000, 'steps', 'silver'],
  ['legDay', 'rocket-launch', 'daySteps', 25_000, 'steps', 'gold'],

  ['parkLoop', 'pine-tree', 'distanceM', 5000, 'distance', 'bronze'],
  ['halfMarathon', 'medal-outline', 'distanceM', 21_098, 'distance', 'bronze'],
  ['deskMarathon', 'medal', 'distanceM', 42_195, 'distance', 'silver'],
  ['longWayRound', 'map-marker-path', 'distanceM', 100_000, 'distance', 'silver'],
  ['indoorExplorer', 'earth', 'distanceM', 1_000_000, 'distance', 'gold'],

  ['goalReached', 'bullseye-arrow', 'dayGoal', 1, 'goals', 'bronze'],
  ['highFive', 'hand-wave', 'goalDays', 5, 'goals', 'bronze'],
  ['goalGetter', 'flag-checkered', 'goalDays', 25, 'goals', 'silver'],
  ['centuryClub', 'trophy', 'goalDays', 100, 'goals', 'gold'],

  ['kindling', 'candle', 'streak', 3, 'streaks', 'bronze'],
  ['sevenDayStreak', 'fire', 'streak', 7, 'streaks', 'bronze'],
  ['torchbearer', 'torch', 'streak', 14, 'streaks', 'silver'],
  ['bonfireNight', 'campfire', 'streak', 30, 'streaks', 'silver'],
  ['beaconKeeper', 'lighthouse-on', 'streak', 100, 'streaks', 'gold'],
  ['roundTheSun', 'orbit', 'streak', 365, 'streaks', 'gold'],

  ['earlyBird', 'bird', 'early', 1, 'times', 'bronze'],
  ['dawnPatrol', 'weather-sunset-up', 'early', 10, 'times', 'silver'],
  ['workingLunch', 'silverware-fork-knife', 'lunch', 5, 'times', 'bronze'],
  ['nightOwl', 'owl', 'evening', 5, 'times', 'bronze'],
  ['weekendWanderer', 'beach', 'weekend', 5, 'times', 'bronze'],

  ['ripening', 'leaf', 'level', 4, 'levels', 'bronze'],
  ['vineRipe', 'fruit-cherries', 'level', 8, 'levels', 'silver'],
  ['pickOfTheCrop', 'crown', 'level', 12, 'levels', 'gold'],

  ['showOff', 'share-variant', 'shares', 1, 'sharing', 'bronze'],
  ['townCrier', 'bullhorn', 'shares', 10, 'sharing', 'silver'],
] as const satisfies [string, string, Metric, number, BadgeKind, Metal][];

export const BADGES = TABLE.map(([id, icon, metric, target, kind, metal]) => ({
  id,
  icon,
  metric,
  target,
  kind,
  metal,
}));

export type Badge = (typeof BADGES)[number];
