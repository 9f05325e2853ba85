/** A phone refuses things that a browser forgives, such as text outside a `Text`. */
import { backupOf, demoData } from '../../dev/demoHistory';
import { timeIn } from '../standIns/testApp';
import { launchApp } from './mountApp';

afterEach(() => jest.restoreAllMocks());

const looseText = node =>
  (node.children ?? []).flatMap(child => {
    if (typeof child !== 'string') return looseText(child);
    return node.type === 'Text' ? [] : [child];
  });

test('every screen, sheet, dialog and toast draws without complaint', async () => {
  const now = { at: timeIn('10:00'), zone: 'UTC' };
  const backup = await backupOf(demoData({ now, days: 13 }), now.at);
  const complaints = new Set();
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation(message => complaints.add(message));
  }
  const app = await launchApp();
  const visit = async (landmark, ...taps) => {
    for (const id of taps) await app.tap(id);
    await app.pass(1);
    expect(app.screen.getAllByTestId(landmark)).not.toEqual([]);
    expect(looseText({ children: [app.screen.toJSON()].flat() })).toEqual([]);
  };

  await visit('goal-input');
  await visit('workday-1', 'onboarding-next');
  await visit('source-health', 'onboarding-next');
  await visit('start-session', 'onboarding-next');
  await visit('streak-advice', 'streak-flame');
  await visit('stats-steps', 'sheet-close', 'tab-stats');
  await visit('photo-camera', 'tab-profile', 'avatar');
  await visit('reset-input', 'cancel', 'open-settings', 'reset-data');

  app.fakeStorage.failsWrites = true;
  await visit('retry-save', 'cancel', 'units-mi');
  app.fakeStorage.failsWrites = false;
  await app.tap('retry-save');
  expect(JSON.parse(app.fakeStorage.records.settings).units).toBe('mi');

  app.fakeDocumentPicker.document.text = backup;
  await visit('backup-contents', 'backup-restore');
  await visit('toast', 'confirm');
  await visit('belt-up', 'back', 'tab-timer', 'start-session', 'desk-switch');
  await visit('confirm', 'end-session');
  await app.walkLocked(25, 2400);
  await app.unlock();
  await visit('reward');
  await visit('steps-input', 'edit-steps');
  await visit('card-preview', 'cancel', 'summary-share', 'card-profile-switch');
  await visit('card-preview', 'card-progress', 'card-story');
  await visit('card-preview', 'card-streak');
  await visit('share-streak', 'back', 'summary-done', 'streak-flame');
  await visit('sheet-close', 'sheet-close', 'level-emblem');
  await visit('delete-session', 'sheet-close', 'today-session');
  await visit('stats-chart', 'back', 'tab-stats', 'stats-year');
  await visit('badge-tile', 'tab-badges');
  await visit('badge-sheet', 'badge-tile');
  await visit('goal-input', 'sheet-close', 'tab-profile', 'open-settings', 'pad-mode-switch');
  await visit('session-pace', 'back', 'tab-timer', 'start-session');

  // The sheet looks for a native view, and Jest has none.
  complaints.delete("Couldn't find the scrollable node handle id!");
  expect([...complaints]).toEqual([]);
});
