import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
  type IntervalComponents,
} from '@kingstinct/react-native-healthkit';
import { sumBy } from 'es-toolkit';
import { DAY_MS, HOUR_MS } from '../../../src/rules/time/calendar';
import type { HealthStore, StepAccess } from '../../../src/services/StepSource';
import { type Bucket, createHealthStore } from './healthStore';

const STEPS = 'HKQuantityTypeIdentifierStepCount';
const SUM = ['cumulativeSum'] as const;
const PERMISSIONS = { toRead: [STEPS, 'HKQuantityTypeIdentifierDistanceWalkingRunning'] } as const;
const SILENCE_MEANING_REFUSAL_MS = 7 * DAY_MS;

const ACCESS_BY_STATUS: Record<AuthorizationRequestStatus, StepAccess> = {
  [AuthorizationRequestStatus.unknown]: 'failed',
  [AuthorizationRequestStatus.shouldRequest]: 'denied',
  [AuthorizationRequestStatus.unnecessary]: 'ready',
};

interface DateRange {
  startDate: Date;
  endDate: Date;
}

/** The samples that touch a window, each shared between the buckets that it overlaps. */
async function buckets(
  date: DateRange,
  anchor: Date,
  length: IntervalComponents,
): Promise<Bucket[]> {
  const options = { unit: 'count', filter: { date } } as const;
  const found = await queryStatisticsCollectionForQuantity(STEPS, SUM, anchor, length, options);
  return found.map(each => ({
    from: Number(each.startDate),
    steps: each.sumQuantity?.quantity ?? 0,
  }));
}

async function stepsAfter(edge: Date, window: DateRange): Promise<number> {
  const years = await buckets(window, edge, { year: 1 });
  // The slack is for a start that comes back rounded.
  return sumBy(years, ({ from, steps }) => (from > Number(edge) - DAY_MS ? steps : 0));
}

/**
 * A plain sum counts the whole of a sample that straddles an edge. Buckets share it out, but are
 * whole minutes long, so each edge gets a query with a bucket that starts there.
 */
async function ownShare(startDate: Date, endDate: Date): Promise<number> {
  const window = { startDate, endDate };
  const [fromStart, fromEnd] = await Promise.all([
    stepsAfter(startDate, window),
    stepsAfter(endDate, window),
  ]);
  return Math.max(0, Math.round(fromStart - fromEnd));
}

async function ownShareByHour(startDate: Date, endDate: Date): Promise<Bucket[]> {
  const start = Number(startDate);
  const hours = await buckets({ startDate, endDate }, startDate, { hour: 1 });
  // The last hour runs past the end, so it gets only what the others leave.
  let left = await ownShare(startDate, endDate);
  return hours.flatMap(hour => {
    const index = Math.round((hour.from - start) / HOUR_MS);
    if (index < 0) return [];
    const steps = Math.min(left, Math.round(hour.steps));
    left -= steps;
    return { from: start + index * HOUR_MS, steps };
  });
}

const store = createHealthStore({
  async check() {
    if (!isHealthDataAvailable()) return 'unavailable';
    return ACCESS_BY_STATUS[await getRequestStatusForAuthorization(PERMISSIONS)];
  },
  ask: () => requestAuthorization(PERMISSIONS),
  sum: ownShare,
  sumByHour: ownShareByHour,
});

/** HealthKit hides a refusal: reads succeed and find nothing. */
async function available(): Promise<StepAccess> {
  const now = Date.now();
  const lately = await store.readSteps(now - SILENCE_MEANING_REFUSAL_MS, now);
  return lately.status === 'ready' && lately.steps === 0 ? 'denied' : lately.status;
}

export const healthKit: HealthStore = {
  ...store,
  available,
  async requestAccess() {
    const access = await store.requestAccess();
    return access === 'ready' ? available() : access;
  },
};
