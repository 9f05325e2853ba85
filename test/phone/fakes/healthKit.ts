/** Stands in for @kingstinct/react-native-healthkit. */
import { range, uniq } from 'es-toolkit';
import { DAY_MS, HOUR_MS } from '../../../src/rules/time/calendar';
import { stepsWithin, type Walk } from '../../standIns/walks';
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

/** The filter picks whole samples, so buckets also hold their steps from outside its dates. */
export async function queryStatisticsCollectionForQuantity(
  type: string,
  _sums: string[],
  anchorDate: Date,
  { hour = 0, year = 0 },
  { filter: { date } }: Query,
) {
  const samples = (await readableWalks(type)).filter(
    ({ from, to }) => to >= Number(date.startDate) && from < Number(date.endDate),
  );
  const [anchor, length] = [Number(anchorDate), hour * HOUR_MS + year * 365 * DAY_MS];
  const touched = samples.flatMap(({ from, to }) =>
    range(Math.floor((from - anchor) / length), Math.ceil((to - anchor) / length)),
  );
  return uniq(touched)
    .sort((one, other) => one - other)
    .map(index => anchor + index * length)
    .map(from => ({
      startDate: new Date(from),
      endDate: new Date(from + length),
      sumQuantity: { unit: 'count', quantity: stepsWithin(samples, from, from + length) },
      sources: [],
    }));
}
