import { launchApp } from './mountApp';

test('a finger and a screen reader each choose a bar, and it opens its day', async () => {
  const app = await launchApp();
  await app.onboard();
  await app.tap('start-session');
  await app.walkLocked(25, 2400);
  await app.walkLocked(24 * 60, 0);
  await app.unlock();
  await app.pass(1);
  for (const id of ['summary-done', 'tab-stats', 'stats-week']) await app.tap(id);
  const send = (handler, nativeEvent) =>
    app.happen(() => app.screen.getByTestId('stats-bars').props[handler]({ nativeEvent }));

  await send('onLayout', { layout: { width: 280 } });
  await send('onResponderGrant', { locationX: 270 });
  expect(app.screen.getByTestId('bar-name')).toHaveTextContent(/^Fri/);
  await send('onAccessibilityAction', { actionName: 'decrement' });
  expect(app.screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: /^Thu.*of 10,000 steps/,
  });
  await send('onAccessibilityAction', { actionName: 'activate' });
  expect(app.screen.getByTestId('stats-title')).toHaveTextContent(/^Thu/);
});
