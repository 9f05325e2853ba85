import { sumBy } from 'es-toolkit';
import { kingsmithFrame } from '../../dev/padFrames';
import { openAppWithPad } from '../../test/standIns/appWithPad';
import { END_OF_DAY, PAD, QUICK, walkOf } from '../../test/standIns/testApp';
import { isJudged } from '../rules/awards/judgement';
import { strideToOffer } from '../rules/pad/strideOffer';
import { stepsNoteOf } from '../rules/steps/chooseSteps';

const TEN_MINUTES = { type: 'pad', plannedMin: 10 };

async function started(plan, options = {}) {
  const opened = await openAppWithPad(options);
  await opened.app.do('start', plan);
  return opened;
}

const stepsBySession = app =>
  app
    .sessions()
    .map(session => session.steps)
    .reverse();

async function pauseFor(app, minutes, seconds = 0) {
  await app.do('pause');
  await app.pass(minutes, seconds);
  await app.do('resume');
}

test.each(['kingsmith', 'ftms'])('25 minutes on a %s pad equal its display', async model => {
  const { app } = await started(PAD, { model });
  expect(app.live).toMatchObject({ steps: 0, stepsNote: 'fromPad' });
  await app.pass(10);
  expect(app.live).toMatchObject({ steps: 1100, distanceM: 660, stepsPerMin: 110 });
  await app.pass(15, 5);

  const [session] = app.sessions();
  expect(session).toMatchObject({ steps: 2750, distanceM: 1650, xpAwarded: 97 });
  expect(stepsNoteOf(session)).toBe('fromPad');
  expect(strideToOffer([session], app.data.settings)).toBe(60);
});

test('a stride is offered once, after 1,000 steps, if it differs by 3 cm', async () => {
  const { app } = await started(QUICK, { settings: { rounds: 2, autoStartsRounds: true } });
  await app.pass(15, 5);
  const offer = (sessions, settings) =>
    strideToOffer(sessions, { ...app.data.settings, ...settings });
  expect(offer(app.sessions().slice(1))).toBeNull();
  expect(offer(app.sessions(), { strideCm: 63 })).toBe(60);
  expect(offer(app.sessions(), { strideCm: 62 })).toBeNull();
  expect(offer(app.sessions(), { strideOfferAnswered: true })).toBeNull();
});

test('connecting midway leaves the minutes before to their source', async () => {
  const { app } = await started(TEN_MINUTES, { connects: false });
  await app.pass(5);
  await app.do('findPad');
  await app.pass(5, 5);
  expect(app.sessions()[0]).toMatchObject({ steps: 480 + 550, distanceM: 336 + 330 });
  expect(stepsNoteOf(app.sessions()[0])).toBe('partlyEstimated');
});

test('the timer goes on while the belt stands, and the counters restart', async () => {
  const { app, pad } = await started(TEN_MINUTES);
  await app.pass(3);
  pad.walk(0, 0);
  await app.pass(2);
  pad.walk(110);
  await app.pass(5, 5);
  expect(app.sessions()[0]).toMatchObject({ steps: 880, activeSec: 600, state: 'completed' });
});

test('what the pad counts in a pause is left out', async () => {
  const { app } = await started(QUICK);
  await app.pass(2);
  await pauseFor(app, 5);
  await app.pass(3, 5);
  expect(app.sessions()[0]).toMatchObject({ steps: 550, distanceM: 330 });
});

test('what it counts in a rest between rounds is left out', async () => {
  const { app } = await started(QUICK, { settings: { rounds: 2, autoStartsRounds: true } });
  await app.pass(15, 5);
  expect(stepsBySession(app)).toEqual([550, 550]);
});

test.each([0.1, 0.5, 0.9])(
  'a frame across two sessions counts once, %s s off the beat',
  async lag => {
    const settings = { rounds: 2, autoStartsRounds: true, walksIn: 'always' };
    const { app } = await openAppWithPad({ settings });
    await app.pass(0, lag);
    await app.do('start', QUICK);
    await app.pass(15, 5);
    expect(stepsBySession(app)).toEqual([550, 550, 550]);
  },
);

test('a session is judged once the frame with its last steps is in', async () => {
  const { app, pad } = await started(END_OF_DAY);
  await app.pass(0, 59.9);
  await app.do('end');
  const { id, steps } = app.sessions()[0];
  expect([steps, isJudged(app.data, id)]).toEqual([108, false]);
  await app.pass(0, 0.1);
  expect([app.sessions()[0].steps, isJudged(app.data, id)]).toEqual([
    pad.display.steps - 4000,
    true,
  ]);
  await app.restart();
  expect(stepsBySession(app)).toEqual([110]);
});

test('a frame with a bad checksum adds nothing', async () => {
  const { app, pad } = await started(QUICK);
  await app.pass(2);
  const bytes = kingsmithFrame({ ...pad.display, steps: pad.display.steps + 100 });
  bytes[18] ^= 1;
  pad.send(bytes);
  await app.pass(3, 5);
  expect(stepsBySession(app)).toEqual([550]);
});

test('a machine that splits its figures over two frames is read whole', async () => {
  const { app, pad } = await started(QUICK, { model: 'distanceOnly' });
  const send = pad.send.bind(pad);
  pad.send = () => {
    const { metres } = pad.display;
    send([0x05, 0, metres & 0xff, metres >> 8, 0]);
    send([0x00, 0, 0x8c, 0x01]);
  };
  await app.pass(2, 1);
  expect([app.state.pad.kmh, app.live.distanceM]).toEqual([3.96, 132]);
});

test('a session cut short keeps the steps of the minutes that stay', async () => {
  const { app, pad } = await started(TEN_MINUTES);
  await app.pass(6);
  pad.walk(10);
  await app.pass(4, 5);
  await app.do('editSession', app.sessions()[0], { minutes: 6 });
  expect(app.sessions()[0]).toMatchObject({ activeSec: 360, steps: 660 });
});

test('a clock that is set back changes no count', async () => {
  const { app, pad } = await started(QUICK);
  await app.pass(2);
  const { steps } = pad.display;
  jest.setSystemTime(Date.now() - 3_600_000);
  pad.walk(110, steps);
  await app.pass(3, 5);
  expect(stepsBySession(app)).toEqual([550]);
});

describe('a lost connection', () => {
  test('is counted from the counters if it lay wholly in active time', async () => {
    const { app, pad } = await started(TEN_MINUTES);
    await app.pass(2);
    pad.setInReach(false);
    await app.pass(5);
    expect(app.live).toMatchObject({ steps: 220 + 480, stepsNote: 'partlyEstimated' });
    pad.setInReach(true);
    await app.pass(3, 5);
    expect(app.sessions()[0]).toMatchObject({ steps: 1100, distanceM: 660 });
    expect(stepsNoteOf(app.sessions()[0])).toBe('fromPad');
  });

  test.each([
    ['takes the next source', 110, 384],
    ['gives no more than the counters rose by', 20, 140],
  ])('with a pause in it %s', async (_, stepsPerMin, stepsInGap) => {
    const { app, pad } = await started(TEN_MINUTES);
    await app.pass(2);
    pad.setInReach(false);
    pad.walk(stepsPerMin);
    await app.pass(2);
    await pauseFor(app, 3);
    await app.pass(1, 59);
    pad.setInReach(true);
    await app.pass(0, 1);
    pad.walk(110);
    await app.pass(4, 5);
    expect(stepsBySession(app)).toEqual([220 + stepsInGap + 440]);
  });

  test('over two rounds gives both together no more than the counters rose by', async () => {
    const { app, pad } = await started(QUICK, { settings: { rounds: 2, autoStartsRounds: true } });
    await app.pass(3);
    pad.setInReach(false);
    pad.walk(30);
    await app.pass(8, 59);
    pad.setInReach(true);
    await app.pass(0, 1);
    pad.walk(110);
    await app.pass(3, 5);
    expect(sumBy(app.sessions(), session => session.steps)).toBe(330 + 270 + 330);
  });

  test("that lasts to the end leaves the rest to the phone's sensor", async () => {
    const sensor = { access: 'ready', walks: [walkOf('10:00', '10:05', 500)] };
    const { app, pad } = await started(QUICK, { sensor });
    await app.pass(4, 48);
    pad.setInReach(false);
    await app.pass(0, 13);
    expect(stepsBySession(app)).toEqual([528 + 20]);
    expect(isJudged(app.data, app.sessions()[0].id)).toBe(true);
  });

  test("is not bridged by another pad's counters", async () => {
    const { app, pad } = await started(QUICK);
    await app.pass(2);
    await app.do('forgetPad');
    await app.pass(1);
    pad.name = 'Another pad';
    pad.walk(110, 4600);
    await app.do('findPad');
    await app.pass(2, 5);
    expect(stepsBySession(app)).toEqual([220 + 96 + 220]);
  });
});

test('a locked phone that could not ask the pad catches up', async () => {
  const { app } = await started(TEN_MINUTES);
  await app.pass(1);
  await app.sleep(7);
  await app.pass(2, 5);
  expect(app.sessions()[0]).toMatchObject({ steps: 1100, stepsOrigin: 'pad' });
});

test('steps felt by a locked phone stand, though the belt was stopped before it woke', async () => {
  const sensor = { access: 'ready', walks: [walkOf('10:00', '10:10', 1000)] };
  const { app, pad } = await started(TEN_MINUTES, { sensor });
  await app.pass(1);
  pad.walk(0, 0);
  await app.sleep(10);
  await app.pass(0, 5);
  expect(stepsBySession(app)).toEqual([110 + 900]);
});

test('a pad that is silent while it stands gives no steps for that time', async () => {
  const { app, pad } = await started(TEN_MINUTES);
  await app.pass(2);
  pad.walk(0);
  pad.isSilent = true;
  await app.pass(2);
  await pauseFor(app, 1);
  await app.pass(1);
  pad.isSilent = false;
  pad.send();
  pad.walk(110);
  await app.pass(5, 5);
  expect([app.sessions()[0].steps, stepsNoteOf(app.sessions()[0])]).toEqual([770, 'fromPad']);
});

describe('after a kill', () => {
  test('the pad is connected again, and the time between is counted once', async () => {
    const { app } = await started(TEN_MINUTES);
    await app.pass(2, 40);
    await app.restart(4);
    await app.pass(3, 25);
    expect(app.sessions()[0]).toMatchObject({ steps: 1100, distanceM: 660, stepsOrigin: 'pad' });
  });

  test('a session that ran out meanwhile keeps the saved count, and estimates the rest', async () => {
    const { app } = await started(TEN_MINUTES);
    await app.pass(4);
    await app.do('leaveForeground');
    await app.restart(60);
    expect(stepsBySession(app)).toEqual([440 + 576]);
  });
});

describe('with health as the source', () => {
  const health = () => ({
    access: 'ready',
    walks: [walkOf('10:00', '10:10', 1000), walkOf('10:20', '10:30', 600)],
  });

  test("the pad's count stands, and the day has those minutes once", async () => {
    const { app } = await started(TEN_MINUTES, { health: health() });
    await app.pass(10, 5);
    await app.sleep(30);
    expect([app.sessions()[0].steps, app.day().steps]).toEqual([1100, 1700]);
  });

  test('the store gives only the minutes that the pad missed', async () => {
    const { app, pad } = await started(TEN_MINUTES, { health: health() });
    await app.pass(6);
    pad.setInReach(false);
    await app.pass(4, 5);
    await app.sleep(30);
    expect([app.sessions()[0].steps, app.day().steps]).toEqual([660 + 400, 1660]);
  });
});

describe('frames', () => {
  test('and the sensor together are saved once a minute', async () => {
    const sensor = { access: 'ready', walks: [walkOf('10:00', '10:25', 2500)] };
    const { app } = await started(PAD, { sensor });
    await app.pass(0, 30);
    const before = app.storage.writes.length;
    await app.pass(10);
    expect(app.storage.writes.length - before).toBe(10);
  });

  test('are not saved at all with no session', async () => {
    const { app } = await openAppWithPad();
    const before = app.storage.writes.length;
    await app.pass(5);
    expect(app.storage.writes).toHaveLength(before);
  });

  test('for four hours leave one stretch a minute, and no timer behind', async () => {
    const { app } = await started(END_OF_DAY);
    await app.pass(1);
    const timers = jest.getTimerCount();
    await app.pass(238);
    expect(jest.getTimerCount()).toBe(timers);
    expect(app.data.timer.open.pad.stretches.length).toBeLessThanOrEqual(239 + 30);
    await app.pass(1, 5);
    expect(app.sessions()[0]).toMatchObject({ steps: 26_400, distanceM: 15_840 });
  });
});
