import { health, sensor } from './steps';

test('a browser offers no steps, rather than a count of zero', async () => {
  expect(await sensor.requestAccess()).toBe('unavailable');
  expect(await health.available()).toBe('unavailable');
  expect(await sensor.readSteps(0, 1)).toEqual({ status: 'unavailable' });
  expect(await health.readHours(0, 1)).toEqual({ status: 'unavailable' });
});
