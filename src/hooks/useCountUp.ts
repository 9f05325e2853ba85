import { useEffect, useRef, useState } from 'react';
import { useStillMotion } from './useStillMotion';

const DURATION_MS = 700;

/** A number that runs from `start` to `target`, and on to each new target. */
export function useCountUp(start: number, target: number): number {
  const still = useStillMotion();
  const [value, setValue] = useState(start);
  const reached = useRef(start);

  useEffect(() => {
    if (still) return;
    const [from, began] = [reached.current, performance.now()];
    let frame = requestAnimationFrame(function step() {
      const elapsed = Math.min(1, (performance.now() - began) / DURATION_MS);
      reached.current = Math.round(from + (target - from) * (1 - (1 - elapsed) ** 3));
      setValue(reached.current);
      if (elapsed < 1) frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [still, target]);

  return still ? target : value;
}
