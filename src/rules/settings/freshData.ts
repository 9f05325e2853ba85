import type { AppData } from '../../model/records';
import type { Profile, Units } from '../../model/settings';
import { NO_TOTALS } from '../history/totals';
import { dateOf, type Moment, windowOfDate } from '../time/calendar';

const DURATIONS = { quick: 5, pad: 25, street: 45 };

/** A new user's records. */
export function freshData(
  user: Pick<Profile, 'id' | 'displayName'>,
  units: Units,
  now: Moment,
): AppData {
  const startOfDay = windowOfDate(dateOf(now), now.zone).from;
  return {
    profile: { ...user, avatarUri: null, createdAt: now.at },
    settings: {
      dailyStepGoal: 10_000,
      stepSource: 'builtin',
      strideCm: 70,
      units,
      workStart: '09:00',
      workEnd: '17:00',
      workDays: [1, 2, 3, 4, 5],
      remindersOn: true,
      reminderIntervalMin: 60,
      walkingPadMode: true,
      defaultDurations: DURATIONS,
      phoneOnDesk: false,
      beltKmh: 3,
      daysOff: false,
      daysOffOffered: false,
      daysOffLog: [],
      cardShape: 'square',
      cardShowsProfile: false,
    },
    timer: {
      open: null,
      awaitingSensor: [],
      summary: null,
      lastPlan: { type: 'pad', plannedMin: DURATIONS.pad },
    },
    progress: {
      totalXp: 0,
      level: 1,
      streakDays: 0,
      bestStreak: 0,
      lastStreakDate: null,
      shareCount: 0,
      totals: NO_TOTALS,
      recentRuns: [],
    },
    pastRuns: [],
    awards: { badges: [], levelUps: [], streakCelebratedOn: null, celebrations: [] },
    healthSync: { syncedTo: startOfDay, sealedAt: startOfDay, zone: now.zone },
    months: {},
    years: {},
  };
}
