import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryStatisticsCollectionForQuantity,
  queryStatisticsForQuantity,
  requestAuthorization,
  type QueryStatisticsResponse,
  type StatisticsQueryOptions,
} from '@kingstinct/react-native-healthkit';
import { DAY_MS } from '../../../src/rules/time/calendar';
import type { HealthStore, StepAccess } from '../../../src/services/StepSource';
import { createHealthStore } from './healthStore';

const STEPS = 'HKQuantityTypeIdentifierStepCount';
const SUM = ['cumulativeSum'] as const;
const PERMISSIONS = { toRead: [STEPS, 'HKQuantityTypeIdentifierDistanceWalkingRunning'] } as const;
const SILENCE_MEANING_REFUSAL_MS = 7 * DAY_MS;

const ACCESS_BY_STATUS: Record<AuthorizationRequestStatus, StepAccess> = {
  [AuthorizationRequestStatus.unknown]: 'failed',
  [AuthorizationRequestStatus.shouldRequest]: 'denied',
  [AuthorizationRequestStatus.unnecessary]: 'ready',
};

const between = (startDate: Date, endDate: Date): StatisticsQueryOptions<'count'> => ({
  unit: 'count',
  filter: { date: { startDate, endDate } },
});

const stepsOf = ({ sumQuantity }: QueryStatisticsResponse): number =>
  Math.round(sumQuantity?.quantity ?? 0);

const store = createHealthStore({
  async check() {
    if (!isHealthDataAvailable()) return 'unavailable';
    return ACCESS_BY_STATUS[await getRequestStatusForAuthorization(PERMISSIONS)];
  },
  ask: () => requestAuthorization(PERMISSIONS),
  sum: (start, end) => queryStatisticsForQuantity(STEPS, SUM, between(start, end)).then(stepsOf),
  async sumByHour(start, end) {
    const hours = await queryStatisticsCollectionForQuantity(
      STEPS,
      SUM,
      start,
      { hour: 1 },
      between(start, end),
    );
    return hours.map(hour => ({ from: Number(hour.startDate), steps: stepsOf(hour) }));
  },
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
