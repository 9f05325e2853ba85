import { demoBackup, expect } from './app';

/** Visits every screen, sheet and dialog: first as a new user, then with a year of history. */
export async function tour(app, inspect: (place: string) => Promise<void>) {
  const visit = async (place, landmark, ...taps) => {
    await app.tap(...taps);
    await expect(app.el(landmark).first()).toBeVisible();
    if (await app.el('sheet-close').count()) await app.el('sheet-close').hover();
    await inspect(place);
  };

  await app.open();
  await visit('onboarding: goal', 'goal-input');
  await visit('onboarding: hours', 'workday-1', 'onboarding-next');
  await visit('onboarding: walking', 'source-health', 'onboarding-next');
  await visit('empty Timer', 'start-session', 'onboarding-next');
  await visit('empty streak sheet', 'sheet-flame', 'streak-flame');
  await visit('empty Stats', 'stats-steps', 'sheet-close', 'tab-stats');
  await visit('locked Badges', 'badge-tile', 'tab-badges');
  await visit('badge sheet', 'badge-sheet', 'badge-tile');
  await visit(
    'pad mode',
    'belt-up',
    'sheet-close',
    'tab-timer',
    'start-session',
    'pause-resume',
    'desk-switch',
  );
  await visit('End question', 'confirm', 'pause-resume', 'end-session');
  await app.runOut();
  await visit('Summary', 'start-break');
  await visit('correction', 'steps-input', 'edit-steps');
  await visit('share preview', 'card-preview', 'cancel', 'summary-share');
  await app.tap('back', 'summary-done');

  await app.restore(await demoBackup({ days: 365, restsOn: daysAgo => daysAgo === 4 }));
  await app.page.clock.fastForward(5000);
  await visit('Profile', 'name-input', 'tab-profile');
  await visit('photo choice', 'photo-camera', 'avatar');
  await visit(
    'Settings',
    'goal-input',
    'cancel',
    'open-settings',
    'pad-mode-switch',
    'days-off-switch',
  );
  await visit('reset question', 'reset-input', 'reset-data');
  await visit('ring layout', 'session-pace', 'cancel', 'back', 'tab-timer', 'start-session');
  await app.runOut();
  await visit('Timer', 'today-session', 'summary-done');
  await visit('streak sheet', 'sheet-flame', 'streak-flame');
  await visit('levels sheet', 'sheet-close', 'sheet-close', 'level-emblem');
  await visit('Badges', 'badge-tile', 'sheet-close', 'tab-badges');
  await visit('Stats: day', 'stats-chart', 'tab-stats');
  await visit('Stats: year', 'stats-chart', 'stats-year', 'stats-previous');
  await visit('session detail', 'delete-session', 'tab-timer', 'today-session');
}
