/** A phone refuses, or draws otherwise, things that a browser forgives. */
import { backupOf, demoData } from '../../dev/demoHistory';
import { kingsmithFrame } from '../../dev/padFrames';
import { timeIn } from '../standIns/testApp';
import { drawingFaults } from './drawingFaults';
import { launchApp } from './mountApp';

const UPRIGHT = { width: 390, height: 844, scale: 3, fontScale: 1 };
const WINDOWS = {
  upright: UPRIGHT,
  'on its side': { ...UPRIGHT, width: 844, height: 390 },
  'small, with large text': { width: 320, height: 640, scale: 2, fontScale: 2 },
};

let app, complaints, faults;

async function launchIn(window, prepare = () => {}) {
  [complaints, faults] = [new Set(), new Set()];
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation(message => complaints.add(message));
  }
  app = await launchApp({
    prepare(fakes) {
      require('react-native').Dimensions.set({ window, screen: window });
      prepare(fakes);
    },
  });
}

async function visit(landmark, ...taps) {
  for (const id of taps) await app.tap(id);
  await app.pass(1);
  expect(app.screen.getAllByTestId(landmark)).not.toEqual([]);
  for (const fault of drawingFaults(app.screen.toJSON())) faults.add(fault);
}

async function offerBackup(history) {
  const now = { at: timeIn('10:00'), zone: 'UTC' };
  app.fakeDocumentPicker.document.text = await backupOf(demoData({ now, ...history }), now.at);
}

async function walk(minutes, steps) {
  await app.walkLocked(minutes, steps);
  await app.unlock();
  await app.pass(1);
}

afterEach(() => {
  jest.restoreAllMocks();
  // The sheet looks for a native view, and Jest has none.
  complaints.delete("Couldn't find the scrollable node handle id!");
  expect([...complaints, ...faults]).toEqual([]);
});

describe.each(Object.entries(WINDOWS))('on a phone that is %s', (_name, window) => {
  test('a first day draws without fault', async () => {
    await launchIn(window);
    await visit('goal-input');
    await visit('workday-1', 'onboarding-next');
    await visit('source-health', 'workday-5', 'onboarding-next');
    await visit('start-session', 'onboarding-next');
    await visit('streak-advice', 'streak-flame');
    await visit('level-12', 'sheet-close', 'level-emblem');
    await visit('route-present', 'sheet-close', 'journey-open');
    await visit('stats-steps', 'sheet-close', 'tab-stats');
    await visit('card-progress', 'stats-share');
    await visit('photo-camera', 'back', 'tab-profile', 'avatar');
    app.fakePermissions.answer = 'blocked';
    await visit('open-system-settings', 'photo-camera');
    await visit('confirm', 'cancel', 'avatar', 'photo-library', 'share-progress');
    await visit('card-preview', 'confirm', 'card-profile-switch');
    await visit('reward-banner', 'card-send');
    await visit('reward-detail', 'reward-banner');
    await visit('app-version', 'sheet-close', 'back', 'open-settings', 'open-privacy');
    app.fakeDocumentPicker.document.text = 'no backup';
    await visit('cancel', 'sheet-close', 'backup-restore');
    await visit('reset-input', 'cancel', 'reset-data');

    app.fakeStorage.failsWrites = true;
    await visit('retry-save', 'cancel', 'units-km');
    app.fakeStorage.failsWrites = false;
    await app.tap('retry-save');
    expect(JSON.parse(app.fakeStorage.records.settings).units).toBe('km');

    await visit('done-at', 'back', 'tab-timer', 'rounds-up');
    await visit('auto-start-switch', 'session-options');
    await visit('belt-up', 'sheet-close', 'start-session', 'desk-switch');
    await visit('label-input', 'session-label');
    await visit('confirm', 'cancel', 'end-session');
    await visit('confirm', 'cancel', 'discard-session');
    await visit('time-left', 'cancel', 'hide-session');
    await app.tap('return-to-session');
    await walk(25, 2400);
    await visit('round-result');
    await app.tap('next-round');
    await walk(25, 2400);
    await visit('days-off-offer');
    await visit('edit-choice', 'edit-steps');
    await visit('steps-input', 'edit-choice');
    await visit('session-clock', 'cancel', 'start-break');
  });

  test('a second week draws without fault', async () => {
    await launchIn(window);
    await offerBackup({ days: 13, restsOn: daysAgo => daysAgo === 1 });
    await visit('backup-restore');
    await visit('backup-contents', 'backup-restore');
    await visit('toast', 'confirm');
    await visit('mend-question', 'streak-flame');
    await visit('day-totals', 'calendar-2027-01-05');
    await visit('mend-preview', 'day-add-walk');
    await app.happen(() => app.screen.getByTestId('minutes-input').props.onChangeText('999'));
    await visit('mend-preview', 'confirm');
    await app.happen(
      app.screen.UNSAFE_getByProps({ 'aria-modal': true }).props.onAccessibilityEscape,
    );
    await visit('confirm');
    await visit('plan-choice', 'confirm', 'plan-time-off', 'plan-2027-01-11', 'plan-2027-01-13');
    await visit('streak-start', 'confirm', 'mend-off');
    await visit('stats-chart', 'sheet-close', 'tab-stats', 'stats-week');
    await visit('stats-labels', 'stats-month');
    await visit('stats-chart', 'stats-year');
    await visit('card-preview', 'stats-share');
    await visit('badge-near', 'back', 'tab-badges');
    await visit('badge-sheet', 'badge-tile');
    await visit('card-preview', 'badge-share');
    await visit('card-preview', 'card-story');
    await visit('goal-input', 'back', 'tab-profile', 'open-settings', 'pad-mode-switch');

    const { fakeBle, PAD_ID: id } = require('./fakes/bleManager');
    fakeBle.nearby = [{ id, name: 'Pad', services: { fe00: ['fe01', 'fe02'] } }];
    await visit('pad-connect', 'back', 'tab-timer', 'type-end-of-day', 'pad-open');
    await visit('pad-found', 'pad-connect');
    await app.tap('pad-found');
    await app.happen(() => fakeBle.notify(kingsmithFrame({ kmh: 4, steps: 0, metres: 0 })));
    await visit('pad-speed');
    await visit('session-pace', 'pad-forget', 'sheet-close', 'start-session');
    await walk(240, 20_000);
    await visit('stopped-earlier');
    await visit('reward', 'keep-whole-session');

    await app.tap('summary-share');
    for (const card of ['session', 'streak', 'progress']) {
      await visit('card-preview', `card-${card}`, 'card-square', 'card-landscape');
      await visit('card-preview', 'card-story', 'card-plain');
    }
    await visit('card-preview', 'card-photo', 'photo-library');
    await visit('delete-session', 'back', 'summary-done', 'today-session');
    await visit('confirm', 'delete-session');
  });
});

test('the Golden Tomato draws without fault', async () => {
  await launchIn(UPRIGHT);
  // About 100 XP short of the top level.
  await offerBackup({ days: 30, sessionsPerDay: 6 });
  await visit('backup-restore');
  await visit('backup-contents', 'backup-restore');
  await visit('type-end-of-day', 'confirm');
  await visit('session-clock', 'type-end-of-day', 'start-session');
  await walk(240, 24_000);
  await visit('celebration', 'keep-whole-session');
  await visit('golden-harvest', 'celebration-dismiss', 'summary-done', 'level-emblem');
});

test('a store that cannot be read draws without fault', async () => {
  await launchIn(UPRIGHT, ({ fakeStorage }) => (fakeStorage.failsReads = true));
  await visit('recover');
});
