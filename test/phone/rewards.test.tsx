import { launchApp } from './mountApp';

async function listeningApp() {
  const app = await launchApp();
  const speech = jest.spyOn(require('react-native').AccessibilityInfo, 'announceForAccessibility');
  await app.onboard();
  const heard = () => speech.mock.calls.flat().filter(text => text.includes('New badge'));
  return { app, heard };
}

test('rewards won with the phone locked are spoken together at the next look, and once', async () => {
  const { app, heard } = await listeningApp();
  await app.tap('start-session');
  await app.walkLocked(25, 4000);
  await app.pass(10);
  await app.pass(1);
  expect(heard()).toEqual([]);

  await app.unlock();
  await app.pass(1);
  await app.walkLocked(1, 0);
  await app.unlock();
  await app.pass(1);
  expect(heard()).toEqual(['Route finished: Golden Gate Bridge. New badge: First Tomato.']);
});

test('a reward below the fold waits until it is scrolled to', async () => {
  const { app, heard } = await listeningApp();
  const { ScrollView, View } = require('react-native');
  View.prototype.measureLayout.mockImplementation((_frame, answer) => answer(0, 700, 100, 40));
  await app.tap('start-session');
  await app.walkLocked(25, 2400);
  await app.unlock();
  const summary = app.screen.UNSAFE_getAllByType(ScrollView).at(-1);
  const send = async (handler, nativeEvent) => {
    await app.happen(() => summary.props[handler]({ nativeEvent }));
    await app.pass(1);
  };

  await send('onLayout', { layout: { height: 500 } });
  await send('onScroll', { contentOffset: { y: 200 } });
  expect(heard()).toEqual([]);
  expect(app.screen.queryByTestId('reward-burst', { includeHiddenElements: true })).toBeNull();

  await send('onScroll', { contentOffset: { y: 210 } });
  expect(heard()).toEqual(['New badge: First Tomato.']);
});

test('an added walk’s reward is a spoken banner, whose detail leads to a card', async () => {
  const { app, heard } = await listeningApp();
  for (const id of ['tab-stats', 'add-walk', 'confirm']) await app.tap(id);
  await app.pass(1);
  expect(heard()).toEqual(['New badge: First Tomato.']);

  await app.tap('reward-banner');
  await app.pass(10);
  await app.tap('reward-share');
  expect(app.screen.getByTestId('card-send')).toBeOnTheScreen();
  expect(app.screen.queryByTestId('reward-banner')).toBeNull();
});
