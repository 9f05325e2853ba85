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

let sessionIsOpen = false;
let readsUnderWay = 0;

function releaseIfIdle(): void {
  if (!sessionIsOpen && readsUnderWay === 0) findModule()?.release();
}

export const hasCounter = async (): Promise<boolean> => findModule()?.isPresent() ?? false;

/** A session's last read comes after its end, so a read outside a session lets go again. */
export async function readCounter(): Promise<RawCount> {
  readsUnderWay += 1;
  try {
    return await TurboModuleRegistry.getEnforcing<StepCounterModule>(MODULE_NAME).read();
  } finally {
    readsUnderWay -= 1;
    releaseIfIdle();
  }
}

/** Keeps the hardware counting between reads. */
export function holdCounter(): void {
  sessionIsOpen = true;
  // The session's own reads report a missing sensor or permission.
  readCounter().catch(noop);
}

export function releaseCounter(): void {
  sessionIsOpen = false;
  releaseIfIdle();
}
