/** Stands in for react-native-health-connect. */
import { hoursWithin, wholeStepsWithin, type Walk } from '../../standIns/walks';
import { fakeAppState } from './appState';
import { codedError } from './codedError';
import { resettable } from './resettable';

interface Request {
  recordType: string;
  timeRangeFilter: { startTime: string; endTime: string };
}

export const SdkAvailabilityStatus = {
  SDK_UNAVAILABLE: 1,
  SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2,
  SDK_AVAILABLE: 3,
};

export const fakeHealthConnect = resettable(() => ({
  sdkStatus: SdkAvailabilityStatus.SDK_AVAILABLE,
  /** The code with which `initialize` rejects, if it does. */
  initializeError: null as string | null,
  isInitialized: false,
  /** The record types that the user ticks when asked. */
  userAllows: ['Steps', 'Distance'],
  granted: [] as string[],
  isRateLimited: false,
  neverAnswers: false,
  walks: [] as Walk[],
}));

function requireClient() {
  if (fakeHealthConnect.isInitialized) return;
  throw codedError('CLIENT_NOT_INITIALIZED', 'Health Connect client is not initialized');
}

async function readableWindow({ recordType, timeRangeFilter }: Request) {
  requireClient();
  const [from, to] = [Date.parse(timeRangeFilter.startTime), Date.parse(timeRangeFilter.endTime)];
  if (from >= to)
    throw codedError('ARGUMENT_VALIDATION_ERROR', 'end time needs be after start time');
  if (fakeHealthConnect.neverAnswers) await new Promise(() => {});
  if (!fakeHealthConnect.granted.includes(recordType) || fakeAppState.isBackground()) {
    throw codedError('PERMISSION_ERROR', 'java.lang.SecurityException');
  }
  if (fakeHealthConnect.isRateLimited) {
    throw codedError('SERVICE_UNAVAILABLE', 'API call quota exceeded');
  }
  return [from, to] as const;
}

export const getSdkStatus = async () => fakeHealthConnect.sdkStatus;

export async function initialize() {
  const { sdkStatus, initializeError } = fakeHealthConnect;
  if (initializeError || sdkStatus !== SdkAvailabilityStatus.SDK_AVAILABLE) {
    throw codedError(initializeError ?? 'SERVICE_UNAVAILABLE', 'Service not available');
  }
  fakeHealthConnect.isInitialized = true;
  return true;
}

export async function getGrantedPermissions() {
  requireClient();
  return fakeHealthConnect.granted.map(recordType => ({ accessType: 'read', recordType }));
}

export async function requestPermission(permissions: { recordType: string }[]) {
  requireClient();
  fakeHealthConnect.granted = permissions
    .map(({ recordType }) => recordType)
    .filter(recordType => fakeHealthConnect.userAllows.includes(recordType));
  return getGrantedPermissions();
}

export async function aggregateRecord(request: Request) {
  const window = await readableWindow(request);
  return { COUNT_TOTAL: wholeStepsWithin(fakeHealthConnect.walks, ...window), dataOrigins: [] };
}

export async function aggregateGroupByDuration(request: Request) {
  const window = await readableWindow(request);
  return hoursWithin(fakeHealthConnect.walks, ...window).map(({ from, to, steps }) => ({
    startTime: new Date(from).toISOString(),
    endTime: new Date(to).toISOString(),
    result: { COUNT_TOTAL: steps, dataOrigins: [] },
  }));
}
