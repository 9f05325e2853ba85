import { range, sum } from 'es-toolkit';
import fc from 'fast-check';
import * as z from 'zod/mini';
import captures from '../../../test/fixtures/padFrames.json';
import { padLog } from '../../model/pad';
import { openSession, pause, resume } from '../session/clock';
import { finish } from '../session/finished';
import { liveFigures } from '../session/live';
import { stepsNoteOf } from '../steps/chooseSteps';
import { decodeFrame } from './decode';
import { recordFrame } from './recordFrame';

fc.configureGlobal({ seed: 14, numRuns: 200 });

const START = Date.parse('2027-01-07T10:58:30.400Z');
const at = sec => START + Math.round(sec * 1000);

const basics = { id: 'a', type: 'endOfDay', plannedMin: null, strideCm: 70 };
const fresh = openSession(basics, { at: START, zone: 'UTC' });

/** Frames are `[second, figures]`. */
const after = (frames, session = fresh) =>
  frames.reduce((open, [sec, figures]) => recordFrame(open, { ...figures, at: at(sec) }), session);

const eachSecond = (from, to, figuresAt) => range(from, to + 1).map(sec => [sec, figuresAt(sec)]);

const result = (frames, endSec = frames.at(-1)[0]) => finish(after(frames), at(endSec), 'builtin');

describe('counters', () => {
  test('4,000, 4,382, 0 and 150 steps over ten minutes are 532', () => {
    const frames = [
      ...eachSecond(0, 382, sec => ({ steps: 4000 + sec })),
      ...eachSecond(383, 600, sec => ({ steps: Math.max(0, sec - 450) })),
    ];
    expect(result(frames)).toMatchObject({ steps: 532, stepsOrigin: 'pad' });
    expect(result([0, 382, 450, 600].map(sec => frames[sec])).steps).toBe(532);
  });

  test("a real pad's stop, which clears the steps a frame late, adds nothing", () => {
    const frames = captures
      .slice(5, 11)
      .map(({ hex }, sec) => [sec, decodeFrame('kingsmith', [...Buffer.from(hex, 'hex')])]);
    const walkedOn = [...frames, [15, { steps: 16, metres: 10 }]];
    expect(result(walkedOn)).toMatchObject({ steps: 16, distanceM: 10 });
  });

  test('a leap adds nothing, and counting goes on from it', () => {
    const steps = [500, 502, 60_000, 60_002, 506, 508];
    expect(result(steps.map((count, sec) => [sec, { steps: count }])).steps).toBe(6);
  });

  test('distance is believed up to 20 km/h and 200 m', () => {
    const walked = metres => result([0, 180].map(sec => [sec, { metres: 10 + (sec && metres) }]));
    expect(walked(1200).distanceM).toBe(1200);
    expect(walked(1201).stepsOrigin).toBe('estimate');
  });

  test("a distance that makes no human stride gives way to the user's stride", () => {
    const frames = eachSecond(0, 100, sec => ({ steps: sec, metres: 2 * sec }));
    expect(result(frames)).toMatchObject({ steps: 100, distanceM: 70 });
  });

  test('the pace is that of the last 30 seconds', () => {
    const frames = eachSecond(0, 110, sec => ({ steps: sec + Math.max(0, sec - 80) }));
    expect(liveFigures(after(frames), at(110.5)).stepsPerMin).toBe(120);
  });
});

describe('a machine with no step field', () => {
  test('gives steps by its distance and the stride, marked as estimated', () => {
    const session = result(
      eachSecond(0, 700, sec => ({ kmh: 9, metres: 10 * Math.floor(sec / 10) })),
    );
    expect(session).toMatchObject({ steps: 1000, distanceM: 700 });
    expect(stepsNoteOf(session)).toBe('estimated');
  });

  test('gives speed × time if its distance never moves', () => {
    const frames = eachSecond(0, 600, () => ({ kmh: 4.2, metres: 0 }));
    expect(result(frames)).toMatchObject({ steps: 1000, distanceM: 700 });
  });

  test('gives nothing for its speed once its distance has moved', () => {
    const frames = eachSecond(0, 600, sec => ({ kmh: 4.2, metres: sec <= 70 ? sec : 0 }));
    expect(result(frames)).toMatchObject({ steps: 100, distanceM: 70 });
  });
});

test('an empty belt that reports a speed and a step field gives nothing', () => {
  const frames = eachSecond(0, 300, () => ({ kmh: 6, metres: 0, steps: 0 }));
  expect(result(frames)).toMatchObject({ steps: 0, distanceM: 0, stepsOrigin: 'pad' });
});

describe('the time with no frames', () => {
  const firstMinute = eachSecond(0, 75, sec => ({ steps: 2 * sec }));

  test("is the pad's for under 30 seconds, and then all the next source's", () => {
    expect(result(firstMinute, 104).steps).toBe(150);
    expect(result(firstMinute, 105).steps).toBe(150 + 48);
  });

  test("is the pad's while a phone connects at the start", () => {
    const session = result(eachSecond(4, 64, sec => ({ steps: 2 * (sec - 4) })));
    expect([session.steps, stepsNoteOf(session)]).toEqual([120, 'fromPad']);
  });

  test('gets no more of a guess than the counters show, if they restarted in it', () => {
    expect(result([...firstMinute, [375, { steps: 20 }]]).steps).toBe(150 + 20);
    expect(result([...firstMinute, [135, { steps: 120 }]]).steps).toBe(150 + 96);
  });

  test('is not ended by a frame that lacks a counter', () => {
    expect(result([...firstMinute, [200, { kmh: 4 }], [201, { steps: 402 }]]).steps).toBe(402);
  });
});

describe('seeded fuzzing', () => {
  const tenths = fc.integer({ min: 2, max: 30 }).map(each => each / 10);

  test('whatever the pauses, restarts and timing, the steps in active time are counted once', () => {
    const event = fc.constantFrom('restart', 'pauseOrResume', ...Array(10).fill('walk'));
    const moves = fc.array(fc.tuple(event, tenths), { minLength: 30, maxLength: 200, size: 'max' });
    fc.assert(
      fc.property(moves, script => {
        let [sec, steps, walked] = [1, 300, 0];
        let session = after(eachSecond(0, 1, () => ({ steps })));
        for (const [kind, seconds] of script) {
          const rise = kind === 'restart' ? 0 : Math.floor(seconds * 3);
          [sec, steps] = [sec + seconds, kind === 'restart' ? 0 : steps + rise];
          if (session.state === 'running') walked += rise;
          session = after([[sec, { steps }]], session);
          const toggle = session.state === 'running' ? pause : resume;
          if (kind === 'pauseOrResume') session = toggle(session, at(sec));
        }
        const finished = finish(session, at(sec), 'builtin');
        expect(finished.steps).toBe(walked);
        expect(finished.slices.filter(slice => slice.origin !== 'pad')).toEqual([]);
      }),
    );
  });

  test('frames with impossible rises add no step', () => {
    const leaps = fc.array(fc.integer({ min: 1000, max: 100_000 }), { minLength: 1 });
    fc.assert(
      fc.property(leaps, rises => {
        const frames = eachSecond(0, rises.length, sec => ({ steps: sum(rises.slice(0, sec)) }));
        return result(frames).steps === 0;
      }),
    );
  });

  test('random frames leave a log that can be stored, and no more steps than can be walked', () => {
    const bytes = fc.array(fc.nat(255), { maxLength: 45, size: 'max' });
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.nat(45), bytes), { size: 'medium' }), noise => {
        let sec = 0;
        const frames = noise.map(([wait, each]) => [(sec += wait), decodeFrame('ftms', each)]);
        const session = after([[0, {}], ...frames.filter(([, figures]) => figures)]);
        const { slices } = finish(session, at(sec), 'builtin');
        expect(z.safeEncode(padLog, session.pad).error).toBeUndefined();
        expect(sum(slices.map(({ counts }) => counts.pad ?? 0))).toBeLessThanOrEqual(
          (sec * 250) / 60 + 20,
        );
      }),
    );
  });
});
