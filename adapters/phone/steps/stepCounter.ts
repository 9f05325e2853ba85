import { noop } from 'es-toolkit';
import { TurboModuleRegistry, type TurboModule } from 'react-native';

interface RawCount {
  count: number;
  boot: number;
}

/** Our Kotlin module. The hardware counts only while its listener is held. */
interface StepCounterModule extends TurboModule {
  isPresent(): Promise<boolean>;
  /** Holds the listener from the first call. */
  read(): Promise<RawCount>;
  release(): void;
}

const MODULE_NAME = 'StepCounter';
const findModule = (): StepCounterModule | null => TurboModuleRegistry.get(MODULE_NAME);

let isHeld = false;
let readsUnderWay = 0;

function releaseIfIdle(): void {
  if (!isHeld && readsUnderWay === 0) findModule()?.release();
}

export const hasCounter = async (): Promise<boolean> => findModule()?.isPresent() ?? false;

/** A read with no block under way, as after a kill, lets go of the listener again. */
export async function readCounter(): Promise<RawCount> {
  readsUnderWay += 1;
  try {
    return await TurboModuleRegistry.getEnforcing<StepCounterModule>(MODULE_NAME).read();
  } finally {
    readsUnderWay -= 1;
    releaseIfIdle();
  }
}

/** Keeps the hardware counting between reads, from a block's start to its last read. */
export function holdCounter(): void {
  isHeld = true;
  // The session's own reads report a missing sensor or permission.
  readCounter().catch(noop);
}

export function releaseCounter(): void {
  isHeld = false;
  releaseIfIdle();
}
