/** Import this before the adapters. Each test starts on a Monday at 09:00, allowed to notify. */
import { MINUTE_MS } from '../../src/rules/time/calendar';
import { instantOf } from '../standIns/reminderSettings';
import { fakeAppState } from './fakes/appState';
import { fakeAudio } from './fakes/audio';
import { fakeHaptics } from './fakes/haptics';
import { fakeNotifee } from './fakes/notifee';
import { fakeStepCounter } from './fakes/stepCounter';

jest.mock('@notifee/react-native', () => require('./fakes/notifee'));
jest.mock('expo-audio', () => require('./fakes/audio'));
jest.mock('expo-haptics', () => require('./fakes/haptics'));

beforeEach(() => {
  jest.useFakeTimers({ now: instantOf('09:00') });
  [fakeAppState, fakeAudio, fakeHaptics, fakeNotifee, fakeStepCounter].forEach(fake =>
    fake.reset(),
  );
  fakeNotifee.permission = 'granted';
});

/** The app's timers run first, and then the system fires what has come due. */
export async function passMinutes(minutes: number) {
  await jest.advanceTimersByTimeAsync(Math.round(minutes * MINUTE_MS));
  await fakeNotifee.deliverDue();
}

export const soundedTitles = () => fakeNotifee.sounded.map(({ title }) => title);

export { fakeAppState, fakeAudio, fakeHaptics, fakeNotifee, fakeStepCounter };
