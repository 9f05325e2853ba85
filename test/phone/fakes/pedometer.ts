/** Stands in for expo-sensors on iOS. */
import { DAY_MS } from '../../../src/rules/time/calendar';
import { wholeStepsWithin, type Walk } from '../../standIns/walks';
import { codedError } from './codedError';
import { resettable } from './resettable';

export const fakePedometer = resettable(() => ({
  isPresent: true,
  permission: 'undetermined' as 'undetermined' | 'granted' | 'denied',
  userAllows: true,
  neverAnswers: false,
  walks: [] as Walk[],
}));

function promptIfUnanswered() {
  if (fakePedometer.permission !== 'undetermined') return;
  fakePedometer.permission = fakePedometer.userAllows ? 'granted' : 'denied';
}

async function getPermissionsAsync() {
  const status = fakePedometer.permission;
  return {
    status,
    granted: status === 'granted',
    canAskAgain: status !== 'denied',
    expires: 'never',
  };
}

export const Pedometer = {
  isAvailableAsync: async () => fakePedometer.isPresent,
  getPermissionsAsync,
  requestPermissionsAsync() {
    promptIfUnanswered();
    return getPermissionsAsync();
  },
  async getStepCountAsync(start: Date, end: Date) {
    if (start > end) throw new Error('Pedometer: The start date must precede the end date.');
    // Core Motion prompts on any first query.
    promptIfUnanswered();
    if (fakePedometer.neverAnswers) await new Promise(() => {});
    if (!fakePedometer.isPresent || fakePedometer.permission === 'denied') {
      throw codedError('ERR_PEDOMETER_QUERY', 'An error occurred while querying pedometer data');
    }
    const kept = (date: Date) => Math.max(date.getTime(), Date.now() - 7 * DAY_MS);
    return { steps: wholeStepsWithin(fakePedometer.walks, kept(start), kept(end)) };
  },
};
