import wasmUrl from '@rive-app/canvas-lite/rive.wasm?url';
import type { File, RiveCanvas } from '@rive-app/canvas-lite/rive_advanced.mjs';
import { memoize, once } from 'es-toolkit';
import type { AnimationName } from '../../src/services/AnimationPlayer';

const LONGEST_IDLE_WAIT_MS = 500;

export interface LoadedAnimation {
  runtime: RiveCanvas;
  file: File;
}

async function paintedAndIdle(): Promise<void> {
  await new Promise(requestAnimationFrame);
  await new Promise(resolve => {
    // Safari has no idle callback.
    if (typeof requestIdleCallback === 'undefined') setTimeout(resolve, LONGEST_IDLE_WAIT_MS);
    else requestIdleCallback(resolve, { timeout: LONGEST_IDLE_WAIT_MS });
  });
}

const loadRuntime = once(async (): Promise<RiveCanvas> => {
  await paintedAndIdle();
  const { RuntimeLoader } = await import('@rive-app/canvas-lite');
  // Both addresses point at public CDNs by default.
  RuntimeLoader.setWasmUrl(wasmUrl);
  RuntimeLoader.setWasmFallbackUrl(null);
  return RuntimeLoader.awaitInstance();
});

/** Each file is fetched and parsed once, and kept for the life of the page. */
export const loadAnimation = memoize(async (name: AnimationName): Promise<LoadedAnimation> => {
  const runtime = await loadRuntime();
  const response = await fetch(new URL(`../../assets/animations/${name}.riv`, import.meta.url));
  const bytes = new Uint8Array(await response.arrayBuffer());
  const usesAssetCdn = false;
  // Whatever is not a Rive file, an error page included, comes back as null.
  const file: File | null = await runtime.load(bytes, undefined, usesAssetCdn);
  if (!file) throw new Error(`The ${name} animation could not be read`);
  return { runtime, file };
});
