import { clamp, once, range } from 'es-toolkit';
import { type AnimationProps, type Opening, REST_STATE } from '../../src/services/AnimationPlayer';
import type { LoadedAnimation } from './riveLoader';

/** After a pause or a jump of the clock, the animation carries on from where it was. */
const LONGEST_STEP_MS = 100;

/** Checked on every frame, since zooming or moving to another display changes the pixel ratio. */
function matchDevicePixels(canvas: HTMLCanvasElement): number {
  const pixels = Math.round(canvas.clientWidth * devicePixelRatio);
  if (canvas.width !== pixels || canvas.height !== pixels) canvas.width = canvas.height = pixels;
  return pixels;
}

/**
 * Draws while the canvas is in view, to the end or until the returned function is called. This is
 * Rive's low-level API: its `Rive` class can neither limit a step nor report a frame that throws.
 */
export function playOnCanvas(
  canvas: HTMLCanvasElement,
  { runtime, file }: LoadedAnimation,
  opening: Opening,
  { onStart, onEnd, onFailure }: Pick<AnimationProps, 'onStart' | 'onEnd' | 'onFailure'>,
): () => void {
  const artboard = file.defaultArtboard();
  const machine = new runtime.StateMachineInstance(artboard.stateMachineByName(opening), artboard);
  const renderer = runtime.makeRenderer(canvas);
  const reportStart = once(onStart);
  let nextFrame = 0;
  let lastTime: number | undefined;

  function draw(seconds: number): void {
    const pixels = matchDevicePixels(canvas);
    const frame = { minX: 0, minY: 0, maxX: pixels, maxY: pixels };
    machine.advanceAndApply(seconds);
    renderer.clear();
    renderer.save();
    renderer.align(runtime.Fit.contain, runtime.Alignment.center, frame, artboard.bounds);
    artboard.draw(renderer);
    renderer.restore();
    runtime.resolveAnimationFrame();
  }

  const hasEnded = (): boolean =>
    range(machine.stateChangedCount()).some(
      index => machine.stateChangedNameByIndex(index) === REST_STATE,
    );

  function onFrame(time: number): void {
    try {
      draw(clamp(time - (lastTime ?? time), 0, LONGEST_STEP_MS) / 1000);
    } catch {
      onFailure();
      return;
    }
    reportStart();
    lastTime = time;
    if (hasEnded()) onEnd();
    else nextFrame = requestAnimationFrame(onFrame);
  }

  const viewport = new IntersectionObserver(changes => {
    cancelAnimationFrame(nextFrame);
    if (changes.at(-1)?.isIntersecting) nextFrame = requestAnimationFrame(onFrame);
  });
  viewport.observe(canvas);

  return () => {
    viewport.disconnect();
    cancelAnimationFrame(nextFrame);
    machine.delete();
    artboard.delete();
    renderer.delete();
  };
}
