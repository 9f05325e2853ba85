import { demoBackup, expect } from './app';

async function firstLook(app, visit) {
  await app.open();
  await visit('onboarding: goal', 'goal-input');
  await visit('onboarding: hours', 'workday-1', ['onboarding-next']);
  await visit('onboarding: walking', 'source-health', ['onboarding-next']);
  await visit('empty Timer', 'start-session', ['onboarding-next']);
  await visit('empty streak sheet', 'sheet-flame', ['streak-flame']);
  await visit('pad sheet', 'pad-state', ['sheet-close', 'pad-open']);
  await visit('empty Stats', 'stats-steps', ['sheet-close', 'tab-stats']);
  await visit('locked Badges', 'badge-near', ['tab-badges']);
  await visit('badge sheet', 'badge-sheet', ['badge-near']);
  await app.tap('sheet-close', 'tab-timer');
}

async function singleSession(app, visit) {
  await visit('pad mode', 'belt-up', ['start-session', 'pause-resume', 'desk-switch']);
  await visit('hidden session', 'time-left', ['hide-session']);
  await visit('End question', 'confirm', ['return-to-session', 'pause-resume', 'end-session']);
  await app.runOut();
  await visit('Summary', 'start-break');
  await visit('reward detail', 'reward-detail', ['reward']);
  await visit('Milestone card', 'card-preview', ['reward-share']);
  await visit('Edit', 'steps-input', ['back', 'edit-steps']);
  await visit('Session card', 'card-preview', ['cancel', 'summary-share']);
  await app.tap('back', 'summary-done');
}

async function block(app, visit) {
  await visit('session options', 'walk-focus', ['rounds-up', 'session-options']);
  await app.tap('sheet-close', 'label-open');
  await app.el('label-input').fill('Invoices');
  await visit('label', 'label-input');
  await visit('planned block', 'done-at', ['confirm']);
  await visit('round', 'session-title', ['start-session']);
  await app.page.clock.fastForward('26:00');
  await visit('break', 'round-result');
  await app.page.clock.fastForward('05:00');
  await app.shows({ 'coming-up': /^Ready/ });
  await visit('next round waiting', 'next-round');
  await app.tap('next-round');
  await app.runOut();
  await visit('block Summary', 'session-row');
  await visit('choice of session to edit', 'edit-choice', ['edit-steps']);
  await app.tap('cancel', 'summary-done');
}

async function yearOfHistory(app, visit) {
  await app.restore(await demoBackup({ days: 365, restsOn: daysAgo => daysAgo === 2 }));
  await app.page.clock.fastForward(5000);
  await visit('Profile', 'name-input', ['tab-profile']);
  await visit('photo choice', 'photo-camera', ['avatar']);
  await visit('Progress card', 'card-preview', ['cancel', 'share-progress']);
  await visit('Streak card', 'card-preview', ['card-streak']);
  await visit('Settings', 'goal-input', ['back', 'open-settings', 'pad-mode-switch']);
  await visit('privacy', 'app-version', ['days-off-switch', 'open-privacy']);
  await visit('reset question', 'reset-input', ['sheet-close', 'reset-data']);
  await visit('ring layout', 'session-pace', ['cancel', 'back', 'tab-timer', 'start-session']);
  await app.runOut();
  await visit('Timer', 'today-session', ['summary-done']);
  await visit('routes', 'journey-standing', ['journey-open']);
  await visit('missed-day question', 'mend-question', ['sheet-close', 'streak-flame']);
  await visit('Add a walk', 'start-input', ['mend-walked']);
  await visit('streak sheet', 'streak-title', ['cancel', 'mend-off']);
  await visit('calendar day', 'day-totals', ['calendar-2027-01-06']);
  await visit('time off', 'plan-choice', ['cancel', 'plan-time-off', 'plan-2027-01-12']);
  await visit('levels sheet', 'sheet-close', ['confirm', 'sheet-close', 'level-emblem']);
  await visit('Badges', 'badges-unlocked', ['sheet-close', 'tab-badges']);
  await visit('Stats: day', 'stats-chart', ['tab-stats']);
  await visit('Stats: week', 'stats-labels', ['stats-week']);
  await visit('Recap card', 'card-preview', ['stats-share', 'card-story']);
  await visit('Stats: year', 'stats-chart', ['back', 'stats-year', 'stats-previous']);
  await visit('session detail', 'delete-session', ['tab-timer', 'today-session']);
}

/** Visits every screen, sheet and dialog: first as a new user, then with a year of history. */
export async function tour(app, inspect: (place: string) => Promise<void>) {
  const visit = async (place, landmark, taps = []) => {
    await app.tap(...taps);
    await expect(app.el(landmark).first(), place).toBeVisible();
    // A sheet has arrived once its Close button holds still.
    for (const close of await app.el('sheet-close').elementHandles()) {
      await close.waitForElementState('stable');
    }
    await inspect(place);
  };
  for (const leg of [firstLook, singleSession, block, yearOfHistory]) await leg(app, visit);
}
