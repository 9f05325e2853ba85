import type { Metric } from './metrics';

/** Id, icon, metric, target. An id is stored with the user's data, so it never changes. */
const TABLE = [
  ['firstTomato', 'sprout', 'sessionsCompleted', 1],
  ['punnet', 'basket', 'sessionsCompleted', 10],
  ['marketStall', 'storefront', 'sessionsCompleted', 50],
  ['greenhouse', 'greenhouse', 'sessionsCompleted', 100],
  ['bumperCrop', 'tractor', 'sessionsCompleted', 500],
  ['ketchupRoyalty', 'chess-king', 'sessionsCompleted', 1000],
  ['fullSet', 'clover', 'daySessions', 4],
  ['doubleShift', 'briefcase-check', 'daySessions', 8],
  ['quickFix', 'lightning-bolt', 'quick', 10],
  ['padRegular', 'walk', 'pad', 25],
  ['streetSmart', 'road-variant', 'street', 10],
  ['lastOneOut', 'weather-sunset', 'endOfDay', 5],
  ['legStretcher', 'coffee', 'breaks', 10],
  ['allRounder', 'shape', 'typesCompleted', 4],

  ['powerHour', 'timer-sand', 'focusMinutes', 60],
  ['inTheZone', 'headphones', 'focusHours', 10],
  ['deepDiver', 'diving-scuba-mask', 'focusHours', 50],
  ['clearHead', 'head-lightbulb', 'focusHours', 100],
  ['walkingMonk', 'meditation', 'focusHours', 500],
  ['tunnelVision', 'tunnel', 'dayFocusMinutes', 180],

  ['warmedUp', 'shoe-print', 'steps', 10_000],
  ['brokenIn', 'shoe-sneaker', 'steps', 100_000],
  ['soleSurvivor', 'foot-print', 'steps', 500_000],
  ['stepMillionaire', 'diamond-stone', 'steps', 1_000_000],
  ['beltBreaker', 'infinity', 'steps', 5_000_000],
  ['bigDay', 'run-fast', 'daySteps', 15_000],
  ['legDay', 'rocket-launch', 'daySteps', 25_000],

  ['parkLoop', 'pine-tree', 'distanceM', 5000],
  ['halfMarathon', 'medal-outline', 'distanceM', 21_098],
  ['deskMarathon', 'medal', 'distanceM', 42_195],
  ['longWayRound', 'map-marker-path', 'distanceM', 100_000],
  ['indoorExplorer', 'earth', 'distanceM', 1_000_000],

  ['goalReached', 'bullseye-arrow', 'dayGoal', 1],
  ['highFive', 'hand-wave', 'goalDays', 5],
  ['goalGetter', 'flag-checkered', 'goalDays', 25],
  ['centuryClub', 'trophy', 'goalDays', 100],

  ['kindling', 'candle', 'streak', 3],
  ['sevenDayStreak', 'fire', 'streak', 7],
  ['torchbearer', 'torch', 'streak', 14],
  ['bonfireNight', 'campfire', 'streak', 30],
  ['beaconKeeper', 'lighthouse-on', 'streak', 100],
  ['roundTheSun', 'orbit', 'streak', 365],

  ['earlyBird', 'bird', 'early', 1],
  ['dawnPatrol', 'weather-sunset-up', 'early', 10],
  ['workingLunch', 'silverware-fork-knife', 'lunch', 5],
  ['nightOwl', 'owl', 'evening', 5],
  ['weekendWanderer', 'beach', 'weekend', 5],

  ['ripening', 'leaf', 'level', 4],
  ['vineRipe', 'fruit-cherries', 'level', 8],
  ['pickOfTheCrop', 'crown', 'level', 12],

  ['showOff', 'share-variant', 'shares', 1],
  ['townCrier', 'bullhorn', 'shares', 10],
] as const satisfies [string, string, Metric, number][];

export const BADGES = TABLE.map(([id, icon, metric, target]) => ({ id, icon, metric, target }));

export type Badge = (typeof BADGES)[number];

export const badgesWithIds = (ids: string[]): Badge[] =>
  BADGES.filter(badge => ids.includes(badge.id));
