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
      rounds: 1,
      walksIn: 'focus',
      shortBreakMin: 5,
      longBreakMin: 15,
      autoStartsRounds: false,
      phoneOnDesk: false,
      beltKmh: 3,
      pad: null,
      strideOfferAnswered: false,
      daysOff: false,
      daysOffAnswered: false,
      cardShape: 'square',
      cardBackdrop: 'landscape',
      cardShowsProfile: false,
      lastBackupOn: null,
    },
    timer: {
      block: null,
      open: null,
      seenAt: now.at,
      closing: [],
      summary: null,
      lastPlan: { type: 'pad', plannedMin: DURATIONS.pad },
      label: null,
      recentLabels: [],
    },
    progress: {
      totalXp: 0,
      level: 1,
      streakDays: 0,
      bestStreak: 0,
      lastStreakDate: null,
      firstDate: null,
      shareCount: 0,
      totals: NO_TOTALS,
      recentRuns: [],
    },
    pastRuns: [],
    daysOff: { log: [], timeOff: [], dismissedUpTo: null, lastLook: null },
    awards: { badges: [], milestones: [], unjudged: [] },
    healthSync: { syncedTo: startOfDay, sealedAt: startOfDay, zone: now.zone, rereads: [] },
    months: {},
    years: {},
  };
}
