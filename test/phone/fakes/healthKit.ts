/** Stands in for @kingstinct/react-native-healthkit. */
import { hoursWithin, stepsWithin, type Walk } from '../../standIns/walks';
import { resettable } from './resettable';

interface Query {
  filter: { date: { startDate: Date; endDate: Date } };
}

export const fakeHealthKit = resettable(() => ({
  isPresent: true,
  askedFor: [] as string[],
  userAllows: true,
  isLocked: false,
  neverAnswers: false,
  walks: [] as Walk[],
  queries: 0,
}));

const healthError = (code: number, text: string) =>
  new Error(`Error Domain=com.apple.healthkit Code=${code} "${text}"`);

/** A refusal raises no error: the store just looks empty. */
async function readableWalks(type: string) {
  fakeHealthKit.queries += 1;
  if (fakeHealthKit.neverAnswers) await new Promise(() => {});
  if (!fakeHealthKit.askedFor.includes(type)) throw healthError(5, 'Authorization not determined');
  if (fakeHealthKit.isLocked) throw healthError(6, 'Protected health data is inaccessible');
  return fakeHealthKit.userAllows ? fakeHealthKit.walks : [];
}

const statistics = ({ from, to, steps }: Walk) => ({
  sources: [],
  ...(steps > 0 && {
    startDate: new Date(from),
    endDate: new Date(to),
    sumQuantity: { unit: 'count', quantity: steps },
  }),
});

export const AuthorizationRequestStatus = { unknown: 0, shouldRequest: 1, unnecessary: 2 };

export const isHealthDataAvailable = () => fakeHealthKit.isPresent;

export const getRequestStatusForAuthorization = async ({ toRead }: { toRead: string[] }) =>
  toRead.every(type => fakeHealthKit.askedFor.includes(type))
    ? AuthorizationRequestStatus.unnecessary
    : AuthorizationRequestStatus.shouldRequest;

/** True means that the sheet was answered, whichever way. */
export async function requestAuthorization({ toRead }: { toRead: string[] }) {
  if (!fakeHealthKit.isPresent) throw healthError(1, 'Health data is unavailable on this device');
  fakeHealthKit.askedFor = toRead;
  return true;
}

export async function queryStatisticsForQuantity(type: string, _sums: string[], query: Query) {
  const [from, to] = [query.filter.date.startDate.getTime(), query.filter.date.endDate.getTime()];
  return statistics({ from, to, steps: stepsWithin(await readableWalks(type), from, to) });
}

export async function queryStatisticsCollectionForQuantity(
  type: string,
  _sums: string[],
  anchor: Date,
  _interval: { hour: 1 },
  { filter }: Query,
) {
  const walks = await readableWalks(type);
  return hoursWithin(walks, anchor.getTime(), filter.date.endDate.getTime()).map(statistics);
}
