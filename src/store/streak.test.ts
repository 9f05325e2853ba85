import { calendarOf, streakAndBest, walked } from '../../test/standIns/streaks';
import { openApp, PAD, TODAY } from '../../test/standIns/testApp';
import { calendarWeeks } from '../rules/streak/calendarMonth';
import {
  adviceFor,
  dateAtStake,
  earlierDateCounted,
  isDaysOffOfferDue,
} from '../rules/streak/prompts';
import { streakIfCounted } from '../rules/streak/streak';
import { nextMilestone, tierOf } from '../rules/streak/tiers';
import { datesBetween } from '../rules/time/calendar';

const celebrated = ({ data }) =>
  data.awards.milestones
    .filter(({ kind }) => kind === 'streak' || kind === 'bestStreak')
    .map(({ kind, value, date }) => `${date} ${kind} ${value}`)
    .sort();
const ask = (app, rule) => rule(app.data, app.state.today);

test.each([
  [
    'a 23-hour day',
    'America/New_York',
    ['2027-03-13T23:50', '2027-03-14T23:50', '2027-03-15T00:10'],
  ],
  [
    'a 25-hour day',
    'America/New_York',
    ['2027-11-06T00:10', '2027-11-07T23:50', '2027-11-08T23:50'],
  ],
  ['a leap day', 'Europe/Oslo', ['2028-02-28', '2028-02-29', '2028-03-01']],
  ['a new year', 'Asia/Tokyo', ['2027-12-31', '2028-01-01', '2028-01-02']],
])('three days across %s make 3', async (_, zone, times) => {
  expect(streakAndBest(await walked(times, { zone }))).toEqual([3, 3]);
});

test('a missed leap day breaks it', async () => {
  expect(streakAndBest(await walked(['2028-02-28', '2028-03-01']))).toEqual([1, 1]);
});

test.each([
  ['Pacific/Auckland', '07:00'],
  ['America/Los_Angeles', '23:00'],
])('in %s at %s, the local date counts', async (zone, time) => {
  const app = await walked([`2027-06-09T${time}`], { zone });
  expect([app.data.progress.lastStreakDate, app.streak.todayCounts]).toEqual(['2027-06-09', true]);
});

test('a session from 23:50 holds the streak while it runs, and counts for its first day', async () => {
  const app = await walked(['2027-01-06']);
  await app.sleepUntil('23:50');
  await app.do('start', PAD);
  await app.pass(20);
  expect([app.state.today, ...streakAndBest(app)]).toEqual(['2027-01-08', 1, 1]);
  await app.pass(5);
  expect(app.streak).toMatchObject({ days: 2, todayCounts: false });

  const countedFor = () => earlierDateCounted(app.data, app.sessions(TODAY), app.state.today);
  expect(countedFor()).toBe(TODAY);
  await app.walk();
  expect(countedFor()).toBeNull();
});

test.each([
  ['ended early', 0, 0],
  ['completed', 20, 2],
])('yesterday hangs on a session paused at 23:55, which is then %s', async (_, minutes, days) => {
  const app = await walked(['2027-01-06']);
  await app.sleepUntil('23:50');
  await app.do('start', PAD);
  await app.sleep(5);
  await app.do('pause');
  expect([ask(app, dateAtStake), ask(app, adviceFor)]).toEqual([null, 'underWay']);

  await app.sleepUntil('2027-01-08T00:30');
  expect([ask(app, dateAtStake), ask(app, adviceFor)]).toEqual([TODAY, null]);
  expect(calendarOf(app, '2027-01-06', '2027-01-08')).toBe('counted= open open');

  await app.do('resume');
  await app.sleep(minutes);
  await app.do('end');
  expect([app.streak.days, ask(app, dateAtStake)]).toEqual([days, null]);
});

test("the sheet's 5-minute session is single, and leaves the usual type chosen", async () => {
  const app = await openApp({ settings: { rounds: 4 } });
  await app.do('startShortSession');
  await app.sleep(5);
  expect(app.data.timer).toMatchObject({ block: null, lastPlan: PAD });
  expect(app.streak.todayCounts).toBe(true);
});

test('the flame grows at 3, 7, 30 and 100 days', () => {
  expect([1, 2, 3, 6, 7, 29, 30, 99, 100].map(tierOf).join(' ')).toBe(
    'spark spark flame flame blaze blaze bonfire bonfire beacon',
  );
});

test('each milestone leads to the next', () => {
  expect([0, 3, 7, 14, 30, 60, 100, 365].map(nextMilestone)).toEqual([
    3,
    7,
    14,
    30,
    60,
    100,
    365,
    null,
  ]);
});

test('flying west neither drops it nor counts a date twice', async () => {
  const app = await walked(['2027-06-09', '2027-06-10'], { zone: 'Asia/Tokyo' });
  app.region.zone = 'Pacific/Honolulu';
  await app.sleepUntil('2027-06-09T22:00');
  expect(streakAndBest(app)).toEqual([2, 2]);
  await app.walk();
  expect(app.streak).toMatchObject({ days: 2, daysCounted: 2, todayCounts: true });
});

test('five days with the third deleted leave a current 2 and a best 2', async () => {
  const app = await walked(datesBetween('2027-01-30', '2027-02-03'));
  await app.do('deleteSession', app.sessions('2027-02-01')[0]);
  expect(streakAndBest(app)).toEqual([2, 2]);
});

test.each([
  [79, false],
  [80, true],
])('a session ended at %i%% lights it: %s', async (percent, lit) => {
  const app = await openApp();
  await app.walk(PAD, 0, 15 * percent);
  expect([app.streak.todayCounts, app.data.timer.summary.litStreak]).toEqual([lit, lit]);
});

test('with the app open it goes grey at midnight, and out a day later', async () => {
  const app = await walked([`${TODAY}T23:54`]);
  await app.pass(1);
  expect(app.streak).toMatchObject({ days: 1, todayCounts: false });
  expect(streakIfCounted(app.data, app.state.today)).toBe(2);
  await app.sleepUntil('2027-01-08T23:59');
  await app.pass(1);
  expect(streakAndBest(app)).toEqual([0, 1]);
});

describe('days off', () => {
  const [THURSDAY, FRIDAY, SATURDAY, SUNDAY, MONDAY] = datesBetween(TODAY, '2027-01-11');
  const on = { settings: { daysOff: true } };

  test('Thursday, Friday and Monday make 3 with it on, and 1 without', async () => {
    expect(streakAndBest(await walked([THURSDAY, FRIDAY, MONDAY], on))).toEqual([3, 3]);
    expect(streakAndBest(await walked([THURSDAY, FRIDAY, MONDAY]))).toEqual([1, 2]);
  });

  test('a session on a day off still adds, and the calendar shows each kind of day', async () => {
    const app = await walked(['2027-01-05', THURSDAY, FRIDAY, SUNDAY], on);
    expect(streakAndBest(app)).toEqual([3, 3]);
    expect(calendarOf(app, '2027-01-04', MONDAY)).toBe(
      'blank counted- missed counted= counted= dayOff= counted= blank',
    );
  });

  test('the band runs on through a weekend that is under way, and no further', async () => {
    const app = await walked([FRIDAY], on);
    await app.sleepUntil(`${SATURDAY}T10:00`);
    expect(calendarOf(app, FRIDAY, MONDAY)).toBe('counted= dayOff= dayOff blank');
    expect(ask(app, adviceFor)).toBe('dayOff');
    await app.sleepUntil(`${MONDAY}T10:00`);
    expect(calendarOf(app, FRIDAY, MONDAY)).toBe('counted= dayOff= dayOff= open');
    expect(ask(app, adviceFor)).toBe('atRisk');
  });

  test.each([
    [true, 'missed dayOff'],
    [false, 'dayOff missed'],
  ])(
    'set to %s on a Sunday, it holds for that day and not the one before',
    async (daysOff, marks) => {
      const app = await walked([FRIDAY], { settings: { daysOff: !daysOff } });
      await app.sleepUntil(`${SUNDAY}T10:00`);
      await app.do('updateSettings', { daysOff });
      await app.sleepUntil(`${MONDAY}T10:00`);
      expect(calendarOf(app, SATURDAY, SUNDAY)).toBe(marks);
    },
  );

  test('turning it on does not mend the past', async () => {
    const app = await walked([THURSDAY, FRIDAY]);
    await app.sleepUntil(`${SUNDAY}T10:00`);
    await app.do('updateSettings', { daysOff: true });
    expect(streakAndBest(app)).toEqual([0, 2]);
  });

  test.each([{ daysOff: false }, { workDays: [0, 6] }])(
    '%o does not break the past',
    async change => {
      const app = await walked([THURSDAY, FRIDAY, MONDAY], on);
      await app.do('updateSettings', change);
      expect(streakAndBest(app)).toEqual([3, 3]);
    },
  );

  test("is offered on a live streak's last workday, again and again until it is answered", async () => {
    const app = await openApp();
    const offers = [];
    for (const time of [THURSDAY, FRIDAY, `${FRIDAY}T12:00`, SATURDAY, '2027-01-15']) {
      await app.walkOn(time);
      offers.push(ask(app, isDaysOffOfferDue));
    }
    expect(offers).toEqual([false, true, true, false, true]);
  });

  test('is not offered without a streak', async () => {
    const app = await openApp({ at: `${FRIDAY}T10:00` });
    await app.walk(PAD, 10);
    expect(ask(app, isDaysOffOfferDue)).toBe(false);
  });

  test.each([true, false])('the answer %s ends the offer', async daysOff => {
    const app = await walked([FRIDAY]);
    await app.do('updateSettings', { daysOff });
    await app.restart();
    expect(ask(app, isDaysOffOfferDue)).toBe(false);
  });
});

test.each([
  ['2027-01', 1, 5, 4],
  ['2027-01', 0, 6, 5],
  ['2027-02', 1, 4, 0],
])(
  '%s, in weeks from weekday %i, has %i rows and starts in column %i',
  async (month, from, rows, column) => {
    const weeks = calendarWeeks((await openApp()).data, month, TODAY, from);
    expect([weeks.length, weeks[0].findIndex(Boolean)]).toEqual([rows, column]);
  },
);

test('a milestone goes with the day that is deleted, and comes back with the next crossing', async () => {
  const app = await walked(datesBetween('2027-01-05', TODAY));
  await app.do('deleteSession', app.sessions()[0]);
  expect(celebrated(app)).toEqual([]);
  await app.walkOn('12:00', '2027-01-08');
  expect(celebrated(app)).toEqual([`${TODAY} streak 3`]);
});

test('a new best is celebrated once, on the day that it passes the old one', async () => {
  const app = await walked([
    ...datesBetween('2027-01-01', '2027-01-04'),
    ...datesBetween(TODAY, '2027-01-12'),
  ]);
  expect(celebrated(app).filter(each => each.includes('best'))).toEqual([
    '2027-01-11 bestStreak 5',
  ]);
});

test("a new best filed a day late does not crowd out that day's milestone", async () => {
  const app = await walked(['2027-01-02', '2027-01-05']);
  await app.sleepUntil('2027-01-06T10:00');
  await app.do('start', PAD);
  await app.restart(24 * 60);
  await app.walk();
  expect(celebrated(app)).toEqual(['2027-01-06 bestStreak 2', `${TODAY} streak 3`]);
});
