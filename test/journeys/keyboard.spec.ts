import { demoBackup, expect, test } from './support/app';

const MOST_TAB_STOPS = 40;

async function tabTo(app, id: string) {
  const target = app.el(id).first();
  await expect(target).toBeVisible();
  const isFocused = () => target.evaluate(element => element === document.activeElement);
  for (let tabs = 0; tabs < MOST_TAB_STOPS && !(await isFocused()); tabs++) {
    await app.page.keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
}

function keyboardOf(app) {
  const pressing =
    key =>
    async (...ids: string[]) => {
      for (const id of ids) {
        await tabTo(app, id);
        await app.page.keyboard.press(key);
      }
    };
  return {
    enter: pressing('Enter'),
    space: pressing('Space'),
    async submit(id: string, text: string) {
      await expect(app.el(id)).toBeFocused();
      // A field selects its text in the task after it takes the focus.
      await app.page.clock.runFor(1);
      await app.page.keyboard.type(`${text}\n`);
    },
    async escapeTo(opener: string) {
      await app.page.keyboard.press('Escape');
      await expect(app.el(opener).first()).toBeFocused();
    },
  };
}

test('a keyboard alone can onboard, run a session and end it', async ({ app }) => {
  const { enter, space } = keyboardOf(app);
  await app.open();
  await enter('onboarding-next');
  await space('workday-6');
  await expect(app.el('workday-6')).toBeChecked();
  await enter('onboarding-next');
  await space('pad-mode-switch');
  await enter('onboarding-next');
  await space('type-quick');
  await enter('start-session');
  await app.says('Quick · 5 min');
  await space('end-session');
  await enter('confirm', 'summary-done', 'tab-stats');
  await app.shows({ 'session-row': /Quick/ });
});

test('a keyboard alone can run a labelled block, correct it and save its card', async ({
  app,
  page,
}) => {
  const { enter, space, submit, escapeTo } = keyboardOf(app);
  await app.onboard();
  await enter('rounds-up', 'session-options');
  await space('auto-start-switch');
  await escapeTo('session-options');
  await enter('label-open');
  await submit('label-input', 'Tax return');
  await expect(app.el('label-open')).toBeFocused();
  await enter('start-session');
  await app.runOut(55);
  await enter('edit-steps', 'edit-choice');
  await submit('steps-input', '3000');
  await app.shows({ 'summary-steps': '5,400' });
  await expect(app.el('edit-steps')).toBeFocused();

  await enter('summary-share');
  await Promise.all([page.waitForEvent('download'), enter('card-save')]);
  await escapeTo('summary-share');
  await enter('summary-done', 'tab-stats');
  await app.shows({ 'stats-labels': /Tax return50 min/ });
});

test('a keyboard alone mends a missed day, and Escape leads back to each opener', async ({
  app,
}) => {
  const { enter, escapeTo } = keyboardOf(app);
  const lookInto = async (opener: string, landmark: string) => {
    await enter(opener);
    await tabTo(app, landmark);
    await escapeTo(opener);
  };
  await app.onboard();
  await app.restore(await demoBackup({ days: 3, restsOn: daysAgo => daysAgo === 1 }));
  await enter('streak-flame');
  await lookInto('mend-walked', 'start-input');
  await lookInto('plan-time-off', 'plan-next');
  await enter('mend-off');
  await app.shows({ 'streak-title': '2-day streak' });
  await escapeTo('streak-flame');

  await lookInto('level-emblem', 'sheet-close');
  await lookInto('journey-open', 'sheet-close');
  await lookInto('pad-open', 'sheet-close');
  await enter('tab-badges');
  await lookInto('badge-near', 'sheet-close');
  await enter('tab-stats');
  await lookInto('add-walk', 'start-input');
  await enter('stats-week');
  await lookInto('session-row', 'delete-session');
  await lookInto('stats-share', 'card-send');
  await enter('tab-profile');
  await lookInto('open-settings', 'goal-input');
});
