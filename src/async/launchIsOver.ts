import { noop } from 'es-toolkit';

let resolveLaunch = noop;

/** For work that the first screen can do without, and should not share the processor with. */
export const launchIsOver = new Promise<void>(resolve => (resolveLaunch = resolve));

export const endLaunch = (): void => resolveLaunch();
