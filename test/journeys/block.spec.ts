import { expect, test } from './support/app';

async function planFourRounds(app, ...options: string[]) {
  await app.onboard({ at: '09:30' });
  await app.clockAt('10:00');
  await app.tap('rounds-up', 'rounds-up', 'rounds-up');
  if (options.length > 0) await app.tap('session-options', ...options, 'sheet-close');
}

test('four self-starting rounds reach the block’s Summary with one tap, and 376 XP', async ({
  app,
}) => {
  await planFourRounds(app, 'auto-start-switch');
  await app.shows({ 'done-at': 'Done at 11:55', 'session-options': /5-minute rests/ });
  await app.tap('start-session');
  await app.shows({ 'session-title': 'Round 1 of 4 · 25 min' });
  await app.clockAt('10:26:48');
  await app.shows({
    'session-title': 'Rest · Round 1 of 4 done',
    'session-clock': '03:12',
    'coming-up': 'Round 2 at 10:30',
    'round-result': /^\+94 XP · 2,400\ssteps/,
  });
  await app.clockAt('10:31');
  await app.shows({ 'session-title': 'Round 2 of 4 · 25 min', 'session-clock': '24:00' });
  await app.clockAt('11:55');
  await app.shows({ 'summary-xp': '+376 XP', 'summary-steps': '9,600' });
  await app.tap('summary-done');
  await expect(app.el('today-session')).toHaveCount(4);
});

test('closed at 10:01 and opened at 11:10, a block is in round 3 with 15:00 left', async ({
  app,
}) => {
  await planFourRounds(app, 'auto-start-switch');
  await app.tap('start-session');
  await app.clockAt('10:01');
  await app.shows({ 'session-clock': '24:00' });
  await app.restart('11:10');
  await app.shows({ 'session-title': 'Round 3 of 4 · 25 min', 'session-clock': '15:00' });
  await app.tap('discard-session');
  await app.says('Finished rounds are kept.');
  await app.tap('confirm');
  await app.shows({ 'summary-xp': '+188 XP' });
  await app.tap('summary-done');
  await app.shows({ 'rounds-value': '4' });
});

test('the plan follows the rounds and both break lengths', async ({ app }) => {
  await planFourRounds(app);
  await app.tap('rounds-up', 'rounds-up');
  await app.shows({ 'done-at': 'Done at 13:05' });
  await app.tap(
    'session-options',
    'short-break-up',
    'long-break-down',
    'walk-always',
    'sheet-close',
  );
  await app.shows({ 'done-at': 'Done at 13:08', 'session-options': /6-minute walks/ });
  await app.tap('rounds-up', 'rounds-up');
  await expect(app.el('rounds-up')).toBeDisabled();
});

test('a rest can be lengthened or skipped, and the next round waits an hour for a tap', async ({
  app,
}) => {
  await planFourRounds(app);
  await app.tap('start-session');
  await app.clockAt('10:26');
  await app.shows({ 'session-clock': '04:00' });
  await app.tap('add-five');
  await app.shows({ 'session-clock': '09:00', 'coming-up': 'Round 2 at 10:35' });
  await app.tap('next-round');
  await app.shows({ 'coming-up': 'Ends at 10:51' });
  await app.clockAt('11:55');
  await app.shows({ 'coming-up': 'Ready for round 3' });
  await app.clockAt('11:56');
  await app.shows({ 'summary-xp': '+188 XP' });
});

test('seated rounds estimate no steps, and a skipped walking break keeps its own', async ({
  app,
}) => {
  await planFourRounds(app, 'walk-breaks');
  await app.tap('start-session');
  await app.clockAt('10:10');
  await app.shows({ 'session-clock': '15:00', 'session-steps': '0' });
  await expect(app.el('desk-switch')).toHaveCount(0);
  await app.clockAt('10:27');
  await app.shows({ 'session-title': 'Walking break · Round 1 of 4 done', 'session-steps': '192' });
  await app.tap('pause-resume');
  await app.clockAt('10:40');
  await app.tap('pause-resume');
  await app.shows({ 'coming-up': 'Round 2 at 10:43' });
  await app.tap('next-round', 'discard-session', 'confirm');
  await app.shows({ 'summary-xp': '+75 XP', 'summary-steps': '192' });
});

test('a question lapses with its round, and a half-typed label outlasts it', async ({ app }) => {
  await planFourRounds(app, 'walk-always', 'auto-start-switch');
  await app.tap('start-session', 'discard-session');
  await app.says('Discard this session?');
  await app.clockAt('10:31');
  await expect(app.el('confirm')).toHaveCount(0);
  await app.tap('session-label');
  await app.el('label-input').fill('Invoi');
  await app.clockAt('10:56');
  await app.shows({ 'coming-up': 'Round 3 at 11:00' });
  await expect(app.el('label-input')).toHaveValue('Invoi');
  await expect(app.el('label-input')).toBeFocused();
});

test('Space starts, pauses and begins the next round, and Escape closes what is on top', async ({
  app,
  page,
}) => {
  const press = key => page.keyboard.press(key);
  await planFourRounds(app);
  await press('Space');
  await app.shows({ 'coming-up': 'Ends at 10:25' });
  await press('Space');
  await app.shows({ 'coming-up': 'Paused' });
  await app.tap('end-session');
  await app.says('End early?');
  await press('Escape');
  await expect(app.el('confirm')).toHaveCount(0);
  await press('Escape');
  await app.says('Round 1 of 4 · Paused');
  await press('Space');
  await app.says('Round 1 of 4 · Ends at 10:25');
  await app.tap('return-to-session');
  await app.clockAt('10:35');
  await app.shows({ 'coming-up': 'Ready for round 2' });
  await press('Space');
  await app.shows({ 'session-title': 'Round 2 of 4 · 25 min', 'coming-up': 'Ends at 11:00' });
});
