import { launchApp } from './mountApp';

const stored = (app, key) => JSON.parse(app.fakeStorage.records[key]);

const pressBack = app =>
  app.happen(() => require('react-native').DeviceEventEmitter.emit('hardwareBackPress'), 1);

test('the countdown’s Pause, Resume and End work with no screen mounted', async () => {
  const app = await launchApp();
  await app.onboard();
  await app.tap('start-session');
  app.screen.unmount();

  await app.walkLocked(10, 1000);
  await app.happen(() => app.fakeNotifee.pressButton('Pause'));
  await app.walkLocked(30, 500);
  await app.happen(() => app.fakeNotifee.pressButton('Resume'));
  await app.walkLocked(10, 1100);
  await app.happen(() => app.fakeNotifee.pressButton('End'));

  expect(stored(app, 'month:2027-01').sessions).toMatchObject([
    { activeSec: 1200, pausedSec: 1800, steps: 2100, xpAwarded: 81 },
  ]);
});

test('a process woken by the end alert finishes the session with no screen', async () => {
  const first = await launchApp();
  await first.onboard();
  await first.tap('start-session');
  const app = await launchApp({ at: '10:25', records: first.fakeStorage.records, headless: true });
  expect(stored(app, 'timer')).toMatchObject({ open: null, summary: { litStreak: true } });
});

test('readings of 50,000 and 50,900, a reboot, then 200 are 1,100 steps', async () => {
  const first = await launchApp();
  await first.onboard();
  await first.tap('start-session');
  await first.walkLocked(10, 900);
  await first.pass(3);

  const app = await launchApp({
    at: '10:15',
    records: first.fakeStorage.records,
    prepare: ({ fakeStepCounter }) =>
      Object.assign(fakeStepCounter, { isGranted: true, boot: 2, count: 200 }),
  });
  expect(app.screen.getByTestId('session-steps')).toHaveTextContent('1,100');
});

test('Back leaves the session running, and closes the Summary', async () => {
  const app = await launchApp();
  await app.onboard();
  await app.tap('start-session');
  await pressBack(app);
  expect(app.screen.getByTestId('return-to-session')).toBeOnTheScreen();
  await app.walkLocked(25, 2400);
  await app.unlock();
  await app.pass(1);
  await pressBack(app);
  expect(stored(app, 'timer').summary).toBeNull();
  expect(app.screen.getByTestId('today-session')).toBeOnTheScreen();
});

test('Back closes stacked overlays one at a time, and asks before it loses typing', async () => {
  // A sheet warns that it finds no native view.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const app = await launchApp();
  await app.onboard();
  for (const id of ['streak-flame', 'calendar-2027-01-07', 'day-add-walk']) await app.tap(id);
  await app.happen(() => app.screen.getByTestId('minutes-input').props.onChangeText('45'));

  await pressBack(app);
  expect(app.screen.queryByTestId('minutes-input')).toBeNull();
  await pressBack(app);
  expect(app.screen.getByTestId('minutes-input')).toHaveDisplayValue('45');
  await pressBack(app);
  await app.tap('confirm');
  expect(app.screen.getByTestId('plan-time-off')).toBeOnTheScreen();
  await pressBack(app);
  expect(app.screen.getByTestId('start-session')).toBeOnTheScreen();
});
