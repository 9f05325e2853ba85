import { uniq } from 'es-toolkit';
import { END_OF_DAY, openApp, PAD, QUICK, STREET } from '../../test/standIns/testApp';
import { badgeRule } from '../components/Badges/badgeText';
import { createFormats } from '../format/formats';
import { badges } from '../locales/en';
import { BADGES } from '../rules/badges/catalog';
import { unlockedBadges } from '../rules/badges/evaluate';
import { addDays } from '../rules/time/calendar';

const unlocked = app => unlockedBadges(app.data.awards).map(badge => badge.badgeId);
const tomorrowAt = (app, time) => app.sleepUntil(`${addDays(app.state.today, 1)}T${time}`);

async function walkSteps(app, steps) {
  await app.walk(END_OF_DAY, Math.ceil(steps / 250));
  await app.do('editSession', app.data.timer.summary.sessions[0], { steps });
}

/** Adds to a metric through `add`, at most `most` at a time. */
const inParts = (most, add) => async (app, amount) => {
  for (let left = amount; left > 0; left -= most) await add(app, Math.min(most, left));
};
const oneBy = add => inParts(1, app => add(app));
const startingAt = time => oneBy(async app => (await tomorrowAt(app, time), app.walk()));
const minutes = inParts(240, (app, amount) => app.walk(END_OF_DAY, amount));

/** What a user does to raise each metric by an amount. */
const RAISE = {
  sessionsCompleted: oneBy(async app => (await app.sleep(600), app.walk())),
  daySessions: oneBy(app => app.walk()),
  quick: oneBy(app => app.walk(QUICK)),
  pad: oneBy(app => app.walk(PAD)),
  street: oneBy(app => app.walk(STREET)),
  endOfDay: oneBy(app => app.walk(END_OF_DAY, 5)),
  breaks: oneBy(async app => (await app.do('startBreak'), app.sleep(5))),
  typesCompleted: oneBy(app =>
    app.walk([QUICK, PAD, STREET, END_OF_DAY][app.sessions().length], 45),
  ),
  focusMinutes: minutes,
  focusHours: (app, hours) => minutes(app, hours * 60),
  dayFocusMinutes: minutes,
  steps: inParts(60_000, walkSteps),
  daySteps: walkSteps,
  dayGoal: walkSteps,
  // The stride is one metre.
  distanceM: inParts(60_000, walkSteps),
  goalDays: oneBy(async app => (await tomorrowAt(app, '10:00'), walkSteps(app, 10_000))),
  streak: startingAt('10:00'),
  early: startingAt('08:59'),
  lunch: startingAt('12:00'),
  evening: startingAt('18:00'),
  weekend: oneBy(async app => (await app.sleep(7 * 24 * 60), app.walk())),
  level: oneBy(async app => {
    const { level } = app.data.progress;
    while (app.data.progress.level === level) await app.walk(STREET);
  }),
  shares: oneBy(app => app.do('countShare')),
};

test.each(uniq(BADGES.map(badge => badge.metric)))(
  'each %s badge is locked one short of its target, and unlocks on it',
  async metric => {
    const app = await openApp({
      at: '2027-01-09T10:00',
      settings: { strideCm: 100, remindersOn: false },
    });
    let reached = metric === 'level' ? 1 : 0;
    for (const badge of BADGES.filter(each => each.metric === metric)) {
      const target = metric === 'dayGoal' ? 10_000 : badge.target;
      const progress = () => app.data.awards.badges.find(each => each.badgeId === badge.id);
      await RAISE[metric](app, target - 1 - reached);
      await app.do('closeSummary');
      expect(progress()).toMatchObject({
        badgeId: badge.id,
        current: target - 1,
        unlockedAt: null,
      });
      await RAISE[metric](app, 1);
      expect(progress()).toMatchObject({
        badgeId: badge.id,
        current: target,
        unlockedAt: Date.now(),
      });
      reached = target;
    }
  },
);

test('there are 52, each with its own title, icon and rule', () => {
  const formats = createFormats(
    { locale: 'en-US', zone: 'UTC', uses24HourClock: false, firstWeekday: 0 },
    'mi',
  );
  const rules = BADGES.map(badge => badgeRule(badge, formats));
  for (const values of [
    BADGES.map(({ id }) => badges.titles[id]),
    BADGES.map(({ icon }) => icon),
    rules,
  ]) {
    expect(uniq(values)).toHaveLength(52);
  }
  expect(BADGES).toHaveLength(52);
  expect(rules).toEqual(
    expect.arrayContaining(['Start a session before 9\u00a0AM.', 'Walk 26.2\u00a0mi in all.']),
  );
});

test('badges outlive their session', async () => {
  const app = await openApp({ at: '08:30', settings: { dailyStepGoal: 2000 } });
  await app.walk(PAD);
  await app.do('deleteSession', app.sessions()[0]);
  expect(unlocked(app)).toEqual(['firstTomato', 'goalReached', 'earlyBird']);
});

test('a session from 09:00 is no Early Bird, and a lowered goal wins nothing until a share', async () => {
  const app = await openApp({ at: '09:00' });
  await app.walk(PAD);
  await app.do('updateSettings', { dailyStepGoal: 2400 });
  await app.do('setTimeOff', { first: '2027-02-01', last: '2027-02-05' }, true);
  await app.do('editSession', app.sessions()[0], { label: 'Email' });
  await app.restart();
  expect(unlocked(app)).toEqual(['firstTomato']);
  await app.do('countShare');
  expect(unlocked(app)).toEqual(['firstTomato', 'goalReached', 'showOff']);
});

test('a discarded session earns nothing', async () => {
  const app = await openApp({ at: '08:00' });
  await app.do('start', END_OF_DAY);
  await app.sleep(239);
  await app.do('discard');
  expect([unlocked(app), app.xp, app.day().steps, app.sessions()]).toEqual([[], 0, 0, []]);
});

test.each([
  [59, []],
  [60, ['earlyBird']],
])('an early session ended after %i seconds earns %j', async (seconds, badgeIds) => {
  const app = await openApp({ at: '08:00' });
  await app.walk(PAD, 0, seconds);
  expect(unlocked(app)).toEqual(badgeIds);
});
