import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { AnimationProps } from '../../src/services/AnimationPlayer';
import { playOnCanvas } from './playOnCanvas';
import { loadAnimation } from './riveLoader';

export function AnimationPlayer({ name, opening, size, ...events }: AnimationProps): ReactElement {
  const canvas = useRef<HTMLCanvasElement>(null);
  const onStart = useEffectEvent(events.onStart);
  const onEnd = useEffectEvent(events.onEnd);
  const onFailure = useEffectEvent(events.onFailure);

  useEffect(() => {
    let wanted = true;
    let stop: (() => void) | undefined;
    loadAnimation(name)
      .then(animation => {
        if (!wanted || !opening || !canvas.current) return;
        stop = playOnCanvas(canvas.current, animation, opening, { onStart, onEnd, onFailure });
      })
      .catch(() => wanted && onFailure());
    return () => {
      wanted = false;
      stop?.();
    };
  }, [name, opening]);

  return <canvas ref={canvas} style={{ width: size, height: size }} />;
}
