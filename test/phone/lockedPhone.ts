/** The whole phone app with no screen, driven through its actions and its notifications. */
import { pick } from 'es-toolkit';
import { timeIn } from '../standIns/testApp';
import { launchApp } from './mountApp';

async function startProcess({ prepare, ...options }) {
  let launch;
  const app = await launchApp({
    ...options,
    headless: true,
    prepare(fakes) {
      launch = jest.spyOn(require('../../src/launch'), 'launch');
      prepare(fakes);
    },
  });
  const { actions } = launch.mock.results[0].value;
  const { fakeNotifee, fakePedometer, fakeStepCounter, fakeStorage } = app;

  return {
    ...app,
    do: (action, ...args) => app.happen(() => void actions[action](...args)),
    /** In the order walked. */
    sessionSteps: () =>
      JSON.parse(fakeStorage.records['month:2027-01'])
        .sessions.sort((one, other) => (one.startedAt < other.startedAt ? -1 : 1))
        .map(({ steps }) => steps),
    /** The system fires each notification at its own time. No timer of the app's runs. */
    async lockUntil(time, stepsPerMinute = 0) {
      while (Date.now() < timeIn(time)) {
        const firings = [...fakeNotifee.pending.values()].map(({ firesAt }) => firesAt);
        const minutes = (Math.min(timeIn(time), ...firings) - Date.now()) / 60_000;
        await app.walkLocked(minutes, minutes * stepsPerMinute);
      }
    },
    /** From here on the app hears of nothing. */
    kill() {
      jest.clearAllTimers();
      app.fakeAppState.reset();
      fakeNotifee.loseProcess();
    },
    /** A new process, on the same phone. */
    launchAgain: appState =>
      startProcess({
        at: new Date().toISOString(),
        records: fakeStorage.records,
        prepare(fakes) {
          fakes.fakeAppState.set(appState);
          const kept = pick(fakeNotifee, ['permission', 'channels', 'pending', 'shown', 'sounded']);
          Object.assign(fakes.fakeNotifee, kept);
          Object.assign(fakes.fakePedometer, pick(fakePedometer, ['permission', 'walks']));
          Object.assign(fakes.fakeStepCounter, pick(fakeStepCounter, ['isGranted', 'count']));
        },
      }),
  };
}

export async function onboardedPhone(settings = {}) {
  const phone = await startProcess({ prepare: fakes => fakes.fakeAppState.set('active') });
  await phone.do('updateSettings', settings);
  await phone.do('finishOnboarding');
  return phone;
}
