import { act, renderHook } from '@testing-library/react-native';
import { useStillMotion } from '../../hooks/useStillMotion';
import { useWalk } from './useWalk';

jest.mock('../../hooks/useStillMotion', () => ({ useStillMotion: jest.fn() }));

const pass = ms => act(() => jest.advanceTimersByTime(ms));

function walk(from, still = false) {
  jest.useFakeTimers();
  useStillMotion.mockReturnValue(still);
  const frames = jest.spyOn(globalThis, 'requestAnimationFrame');
  return { frames, ...renderHook(to => useWalk(from, to), { initialProps: 0.6 }) };
}

test('the tomato walks its stretch once, and then asks for no more frames', () => {
  const { result, rerender, frames } = walk(0.2);
  expect(result.current.place).toBe(0.2);
  pass(1250);
  expect(result.current.place).toBeCloseTo(0.4, 1);
  pass(1000);
  expect(result.current).toEqual({ place: 0.6, paces: 0 });

  frames.mockClear();
  rerender(0.7);
  pass(1000);
  expect(result.current.place).toBe(0.7);
  expect(frames).not.toHaveBeenCalled();
});

test('leaving in the middle of a walk stops it', () => {
  const { unmount, frames } = walk(0.2);
  pass(500);
  unmount();
  frames.mockClear();
  pass(500);
  expect(frames).not.toHaveBeenCalled();
});

test.each([
  ['under reduced motion', 0.2, true],
  ['with no stretch to walk', undefined, false],
])('%s, the tomato stands at its place', (_case, from, still) => {
  const { result, frames } = walk(from, still);
  expect(result.current).toEqual({ place: 0.6, paces: 0 });
  expect(frames).not.toHaveBeenCalled();
});
