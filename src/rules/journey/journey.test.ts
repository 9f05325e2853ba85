import { range } from 'es-toolkit';
import { journeyPlace, routeAt, routesAround, routesFinished } from './journey';

test('the twelve routes end at their published distances', () => {
  expect(range(1, 13).map(ordinal => routeAt(ordinal).endsAtM / 1000)).toEqual([
    2.7, 12.5, 32.5, 75.5, 130.5, 265.5, 435.5, 875.5, 1655.5, 2855.5, 5855.5, 10_125.5,
  ]);
});

test('a new user stands at the start of the bridge', () => {
  expect(routesFinished(0)).toBe(0);
  expect(journeyPlace(0)).toMatchObject({
    route: { id: 'goldenGate' },
    number: 1,
    lap: 1,
    fraction: 0,
  });
});

test('the second 25-minute session finishes the bridge and goes 660 m into the park', () => {
  expect([1680, 3360].map(routesFinished)).toEqual([0, 1]);
  expect(journeyPlace(3360)).toMatchObject({
    route: { id: 'centralPark' },
    walkedM: 660,
    fraction: 660 / 9800,
  });
});

test('the journey goes round again after the twelfth route', () => {
  expect(journeyPlace(10_125_500 + 3360)).toMatchObject({
    route: { id: 'centralPark' },
    number: 2,
    lap: 2,
    ordinal: 14,
    walkedM: 660,
  });
});

test('over three laps, each route is finished at its last metre and no sooner', () => {
  for (const ordinal of range(1, 37)) {
    const { endsAtM } = routeAt(ordinal);
    expect([endsAtM - 0.01, endsAtM].map(routesFinished)).toEqual([ordinal - 1, ordinal]);
    expect(journeyPlace(endsAtM - 0.01).fraction).toBeLessThan(1);
    expect(journeyPlace(endsAtM)).toMatchObject({ ordinal: ordinal + 1, walkedM: 0 });
  }
});

test.each([
  [1, [], Array(11).fill(null)],
  [4, [1, 2, 3], Array(8).fill(null)],
  [12, range(1, 12), []],
  [15, [13, 14], range(4, 13)],
])('beside leg %i, each route is listed with its last finish', (ordinal, finished, ahead) => {
  const listed = finishes => finishes.map(lastFinish => ({ lastFinish }));
  expect(routesAround(routeAt(ordinal))).toMatchObject({
    finished: listed(finished),
    ahead: listed(ahead),
  });
});
