import {
  SdkAvailabilityStatus,
  aggregateGroupByDuration,
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  requestPermission,
  type AggregateRequest,
} from 'react-native-health-connect';
import { createHealthStore } from './healthStore';

const stepsBetween = (start: Date, end: Date): AggregateRequest<'Steps'> => ({
  recordType: 'Steps',
  timeRangeFilter: {
    operator: 'between',
    startTime: start.toISOString(),
    endTime: end.toISOString(),
  },
});

export const healthConnect = createHealthStore({
  async check() {
    if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'unavailable';
    await initialize();
    const readsSteps = (await getGrantedPermissions()).some(
      ({ accessType, recordType }) => accessType === 'read' && recordType === 'Steps',
    );
    return readsSteps ? 'ready' : 'denied';
  },
  ask: () =>
    requestPermission([
      { accessType: 'read', recordType: 'Steps' },
      { accessType: 'read', recordType: 'Distance' },
    ]),
  // Not PERMISSION_ERROR, which a read from the background gives too. Only `check` finds a refusal.
  lastingFaults: { SDK_VERSION_ERROR: 'unavailable' },
  sum: async (start, end) => (await aggregateRecord(stepsBetween(start, end))).COUNT_TOTAL,
  async sumByHour(start, end) {
    const hours = await aggregateGroupByDuration({
      ...stepsBetween(start, end),
      timeRangeSlicer: { duration: 'HOURS', length: 1 },
    });
    return hours.map(hour => ({
      from: Date.parse(hour.startTime),
      steps: hour.result.COUNT_TOTAL,
    }));
  },
});
