import { calendarOf, streakAndBest, walked } from '../../test/standIns/streaks';
import { openApp, PAD, timeIn } from '../../test/standIns/testApp';
import { gapOf } from '../rules/streak/gap';
import { markableDates } from '../rules/streak/timeOff';
import { addDays, datesBetween, dayNumber, weekdayOfDay } from '../rules/time/calendar';

const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY, SUNDAY] = datesBetween(
  '2027-01-04',
  '2027-01-10',
);

const mark = (app, first, last = first) => app.do('setTimeOff', { first, last }, true);
const unmark = (app, first, last = first) => app.do('setTimeOff', { first, last }, false);
const marked = app => app.data.daysOff.timeOff;
const gap = app => gapOf(app.data, app.state.today);

describe('time off', () => {
  test('neither adds nor breaks, and a session on it still counts', async () => {
    const app = await walked([MONDAY]);
    await mark(app, TUESDAY, THURSDAY);
    await app.walkOn(WEDNESDAY, FRIDAY);
    await app.restart();
    expect(streakAndBest(app)).toEqual([3, 3]);
    expect(calendarOf(app, MONDAY, FRIDAY)).toBe('counted= timeOff= counted= timeOff= counted=');
    await unmark(app, THURSDAY);
    expect(streakAndBest(app)).toEqual([1, 2]);
  });

  test('reaches from 14 days back to a year ahead', async () => {
    const app = await openApp();
    await mark(app, '2020-01-01', '2099-01-01');
    expect(marked(app)).toEqual(datesBetween('2026-12-24', '2028-01-07'));
    expect(markableDates('2027-03-01').last).toBe('2028-03-01');
    expect(markableDates('2028-02-29').last).toBe('2029-03-01');
  });

  test('is fixed once it is more than 14 days old', async () => {
    const app = await openApp();
    await mark(app, '2026-12-24', '2026-12-26');
    await app.sleepUntil(`${FRIDAY}T10:00`);
    await unmark(app, '2026-12-24', '2026-12-26');
    expect(marked(app)).toEqual(['2026-12-24']);
  });

  test('is kept in order and once, however the ranges overlap', async () => {
    const app = await openApp();
    await mark(app, FRIDAY, SUNDAY);
    await mark(app, WEDNESDAY, SATURDAY);
    expect(marked(app)).toEqual(datesBetween(WEDNESDAY, SUNDAY));
  });

  test('wins the badge and the milestone of the streak that it joins up', async () => {
    const app = await walked([...datesBetween('2027-01-02', TUESDAY), THURSDAY, FRIDAY, SATURDAY]);
    const unlocked = () => app.data.awards.badges.filter(badge => badge.unlockedAt).length;
    const before = unlocked();
    await mark(app, WEDNESDAY);
    expect(unlocked()).toBe(before + 1);
    expect(app.data.awards.milestones).toContainEqual(
      expect.objectContaining({ kind: 'streak', value: 7 }),
    );
  });

  test('a working year with weekends off, three holidays and four sick days is one streak', async () => {
    const holidays = [
      ['2027-03-29', '2027-04-02'],
      ['2027-07-19', '2027-07-30'],
      ['2027-12-20', '2027-12-28'],
    ];
    const sickDays = ['2027-02-10', '2027-06-04', '2027-10-12', '2027-10-13'];
    const away = [...holidays.flatMap(([first, last]) => datesBetween(first, last)), ...sickDays];
    const workdays = datesBetween(MONDAY, '2027-12-31').filter(
      date => weekdayOfDay(dayNumber(date)) % 6 !== 0 && !away.includes(date),
    );
    const app = await openApp({ at: `${MONDAY}T08:00`, settings: { daysOff: true } });
    for (const holiday of holidays) await mark(app, ...holiday);

    const askedAbout = [];
    for (const date of workdays) {
      await app.walkOn(date);
      askedAbout.push(...(gap(app)?.dates ?? []));
      await app.do('markGapOff');
    }
    expect(askedAbout).toEqual(sickDays);
    expect(streakAndBest(app)).toEqual([234, 234]);
  }, 120_000);
});

describe('the question after a miss', () => {
  async function missedUntil(date) {
    const app = await walked([MONDAY, TUESDAY]);
    await app.sleepUntil(`${date}T09:00`);
    return app;
  }

  test.each([
    ['I was off', ['markGapOff'], 2],
    ['I walked', ['addWalk', { date: WEDNESDAY, startTime: '14:00', minutes: 30 }], 3],
  ])('a missed Wednesday reads 0 on Thursday, until the answer "%s"', async (_, answer, days) => {
    const app = await missedUntil(THURSDAY);
    expect([app.streak.days, gap(app)]).toEqual([0, { dates: [WEDNESDAY], streakDays: 2 }]);
    await app.do(...answer);
    expect([...streakAndBest(app), gap(app)]).toEqual([days, days, null]);
  });

  test('waits while a new streak begins, and looks past a single counted day', async () => {
    const app = await walked([MONDAY, TUESDAY, THURSDAY, SATURDAY, SUNDAY]);
    expect(gap(app)).toEqual({ dates: [WEDNESDAY, FRIDAY], streakDays: 2 });
    await app.do('markGapOff');
    expect(streakAndBest(app)).toEqual([5, 5]);
  });

  test('leaves out the days that were off', async () => {
    const app = await walked([WEDNESDAY, THURSDAY], { settings: { daysOff: true } });
    await app.sleepUntil('2027-01-12T09:00');
    expect(gap(app).dates).toEqual([FRIDAY, '2027-01-11']);
  });

  test('is asked for 14 days', async () => {
    expect(gap(await missedUntil(addDays(WEDNESDAY, 14))).dates).toHaveLength(14);
    expect(gap(await missedUntil(addDays(WEDNESDAY, 15)))).toBeNull();
  });

  test('is not asked about a streak of 1', async () => {
    expect(gap(await walked([TUESDAY, THURSDAY]))).toBeNull();
  });

  test('is not asked about a day that an open session can still count for', async () => {
    const app = await missedUntil(WEDNESDAY);
    await app.sleepUntil(`${WEDNESDAY}T23:50`);
    await app.do('start', PAD);
    await app.sleep(15);
    expect(gap(app)).toBeNull();
    await app.do('discard');
    expect(gap(app).dates).toEqual([WEDNESDAY]);
  });

  test('once dismissed it never returns, but a later miss gets its own', async () => {
    const app = await missedUntil(THURSDAY);
    await app.do('dismissGap');
    await app.restart(24 * 60);
    expect([gap(app), marked(app)]).toEqual([null, []]);
    await app.walkOn(FRIDAY, SATURDAY, '2027-01-11');
    expect(gap(app).dates).toEqual([SUNDAY]);
  });

  test('one dismissed while the clock was fast silences no true one', async () => {
    const app = await missedUntil('2027-01-15');
    await app.do('dismissGap');
    await app.sleepUntil(`${THURSDAY}T09:00`);
    expect(gap(app).dates).toEqual([WEDNESDAY]);
  });
});

describe('a date lost in the air', () => {
  const [LOS_ANGELES, SYDNEY] = ['America/Los_Angeles', 'Australia/Sydney'];

  async function boarded(to, options = {}) {
    const app = await walked([`${THURSDAY}T19:00`], { zone: LOS_ANGELES, ...options });
    await app.do('leaveForeground');
    app.region.zone = to;
    return app;
  }

  test('Thursday evening in Los Angeles and Saturday morning in Sydney make 2', async () => {
    const app = await boarded(SYDNEY);
    await app.walkOn(`${SATURDAY}T08:30`);
    expect([...streakAndBest(app), marked(app)]).toEqual([2, 2, [FRIDAY]]);
  });

  test('it is found after a kill too', async () => {
    const app = await boarded(SYDNEY);
    await app.restart((timeIn(`${SATURDAY}T08:30`, SYDNEY) - Date.now()) / 60_000);
    expect([...streakAndBest(app), marked(app)]).toEqual([1, 1, [FRIDAY]]);
  });

  test('a mark that the user takes off stays off', async () => {
    const app = await boarded(SYDNEY);
    await app.sleepUntil(`${SATURDAY}T08:30`);
    await unmark(app, FRIDAY);
    await app.restart(60);
    expect(marked(app)).toEqual([]);
  });

  test.each([
    ['only the last of two unseen dates', SYDNEY, SUNDAY, {}, [SATURDAY]],
    ['the last that is not off already', SYDNEY, SUNDAY, { settings: { daysOff: true } }, [FRIDAY]],
    ['none when the next date is seen', SYDNEY, FRIDAY, {}, []],
    ['one after a jump of 12 hours', 'Asia/Dubai', SATURDAY, {}, [FRIDAY]],
    ['none after a jump of 11½ hours', 'Asia/Tehran', SATURDAY, {}, []],
    ['none after a jump back', LOS_ANGELES, SATURDAY, { zone: SYDNEY }, []],
    ['none at home', LOS_ANGELES, SATURDAY, {}, []],
  ])('it is %s', async (_, zone, firstLook, options, dates) => {
    const app = await boarded(zone, options);
    await app.sleepUntil(`${firstLook}T22:00`);
    expect(marked(app)).toEqual(dates);
  });
});
