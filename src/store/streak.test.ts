import fc from 'fast-check';
import { openApp, PAD, TODAY } from '../../test/standIns/testApp';
import { calendarWeeks } from '../rules/streak/calendarMonth';
import { streakIfCounted } from '../rules/streak/streak';
import { datesBetween } from '../rules/time/calendar';

async function walked(times, options = {}) {
  const app = await openApp({ at: `${times[0].slice(0, 10)}T00:00`, ...options });
  await app.walkOn(...times);
  return app;
}

const stored = ({ data }) => [data.progress.streakDays, data.progress.bestStreak];
const moments = app => app.data.awards.celebrations.filter(each => each.kind === 'streak');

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
  expect(stored(await walked(times, { zone }))).toEqual([3, 3]);
});

test('a missed leap day breaks it', async () => {
  expect(stored(await walked(['2028-02-28', '2028-03-01']))).toEqual([1, 1]);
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
  expect([app.state.today, ...stored(app)]).toEqual(['2027-01-08', 1, 1]);
  await app.pass(5);
  expect(app.streak).toMatchObject({ days: 2, todayCounts: false });
});

test('flying west neither drops it nor counts a date twice', async () => {
  const app = await walked(['2027-06-09', '2027-06-10'], { zone: 'Asia/Tokyo' });
  app.region.zone = 'Pacific/Honolulu';
  await app.sleepUntil('2027-06-09T22:00');
  expect(stored(app)).toEqual([2, 2]);
  await app.walk();
  expect(app.streak).toMatchObject({ days: 2, daysCounted: 2, todayCounts: true });
});

test('five days with the third deleted leave a current 2 and a best 2', async () => {
  const app = await walked(datesBetween('2027-01-30', '2027-02-03'));
  await app.do('deleteSession', app.sessions('2027-02-01')[0]);
  expect(stored(app)).toEqual([2, 2]);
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
  expect(stored(app)).toEqual([0, 1]);
});

describe('days off', () => {
  const [THURSDAY, FRIDAY, SATURDAY, SUNDAY, MONDAY] = datesBetween(TODAY, '2027-01-11');
  const on = { settings: { daysOff: true } };

  test('Thursday, Friday and Monday make 3 with it on, and 1 without', async () => {
    expect(stored(await walked([THURSDAY, FRIDAY, MONDAY], on))).toEqual([3, 3]);
    expect(stored(await walked([THURSDAY, FRIDAY, MONDAY]))).toEqual([1, 2]);
  });

  test('a session on a day off still adds, and the calendar shows each kind of day', async () => {
    const app = await walked(['2027-01-05', THURSDAY, FRIDAY, SUNDAY], on);
    expect(stored(app)).toEqual([3, 3]);
    const [firstWeek, week] = calendarWeeks(app.data, '2027-01', SUNDAY, 1);
    expect(firstWeek.findIndex(Boolean)).toBe(4);
    expect(week.map(day => day.mark).join(' ')).toBe(
      'missed counted missed streak streak off streak',
    );
  });

  test('turning it on does not mend the past', async () => {
    const app = await walked([THURSDAY, FRIDAY]);
    await app.sleepUntil(`${SUNDAY}T10:00`);
    await app.do('updateSettings', { daysOff: true });
    expect(stored(app)).toEqual([0, 2]);
  });

  test.each([{ daysOff: false }, { workDays: [0, 6] }])(
    '%o does not break the past',
    async change => {
      const app = await walked([THURSDAY, FRIDAY, MONDAY], on);
      await app.do('updateSettings', change);
      expect(stored(app)).toEqual([3, 3]);
    },
  );

  test('is offered once, on the eve of the first day off', async () => {
    const app = await openApp();
    const offers = [];
    for (const time of [THURSDAY, FRIDAY, `${FRIDAY}T12:00`, SATURDAY, '2027-01-15']) {
      await app.walkOn(time);
      offers.push(app.data.timer.summary.offersDaysOff);
    }
    expect(offers).toEqual([false, true, false, false, false]);
  });
});

test('a milestone gets one moment, even if the day is deleted and walked again', async () => {
  const app = await walked(datesBetween('2027-01-05', TODAY));
  await app.do('deleteSession', app.sessions()[0]);
  await app.walkOn('12:00', '2027-01-08');
  expect(moments(app)).toEqual([{ kind: 'streak', days: 3, isMilestone: true, isNewBest: false }]);
});

test('a new best gets one moment, on the day that it passes the old one', async () => {
  const app = await walked([
    ...datesBetween('2027-01-01', '2027-01-04'),
    ...datesBetween(TODAY, '2027-01-12'),
  ]);
  expect(moments(app).filter(moment => moment.isNewBest)).toMatchObject([{ days: 5 }]);
});

test('it agrees with a naive count over random histories, zones and deletions', async () => {
  const ZONES = [
    'Pacific/Auckland',
    'Asia/Kathmandu',
    'Europe/London',
    'America/Santiago',
    'Pacific/Honolulu',
  ];
  const event = fc.record({
    hoursLater: fc.integer({ min: 1, max: 40 }),
    zone: fc.option(fc.constantFrom(...ZONES), { freq: 2 }),
    deletes: fc.option(fc.nat(), { freq: 2 }),
    walks: fc.nat(4),
  });
  const dayIn = timeZone => Date.parse(new Date().toLocaleDateString('sv', { timeZone })) / 864e5;

  const agrees = async (at, events) => {
    const app = await openApp({ at });
    const kept = [];
    for (const { hoursLater, zone, deletes, walks } of events) {
      app.region.zone = zone ?? app.region.zone;
      await app.sleep(hoursLater * 60);
      if (walks) {
        const day = dayIn(app.region.zone);
        await app.walk();
        kept.push({ day, ref: app.data.timer.summary.sessions[0] });
      } else if (deletes !== null && kept.length > 0) {
        await app.do('deleteSession', kept.splice(deletes % kept.length, 1)[0].ref);
      }

      const days = new Set(kept.map(({ day }) => day));
      const reach = (day, step) => (days.has(day) ? 1 + reach(day + step, step) : 0);
      const runAt = day => Math.max(0, reach(day, 1) + reach(day, -1) - 1);
      const today = dayIn(app.region.zone);
      const current = Math.max(...[today - 1, today, today + 1].map(runAt));
      expect(stored(app)).toEqual([current, Math.max(0, ...[...days].map(runAt))]);
    }
  };
  const start = fc.constantFrom('2027-03-24T12:00', '2027-08-30T12:00', '2027-12-25T12:00');
  await fc.assert(
    fc.asyncProperty(start, fc.array(event, { minLength: 25, maxLength: 40 }), agrees),
    {
      seed: 4,
      numRuns: 20,
    },
  );
});
