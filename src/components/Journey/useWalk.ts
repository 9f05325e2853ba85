import { clamp } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useStillMotion } from '../../hooks/useStillMotion';

/** Lets the screen arrive first. */
const WAIT_MS = 350;
const WALK_MS = 1800;
const PACES = 8;

/** Walks once from one fraction of a trail to another. A later change of either is not walked. */
export function useWalk(from: number | undefined, to: number): { place: number; paces: number } {
  const [elapsed, setElapsed] = useState(0);
  const walking = !useStillMotion() && from !== undefined && from !== to && elapsed < 1;

  useEffect(() => {
    if (!walking) return undefined;
    const start = performance.now() + WAIT_MS;
    let frame = requestAnimationFrame(function step() {
      const share = clamp((performance.now() - start) / WALK_MS, 0, 1);
      setElapsed(share);
      if (share < 1) frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [walking]);

  if (!walking) return { place: to, paces: 0 };
  const eased = (1 - Math.cos(elapsed * Math.PI)) / 2;
  return { place: from + (to - from) * eased, paces: PACES * elapsed };
}
