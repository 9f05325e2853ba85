import { walkOf } from '../standIns/testApp';
import { launchApp } from './mountApp';

async function inSession(prepare = () => {}, options = {}) {
  const app = await launchApp();
  prepare(app);
  await app.onboard(options);
  await app.tap('start-session');
  return app;
}

test('start, lock the phone, hear the alert, tap it and see the Summary', async () => {
  const app = await inSession();
  expect(app.screen.getByTestId('session-clock')).toHaveTextContent('25:00');
  expect(app.fakeKeepAwake.tags.size).toBe(1);

  await app.walkLocked(25, 2650);
  expect(app.fakeNotifee.sounded).toHaveLength(1);
  await app.happen(() => app.fakeNotifee.press('session-end'));
  await app.unlock();

  expect(app.screen.getByTestId('summary-steps')).toHaveTextContent('2,650');
  expect(app.screen.getByTestId('summary-xp')).toHaveTextContent('+96 XP');
  expect(app.screen.queryByText('estimated')).toBeNull();
  expect(app.fakeKeepAwake.tags.size).toBe(0);
});

test('with notifications and motion refused, it says so, estimates, and chimes at zero', async () => {
  const app = await inSession(({ fakeNotifee, fakePedometer, fakeStepCounter }) => {
    fakeNotifee.userAllows = fakePedometer.userAllows = fakeStepCounter.userAllows = false;
  });
  expect(app.screen.getByText(/the alert needs the app open/)).toBeOnTheScreen();
  expect(app.screen.getByText(/Motion access is off/)).toBeOnTheScreen();
  await app.walkLocked(24.9, 1000);
  await app.unlock();
  await app.pass(6);
  expect([app.fakeAudio.plays, app.fakeHaptics.felt.length]).toEqual([1, 1]);
  expect(app.screen.getByTestId('summary-steps')).toHaveTextContent('2,400');
});

test('a sensor that feels nothing for a minute asks whether the phone is on the desk', async () => {
  const app = await inSession();
  await app.walkLocked(1, 0);
  await app.unlock();
  expect(app.screen.getByTestId('desk-switch')).toHaveTextContent(/Phone on the desk\?/);
  await app.tap('desk-switch');
  // A minute at 1.9 mph.
  expect(app.screen.getByTestId('session-steps')).toHaveTextContent('72');
});

test('the Summary of a session with next to no steps offers the correction', async () => {
  const app = await inSession();
  await app.walkLocked(25, 12);
  await app.unlock();
  await app.tap('offer-correction');
  expect(app.screen.getByTestId('steps-input')).toHaveDisplayValue('12');

  await app.happen(() => app.screen.getByTestId('steps-input').props.onChangeText('9,000'));
  await app.tap('confirm');
  const { announceForAccessibility } = require('react-native').AccessibilityInfo;
  expect(announceForAccessibility).toHaveBeenLastCalledWith(expect.stringContaining('6,250'));
});

test('a health store that never answers holds up nothing, and is read on opening Stats', async () => {
  const walks = [walkOf('08:00', '09:00', 3600), walkOf('10:00', '10:25', 2400)];
  const app = await inSession(({ fakeHealth }) => (fakeHealth.walks = walks), { source: 'health' });
  app.fakeHealth.neverAnswers = true;
  await app.walkLocked(25, 2300);
  await app.unlock();
  expect(app.screen.getByTestId('summary-steps')).toHaveTextContent('2,300');

  await app.tap('summary-done');
  await app.pass(31);
  app.fakeHealth.neverAnswers = false;
  await app.tap('tab-stats');
  await app.pass(1);
  expect(app.screen.getByTestId('stats-steps')).toHaveTextContent('6,000');
  expect(app.screen.getByTestId('stats-xp')).toHaveTextContent('112');
});

test('a share counts only when it is done', async () => {
  const app = await launchApp();
  await app.onboard();
  await app.tap('tab-profile');
  await app.tap('share-progress');
  const outcomes = [];
  for (const answer of ['cancel', 'never', 'fail', 'done']) {
    app.fakeShare.answer = answer;
    await app.tap('card-send');
    const { shareCount } = JSON.parse(app.fakeStorage.records.progress);
    outcomes.push([shareCount, app.screen.queryByText(/Couldn't share/) !== null]);
    await app.pass(3);
  }
  expect(outcomes).toEqual([
    [0, false],
    [0, false],
    [0, true],
    [1, false],
  ]);
  expect(app.fakeShare.sheets[3]).toMatchObject({
    name: 'ambledoro-progress-2027-01-07.png',
    content: 'png 1080x1080',
  });
  expect(app.screen.getByText('Show-Off')).toBeOnTheScreen();
});

test('a refused camera points to system settings, and a replaced photo leaves one file', async () => {
  const app = await launchApp();
  await app.onboard();
  app.fakePermissions.answer = 'blocked';
  for (const id of ['tab-profile', 'avatar', 'photo-camera', 'open-system-settings'])
    await app.tap(id);
  expect(require('react-native').Linking.openSettings).toHaveBeenCalled();
  await app.tap('cancel');

  const paths = [];
  for (const photo of ['Zmlyc3Q=', 'c2Vjb25k']) {
    app.fakeCropPicker.jpegBase64 = photo;
    for (const id of ['avatar', 'photo-library', 'profile-save']) await app.tap(id);
    paths.push(...app.fakeFileSystem.files.keys());
  }
  expect(new Set(paths).size).toBe(2);
  expect(paths).toHaveLength(2);
});

test.each([true, false])(
  'with pad mode %s, a tick draws only the figures that changed',
  async padMode => {
    const app = await launchApp();
    await app.tap('onboarding-next');
    await app.tap('onboarding-next');
    if (!padMode) await app.tap('pad-mode-switch');
    await app.tap('onboarding-next');
    await app.tap('start-session');
    await app.pass(5);

    // An element gets new props whenever its parent renders. These ticks also read the sensor.
    const hosts = () => app.screen.UNSAFE_root.findAll(node => typeof node.type === 'string');
    async function expectTickToDraw(figures) {
      const before = new Set(hosts().map(node => node.props));
      await app.pass(1);
      const redrawn = hosts().filter(node => !before.has(node.props));
      const texts = redrawn.filter(node => node.type === 'Text').map(node => node.props.testID);
      expect(texts).toEqual(figures);
      // The rest are the parts of the bar or the ring.
      expect(redrawn.length - texts.length).toBeLessThanOrEqual(6);
    }
    await expectTickToDraw(['session-clock']);

    // The bonus counts seconds only in its last five minutes.
    await app.walkLocked(16, 0);
    await app.unlock();
    await app.pass(2);
    await expectTickToDraw(['session-clock', 'session-bonus']);
  },
);

test('a crash in a screen shows a way back, with the session intact', async () => {
  const app = await inSession();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const figureWidth = require('../../src/format/figureWidth');
  const broken = jest.spyOn(figureWidth, 'sizeToFit').mockImplementation(() => {
    throw new Error('a fault while drawing');
  });
  await app.pass(1);
  expect(app.screen.getByText('Something went wrong')).toBeOnTheScreen();
  broken.mockRestore();
  await app.pass(9);
  await app.tap('recover');
  expect(app.screen.getByTestId('session-clock')).toHaveTextContent('24:50');
});

test('a field in a dialog is never handed its old text, which would move the cursor', async () => {
  const app = await launchApp();
  await app.onboard();
  for (const id of ['tab-stats', 'add-walk']) await app.tap(id);
  const handed = [];
  const input = require('react-native').TextInput.prototype;
  const { render } = input;
  jest.spyOn(input, 'render').mockImplementation(function () {
    handed.push(this.props);
    return render.call(this);
  });

  for (const id of ['start', 'minutes', 'steps', 'distance', 'label'].map(
    name => `${name}-input`,
  )) {
    handed.length = 0;
    await app.happen(() => app.screen.getByTestId(id).props.onChangeText('7'));
    const values = handed.filter(({ testID }) => testID === id).map(({ value }) => value);
    expect(new Set(values)).toEqual(new Set(['7']));
  }
});

test('a dialog puts away a keyboard that would cover it, and then focuses its own field', async () => {
  const app = await launchApp();
  await app.onboard();
  const { Keyboard, TextInput } = require('react-native');
  const calls = [];
  jest.spyOn(Keyboard, 'dismiss').mockImplementation(() => void calls.push('dismiss'));
  TextInput.prototype.focus.mockImplementation(() => calls.push('focus'));
  await app.tap('label-open');
  expect(calls).toEqual(['dismiss', 'focus']);
});
