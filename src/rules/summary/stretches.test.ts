import { lastStretches } from './stretches';

test('a session within one route walks its own part of it', () => {
  expect(lastStretches(2025, 675)).toEqual({
    finish: null,
    present: { route: 'goldenGate', from: 0.5, to: 0.75 },
  });
});

test('a session that finishes the bridge walks to its flag, and on into the park', () => {
  expect(lastStretches(3360, 1680)).toEqual({
    finish: { route: 'goldenGate', from: 1680 / 2700, to: 1 },
    present: { route: 'centralPark', from: 0, to: 660 / 9800 },
  });
});

test('of several finished routes, the last is walked whole', () => {
  expect(lastStretches(16_128, 16_128).finish).toEqual({ route: 'centralPark', from: 0, to: 1 });
});
